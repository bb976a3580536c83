import { deviceZone, formatMoment, instant } from '@video-stamp/model';
import { i18n } from '.';
import { currentLanguage } from './language';

/** When something happened, on this device's clock: `5 Mar, 14:07`. */
export const whenText = (epochMs: number): string =>
  formatMoment(instant(epochMs), i18n.t('whenPattern'), 'local', deviceZone, currentLanguage());
