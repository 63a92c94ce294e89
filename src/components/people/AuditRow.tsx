import type { AuditCategory, AuditLogEntry } from '@skaftin/domain/audit';
import { formatTimestamp } from '@skaftin/domain/campusTime';
import type { Tone } from '@/constants/theme';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

const CATEGORY_TILES: Record<AuditCategory, { icon: IconName; tone: Tone }> = {
  account: { icon: 'person-outline', tone: 'warning' },
  roster: { icon: 'school-outline', tone: 'accent' },
  settings: { icon: 'settings-outline', tone: 'neutral' },
  payout: { icon: 'cash-outline', tone: 'success' },
};

interface AuditRowProps {
  entry: AuditLogEntry;
  timezone: string;
}

export function AuditRow({ entry, timezone }: AuditRowProps) {
  const subjectName = entry.subjectName ?? (entry.userId && 'Deleted account');
  const subject = [subjectName, entry.studentNumber].filter(Boolean).join(' · ');
  const unbreakableTime = formatTimestamp(entry.createdAt, timezone).replace(/ /g, '\u00A0');
  const origin = `By ${entry.adminName ?? 'a former admin'} on ${unbreakableTime}`;
  return (
    <ListRow
      {...CATEGORY_TILES[entry.category]}
      title={entry.summary}
      caption={subject ? `${subject}\n${origin}` : origin}
    />
  );
}
