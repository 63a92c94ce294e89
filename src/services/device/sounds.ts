import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import admittedSound from '@/assets/sounds/admitted.wav';
import paymentReceivedSound from '@/assets/sounds/payment-received.wav';
import refusedSound from '@/assets/sounds/refused.wav';

export type SoundName = 'admitted' | 'refused' | 'paymentReceived';

export interface SoundsService {
  /** Audible in silent mode. Never throws: feedback must not interrupt the action that it accompanies. */
  playSound(name: SoundName): void;
}

const SOUND_ASSETS: Record<SoundName, number> = {
  admitted: admittedSound,
  refused: refusedSound,
  paymentReceived: paymentReceivedSound,
};

export function createSoundsService(): SoundsService {
  const players: Partial<Record<SoundName, AudioPlayer>> = {};
  let isAudioModeSet = false;

  async function playFromStart(name: SoundName) {
    if (!isAudioModeSet) {
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
      isAudioModeSet = true;
    }
    const player = (players[name] ??= createAudioPlayer(SOUND_ASSETS[name]));
    // A player stays at the end of its file after playback.
    await player.seekTo(0);
    player.play();
  }

  return {
    playSound(name) {
      playFromStart(name).catch(() => undefined);
    },
  };
}
