import type { QrToken } from '../qrPayload';
import { createMutationSchema } from './contract';

export type AdmissionRefusalCode = never;

export const admissionRequestSchemas = {
  issueQrToken: createMutationSchema({}),
};

export interface AdmissionResponses {
  issueQrToken: { token: QrToken };
}
