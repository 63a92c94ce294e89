export type ScannerParamList = { ScanEntry: undefined };

export function ScannerNavigator() {
  return null;
}
