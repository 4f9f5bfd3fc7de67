import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { AudioService } from './types';

async function createChimePlayer(): Promise<AudioPlayer> {
  // Matches a notification sound: other audio continues, and silent mode applies.
  await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: false });
  return createAudioPlayer(require('../../assets/sounds/chime.wav'));
}

/** Creates the player on first use, so that the background task allocates none. */
export function createAudioService(): AudioService {
  let player: AudioPlayer | undefined;

  return {
    async playChime() {
      player ??= await createChimePlayer();
      // A finished player stays at the end of its source.
      await player.seekTo(0);
      player.play();
    },
  };
}
