import { applyRosterImport } from './applyRosterImport';
import { previewRosterImport } from './previewRosterImport';

export const rosterHandlers = { previewRosterImport, applyRosterImport };
