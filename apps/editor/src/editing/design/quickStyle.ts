import { DEFAULT_TEXT_STYLE, type TextStyle } from '@video-stamp/model';

/** A shadow keeps white letters legible on a light picture. */
export const QUICK_STYLE: TextStyle = { ...DEFAULT_TEXT_STYLE, shadow: true };
