import type { AdmissionRefusalCode } from '@skaftin/domain/callables/admissions';
import type { RefusalMessages } from './refusalMessage';

export const admissionMessages: RefusalMessages<AdmissionRefusalCode> = {};
