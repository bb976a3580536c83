import {
  designOf,
  designOfLayer,
  fitLayer,
  fittingScale,
  framedSize,
  freshMarkPlacement,
  isBlankText,
  markPlacementOf,
  MAX_OVERLAYS,
  toProblem,
  withOverlay,
  type Design,
  type EditSpec,
  type MarkContent,
  type MarkPlacement,
  type Problem,
  type Template,
  type TextStyle,
  type WatermarkLayer,
} from '@video-stamp/model';
import { compareStructural, makeAutoObservable, observableRef, runInAction, when } from 'mobx';
import { measureDesign } from '../../data/designImages';
import { projectImagesFolder } from '../../data/paths';
import { templates } from '../../data/templates';
import { QUICK_STYLE } from '../../editing/design/quickStyle';
import type { EditorStore } from '../../editing/EditorStore';
import { pickImage } from '../../stores/pickImage';
import { saveTemplate } from '../../stores/saveTemplate';

/** The selected watermark of an edit, or the one that is about to be added. */
export class WatermarkStore {
  problem: Problem | null = null;
  readingImage = false;
  /** While a text is typed: the edit before it, and the mark that it makes or replaces. */
  typing: { before: EditSpec; index: number; layer: WatermarkLayer | null } | null = null;
  private saved: { name: string; layer: WatermarkLayer } | null = null;
  private requests = 0;

  constructor(readonly editor: EditorStore) {
    makeAutoObservable<this, 'saved'>(
      this,
      { editor: false, problem: observableRef, typing: observableRef, saved: observableRef },
      { autoBind: true },
    );
  }

  get index(): number {
    return this.editor.indexOf('watermark');
  }

  get layer(): WatermarkLayer | null {
    const layer = this.editor.edit.overlays[this.index];
    return layer?.kind === 'watermark' ? layer : null;
  }

  get words(): { text: string; style: TextStyle } | null {
    return this.layer && 'text' in this.layer ? this.layer : null;
  }

  get exists(): boolean {
    return this.layer !== null;
  }

  get isText(): boolean {
    return this.words !== null;
  }

  get templateId(): string | undefined {
    return this.layer && 'design' in this.layer ? this.layer.templateId : undefined;
  }

  /** The template that the mark was saved as, until the mark changes. */
  get savedAs(): string | undefined {
    return this.saved?.layer === this.layer ? this.saved.name : undefined;
  }

  /** One step to undo. */
  set(change: Partial<MarkPlacement>): void {
    if (this.layer) this.editor.put(this.index, { ...this.layer, ...change });
  }

  /** Part of a move, which the editor's `settle` ends. */
  adjust(change: Partial<MarkPlacement> | { style: TextStyle }): void {
    if (this.layer) this.editor.adjust(withOverlay(this.editor.edit, this.index, { ...this.layer, ...change }));
  }

  startTyping(): void {
    this.editor.settle();
    this.problem = null;
    this.typing = { before: this.editor.edit, index: this.index, layer: this.layer };
  }

  /** A blank text draws nothing, so it leaves the edit as it was before the typing. */
  type(text: string): void {
    if (!this.typing) return;
    const { before, index, layer } = this.typing;
    if (isBlankText(text)) {
      this.editor.adjust(before);
      return this.editor.select(layer ? index : 'watermark');
    }
    const style = layer && 'text' in layer ? layer.style : QUICK_STYLE;
    this.editor.adjust(withOverlay(before, index, showing({ text, style }, layer, before)));
    this.editor.select(index);
  }

  stopTyping(): void {
    this.typing = null;
    this.editor.settle();
  }

  chooseImage(): Promise<void> {
    const { layer, editor } = this;
    return this.bring(async () => {
      const imageUri = await pickImage(projectImagesFolder(editor.project.id), (now) =>
        runInAction(() => (this.readingImage = now)),
      );
      return imageUri ? showing({ imageUri }, layer, editor.edit) : null;
    });
  }

  applyTemplate(id: string): Promise<void> {
    return this.bring(async () => {
      const template = await templates.find(id);
      return template && templates.applyTo(this.editor.project.id, template);
    });
  }

  async saveAsTemplate(name: string): Promise<void> {
    const { layer } = this;
    if (!layer) return;
    await saveTemplate({ name, design: await designToKeep(layer), placement: markPlacementOf(layer) });
    runInAction(() => (this.saved = { name, layer }));
  }

  /** Only the placement is taken, since the template's design may be newer than the project's copy. */
  updateTemplate({ id, name, design }: Template): Promise<void> {
    const { layer } = this;
    return this.attempt(async () => {
      if (!layer) return;
      await saveTemplate({ name, design, placement: markPlacementOf(layer) }, id);
      runInAction(() => (this.saved = { name, layer }));
    });
  }

  /** Puts a mark that takes a while to make on the picture, small enough to be whole. The last one asked for wins. */
  private bring(make: () => Promise<WatermarkLayer | null>): Promise<void> {
    const { index, layer: replaced, editor } = this;
    const request = ++this.requests;
    return this.attempt(async () => {
      const layer = await make();
      if (!layer) return;
      const shape = await measureDesign(designOf(layer));
      await when(() => !this.typing);
      if (request !== this.requests) return;
      const { overlays } = editor.edit;
      // What was put at `index` in the meantime is not what the user meant to replace.
      const there = overlays[index];
      const isSame = replaced && there?.kind === 'watermark' && compareStructural(designOf(there), designOf(replaced));
      const scale = fittingScale(layer, shape, framedSize(editor.info, editor.edit));
      editor.put(isSame || overlays.length >= MAX_OVERLAYS ? index : overlays.length, { ...layer, scale });
    });
  }

  private async attempt(work: () => Promise<void>): Promise<void> {
    this.problem = null;
    try {
      await work();
    } catch (error) {
      runInAction(() => (this.problem = toProblem(error)));
    }
  }
}

/** A lone text or image has never been laid out, so it is fitted to the designer's canvas. */
async function designToKeep(content: MarkContent): Promise<Design> {
  if ('design' in content) return content.design;
  const layer = designOf(content).layers[0]!;
  return designOfLayer(fitLayer(layer, await measureDesign(designOfLayer({ ...layer, size: 1 }))));
}

/** New content takes the place of the mark that it replaces. */
const showing = (content: MarkContent, replaced: MarkPlacement | null, { overlays }: EditSpec): WatermarkLayer => ({
  kind: 'watermark',
  ...(replaced ? markPlacementOf(replaced) : freshMarkPlacement(content, overlays)),
  ...content,
});
