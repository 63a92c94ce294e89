import { formatCount } from '@skaftin/domain/money';
import { MAX_ROSTER_FILE_MB, MAX_ROSTER_ROW_COUNT, ROSTER_HEADINGS } from '@skaftin/domain/roster';
import { Card } from '../ui/Card';
import { DetailList, type DetailItem } from '../ui/DetailList';
import { ListRow } from '../ui/ListRow';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';

const EXAMPLE_ITEMS: DetailItem[] = [
  { label: ROSTER_HEADINGS.studentNumber, value: 'DLMZAN001' },
  { label: ROSTER_HEADINGS.fullName, value: 'Zanele Dlamini' },
  { label: ROSTER_HEADINGS.email, value: 'name@example.ac.za' },
  { label: ROSTER_HEADINGS.residence, value: 'As in Settings' },
  { label: ROSTER_HEADINGS.diningPlan, value: 'As in Settings' },
  { label: ROSTER_HEADINGS.cardCode, value: 'Optional' },
];

export function RosterFileGuide() {
  return (
    <>
      <Card>
        <ListRow
          isFlush
          icon="document-text-outline"
          title="A CSV or Excel file"
          caption={`Up to ${formatCount(MAX_ROSTER_ROW_COUNT)} rows and ${MAX_ROSTER_FILE_MB} MB. You'll see a preview before anything changes.`}
        />
      </Card>
      <SectionTitle title="Columns" />
      <DetailList items={EXAMPLE_ITEMS} />
      <Text variant="caption" color="textSecondary">
        Any order works. First name and surname can be separate columns.
      </Text>
    </>
  );
}
