import { useNavigation } from '@react-navigation/native';
import { framedSize, type OverlayLayer } from '@video-stamp/model';
import { settingsStore } from '../../stores/settings';
import { newStamp } from '../../tools';
import type { EditorStore } from '../EditorStore';

type Kind = OverlayLayer['kind'];

const EDITORS = {
  timestamp: 'Timestamp',
  watermark: 'Watermark',
  text: 'Image',
  sticker: 'Image',
} as const satisfies Record<Kind, string>;

export type HandOff = {
  /** Selects an overlay, in the editor of its kind. */
  open(index: number): void;
  /** Starts a new overlay, in the editor of its kind. */
  add(kind: 'timestamp' | 'watermark'): void;
};

/**
 * Leads from one editor to another over the same project. One that is already in the stack is gone back to, so the
 * stack never holds it twice. `own` is the kind that the present editor works on, and `restart` shows its first tool.
 */
export function useHandOff(editor: EditorStore, own: Kind | undefined, restart: () => void): HandOff {
  const navigation = useNavigation();
  const goTo = (kind: Kind): void => {
    editor.settle();
    restart();
    if (kind !== own) navigation.navigate(EDITORS[kind], { projectId: editor.project.id }, { pop: true });
  };
  return {
    open(index) {
      const kind = editor.edit.overlays[index]?.kind;
      editor.select(index);
      if (kind && kind !== own) goTo(kind);
    },
    add(kind) {
      // A watermark joins the edit only once it has something to show.
      if (kind === 'watermark') editor.select(kind);
      else
        editor.put(editor.edit.overlays.length, newStamp(settingsStore.values, framedSize(editor.info, editor.edit)));
      goTo(kind);
    },
  };
}
