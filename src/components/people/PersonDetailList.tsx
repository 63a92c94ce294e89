import type { PersonDetails } from '@skaftin/domain/callables/people';
import { formatDate, getCampusDateTime } from '@skaftin/domain/campusTime';
import { formatEmail } from '../accounts/formatEmail';
import { DetailList, type DetailItem } from '../ui/DetailList';

interface PersonDetailListProps {
  person: PersonDetails;
  timezone: string;
}

export function PersonDetailList({ person, timezone }: PersonDetailListProps) {
  const { summary, account, rosterRow } = person;
  const items: DetailItem[] = [];

  if (rosterRow) {
    items.push(
      createItem('Dining plan', person.diningPlanName),
      createItem('Residence', person.residenceName),
      createItem('Student card', rosterRow.cardCode),
    );
  }
  items.push(createItem('Email', formatEmail(summary.email)));
  if (rosterRow && rosterRow.email !== summary.email) {
    items.push(createItem('Roster email', formatEmail(rosterRow.email)));
  }
  if (account && account.registeredName !== summary.name) {
    const label = summary.role === 'merchant' ? 'Owner' : 'Registered as';
    items.push(createItem(label, account.registeredName));
  }
  if (account) {
    const { date } = getCampusDateTime(account.createdAt, timezone);
    items.push(createItem('Registered', formatDate(date, 'd MMM yyyy')));
  }
  return <DetailList items={items} />;
}

function createItem(label: string, value: string | null): DetailItem {
  return value === null ? { label, value: 'None', valueColor: 'warning' } : { label, value };
}
