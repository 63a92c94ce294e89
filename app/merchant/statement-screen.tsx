import { formatDate, getFirstDate } from '@skaftin/domain/campusTime';
import { OfflineBanner } from '@/src/components/connection/OfflineBanner';
import { Banner } from '@/src/components/ui/Banner';
import { Button } from '@/src/components/ui/Button';
import { DetailList } from '@/src/components/ui/DetailList';
import { ListGroup } from '@/src/components/ui/ListGroup';
import { ListRow } from '@/src/components/ui/ListRow';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { Screen } from '@/src/components/ui/Screen';
import { SectionTitle } from '@/src/components/ui/SectionTitle';
import { SelectField } from '@/src/components/ui/SelectField';
import { useIsOnline } from '@/src/hooks/data/useConnection';
import { useStatement } from '@/src/hooks/merchant/useStatement';
import type { StackScreenProps } from '../navigation/stack';

export function StatementScreen({ navigation }: StackScreenProps<'Statement'>) {
  const { availableMonths, month, setMonth, startDate, endDate, sharing } = useStatement();
  const isOnline = useIsOnline();
  const monthOptions = availableMonths.map((value) => ({
    value,
    label: formatDate(getFirstDate(value), 'MMMM yyyy'),
  }));

  const footer = (
    <>
      {sharing.errorMessage && <Banner tone="error" message={sharing.errorMessage} />}
      <Button
        label="Share statement"
        icon="share-outline"
        isLoading={sharing.isRunning}
        onPress={sharing.run}
      />
    </>
  );

  return (
    <Screen
      header={<NavigationHeader title="Monthly statement" onBack={navigation.goBack} />}
      footer={footer}
    >
      {!isOnline && !sharing.errorMessage && <OfflineBanner />}
      <SelectField
        label="Month"
        icon="calendar-outline"
        options={monthOptions}
        value={month}
        isDisabled={sharing.isRunning}
        onChange={setMonth}
      />
      <DetailList
        items={[
          { label: 'From', value: formatDate(startDate, 'd MMM yyyy') },
          { label: 'To', value: formatDate(endDate, 'd MMM yyyy') },
          { label: 'File', value: 'CSV spreadsheet' },
        ]}
      />
      <SectionTitle title="What's in it" />
      <ListGroup>
        <ListRow
          icon="wallet-outline"
          title="Balances"
          caption="Opening, closing and after each line"
        />
        <ListRow
          icon="receipt-outline"
          tone="success"
          title="Payments and refunds"
          caption="With the student and reference"
        />
        <ListRow
          icon="cash-outline"
          tone="warning"
          title="Withdrawals"
          caption="Including any that came back"
        />
      </ListGroup>
    </Screen>
  );
}
