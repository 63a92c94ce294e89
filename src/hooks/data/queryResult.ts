/** What every data hook returns, and what `QueryState` renders. */
export interface QueryResult<Data> {
  /** `undefined` until the first result arrives. It is kept when a later load fails. */
  data: Data | undefined;
  errorMessage: string | null;
  retry(): void;
}
