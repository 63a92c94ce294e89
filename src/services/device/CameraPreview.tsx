import { CameraView, type BarcodeScanningResult, type BarcodeType } from 'expo-camera';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

export type CodeKind = 'qr' | 'card' | 'any';

export interface CameraPreviewProps {
  codeKind: CodeKind;
  isTorchOn: boolean;
  /** Repeats for as long as the code is in view. */
  onScan: (text: string) => void;
  /** Fires once when a scanned code leaves the view or the preview unmounts. */
  onCodeLost: (text: string) => void;
  /** The camera could not start, for example because another app is using it. */
  onError: () => void;
}

const CARD_BARCODE_TYPES: BarcodeType[] = [
  'code128',
  'code39',
  'code93',
  'codabar',
  'itf14',
  'ean13',
  'pdf417',
];

const BARCODE_TYPES: Record<CodeKind, BarcodeType[]> = {
  qr: ['qr'],
  card: CARD_BARCODE_TYPES,
  any: ['qr', ...CARD_BARCODE_TYPES],
};

// Longer than expo-camera's 500 ms throttle of identical events plus a refocus.
const CODE_LOST_TIMEOUT_MS = 1500;

export function CameraPreview({
  codeKind,
  isTorchOn,
  onScan,
  onCodeLost,
  onError,
}: CameraPreviewProps) {
  const [timersByText] = useState(() => new Map<string, ReturnType<typeof setTimeout>>());

  function reportCodeLost(text: string) {
    clearTimeout(timersByText.get(text));
    timersByText.delete(text);
    onCodeLost(text);
  }

  function handleBarcodeScanned({ data: text }: BarcodeScanningResult) {
    clearTimeout(timersByText.get(text));
    timersByText.set(
      text,
      setTimeout(() => reportCodeLost(text), CODE_LOST_TIMEOUT_MS),
    );
    onScan(text);
  }

  const reportAllCodesLost = useEffectEvent(() => [...timersByText.keys()].forEach(reportCodeLost));
  useEffect(() => () => reportAllCodesLost(), []);

  // autofocus keeps its default: "on" focuses once and then locks.
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: BARCODE_TYPES[codeKind] }}
      onBarcodeScanned={handleBarcodeScanned}
      onMountError={onError}
    />
  );
}
