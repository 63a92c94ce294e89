import { issueQrToken } from './issueQrToken';

export const admissionHandlers = { issueQrToken };
