import type { LatestReconciliation } from '@skaftin/domain/callables/reports';
import { isReconciled } from '@skaftin/domain/reports';
import type { Tone } from '@/constants/theme';
import type { IconName } from '../ui/Icon';
import type { ResultStatus } from '../ui/ResultMark';

interface ReconciliationStatus {
  icon: IconName;
  tone: Tone;
  resultStatus: ResultStatus;
  title: string;
  message: string;
}

const STATUSES = {
  balanced: {
    icon: 'shield-checkmark-outline',
    tone: 'success',
    resultStatus: 'success',
    title: 'Books balance',
    message: "Every wallet's balance matches its history.",
  },
  mismatched: {
    icon: 'alert-outline',
    tone: 'error',
    resultStatus: 'failure',
    title: "Books don't balance",
    message:
      "Some balances don't match their history. Nothing was changed. Show this to your IT team.",
  },
  overdue: {
    icon: 'time-outline',
    tone: 'warning',
    resultStatus: 'pending',
    title: 'Nightly check overdue',
    message: "It hasn't run for more than a day. Ask your IT team to look into it.",
  },
  unchecked: {
    icon: 'shield-outline',
    tone: 'neutral',
    resultStatus: 'pending',
    title: 'Books not checked yet',
    message:
      "Each night, Skaftin checks that every wallet's balance matches its history. The result will appear here.",
  },
} satisfies Record<string, ReconciliationStatus>;

export function getReconciliationStatus({
  reconciliation,
  isOverdue,
}: LatestReconciliation): ReconciliationStatus {
  if (reconciliation && !isReconciled(reconciliation)) return STATUSES.mismatched;
  if (isOverdue) return STATUSES.overdue;
  return reconciliation ? STATUSES.balanced : STATUSES.unchecked;
}
