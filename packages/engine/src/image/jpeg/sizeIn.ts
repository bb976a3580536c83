import type { Size } from '@video-stamp/model';
import type { Bytes } from '../../context';
import { frameOf, segmentsOf, START_OF_IMAGE } from './segments';

/** The size that the start of a file states, before EXIF's orientation. Null if it states none, or is no JPEG. */
export const jpegSizeIn = (head: Bytes): Size | null =>
  START_OF_IMAGE.every((byte, i) => head[i] === byte) ? (frameOf(segmentsOf(head))?.size ?? null) : null;
