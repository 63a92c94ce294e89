import { activateAccount, listPendingAccounts, rejectAccount } from './activation';
import { deleteAccount } from './deleteAccount';
import { confirmRegistration, registerAccount } from './registration';
import { resolveStudentNumber } from './resolveStudentNumber';

export const accountHandlers = {
  registerAccount,
  confirmRegistration,
  resolveStudentNumber,
  listPendingAccounts,
  activateAccount,
  rejectAccount,
  deleteAccount,
};
