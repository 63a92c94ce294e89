import { useNavigation } from '@react-navigation/native';
import { SetupChecklist, type SetupStep } from '@/src/components/settings/SetupChecklist';
import { useDiningPlans, useResidences } from '@/src/hooks/campus/useCampusLists';
import type { StackScreenProps } from '../navigation/stack';

/** Guides a university that has no roster yet. */
export function SetupSection() {
  const navigation = useNavigation<StackScreenProps<'Tabs'>['navigation']>();
  const hasResidences = Boolean(useResidences().data?.length);
  const hasDiningPlans = Boolean(useDiningPlans().data?.length);
  const canImport = hasResidences && hasDiningPlans;

  const steps: SetupStep[] = [
    {
      icon: 'business-outline',
      title: 'Add residences',
      caption: 'Where students live and eat',
      isDone: hasResidences,
      onPress: () => navigation.navigate('Residences'),
    },
    {
      icon: 'restaurant-outline',
      title: 'Add dining plans',
      caption: 'Which meals students get',
      isDone: hasDiningPlans,
      onPress: () => navigation.navigate('DiningPlans'),
    },
    {
      icon: 'cloud-upload-outline',
      title: 'Import the roster',
      caption: canImport ? 'From a CSV or Excel file' : 'Finish the steps above first',
      isDone: false,
      isDisabled: !canImport,
      onPress: () => navigation.navigate('RosterImport'),
    },
  ];
  return <SetupChecklist steps={steps} />;
}
