import { waitFor } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createSoundsService } from '@/src/services/device/sounds';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

function mockPlayer() {
  const player = { seekTo: jest.fn(), play: jest.fn() };
  createAudioPlayer.mockReturnValue(player);
  return player;
}

test('sounds play in silent mode without stopping other audio', () => {
  mockPlayer();

  createSoundsService().playSound('admitted');

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
});

test('a repeated sound rewinds one player', async () => {
  const player = mockPlayer();
  const sounds = createSoundsService();
  sounds.playSound('admitted');

  sounds.playSound('admitted');

  await waitFor(() => expect(player.play).toHaveBeenCalledTimes(2));
  expect(player.seekTo.mock.calls).toEqual([[0], [0]]);
  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
});

test('a sound plays after an earlier one failed', async () => {
  const player = mockPlayer();
  setAudioModeAsync.mockRejectedValueOnce(new Error('Audio session is busy'));
  const sounds = createSoundsService();
  sounds.playSound('refused');

  sounds.playSound('refused');

  await waitFor(() => expect(player.play).toHaveBeenCalledTimes(1));
});
