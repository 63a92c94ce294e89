import { object, string } from 'yup';
import { idSchema } from '../fieldSchemas';
import { MAX_ROSTER_FILE_BYTES, MAX_ROSTER_FILE_MB } from '../roster';
import { createMutationSchema } from './contract';

export type RosterRefusalCode = 'import_expired';

export const FILE_TOO_LARGE_MESSAGE = `This file is larger than ${MAX_ROSTER_FILE_MB} MB. Remove extra columns or sheets, or split it.`;

const MAX_BASE64_LENGTH = Math.ceil(MAX_ROSTER_FILE_BYTES / 3) * 4;

export const rosterRequestSchemas = {
  previewRosterImport: object({ fileBase64: string().max(MAX_BASE64_LENGTH).defined() }),
  /** Takes one of a preview's `chunkIds` or `absentChunkIds`. */
  applyRosterImport: createMutationSchema({ chunkId: idSchema }),
};

export const PREVIEW_CATEGORIES = ['invalid', 'new', 'changed', 'absent', 'unchanged'] as const;
export type PreviewCategory = (typeof PREVIEW_CATEGORIES)[number];

/** A student or an invalid row, as text for the admin. */
export interface PreviewItem {
  title: string;
  detail: string;
}

export interface RosterPreview {
  /** `items` holds only the first entries of a large category. */
  categories: Record<PreviewCategory, { count: number; items: PreviewItem[] }>;
  /** Applying these adds the new students and updates the changed ones. */
  chunkIds: string[];
  /** Applying these removes the dining plans of the absent students. */
  absentChunkIds: string[];
}

export interface RosterImportResult {
  addedCount: number;
  changedCount: number;
  linkedCount: number;
  removedPlanCount: number;
  /** The students whose rows became invalid after the preview. */
  skipped: PreviewItem[];
}

export const EMPTY_IMPORT_RESULT: RosterImportResult = {
  addedCount: 0,
  changedCount: 0,
  linkedCount: 0,
  removedPlanCount: 0,
  skipped: [],
};

export function addImportResults(
  first: RosterImportResult,
  second: RosterImportResult,
): RosterImportResult {
  return {
    addedCount: first.addedCount + second.addedCount,
    changedCount: first.changedCount + second.changedCount,
    linkedCount: first.linkedCount + second.linkedCount,
    removedPlanCount: first.removedPlanCount + second.removedPlanCount,
    skipped: [...first.skipped, ...second.skipped],
  };
}

export interface RosterResponses {
  /** `fileError` tells the admin why no row of the file can be used. */
  previewRosterImport:
    { preview: RosterPreview; fileError: null } | { preview: null; fileError: string };
  applyRosterImport: RosterImportResult;
}
