import type { CallableName } from './callables';

export const BULK_TIMEOUT_SECONDS = 300;

const BULK_CALLABLE_NAMES: readonly string[] = [
  'previewRosterImport',
  'applyRosterImport',
  'getMonthlyReport',
  'exportMonthlyReport',
  'exportStatement',
] satisfies CallableName[];

/** A bulk callable processes a whole file or month, so both sides allow it more time. */
export function isBulkCallable(name: string): boolean {
  return BULK_CALLABLE_NAMES.includes(name);
}
