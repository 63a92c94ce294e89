import { act, screen } from '@testing-library/react-native';

import { CAMERA_PREVIEW_TEST_ID } from '@/test/fakes/fakeCamera';

import { pressButton, renderCodeScanner } from './renderCodeScanner';

describe.each([
  ['undetermined', 'Scan with your camera'],
  ['denied', 'Camera access is needed'],
  ['blocked', 'Camera access is off'],
])('with permission %s', (permission, expectedTitle) => {
  test('an explanation replaces the preview', async () => {
    const { device } = await renderCodeScanner({ permission });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText(/needs the camera to scan student cards/)).toBeOnTheScreen();
    expect(device.isCameraMounted()).toBe(false);
  });

  test('the footer stays available', async () => {
    await renderCodeScanner({ permission });

    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });
});

test.each(['undetermined', 'denied'])(
  'allowing the camera from %s starts the preview',
  async (permission) => {
    await renderCodeScanner({ permission });

    pressButton('Turn on camera');

    expect(await screen.findByTestId(CAMERA_PREVIEW_TEST_ID)).toBeOnTheScreen();
  },
);

test('a final refusal offers Settings', async () => {
  const { device } = await renderCodeScanner({ permission: 'undetermined' });
  device.setCameraPromptAnswer('blocked');

  pressButton('Turn on camera');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test.each(['denied', 'blocked'])(
  'the %s state links to the system settings',
  async (permission) => {
    const { device } = await renderCodeScanner({ permission });

    pressButton('Open Settings');

    expect(device.getOpenedSettingsCount()).toBe(1);
  },
);

test('a permission granted in Settings applies on return', async () => {
  const { device } = await renderCodeScanner({ permission: 'blocked' });
  device.setCameraPermission('granted');

  await act(async () => device.moveToForeground());

  expect(device.isCameraMounted()).toBe(true);
});

test('a camera that failed to start can be tried again', async () => {
  const { device } = await renderCodeScanner();
  act(() => device.failCamera());

  pressButton('Try again');

  expect(await screen.findByTestId(CAMERA_PREVIEW_TEST_ID)).toBeOnTheScreen();
});
