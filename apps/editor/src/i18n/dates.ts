import { deviceZone, formatMoment, instant } from '@video-stamp/model';
import { currentLanguage } from './language';

/** When something happened, on this device's clock: `5 Mar 2024 14:07`. */
export const whenText = (epochMs: number): string =>
  formatMoment(instant(epochMs), 'd MMM yyyy HH:mm', 'local', deviceZone, currentLanguage());
