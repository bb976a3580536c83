import { useTextScale } from './textScale';

/** Whether text is so large that things which sit side by side must stack. */
export const useLargeText = (): boolean => useTextScale() >= 1.3;
