import { MAX_DINING_PLAN_COUNT } from '@skaftin/domain/campus';
import { formatPlanDetails } from '@/src/components/settings/settingsLabels';
import { ListRow } from '@/src/components/ui/ListRow';
import { useDiningPlans } from '@/src/hooks/campus/useCampusLists';
import { getRefusalMessage } from '@/src/messages/errorMessages';
import type { StackScreenProps } from '../../navigation/stack';
import { SettingsList } from './settings-list';

export function DiningPlansScreen({ navigation }: StackScreenProps<'DiningPlans'>) {
  return (
    <SettingsList
      title="Dining plans"
      description="A dining plan decides which meals a student may have, and whether they get lunch vouchers."
      query={useDiningPlans()}
      renderRow={(plan) => (
        <ListRow
          key={plan.id}
          icon="restaurant-outline"
          title={plan.name}
          caption={formatPlanDetails(plan)}
          onPress={() => navigation.navigate('EditDiningPlan', { plan })}
        />
      )}
      emptyIcon="restaurant-outline"
      emptyTitle="No dining plans yet"
      addLabel="Add a dining plan"
      onAdd={() => navigation.navigate('EditDiningPlan', {})}
      maxCount={MAX_DINING_PLAN_COUNT}
      limitMessage={getRefusalMessage('too_many_dining_plans')}
    />
  );
}
