import {
  DEFAULT_MARK_PLACEMENT,
  DEFAULT_STICKER,
  isBlankText,
  MAX_OVERLAYS,
  SCALE_RANGE,
  scaleOfText,
  withOverlay,
  type EditSpec,
  type MarkPlacement,
  type StickerLayer,
  type StickerName,
  type TextOverlay,
  type TextStyle,
} from '@video-stamp/model';
import { makeAutoObservable, observableRef } from 'mobx';
import { INKS } from '../../components/controls/inks';
import { QUICK_STYLE } from '../../editing/design/quickStyle';
import type { EditorStore } from '../../editing/EditorStore';
import type { Lens } from '../../editing/stage/Lens';

type MarkUp = TextOverlay | StickerLayer;

/** The texts and stickers on a photo, and the one that is selected. */
export class MarkUpStore {
  /** While a text is typed: the edit before it, and the overlay that it makes or changes. */
  typing: { before: EditSpec; index: number; layer: TextOverlay } | null = null;
  private kind: MarkUp['kind'] | null = null;

  constructor(
    readonly editor: EditorStore,
    private readonly lens: Lens,
  ) {
    makeAutoObservable<this, 'lens'>(this, { editor: false, lens: false, typing: observableRef }, { autoBind: true });
  }

  get index(): number | undefined {
    return this.kind ? this.editor.indexOf(this.kind) : undefined;
  }

  get layer(): MarkUp | null {
    const layer = this.editor.edit.overlays[this.index ?? -1];
    return layer?.kind === 'text' || layer?.kind === 'sticker' ? layer : null;
  }

  get full(): boolean {
    return this.editor.edit.overlays.length >= MAX_OVERLAYS;
  }

  select(index: number): void {
    const kind = this.editor.edit.overlays[index]?.kind;
    this.kind = kind === 'text' || kind === 'sticker' ? kind : null;
    this.editor.select(index);
  }

  deselect(): void {
    this.kind = null;
  }

  /** It takes the colour of the last one, so that a set of marks matches. */
  addSticker(sticker: StickerName): void {
    const { overlays } = this.editor.edit;
    const color = overlays.filter((layer) => layer.kind === 'sticker').pop()?.color ?? INKS.red;
    this.editor.put(overlays.length, { kind: 'sticker', sticker, color, ...this.inView(DEFAULT_STICKER.scale) });
    this.select(overlays.length);
  }

  /** Part of a move, which the editor's `settle` ends. */
  adjust(change: Partial<MarkPlacement> | { style: TextStyle } | { color: string }): void {
    const { editor, layer, index } = this;
    if (layer && index !== undefined) editor.adjust(withOverlay(editor.edit, index, { ...layer, ...change }));
  }

  remove(): void {
    if (this.index !== undefined) this.editor.remove(this.index);
  }

  /** Changes the selected text, or else starts a new one. */
  startTyping(): void {
    const { editor, layer, index } = this;
    const before = editor.edit;
    editor.settle();
    const fresh: TextOverlay = { kind: 'text', text: '', style: QUICK_STYLE, ...this.inView(0) };
    this.typing =
      layer?.kind === 'text' && index !== undefined
        ? { before, index, layer }
        : { before, index: before.overlays.length, layer: fresh };
  }

  /** A blank text draws nothing, so it leaves the edit as it was before the typing. */
  type(text: string): void {
    if (!this.typing) return;
    const { before, index, layer } = this.typing;
    const grown = index === before.overlays.length && this.inView(scaleOfText('text', text));
    this.editor.adjust(isBlankText(text) ? before : withOverlay(before, index, { ...layer, ...grown, text }));
    this.select(index);
  }

  stopTyping(): void {
    this.typing = null;
    this.editor.settle();
  }

  private inView(share: number): MarkPlacement {
    const { x, y, w, h } = this.lens.visible();
    const scale = Math.max(SCALE_RANGE.min, share * w);
    return { ...DEFAULT_MARK_PLACEMENT, opacity: 1, scale, offsetX: x + w / 2 - 0.5, offsetY: y + h / 2 - 0.5 };
  }
}
