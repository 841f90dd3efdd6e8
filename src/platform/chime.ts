import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import type { Chime } from '@/shared/services/notifier';

let player: AudioPlayer | undefined;

export const chime: Chime = {
  async play() {
    // Like a notification sound: it leaves music playing and obeys the silent switch.
    await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: false });
    player ??= createAudioPlayer(require('../../assets/chime.wav'));
    await player.seekTo(0);
    player.play();
  },
};
