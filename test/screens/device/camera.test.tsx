import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';

import { camera } from '@/src/services/device/camera';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { getCameraPermissionsAsync: jest.fn() },
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderPreview(codeKind = 'qr') {
  const handlers = { onScan: jest.fn(), onCodeLost: jest.fn(), onError: jest.fn() };
  render(<camera.Preview codeKind={codeKind} isTorchOn={false} {...handlers} />);
  return handlers;
}

function emitBarcode(data) {
  fireEvent(screen.root, 'barcodeScanned', { data });
}

test.each([
  ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: true }],
  ['blocked', { status: 'denied', granted: false, canAskAgain: false }],
])('the permission is %s for %j', async (expectedPermission, response) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);

  expect(await camera.getPermission()).toBe(expectedPermission);
});

test.each([
  ['qr', ['qr']],
  ['card', ['code128', 'code39', 'code93', 'codabar', 'itf14', 'ean13', 'pdf417']],
  ['any', ['qr', 'code128', 'code39', 'code93', 'codabar', 'itf14', 'ean13', 'pdf417']],
])('codeKind %s scans for %j', (codeKind, barcodeTypes) => {
  renderPreview(codeKind);

  expect(screen.root).toHaveProp('barcodeScannerSettings', { barcodeTypes });
});

test('a barcode reports its text', () => {
  const { onScan } = renderPreview();

  emitBarcode('code-1');

  expect(onScan.mock.calls).toEqual([['code-1']]);
});

test('a code is lost 1.5 s after its last frame', () => {
  const { onCodeLost } = renderPreview();
  emitBarcode('code-1');

  jest.advanceTimersByTime(1500);

  expect(onCodeLost.mock.calls).toEqual([['code-1']]);
});

test('each frame of a code restarts its timeout', () => {
  const { onCodeLost } = renderPreview();
  emitBarcode('code-1');
  jest.advanceTimersByTime(1499);
  emitBarcode('code-1');

  jest.advanceTimersByTime(1499);

  expect(onCodeLost).not.toHaveBeenCalled();
});

test('unmounting loses the visible code at once', () => {
  const { onCodeLost } = renderPreview();
  emitBarcode('code-1');

  screen.unmount();

  expect(onCodeLost.mock.calls).toEqual([['code-1']]);
});
