import { describeError, ProblemError } from '@video-stamp/model';
import {
  ADTS,
  CustomSource,
  FLAC,
  Input,
  MATROSKA,
  MP3,
  MP4,
  MPEG_TS,
  OGG,
  QTFF,
  WAVE,
  WEBM,
  type InputFormat,
} from 'mediabunny';
import type { ReadableFile } from '../context';
import { withReadAhead } from './readAhead';

const CLIP_FORMATS: InputFormat[] = [MP4, QTFF, MATROSKA, WEBM, MPEG_TS];
/** MP3 is last, since other bytes can pass for it. */
export const SOUND_FORMATS = [...CLIP_FORMATS, WAVE, OGG, FLAC, ADTS, MP3];

const CACHE_BYTES = 512 * 1024;

export const openInput = (file: ReadableFile, formats = CLIP_FORMATS): Input =>
  new Input({
    formats,
    source: new CustomSource({
      getSize: () => file.size,
      read: withReadAhead(file).read,
      // Mediabunny's own long read-ahead takes a new 8 MB buffer for every read.
      prefetchProfile: 'fileSystem',
      maxCacheSize: CACHE_BYTES,
      // A read-ahead that fails is asked for again when it is needed, and fails there.
      handleUnhandledError: () => {},
    }),
  });

/** What a demuxer or decoder throws is the file's fault. Our own problems, such as a cancel, pass unchanged. */
export const asDamage = (error: unknown): ProblemError =>
  error instanceof ProblemError ? error : new ProblemError('damaged-file', { detail: describeError(error) });
