import { useNavigation } from '@react-navigation/native';
import type { CallableResponse } from '@skaftin/domain/callables';
import type { LatestReconciliation } from '@skaftin/domain/callables/reports';
import { formatTimestamp, getCampusDateTime } from '@skaftin/domain/campusTime';
import { formatAmount, formatCount } from '@skaftin/domain/money';
import { getReconciliationStatus } from '@/src/components/reports/reconciliationStatus';
import { ListGroup } from '@/src/components/ui/ListGroup';
import { ListRow } from '@/src/components/ui/ListRow';
import { useCampus } from '@/src/hooks/campus/useCampus';
import { useCampusDateTime } from '@/src/hooks/campus/useCampusDateTime';
import type { QueryResult } from '@/src/hooks/data/queryResult';
import type { StackScreenProps } from '../navigation/stack';

const UNKNOWN_STATUS = { icon: 'shield-outline', tone: 'neutral', title: 'Nightly check' } as const;

type PayoutSummary = CallableResponse<'getPayoutSummary'>;

interface FinanceSectionProps {
  payoutQuery: QueryResult<PayoutSummary>;
  reconciliationQuery: QueryResult<LatestReconciliation>;
}

export function FinanceSection({ payoutQuery, reconciliationQuery }: FinanceSectionProps) {
  const navigation = useNavigation<StackScreenProps<'Tabs'>['navigation']>();
  const { timezone } = useCampus().settings;
  const today = useCampusDateTime().date;
  const { icon, tone, title } = reconciliationQuery.data
    ? getReconciliationStatus(reconciliationQuery.data)
    : UNKNOWN_STATUS;

  function formatCheckTime({ reconciliation, isOverdue }: LatestReconciliation): string {
    if (!reconciliation) return isOverdue ? 'It has never run' : 'The first check runs tonight';
    const { date, time } = getCampusDateTime(reconciliation.checkedAt, timezone);
    return date === today
      ? `Checked at ${time}`
      : `Checked on ${formatTimestamp(reconciliation.checkedAt, timezone)}`;
  }

  return (
    <ListGroup>
      <ListRow
        icon="cash-outline"
        title="Payouts"
        caption={getCaption(payoutQuery, formatPayoutSummary)}
        onPress={() => navigation.navigate('Payouts')}
      />
      <ListRow
        icon="document-text-outline"
        title="Reports"
        caption="Month end and meal counts"
        onPress={() => navigation.navigate('Reports')}
      />
      <ListRow
        icon={icon}
        tone={tone}
        title={title}
        caption={getCaption(reconciliationQuery, formatCheckTime)}
        onPress={() => navigation.navigate('Reconciliation')}
      />
    </ListGroup>
  );
}

function getCaption<Data>(query: QueryResult<Data>, formatData: (data: Data) => string): string {
  if (query.data !== undefined) return formatData(query.data);
  return query.errorMessage ?? 'Loading…';
}

function formatPayoutSummary({ withdrawalCount, totalCents }: PayoutSummary): string {
  if (withdrawalCount === 0) return 'Nothing to pay';
  return `${formatCount(withdrawalCount)} to pay · ${formatAmount(totalCents)}`;
}
