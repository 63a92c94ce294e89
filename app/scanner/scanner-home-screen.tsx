import { formatDate } from '@skaftin/domain/campusTime';
import { isBeforeCutoff } from '@skaftin/domain/vouchers';
import { AdmissionCountsCard } from '@/src/components/admissions/AdmissionCountsCard';
import { ResidencePicker } from '@/src/components/admissions/ResidencePicker';
import { CARD_VOUCHER_TITLES } from '@/src/components/cards/cardVoucherLabels';
import { OfflineBanner } from '@/src/components/connection/OfflineBanner';
import { ClosedBanner } from '@/src/components/meals/ClosedBanner';
import { MealSelector } from '@/src/components/meals/MealSelector';
import { Button } from '@/src/components/ui/Button';
import { HomeHeader } from '@/src/components/ui/HomeHeader';
import { ListGroup } from '@/src/components/ui/ListGroup';
import { ListRow } from '@/src/components/ui/ListRow';
import { ListSkeleton } from '@/src/components/ui/ListSkeleton';
import { QueryState } from '@/src/components/ui/QueryState';
import { Screen } from '@/src/components/ui/Screen';
import { SectionTitle } from '@/src/components/ui/SectionTitle';
import { useAdmissionCounts } from '@/src/hooks/admissions/useAdmissionCounts';
import { useSelectedMeal } from '@/src/hooks/admissions/useSelectedMeal';
import { useCampus } from '@/src/hooks/campus/useCampus';
import { useCampusDateTime } from '@/src/hooks/campus/useCampusDateTime';
import { useResidences } from '@/src/hooks/campus/useCampusLists';
import { useLastUpdatedText } from '@/src/hooks/campus/useLastUpdatedText';
import { useIsOnline, usePullToRefresh } from '@/src/hooks/data/useConnection';
import { useSavedValue } from '@/src/hooks/data/useSavedValue';
import { useUser } from '@/src/hooks/session/useUser';
import type { TabScreenProps } from '../navigation/tabs';

export function ScannerHomeScreen({ navigation }: TabScreenProps<'Home'>) {
  const { displayName } = useUser();
  const { settings, mealWindows } = useCampus();
  const { date, time } = useCampusDateTime();
  const residences = useResidences();
  const [residenceId, selectResidence] = useSavedValue('selectedResidenceId');
  const residence = residences.data?.find(({ id }) => id === residenceId);
  const { meal, selectMeal } = useSelectedMeal();
  const counts = useAdmissionCounts(residence?.id);
  const isOnline = useIsOnline();
  const isStale = !isOnline || counts.errorMessage !== null;
  const lastUpdatedText = useLastUpdatedText(isStale ? counts.receivedAt : null);
  const pullToRefresh = usePullToRefresh();
  const canCancel = isBeforeCutoff(settings, time);

  return (
    <Screen
      testID="scanner-home"
      hasTabBar
      {...pullToRefresh}
      header={
        <HomeHeader
          caption={formatDate(date, 'EEEE d MMMM')}
          title="Dining hall"
          name={displayName}
          onAvatarPress={() => navigation.navigate('Profile')}
        />
      }
    >
      {!isOnline && <OfflineBanner />}
      <ClosedBanner settings={settings} today={date} />
      <QueryState query={residences} skeleton={<ListSkeleton rowCount={1} />}>
        {(data) => (
          <ResidencePicker
            residences={data}
            selectedResidence={residence}
            onSelect={selectResidence}
          />
        )}
      </QueryState>
      {residence && (
        <>
          <MealSelector
            mealWindows={mealWindows}
            today={date}
            selectedMeal={meal}
            onSelect={selectMeal}
          />
          <AdmissionCountsCard
            counts={counts.data}
            lastUpdatedText={lastUpdatedText}
            missingReason={counts.errorMessage}
          >
            <Button
              label="Scan entry"
              icon="scan-outline"
              variant="onGradient"
              onPress={() => navigation.navigate('ScanEntry', { residenceId: residence.id, meal })}
            />
          </AdmissionCountsCard>
        </>
      )}
      <SectionTitle title="Lunch vouchers" />
      <ListGroup>
        <ListRow
          icon="ticket-outline"
          tone="success"
          title={CARD_VOUCHER_TITLES.issue}
          caption="Scan a student card"
          onPress={() => navigation.navigate('CardVoucher', { action: 'issue' })}
        />
        <ListRow
          icon="close-circle-outline"
          tone="neutral"
          title={CARD_VOUCHER_TITLES.cancel}
          caption={`${canCancel ? 'Open until' : 'Closed at'} ${settings.cutoffTime}`}
          isDisabled={!canCancel}
          onPress={() => navigation.navigate('CardVoucher', { action: 'cancel' })}
        />
      </ListGroup>
    </Screen>
  );
}
