import { MAX_RESIDENCE_COUNT } from '@skaftin/domain/campus';
import { ListRow } from '@/src/components/ui/ListRow';
import { useResidences } from '@/src/hooks/campus/useCampusLists';
import { getRefusalMessage } from '@/src/messages/errorMessages';
import type { StackScreenProps } from '../../navigation/stack';
import { SettingsList } from './settings-list';

export function ResidencesScreen({ navigation }: StackScreenProps<'Residences'>) {
  return (
    <SettingsList
      title="Residences"
      description="Every student belongs to a residence, and each residence has a dining hall."
      query={useResidences()}
      renderRow={(residence) => (
        <ListRow
          key={residence.id}
          icon="business-outline"
          title={residence.name}
          onPress={() => navigation.navigate('EditResidence', { residence })}
        />
      )}
      emptyIcon="business-outline"
      emptyTitle="No residences yet"
      addLabel="Add a residence"
      onAdd={() => navigation.navigate('EditResidence', {})}
      maxCount={MAX_RESIDENCE_COUNT}
      limitMessage={getRefusalMessage('too_many_residences')}
    />
  );
}
