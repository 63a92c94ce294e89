import { RefusalError } from '@skaftin/domain/refusals';
import { defineMutation } from '../calls/defineMutation';
import { readDocuments } from '../database/readDocuments';
import { requireSettings } from '../settings/campusConfiguration';
import { getLookupReference, requireStudentId } from '../students/cardLookup';
import {
  getQrTokenReference,
  requireStudentPayload,
  requireUnexpiredToken,
} from '../students/qrTokenLookup';
import { getAdmissionReferences, grantAdmission } from './admissionOperations';

export const admitStudent = defineMutation({
  name: 'admitStudent',
  roles: ['scanner'],
  getReferences(call) {
    const payload = requireStudentPayload(call.request.qrPayload);
    return {
      token: getQrTokenReference(call.db, payload),
      ...getAdmissionReferences(call, payload.userId),
    };
  },
  apply(mutation, { token, ...documents }) {
    requireUnexpiredToken(token, mutation.now, { studentName: documents.profile?.fullName });
    return grantAdmission(mutation, 'qr', documents);
  },
  getSubjectId: (_response, { token }) => token?.userId ?? null,
});

export const admitStudentByCard = defineMutation({
  name: 'admitStudentByCard',
  roles: ['scanner'],
  getReferences: ({ db, request }) => ({
    settings: db.settings,
    lookup: getLookupReference(db, request.student),
  }),
  async apply(mutation, { settings, lookup }) {
    if (!requireSettings(settings).isCardAdmissionEnabled) {
      throw new RefusalError('card_admission_disabled', 'isCardAdmissionEnabled is false');
    }
    const { student } = mutation.request;
    const references = getAdmissionReferences(mutation, requireStudentId(student, lookup));
    return grantAdmission(mutation, student.method, await readDocuments(mutation, references));
  },
  getSubjectId: (_response, { lookup }) => lookup?.userId ?? null,
});
