import {
  boxOf,
  CROP_RATIOS,
  cropLimits,
  cropOf,
  cropToRatio,
  dragCrop,
  hasRatio,
  resizeCrop,
  shortSide,
  turnFraming,
  turnSize,
  WHOLE,
  withFraming,
  type EditSpec,
  type Framing,
  type CropRatio,
  type CropRules,
  type Point,
  type Rect,
  type Size,
} from '@video-stamp/model';
import { compareStructural, makeAutoObservable } from 'mobx';
import type { EditorStore } from '../EditorStore';

export const RATIO_NAMES = Object.keys(CROP_RATIOS) as CropRatio[];

/** A button's step, as a share of the picture's short side. */
const STEP = 0.01;

/** An edit's crop and rotation. Lengths are pixels of the turned picture. */
export class FramingStore {
  private wanted: CropRatio = 'free';
  /** Where a run of framings began. Blurs are worked out from there, so that a radius at its limit comes back. */
  private run: { first: EditSpec; last: EditSpec } | undefined = undefined;

  constructor(readonly editor: EditorStore) {
    if (editor.edit.crop) this.wanted = this.ratioOfBox();
    makeAutoObservable<this, 'run'>(this, { editor: false, run: false }, { autoBind: true });
  }

  get bounds(): Size {
    return turnSize(this.editor.info, this.editor.edit.rotation);
  }

  get box(): Rect {
    return boxOf(this.editor.edit.crop ?? WHOLE, this.bounds);
  }

  /** An undo can bring back a box that the chosen ratio does not fit. */
  get ratio(): CropRatio {
    return this.fits(this.wanted) ? this.wanted : 'free';
  }

  get rules(): CropRules {
    return { bounds: this.bounds, least: cropLimits(this.editor.info).least, ratio: CROP_RATIOS[this.ratio] };
  }

  chooseRatio(name: CropRatio): void {
    const ratio = CROP_RATIOS[name];
    if (ratio && !this.fits(name)) this.adjust(cropToRatio(this.box, ratio, this.rules));
    this.wanted = name;
    this.editor.settle();
  }

  turn(by: 90 | 270): void {
    const { editor, ratio } = this;
    editor.apply(this.framed(turnFraming(editor.edit, by)));
    if (ratio !== 'free') this.wanted = this.ratioOfBox();
  }

  reset(): void {
    this.wanted = 'free';
    this.editor.apply(this.framed({ rotation: 0 }));
  }

  /** Part of a move, which the editor's `settle` ends. */
  adjust(box: Rect): void {
    const { editor } = this;
    const crop = cropOf(box, this.bounds);
    if (crop || editor.edit.crop) editor.adjust(this.framed({ rotation: editor.edit.rotation, crop }));
  }

  nudge({ x, y }: Point): void {
    this.adjust(dragCrop(this.box, { x: 0, y: 0 }, { x: x * this.step, y: y * this.step }, this.rules));
  }

  centre(): void {
    const { box, bounds } = this;
    this.adjust({ ...box, x: (bounds.width - box.width) / 2, y: (bounds.height - box.height) / 2 });
    this.editor.settle();
  }

  /** The box with one side a step longer or shorter, if it can be. */
  stepped(side: keyof Size, way: -1 | 1): Rect | undefined {
    const box = resizeCrop(this.box, side, this.box[side] + way * this.step, this.rules);
    return Math.abs(box[side] - this.box[side]) > 0.01 ? box : undefined;
  }

  private framed(framing: Framing): EditSpec {
    const { edit, info } = this.editor;
    const first = this.run && compareStructural(this.run.last, edit) ? this.run.first : edit;
    this.run = { first, last: withFraming(first, info, framing) };
    return this.run.last;
  }

  private get step(): number {
    const { block } = cropLimits(this.editor.info);
    return block * Math.max(1, Math.round((STEP * shortSide(this.bounds)) / block));
  }

  private fits(name: CropRatio): boolean {
    const ratio = CROP_RATIOS[name];
    return ratio !== null && hasRatio(this.box, ratio);
  }

  private ratioOfBox(): CropRatio {
    return RATIO_NAMES.find((name) => this.fits(name)) ?? 'free';
  }
}
