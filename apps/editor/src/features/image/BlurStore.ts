import {
  blurGrip,
  dragBlur,
  frameOf,
  MAX_BLURS,
  MAX_BRUSH_POINTS,
  shortSide,
  type BlurLayer,
  type BrushPoint,
  type Grip,
  type Point,
  type Size,
} from '@video-stamp/model';
import { makeAutoObservable, observableRef } from 'mobx';
import { INKS } from '../../components/controls/inks';
import type { EditorStore } from '../../editing/EditorStore';
import type { Drag } from '../../editing/stage/handling';
import type { Lens } from '../../editing/stage/Lens';
import { space, TARGET } from '../../theme/tokens';

/** A button's step, as a share of the short side that is in view. */
const STEP = 0.01;

type Brush = { radius: number; width: number };

/** A photo's blurs and boxes: the one that is selected, or the brush that paints new ones. */
export class BlurStore {
  index: number | null = null;
  brush: Brush = { radius: 20, width: 80 };
  /** While the brush is in hand, the place of the first stroke that it painted. */
  brushingFrom: number | null = null;
  /** The stroke under the finger. It joins the edit when the finger lifts. */
  trail: readonly BrushPoint[] = [];

  constructor(
    readonly editor: EditorStore,
    private readonly lens: Lens,
  ) {
    makeAutoObservable<this, 'lens'>(
      this,
      { editor: false, lens: false, brush: observableRef, trail: observableRef },
      { autoBind: true },
    );
  }

  get blurs(): readonly BlurLayer[] {
    return this.editor.edit.blurs;
  }

  get selected(): BlurLayer | undefined {
    return this.blurs[this.index ?? -1];
  }

  get full(): boolean {
    return this.blurs.length >= MAX_BLURS;
  }

  select(index: number | null): void {
    this.index = index;
    this.brushingFrom = null;
  }

  /** A rectangle or a box starts in the middle of what is in view. One blur of the whole photo is enough. */
  add(shape: BlurLayer['shape']): void {
    const { blurs } = this;
    const { radius } = this.brush;
    const { x, y, w, h } = this.lens.visible();
    const rect = { x: x + 0.3 * w, y: y + 0.375 * h, w: 0.4 * w, h: 0.25 * h };
    const whole = blurs.findIndex((blur) => blur.shape === 'whole');
    if (shape === 'whole' && whole >= 0) return this.select(whole);
    this.select(shape === 'brush' ? null : blurs.length);
    if (shape === 'brush') this.brushingFrom = blurs.length;
    else if (shape === 'box') this.append({ shape, rect, color: INKS.black });
    else this.append(shape === 'rect' ? { shape, rect, radius } : { shape, radius });
  }

  remove(): void {
    this.editor.apply({ ...this.editor.edit, blurs: this.blurs.filter((_, at) => at !== this.index) });
    this.select(null);
  }

  /** Changes the selected blur as part of a move, which the editor's `settle` ends. */
  adjust(changed: BlurLayer): void {
    this.adjustEach((blur, at) => (at === this.index ? changed : blur));
  }

  /** The radius also goes to the strokes just painted, so that it can be judged. The width is for the next. */
  setBrush(change: Partial<Brush>): void {
    this.brush = { ...this.brush, ...change };
    const [from, { radius }] = [this.brushingFrom ?? Infinity, change];
    if (radius) this.adjustEach((blur, at) => (at >= from && blur.shape === 'brush' ? { ...blur, radius } : blur));
  }

  /** Does a small drag's work, for the buttons. */
  step(grip: Grip, { x, y }: Point): void {
    const frame = frameOf(this.editor.info, this.editor.edit);
    const step = (STEP * shortSide(frame)) / this.lens.rest.scale;
    if (this.selected) this.adjust(dragBlur(this.selected, grip, { x: x * step, y: y * step }, frame));
  }

  tap(at: Point, frame: Size): void {
    if (this.brushingFrom === null) this.select(this.heldAt(at, frame)?.index ?? null);
    else this.paint(at, frame)?.end(true);
  }

  drag(from: Point, frame: Size): Drag | undefined {
    if (this.brushingFrom !== null) return this.paint(from, frame);
    const held = this.heldAt(from, frame);
    if (!held) return undefined;
    this.select(held.index);
    return {
      move: ({ x, y }) => this.adjust(dragBlur(held.blur, held.grip, { x: x - from.x, y: y - from.y }, frame)),
      end: this.editor.settle,
    };
  }

  /** The selected blur comes first, and then the top one. */
  private heldAt(at: Point, frame: Size): { index: number; blur: BlurLayer; grip: Grip } | undefined {
    const held = this.blurs.flatMap((blur, index) => {
      const grip = blurGrip(blur, at, frame, index === this.index ? TARGET / 2 : 0);
      return grip ? [{ index, blur, grip }] : [];
    });
    return held.find(({ index }) => index === this.index) ?? held.pop();
  }

  private paint(from: Point, frame: Size): Drag | undefined {
    if (this.full) return undefined;
    let last = from;
    const reach = (at: Point): void => {
      last = at;
      this.showTrail([...this.trail, [at.x / frame.width, at.y / frame.height]]);
    };
    reach(from);
    return {
      move: (at) => {
        if (this.trail.length < MAX_BRUSH_POINTS && Math.hypot(at.x - last.x, at.y - last.y) >= space.xs) reach(at);
      },
      end: (keep) => {
        if (keep) this.append({ shape: 'brush', points: this.trail, ...this.brush });
        this.showTrail([]);
      },
    };
  }

  private showTrail(trail: readonly BrushPoint[]): void {
    this.trail = trail;
  }

  private append(blur: BlurLayer): void {
    this.editor.apply({ ...this.editor.edit, blurs: [...this.blurs, blur] });
  }

  private adjustEach(change: (blur: BlurLayer, index: number) => BlurLayer): void {
    this.editor.adjust({ ...this.editor.edit, blurs: this.blurs.map(change) });
  }
}
