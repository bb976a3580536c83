import { pictureAt, zoomByFingers, type Point, type Size, type Zoom } from '@video-stamp/model';
import { space, TARGET } from '../../theme/tokens';
import type { Drag, Surface } from './handling';
import type { Lens } from './Lens';

const HOLD_MS = 350;
const DOUBLE_TAP_MS = 300;

type Touch = Point & { id: number };
type Finger = { from: Point; to: Point };
type Doing = { kind: 'waiting' | 'done' } | { kind: 'zooming'; base: Zoom } | { kind: 'dragging'; drag: Drag };

/** Tells apart what fingers on a photo mean: taps, a hold to compare, a tool's drag, or a pan and pinch. */
export class LensFingers {
  private readonly fingers = new Map<number, Finger>();
  private doing: Doing = { kind: 'done' };
  private lastTap: (Point & { atMs: number }) | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly lens: Lens) {}

  down(touches: readonly Touch[]): void {
    for (const { id, x, y } of touches) this.fingers.set(id, { from: { x, y }, to: { x, y } });
    this.lens.touch();
    this.stopHolding();
    if (this.doing.kind === 'dragging') this.doing.drag.end(false);
    if (this.fingers.size > 1) return this.regrip();
    this.doing = { kind: 'waiting' };
    this.timer = setTimeout(() => this.lens.compare(true), HOLD_MS);
  }

  move(touches: readonly Touch[], surface: Surface | undefined): void {
    for (const { id, x, y } of touches) {
      const finger = this.fingers.get(id);
      if (finger) finger.to = { x, y };
    }
    const { lens } = this;
    const fingers = [...this.fingers.values()].slice(0, 2);
    const [first] = fingers;
    if (!first || !lens.viewport) return;
    if (this.doing.kind === 'waiting') {
      if (Math.hypot(first.to.x - first.from.x, first.to.y - first.from.y) <= space.xs) return;
      const drag = surface?.drag?.(...this.onPicture(first.from));
      // A finger that wanders goes on comparing, unless it has something to draw.
      if (!drag && lens.comparing) return;
      this.stopHolding();
      this.doing = drag ? { kind: 'dragging', drag } : { kind: 'zooming', base: lens.live };
    }
    if (this.doing.kind === 'dragging') this.doing.drag.move(this.onPicture(first.to)[0]);
    if (this.doing.kind !== 'zooming') return;
    const [from, to] = [fingers.map(({ from }) => from), fingers.map(({ to }) => to)];
    lens.follow(zoomByFingers(this.doing.base, from, to, lens.viewport));
  }

  up(touches: readonly Touch[], surface: Surface | undefined): void {
    const [first] = this.fingers.values();
    for (const { id } of touches) this.fingers.delete(id);
    if (this.fingers.size > 0) return this.regrip();
    if (first && this.doing.kind === 'waiting' && !this.lens.comparing) this.tap(first.from, surface);
    this.end(true);
  }

  end(finished: boolean): void {
    if (this.doing.kind === 'dragging') this.doing.drag.end(finished);
    this.doing = { kind: 'done' };
    this.fingers.clear();
    this.stopHolding();
    this.lens.settle();
  }

  /** A second tap zooms, which needs neither a pinch nor a drag. Where a tool draws, every tap is the tool's. */
  private tap(at: Point, surface: Surface | undefined): void {
    const [last, atMs] = [this.lastTap, performance.now()];
    const second = last && atMs - last.atMs < DOUBLE_TAP_MS && Math.hypot(at.x - last.x, at.y - last.y) < TARGET;
    this.lastTap = second ? null : { ...at, atMs };
    if (second && !surface?.drag) this.lens.toggle(at);
    else surface?.tap(...this.onPicture(at));
  }

  private regrip(): void {
    for (const finger of this.fingers.values()) finger.from = finger.to;
    this.doing = { kind: 'zooming', base: this.lens.live };
  }

  private stopHolding(): void {
    clearTimeout(this.timer);
    this.lens.compare(false);
  }

  private onPicture(at: Point): [at: Point, frame: Size] {
    const { rest, viewport } = this.lens;
    const { x, y } = pictureAt(at, rest, viewport!);
    const frame = { width: viewport!.fitted.width * rest.scale, height: viewport!.fitted.height * rest.scale };
    return [{ x: x * frame.width, y: y * frame.height }, frame];
  }
}
