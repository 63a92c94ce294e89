import { Asset } from 'expo-asset';
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';

/** In a browser, expo-camera would otherwise download its decoder from a CDN. */
export async function configureLocalBarcodeDecoder(): Promise<void> {
  // Imported on demand, because the package needs browser globals as soon as it loads.
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoderAsset).uri } });
}
