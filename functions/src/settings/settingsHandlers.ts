import { deleteDiningPlan, saveDiningPlan } from './diningPlans';
import { getServerTime } from './getServerTime';
import { deleteResidence, saveResidence } from './residences';
import { updateSettings } from './updateSettings';

export const settingsHandlers = {
  getServerTime,
  updateSettings,
  saveDiningPlan,
  deleteDiningPlan,
  saveResidence,
  deleteResidence,
};
