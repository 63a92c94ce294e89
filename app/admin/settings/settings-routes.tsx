export type SettingsParamList = { DiningPlans: undefined; Residences: undefined };

export const settingsRoutes = <></>;
