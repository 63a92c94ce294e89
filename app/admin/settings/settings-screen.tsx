import { formatAmount, formatQuantity } from '@skaftin/domain/money';
import { OfflineBanner } from '@/src/components/connection/OfflineBanner';
import { MEAL_ICONS, MEAL_LABELS } from '@/src/components/meals/mealLabels';
import { POLICIES } from '@/src/components/settings/policies';
import { SettingsGroup } from '@/src/components/settings/SettingsGroup';
import { formatMealWindow, formatNextClosure } from '@/src/components/settings/settingsLabels';
import { ListRow } from '@/src/components/ui/ListRow';
import { Screen } from '@/src/components/ui/Screen';
import { Text } from '@/src/components/ui/Text';
import { useCampus } from '@/src/hooks/campus/useCampus';
import { useCampusDateTime } from '@/src/hooks/campus/useCampusDateTime';
import { useDiningPlans, useResidences } from '@/src/hooks/campus/useCampusLists';
import { useIsOnline, usePullToRefresh } from '@/src/hooks/data/useConnection';
import type { TabScreenProps } from '../../navigation/tabs';
import { PolicySwitch } from './policy-switch';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
  const { settings, mealWindows } = useCampus();
  const today = useCampusDateTime().date;
  const diningPlans = useDiningPlans().data;
  const residences = useResidences().data;
  const isOnline = useIsOnline();
  const pullToRefresh = usePullToRefresh();

  return (
    <Screen
      hasTabBar
      header={
        <Text role="heading" variant="title">
          Settings
        </Text>
      }
      {...pullToRefresh}
    >
      {!isOnline && <OfflineBanner />}
      <SettingsGroup title="Lunch vouchers">
        <ListRow
          icon="ticket-outline"
          tone="success"
          title="Voucher value"
          value={formatAmount(settings.voucherValueCents)}
          hasChevron
          onPress={() => navigation.navigate('EditVoucherValue')}
        />
        <ListRow
          icon="time-outline"
          tone="warning"
          title="Cut-off"
          value={settings.cutoffTime}
          hasChevron
          onPress={() => navigation.navigate('EditCutoff')}
        />
      </SettingsGroup>
      <SettingsGroup title="Meal times">
        {mealWindows.map((window) => (
          <ListRow
            key={window.meal}
            icon={MEAL_ICONS[window.meal]}
            title={MEAL_LABELS[window.meal]}
            caption={formatMealWindow(window)}
            onPress={() => navigation.navigate('EditMealWindow', { window })}
          />
        ))}
      </SettingsGroup>
      <SettingsGroup title="Campus">
        <ListRow
          icon="calendar-outline"
          title="Calendar"
          caption={formatNextClosure(settings.closedRanges, today)}
          onPress={() => navigation.navigate('Calendar')}
        />
        <ListRow
          icon="restaurant-outline"
          title="Dining plans"
          caption={diningPlans && formatQuantity(diningPlans.length, 'plan')}
          onPress={() => navigation.navigate('DiningPlans')}
        />
        <ListRow
          icon="business-outline"
          title="Residences"
          caption={residences && formatQuantity(residences.length, 'residence')}
          onPress={() => navigation.navigate('Residences')}
        />
      </SettingsGroup>
      <SettingsGroup title="Policies">
        {POLICIES.map((policy) => (
          <PolicySwitch key={policy.field} policy={policy} />
        ))}
      </SettingsGroup>
      <Text variant="caption" color="textSecondary" align="center">
        Campus time zone: {settings.timezone}
      </Text>
    </Screen>
  );
}
