import { toIso, type MediaInfo } from '@video-stamp/model';
import { sourceFile } from '../files/source';
import { withEngine } from '../hosts/withEngine';
import { report } from './report';

function describe(info: MediaInfo): object {
  const { kind, width, height, capture } = info;
  return {
    kind,
    width,
    height,
    durationMs: 'durationMs' in info ? info.durationMs : null,
    capture: capture ? { time: toIso(capture.moment), source: capture.source } : { time: null, source: 'none' },
  };
}

export const inspect = (files: string[]): Promise<void> =>
  withEngine({}, async (engine) => {
    for (const file of files) {
      await report(async () => describe(await engine.inspect(await sourceFile(file))), { file });
    }
  });
