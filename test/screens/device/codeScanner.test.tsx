import { act } from '@testing-library/react-native';

import { pressButton, renderCodeScanner } from './renderCodeScanner';

const ENTRY_CODE = `skaftin:s:lerato:${'a'.repeat(32)}`;
const REFRESHED_ENTRY_CODE = `skaftin:s:lerato:${'b'.repeat(32)}`;

test('a code held across a pause is reported once', async () => {
  const { device, scannedTexts } = await renderCodeScanner();
  act(() => device.scan('card-1'));
  pressButton('Resume');

  act(() => device.repeatScan());

  expect(scannedTexts).toEqual(['card-1']);
});

test('a code that is taken away and shown again is reported again', async () => {
  const { device, scannedTexts } = await renderCodeScanner();
  act(() => device.scan('card-1'));
  pressButton('Resume');
  device.removeCode();

  act(() => device.scan('card-1'));

  expect(scannedTexts).toEqual(['card-1', 'card-1']);
});

test('no code is reported while paused', async () => {
  const { device, scannedTexts } = await renderCodeScanner();
  act(() => device.scan('card-1'));

  act(() => device.scan('card-2'));

  expect(scannedTexts).toEqual(['card-1']);
});

test('a code first seen while paused is reported on resume', async () => {
  const { device, scannedTexts } = await renderCodeScanner();
  act(() => device.scan('card-1'));
  act(() => device.scan('card-2'));

  pressButton('Resume');

  expect(scannedTexts).toEqual(['card-1', 'card-2']);
});

test('a code that came and went while paused is not reported', async () => {
  const { device, scannedTexts } = await renderCodeScanner();
  act(() => device.scan('card-1'));
  act(() => device.scan('card-2'));
  device.removeCode();

  pressButton('Resume');

  expect(scannedTexts).toEqual(['card-1']);
});

test('an entry code that refreshes while it is held is reported once', async () => {
  const { device, scannedTexts } = await renderCodeScanner();
  act(() => device.scan(ENTRY_CODE));
  pressButton('Resume');
  act(() => device.replaceCode(REFRESHED_ENTRY_CODE));

  act(() => device.repeatScan());

  expect(scannedTexts).toEqual([ENTRY_CODE]);
});

test('an entry code that refreshes during a pause is reported with its new text', async () => {
  const { device, scannedTexts } = await renderCodeScanner();
  act(() => device.scan('card-1'));
  act(() => device.scan(ENTRY_CODE));
  act(() => device.replaceCode(REFRESHED_ENTRY_CODE));

  pressButton('Resume');

  expect(scannedTexts).toEqual(['card-1', REFRESHED_ENTRY_CODE]);
});

test('the preview unmounts when the screen loses focus', async () => {
  const { device, navigation } = await renderCodeScanner();

  await act(async () => navigation.navigate('Receipt'));

  expect(device.isCameraMounted()).toBe(false);
});

test('the same code scans on each of five visits', async () => {
  const { device, navigation, scannedTexts } = await renderCodeScanner();

  for (let visitIndex = 0; visitIndex < 5; visitIndex += 1) {
    act(() => device.scan('card-1'));
    pressButton('Resume');
    await act(async () => navigation.navigate('Receipt'));
    await act(async () => navigation.goBack());
  }

  expect(scannedTexts).toHaveLength(5);
});

test('the torch button turns the torch on', async () => {
  const { device } = await renderCodeScanner();

  pressButton('Torch');

  expect(device.isTorchOn()).toBe(true);
});

test('the torch is off after returning to the screen', async () => {
  const { device, navigation } = await renderCodeScanner();
  pressButton('Torch');
  await act(async () => navigation.navigate('Receipt'));

  await act(async () => navigation.goBack());

  expect(device.isCameraMounted()).toBe(true);
  expect(device.isTorchOn()).toBe(false);
});
