import { useEffect, useMemo, useSyncExternalStore } from 'react';

/** The players that are on screen. */
export const players = { video: new Set(), audio: new Set() };

class Player {
  currentTime = 0;
  duration = 10;
  playing = false;
  status = 'readyToPlay';
  audioStatus = { duration: 10, error: null };
  released = false;
  listeners = new Set();

  addListener(event, listener) {
    const entry = { event, listener };
    this.listeners.add(entry);
    return { remove: () => this.listeners.delete(entry) };
  }

  emit(name, payload) {
    if (name === 'playbackStatusUpdate') this.audioStatus = payload;
    for (const { event, listener } of [...this.listeners]) if (event === name) listener(payload);
  }

  setPlaying(playing) {
    if (this.released) throw new Error('Cannot use shared object that was already released');
    this.playing = playing;
  }

  play = () => this.setPlaying(true);
  pause = () => this.setPlaying(false);
  seekTo = async (seconds) => void (this.currentTime = seconds);
}

function usePlayer(kind, uri) {
  const player = useMemo(() => Object.assign(new Player(), { uri }), [uri]);
  useEffect(() => {
    players[kind].add(player);
    return () => {
      Object.assign(player, { released: true });
      players[kind].delete(player);
    };
  }, [kind, player]);
  return player;
}

export const video = { VideoView: () => null, useVideoPlayer: (uri) => usePlayer('video', uri) };

export const audio = {
  setAudioModeAsync: jest.fn(async () => {}),
  useAudioPlayer: (uri) => usePlayer('audio', uri),
  useAudioPlayerStatus: (player) =>
    useSyncExternalStore(
      (listener) => player.addListener('playbackStatusUpdate', listener).remove,
      () => player.audioStatus,
    ),
};
