import { describeError, ProblemError } from '@video-stamp/model';
import { CustomSource, Input, MATROSKA, MP4, MPEG_TS, QTFF, WEBM } from 'mediabunny';
import type { ReadableFile } from '../context';

export const openInput = (file: ReadableFile): Input =>
  new Input({
    formats: [MP4, QTFF, MATROSKA, WEBM, MPEG_TS],
    source: new CustomSource({
      getSize: () => file.size,
      read: (start, end) => file.read(start, end),
      // Every read crosses the bridge on a phone, and this profile makes few of them.
      prefetchProfile: 'network',
      // A read-ahead that fails is asked for again when it is needed, and fails there.
      handleUnhandledError: () => {},
    }),
  });

/** What a demuxer or decoder throws is the file's fault. Our own problems, such as a cancel, pass unchanged. */
export const asDamage = (error: unknown): ProblemError =>
  error instanceof ProblemError ? error : new ProblemError('damaged-file', { detail: describeError(error) });
