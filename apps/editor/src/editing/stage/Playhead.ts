import {
  clamp,
  justBefore,
  SECOND_MS,
  toOutputMs,
  type OutputMs,
  type SourceMs,
  type Stretch,
} from '@video-stamp/model';
import type { VideoPlayer } from 'expo-video';
import { compareStructural, makeAutoObservable, observableRef } from 'mobx';

/** How often the playhead moves while the engine's frames are played. */
const TICK_MS = SECOND_MS / 30;

/** The playhead waits for the engine beyond this, so a clip that decodes too slowly plays slowly rather than freezes. */
const MAX_LEAD_MS = 500;

/** A player that is sent to a frame's very start may round down to the frame before. The engine allows as much. */
const INTO_FRAME_MS = 2;

/** Where the preview stands in its source, always within what the edit keeps. A photo's stays at 0. */
export class Playhead {
  atMs = 0 as SourceMs;
  playing = false;
  stretch: Stretch;
  private muted = false;
  private framesNeeded = false;
  private frameMs = 0 as SourceMs;
  private player: VideoPlayer | null = null;
  private ticker: ReturnType<typeof setInterval> | undefined = undefined;

  constructor(
    readonly durationMs: number,
    private playerWorks: boolean,
  ) {
    this.stretch = { start: 0 as SourceMs, end: durationMs as SourceMs, speed: 1 };
    makeAutoObservable<this, 'player' | 'ticker'>(
      this,
      { stretch: observableRef, player: false, ticker: false },
      { autoBind: true },
    );
  }

  /** Whether the system's player shows the picture. If not, the engine's frames do. */
  get usesPlayer(): boolean {
    return this.playerWorks && !this.framesNeeded;
  }

  /** The time of the picture on the stage, which a stamp must agree with. The engine's frames trail the playhead. */
  get shownMs(): SourceMs {
    return this.usesPlayer ? this.atMs : this.frameMs;
  }

  /** The time that a running clock shows. The last frame shows when it ends, as it does in an export. */
  get clockMs(): SourceMs {
    return this.shownMs >= this.lastMs ? this.stretch.end : this.shownMs;
  }

  /** Where the playhead is in the export. */
  get outputMs(): OutputMs {
    return toOutputMs(this.atEnd ? this.stretch.end : this.atMs, this.stretch);
  }

  get atEnd(): boolean {
    return this.atMs >= this.lastMs;
  }

  /** The frame at a trim's very end is the first that is cut, so the playhead stops short of it. */
  private get lastMs(): number {
    const { start, end } = this.stretch;
    return end < this.durationMs ? Math.max(start, justBefore(end)) : end;
  }

  /** Plays only this part from now on, at its speed. */
  keepTo(stretch: Stretch): void {
    if (compareStructural(stretch, this.stretch)) return;
    this.stretch = stretch;
    this.tunePlayer();
    if (this.atMs < stretch.start || this.atMs > this.lastMs) this.seek(this.atMs);
  }

  /** Says whether the export has the clip's own sound. */
  keepSound(kept: boolean): void {
    this.muted = !kept;
    this.tunePlayer();
  }

  /** Follows a player until the returned function is called. */
  attach(player: VideoPlayer): () => void {
    this.player = player;
    this.tunePlayer();
    if (this.atMs > 0) this.sendPlayer();
    let frame = 0;
    // The player's own time events are too far apart to turn a clock on time.
    const follow = (): void => {
      if (!this.playing) return;
      this.moveTo(player.currentTime * SECOND_MS);
      // The player knows nothing of the trim, and some run on into footage that an edit list hides.
      if (this.atEnd) this.seek(this.atMs);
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
    if (this.atEnd) this.seek(this.stretch.start);
    if (!this.usesPlayer) return this.playFrames();
    if (!this.player) return;
    this.player.playbackRate = this.stretch.speed;
    this.player.play();
  }

  pause(): void {
    this.playing = false;
    clearInterval(this.ticker);
    this.player?.pause();
  }

  seek(atMs: number): void {
    this.pause();
    this.moveTo(atMs);
    this.sendPlayer();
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

  private sendPlayer(): void {
    if (this.player) this.player.currentTime = Math.min(this.atMs + INTO_FRAME_MS, this.durationMs) / SECOND_MS;
  }

  private tunePlayer(): void {
    if (!this.player) return;
    this.player.preservesPitch = true;
    this.player.muted = this.muted;
    // On iOS, setting the rate can start a player that is paused.
    if (this.playing) this.player.playbackRate = this.stretch.speed;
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
    const { speed } = this.stretch;
    const [lead, most] = [this.atMs - this.frameMs, MAX_LEAD_MS * Math.max(1, speed)];
    // Outside these bounds, the frame of a seek has yet to arrive.
    if (lead >= 0 && lead < most) this.moveTo(this.atMs + Math.min(elapsedMs * speed, most - lead));
    if (this.atEnd) this.pause();
  }

  private setPlaying(playing: boolean): void {
    this.playing = playing;
  }

  private moveTo(atMs: number): void {
    this.atMs = clamp(atMs, this.stretch.start, this.lastMs) as SourceMs;
  }
}
