import type { OverlayLayer, Size } from '@video-stamp/model';
import type { ReactElement } from 'react';
import type { Glyph } from '../components/Icon';
import type { Surface } from './stage/handling';

export type Tool = {
  /** Stays the same in every language. */
  id: string;
  label: string;
  icon: Glyph;
  panel: ReactElement;
  /** Whether its panel holds a warning, which must be noticed from the other panels too. */
  warns?: boolean;
  /** For a panel that holds a list, which cannot lie in another scrolling view. */
  scrollsItself?: boolean;
  /** While this tool is chosen, the stage shows the whole picture, uncropped and bare, under what this gives. */
  overWhole?(frame: Size): ReactElement;
  surface?: Surface;
  /** The overlays that it edits. Touching one of them chooses this tool. */
  overlays?: {
    kinds: readonly OverlayLayer['kind'][];
    selected: number | undefined;
    select(index: number): void;
    deselect(): void;
  };
};

/** Tools may come and go. Without a match, it is the first. */
export const toolById = (tools: readonly Tool[], id: string | undefined): Tool | undefined =>
  tools.find((tool) => tool.id === id) ?? tools[0];
