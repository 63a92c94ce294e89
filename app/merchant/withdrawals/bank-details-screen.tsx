import { useState } from 'react';
import { OfflineBanner } from '@/src/components/connection/OfflineBanner';
import { Banner } from '@/src/components/ui/Banner';
import { Button } from '@/src/components/ui/Button';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { QueryState } from '@/src/components/ui/QueryState';
import { Screen } from '@/src/components/ui/Screen';
import { BankAccountSummary } from '@/src/components/withdrawals/BankAccountSummary';
import { useIsOnline } from '@/src/hooks/data/useConnection';
import { useBankAccount } from '@/src/hooks/withdrawals/useBankAccount';
import type { StackScreenProps } from '../../navigation/stack';
import { BankDetailsEditor } from './bank-details-editor';

export function BankDetailsScreen({ navigation }: StackScreenProps<'BankDetails'>) {
  const query = useBankAccount();
  const isOnline = useIsOnline();
  const [mode, setMode] = useState<'viewing' | 'replacing' | 'saved'>('viewing');
  const header = <NavigationHeader title="Bank details" onBack={navigation.goBack} />;

  if (query.data === null || (query.data && mode === 'replacing')) {
    return (
      <BankDetailsEditor
        header={header}
        currentAccount={query.data}
        onSaved={() => setMode('saved')}
      />
    );
  }

  const footer = (
    <>
      <Button
        label="Change bank details"
        variant="secondary"
        onPress={() => setMode('replacing')}
      />
      {mode === 'saved' && <Button label="Done" onPress={navigation.goBack} />}
    </>
  );

  return (
    <Screen header={header} footer={query.data && footer}>
      {!isOnline && <OfflineBanner />}
      {mode === 'saved' && <Banner tone="success" message="Bank details saved" />}
      <QueryState query={query}>
        {(account) => account && <BankAccountSummary account={account} />}
      </QueryState>
    </Screen>
  );
}
