import type { Meal, Residence } from '@skaftin/domain/campus';
import { getCampusDateTime } from '@skaftin/domain/campusTime';
import type { RefusalCode, RefusalError } from '@skaftin/domain/refusals';
import type { AdmissionOutcome } from '@/src/hooks/admissions/useAdmissionOutcome';
import { NO_CONNECTION_MESSAGE } from '@/src/messages/commonMessages';
import { getRefusalMessage } from '@/src/messages/errorMessages';
import { MEAL_LABELS } from '../meals/mealLabels';

const REFUSAL_TITLES: Partial<Record<RefusalCode, string>> = {
  already_admitted: 'Already admitted',
  not_eligible: 'Not eligible',
  voucher_replaces_lunch: 'Has a voucher',
  outside_meal_time: 'Outside meal time',
  campus_closed: 'Dining is closed',
  expired_code: 'Expired code',
  unknown_code: 'Unknown code',
  unknown_card: 'Unknown card',
  revoked_card: 'Replaced card',
  student_not_registered: 'Not registered',
  student_inactive: 'Suspended',
};

export interface VerdictContext {
  meal: Meal;
  residences: Residence[];
  timezone: string;
}

interface VerdictText {
  title: string;
  studentName?: string;
  detail: string;
}

export function getVerdictText(outcome: AdmissionOutcome, context: VerdictContext): VerdictText {
  switch (outcome.status) {
    case 'admitted': {
      const { fullName, residenceId, diningPlanName } = outcome.student;
      const details = [findResidenceName(context, residenceId), diningPlanName];
      return {
        title: 'Admitted',
        studentName: fullName,
        detail: details.filter(Boolean).join(' · '),
      };
    }
    case 'refused':
      return {
        title: REFUSAL_TITLES[outcome.refusal.code] ?? 'Not admitted',
        studentName: outcome.refusal.details.studentName,
        detail: getRefusalDetail(outcome.refusal, context),
      };
    case 'unanswered':
      return { title: NO_CONNECTION_MESSAGE, detail: "A retry won't count the student twice." };
  }
}

function getRefusalDetail({ code, details }: RefusalError, context: VerdictContext): string {
  const mealLabel = MEAL_LABELS[context.meal];
  if (code === 'not_eligible') return `${mealLabel} isn't in their dining plan today.`;
  if (code === 'outside_meal_time') return `${mealLabel} isn't being served now.`;
  if (code === 'campus_closed') return 'No meals are served today.';
  if (code === 'already_admitted' && details.firstAdmission) {
    const { createdAt, residenceId } = details.firstAdmission;
    const { time } = getCampusDateTime(createdAt, context.timezone);
    return [`At ${time}`, findResidenceName(context, residenceId)].filter(Boolean).join(', ');
  }
  return getRefusalMessage(code, details);
}

function findResidenceName({ residences }: VerdictContext, residenceId: string) {
  return residences.find(({ id }) => id === residenceId)?.name;
}
