import type { PersonSummary } from '@skaftin/domain/callables/people';
import type { Tone } from '@/constants/theme';

export const STATUS_BADGES: Record<PersonSummary['status'], { label: string; tone: Tone }> = {
  active: { label: 'Active', tone: 'success' },
  pending: { label: 'Pending', tone: 'warning' },
  suspended: { label: 'Suspended', tone: 'error' },
  rejected: { label: 'Rejected', tone: 'error' },
  unregistered: { label: 'No account', tone: 'neutral' },
  unverified: { label: 'Unverified', tone: 'warning' },
  unlinked: { label: 'Not linked', tone: 'warning' },
};
