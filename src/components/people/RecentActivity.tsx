import type { PersonDetails } from '@skaftin/domain/callables/people';
import type { Residence } from '@skaftin/domain/campus';
import { formatTimestamp } from '@skaftin/domain/campusTime';
import { formatSignedAmount } from '@skaftin/domain/money';
import { describeEntry } from '../history/entryDescription';
import { MEAL_ICONS, MEAL_LABELS } from '../meals/mealLabels';
import { ListGroup } from '../ui/ListGroup';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { SectionTitle } from '../ui/SectionTitle';

interface RecentActivityProps {
  person: PersonDetails;
  residences: Residence[];
  timezone: string;
}

export function RecentActivity({ person, residences, timezone }: RecentActivityProps) {
  function getRowProps(activity: PersonDetails['recentActivity'][number]): ListRowProps {
    const time = formatTimestamp(activity.createdAt, timezone);
    if ('meal' in activity) {
      const { meal, residenceId } = activity;
      const residenceName = residences.find(({ id }) => id === residenceId)?.name ?? 'Dining hall';
      const caption = `${residenceName} · ${time}`;
      return { title: MEAL_LABELS[meal], caption, icon: MEAL_ICONS[meal], tone: 'neutral' };
    }
    const { title, typeLabel, tile } = describeEntry(activity, false);
    return {
      ...tile,
      title: (person.summary.role === 'merchant' && activity.reference) || title,
      caption: `${typeLabel} · ${time}`,
      value: formatSignedAmount(activity.amountCents),
      valueColor: activity.amountCents > 0 ? 'success' : 'text',
    };
  }

  return (
    <>
      <SectionTitle title="Recent activity" />
      <ListGroup>
        {person.recentActivity.length === 0 && (
          <ListRow
            icon="time-outline"
            tone="neutral"
            title="Nothing yet"
            caption="The latest activity will show here."
          />
        )}
        {person.recentActivity.map((activity) => (
          <ListRow key={activity.id} {...getRowProps(activity)} />
        ))}
      </ListGroup>
    </>
  );
}
