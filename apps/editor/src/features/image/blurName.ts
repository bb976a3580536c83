import type { BlurLayer } from '@video-stamp/model';
import type { TFunction } from 'i18next';

/** Blurs of each shape are numbered by themselves. */
export function blurName(t: TFunction<'image'>, blurs: readonly BlurLayer[], index: number): string {
  const { shape } = blurs[index]!;
  const number = blurs.slice(0, index + 1).filter((blur) => blur.shape === shape).length;
  return t(`blur.names.${shape}`, { number });
}
