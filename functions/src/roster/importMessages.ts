import {
  getChangedFields,
  ROSTER_HEADINGS,
  type EditableField,
  type StudentFields,
} from '@skaftin/domain/roster';
import type { Conflict, RosterState } from './rosterState';

export const FIELD_LABELS: Record<EditableField, string> = {
  fullName: ROSTER_HEADINGS.fullName,
  email: ROSTER_HEADINGS.email,
  residenceId: ROSTER_HEADINGS.residence,
  diningPlanId: ROSTER_HEADINGS.diningPlan,
  cardCode: ROSTER_HEADINGS.cardCode,
};

export function describeStudent(state: RosterState, student: StudentFields): string {
  const residence = formatField(state, student, 'residenceId');
  return `${student.studentNumber} · ${residence} · ${formatField(state, student, 'diningPlanId')}`;
}

/** Returns the student number, then a line for each changed field. */
export function describeChanges(
  state: RosterState,
  stored: StudentFields,
  student: StudentFields,
): string {
  const lines = getChangedFields(stored, student).map((field) => {
    const values = [stored, student].map((version) => formatField(state, version, field));
    return `${FIELD_LABELS[field]}: ${values.join(' → ')}`;
  });
  return [student.studentNumber, ...lines].join('\n');
}

export function describeConflict(conflict: Conflict, { email, cardCode }: StudentFields): string {
  switch (conflict.code) {
    case 'roster_email_taken':
      return `Email ${email} belongs to student ${conflict.ownerNumber}. Correct it, or change that student's email in People first.`;
    case 'card_taken':
    case 'card_blocked':
      return `Card ${cardCode} belongs to student ${conflict.ownerNumber}. Correct it, or block and reassign the card in People.`;
    case 'unknown_residence':
    case 'unknown_dining_plan':
      return `The ${FIELD_LABELS[conflict.field].toLowerCase()} was removed after the preview.`;
  }
}

function formatField(state: RosterState, student: StudentFields, field: EditableField): string {
  const value = student[field];
  if (value === null) return 'none';
  if (field === 'residenceId') return state.residences.get(value)?.name ?? value;
  if (field === 'diningPlanId') return state.diningPlans.get(value)?.name ?? value;
  return value;
}
