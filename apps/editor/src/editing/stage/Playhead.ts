import { SECOND_MS, type SourceMs } from '@video-stamp/model';
import type { VideoPlayer } from 'expo-video';
import { makeAutoObservable } from 'mobx';

/** How often the playhead moves while the engine's frames are played. */
const TICK_MS = SECOND_MS / 30;

/** The playhead waits for the engine beyond this, so a clip that decodes too slowly plays slowly rather than freezes. */
const MAX_LEAD_MS = 500;

/** Where the preview stands in its source. A photo's stays at 0. */
export class Playhead {
  atMs = 0 as SourceMs;
  playing = false;
  private framesNeeded = false;
  private frameMs = 0 as SourceMs;
  private player: VideoPlayer | null = null;
  private ticker: ReturnType<typeof setInterval> | undefined = undefined;

  constructor(
    readonly durationMs: number,
    private playerWorks: boolean,
  ) {
    makeAutoObservable<this, 'player' | 'ticker'>(this, { player: false, ticker: false }, { autoBind: true });
  }

  /** Whether the system's player shows the picture. If not, the engine's frames do. */
  get usesPlayer(): boolean {
    return this.playerWorks && !this.framesNeeded;
  }

  /** The time of the picture on the stage, which a stamp must agree with. The engine's frames trail the playhead. */
  get shownMs(): SourceMs {
    return this.usesPlayer ? this.atMs : this.frameMs;
  }

  /** Follows a player until the returned function is called. */
  attach(player: VideoPlayer): () => void {
    this.player = player;
    if (this.atMs > 0) player.currentTime = this.atMs / SECOND_MS;
    let frame = 0;
    // The player's own time events are too far apart to turn a clock on time.
    const follow = (): void => {
      if (!this.playing) return;
      this.moveTo(player.currentTime * SECOND_MS);
      // Some players run on into footage that an edit list hides.
      if (this.atMs >= this.durationMs) this.pause();
      else frame = requestAnimationFrame(follow);
    };
    const subscriptions = [
      player.addListener('playingChange', ({ isPlaying }) => {
        this.setPlaying(isPlaying);
        cancelAnimationFrame(frame);
        follow();
      }),
      player.addListener('playToEnd', () => this.moveTo(this.durationMs)),
      player.addListener('statusChange', ({ status }) => status === 'error' && this.giveUpPlayer()),
      // Android plays the sound alone if it lacks the video's codec.
      player.addListener('sourceLoad', ({ availableVideoTracks: tracks }) => {
        if (tracks.length > 0 && tracks.every(({ isSupported }) => isSupported === false)) this.giveUpPlayer();
      }),
    ];
    if (player.status === 'error') this.giveUpPlayer();
    return () => {
      this.player = null;
      cancelAnimationFrame(frame);
      subscriptions.forEach((subscription) => subscription.remove());
    };
  }

  play(): void {
    if (this.atMs >= this.durationMs) this.seek(0);
    if (this.usesPlayer) this.player?.play();
    else this.playFrames();
  }

  pause(): void {
    this.playing = false;
    clearInterval(this.ticker);
    this.player?.pause();
  }

  seek(atMs: number): void {
    this.pause();
    this.moveTo(atMs);
    if (this.player) this.player.currentTime = this.atMs / SECOND_MS;
  }

  giveUpPlayer(): void {
    this.playing = false;
    this.playerWorks = false;
  }

  /** Says whether the edit changes the picture itself, which no player can show. */
  needFrames(needed: boolean): void {
    if (needed === this.framesNeeded) return;
    // A player that is being taken away may already be released, so it is not told to pause.
    this.playing = false;
    clearInterval(this.ticker);
    this.frameMs = this.shownMs;
    this.framesNeeded = needed;
  }

  frameShown(atMs: SourceMs): void {
    this.frameMs = atMs;
  }

  private playFrames(): void {
    this.playing = true;
    let last = performance.now();
    clearInterval(this.ticker);
    this.ticker = setInterval(() => {
      const now = performance.now();
      this.advance(now - last);
      last = now;
    }, TICK_MS);
  }

  private advance(elapsedMs: number): void {
    const lead = this.atMs - this.frameMs;
    // Outside these bounds, the frame of a seek has yet to arrive.
    if (lead >= 0 && lead < MAX_LEAD_MS) this.moveTo(this.atMs + Math.min(elapsedMs, MAX_LEAD_MS - lead));
    if (this.atMs >= this.durationMs) this.pause();
  }

  private setPlaying(playing: boolean): void {
    this.playing = playing;
  }

  private moveTo(atMs: number): void {
    this.atMs = Math.min(atMs, this.durationMs) as SourceMs;
  }
}
