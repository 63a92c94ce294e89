export type ReportParamList = { Reports: undefined; Reconciliation: undefined };

export const reportRoutes = <></>;
