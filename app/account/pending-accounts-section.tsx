import { useNavigation } from '@react-navigation/native';
import { SectionTitle } from '@/src/components/ui/SectionTitle';
import type { StackScreenProps } from '../navigation/stack';
import { PendingAccountList } from './pending-account-list';

/** Admin Home's section: the oldest pending account, and a link to the others. */
export function PendingAccountsSection() {
  const navigation = useNavigation<StackScreenProps<'Tabs'>['navigation']>();
  return (
    <>
      <SectionTitle title="Waiting for activation" />
      <PendingAccountList
        maxCardCount={1}
        onShowAll={() => navigation.navigate('PendingAccounts')}
      />
    </>
  );
}
