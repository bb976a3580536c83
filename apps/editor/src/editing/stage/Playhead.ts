import { SECOND_MS, type SourceMs } from '@video-stamp/model';
import type { VideoPlayer } from 'expo-video';
import { makeAutoObservable } from 'mobx';

/** Where the preview stands in its source. A photo's stays at 0. */
export class Playhead {
  atMs = 0 as SourceMs;
  playing = false;
  /** False once the system's player has refused the file. The engine's frames are then shown. */
  playable = true;
  private player: VideoPlayer | null = null;

  constructor(readonly durationMs: number) {
    makeAutoObservable<this, 'player'>(this, { player: false }, { autoBind: true });
  }

  /** Follows a player until the returned function is called. */
  attach(player: VideoPlayer): () => void {
    this.player = player;
    let frame = 0;
    // The player's own time events are too far apart to turn a clock on time.
    const follow = (): void => {
      if (!this.playing) return;
      this.moveTo(player.currentTime * SECOND_MS);
      frame = requestAnimationFrame(follow);
    };
    const subscriptions = [
      player.addListener('playingChange', ({ isPlaying }) => {
        this.setPlaying(isPlaying);
        cancelAnimationFrame(frame);
        follow();
      }),
      player.addListener('playToEnd', () => this.moveTo(this.durationMs)),
      player.addListener('statusChange', ({ status }) => status === 'error' && this.giveUpPlaying()),
    ];
    if (player.status === 'error') this.giveUpPlaying();
    return () => {
      this.player = null;
      cancelAnimationFrame(frame);
      subscriptions.forEach((subscription) => subscription.remove());
    };
  }

  play(): void {
    if (this.atMs >= this.durationMs) this.seek(0);
    this.player?.play();
  }

  pause(): void {
    this.playing = false;
    this.player?.pause();
  }

  seek(atMs: number): void {
    this.pause();
    this.moveTo(atMs);
    if (this.player) this.player.currentTime = this.atMs / SECOND_MS;
  }

  giveUpPlaying(): void {
    this.playing = false;
    this.playable = false;
  }

  private setPlaying(playing: boolean): void {
    this.playing = playing;
  }

  private moveTo(atMs: number): void {
    this.atMs = Math.min(atMs, this.durationMs) as SourceMs;
  }
}
