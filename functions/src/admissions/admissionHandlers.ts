import { admitStudent, admitStudentByCard } from './admitStudent';
import { getAdmissionCounts } from './getAdmissionCounts';
import { issueQrToken } from './issueQrToken';

export const admissionHandlers = {
  issueQrToken,
  admitStudent,
  admitStudentByCard,
  getAdmissionCounts,
};
