import type { AdmissionRefusalCode } from '@skaftin/domain/callables/admissions';
import type { RefusalMessages } from './refusalMessage';

export const admissionMessages: RefusalMessages<AdmissionRefusalCode> = {
  outside_meal_time: "This meal isn't being served now.",
  already_admitted: 'This student has already had this meal.',
  voucher_replaces_lunch: "Today's lunch voucher replaces lunch in the dining hall.",
  card_admission_disabled: 'Entry by student card is turned off. Scan the entry code.',
};
