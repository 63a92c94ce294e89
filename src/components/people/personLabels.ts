import type { PersonSummary } from '@skaftin/domain/callables/people';
import type { Tone } from '@/constants/theme';
import { ROLE_LABELS } from '../accounts/roleLabels';

export const STATUS_BADGES: Record<PersonSummary['status'], { label: string; tone: Tone }> = {
  active: { label: 'Active', tone: 'success' },
  pending: { label: 'Waiting', tone: 'warning' },
  suspended: { label: 'Suspended', tone: 'error' },
  rejected: { label: 'Rejected', tone: 'error' },
  unregistered: { label: 'No account', tone: 'neutral' },
  unverified: { label: 'Unverified', tone: 'warning' },
  unlinked: { label: 'Not linked', tone: 'warning' },
};

export function formatRoleAndNumber({ role, studentNumber }: PersonSummary): string {
  return studentNumber ? `${ROLE_LABELS[role]} · ${studentNumber}` : ROLE_LABELS[role];
}

export function formatNumberOrRole({ role, studentNumber }: PersonSummary): string {
  return role === 'student' && studentNumber ? studentNumber : ROLE_LABELS[role];
}
