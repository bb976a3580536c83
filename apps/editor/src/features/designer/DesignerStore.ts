import {
  DEFAULT_MARK_PLACEMENT,
  designOfSketch,
  EMPTY_SKETCH,
  fitLayer,
  isBlank,
  MAX_DESIGN_LAYERS,
  newImageLayer,
  newTextLayer,
  poseLayer,
  withLayer,
  withLayerRaised,
  withoutLayer,
  type Design,
  type DesignLayer,
  type History,
  type LayerPose,
  type MarkPlacement,
  type Size,
  type Sketch,
  type SketchLayer,
  type Starter,
  type Template,
} from '@video-stamp/model';
import { compareStructural, makeAutoObservable } from 'mobx';
import { Steps } from '../../editing/Steps';

type Work = Readonly<{ sketch: Sketch; placement: MarkPlacement }>;

/** One design in the making, with undo and redo. */
export class DesignerStore {
  /** Whether the chosen layer's text is being typed. */
  typing = false;
  /** What each drawn layer measures when its size is 1, by id. */
  readonly shapes = new Map<number, Size>();
  private readonly steps: Steps<Work>;
  /** Changes by images that arrived during the typing, which they would otherwise break into. */
  private waiting: (() => void)[] = [];
  private beforeTyping: History<Work> | null = null;
  private chosenId: number | null = null;
  /** The layer whose content last changed. It shrinks to fit the canvas once it has been measured. */
  private fittingId: number | null = null;
  private lastId = 0;

  constructor(readonly template: Template | null) {
    this.steps = new Steps(
      template
        ? { sketch: this.sketchOf(template.design), placement: template.placement }
        : { sketch: EMPTY_SKETCH, placement: DEFAULT_MARK_PLACEMENT },
    );
    makeAutoObservable<this, 'steps' | 'waiting' | 'beforeTyping'>(
      this,
      { steps: false, waiting: false, beforeTyping: false, template: false },
      { autoBind: true },
    );
  }

  get sketch(): Sketch {
    return this.steps.present.sketch;
  }

  get placement(): MarkPlacement {
    return this.steps.present.placement;
  }

  get design(): Design | null {
    return designOfSketch(this.sketch);
  }

  /** The top layer, until another is chosen. */
  get chosen(): SketchLayer | undefined {
    const { layers } = this.sketch;
    return layers.find(({ id }) => id === this.chosenId) ?? layers.at(-1);
  }

  get isFull(): boolean {
    return this.sketch.layers.length >= MAX_DESIGN_LAYERS;
  }

  get hasChanges(): boolean {
    return !compareStructural(this.design, this.template?.design ?? null);
  }

  get canUndo(): boolean {
    return this.steps.canUndo;
  }

  get canRedo(): boolean {
    return this.steps.canRedo;
  }

  choose(id: number): void {
    this.chosenId = id;
  }

  adjust(sketch: Sketch): void {
    this.steps.adjust({ ...this.steps.present, sketch });
  }

  settle(): void {
    this.steps.settle();
  }

  apply(sketch: Sketch): void {
    this.steps.apply({ ...this.steps.present, sketch });
  }

  adjustContent(id: number, layer: DesignLayer): void {
    this.fittingId = id;
    this.adjust(withLayer(this.sketch, id, layer));
  }

  adjustPose({ id, layer }: SketchLayer, pose: Partial<LayerPose>): void {
    this.fittingId = null;
    this.choose(id);
    this.adjust(withLayer(this.sketch, id, poseLayer(layer, pose)));
  }

  addText(): void {
    this.startTyping();
    this.adjust(this.withNew(newTextLayer(this.sketch)));
  }

  addImage(uri: string): void {
    if (this.typing) this.waiting.push(() => this.addImage(uri));
    else if (!this.isFull) this.apply(this.withNew(newImageLayer(this.sketch, uri)));
  }

  replaceImage(id: number, imageUri: string): void {
    if (this.typing) return void this.waiting.push(() => this.replaceImage(id, imageUri));
    const layer = this.sketch.layers.find((each) => each.id === id)?.layer;
    if (layer?.kind !== 'image') return;
    this.fittingId = id;
    this.apply(withLayer(this.sketch, id, { ...layer, imageUri }));
  }

  startTyping(): void {
    this.settle();
    this.beforeTyping = this.steps.history;
    this.typing = true;
  }

  type(text: string): void {
    const { chosen } = this;
    if (chosen?.layer.kind === 'text') this.adjustContent(chosen.id, { ...chosen.layer, text });
  }

  /** A text that is left blank is taken back: a new layer goes, and an old one has its words again. */
  finishTyping(): void {
    if (this.beforeTyping && this.chosen && isBlank(this.chosen.layer)) this.steps.rewind(this.beforeTyping);
    this.beforeTyping = null;
    this.typing = false;
    this.settle();
    for (const change of this.waiting.splice(0)) change();
  }

  raise(id: number, places: number): void {
    this.choose(id);
    this.apply(withLayerRaised(this.sketch, id, places));
  }

  remove(id: number): void {
    this.apply(withoutLayer(this.sketch, id));
  }

  /** Puts a starter or a draft on the canvas. A saved template keeps the placement that it has. */
  open({ design, placement }: Starter): void {
    const work = { sketch: this.sketchOf(design), placement: this.template?.placement ?? placement };
    this.steps.apply(work);
    this.chosenId = work.sketch.layers[0]?.id ?? null;
  }

  measure(id: number, shape: Size): void {
    this.shapes.set(id, shape);
    const fitting = id === this.fittingId && this.sketch.layers.find((each) => each.id === id);
    if (!fitting) return;
    // It belongs to the step that changed the content.
    const sketch = withLayer(this.sketch, id, fitLayer(fitting.layer, shape));
    this.steps.amend({ ...this.steps.present, sketch });
  }

  undo(): void {
    this.fittingId = null;
    this.steps.undo();
  }

  redo(): void {
    this.fittingId = null;
    this.steps.redo();
  }

  private sketchOf(design: Design): Sketch {
    return { ...design, layers: design.layers.map((layer) => ({ id: ++this.lastId, layer })) };
  }

  private withNew(layer: DesignLayer): Sketch {
    const id = ++this.lastId;
    this.chosenId = this.fittingId = id;
    return { ...this.sketch, layers: [...this.sketch.layers, { id, layer }] };
  }
}
