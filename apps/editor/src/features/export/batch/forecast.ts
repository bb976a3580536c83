import { lacksTime, RESOLUTIONS, type ExportOptions, type Notice, type OutputFormat } from '@video-stamp/model';
import { forecast, type Forecast } from '../forecast';
import type { Batch } from './Batch';

export type BatchForecast = Pick<Forecast, 'bytes' | 'resolutions' | 'hasLocation' | 'printsLocation'> & {
  formats: OutputFormat[];
  largest: Forecast['plan']['size'] | undefined;
  files: { name: string; notices: Notice[] }[];
  /** How many files have a stamp with no time to show. */
  timeless: number;
};

/** What an export of the whole batch with these options will be. */
export function batchForecast({ project, tasks: rows }: Batch, options: ExportOptions): BatchForecast {
  const tasks = rows.map(({ task }) => task);
  const each = tasks.map(({ source, edit }) => ({
    name: source.name,
    ...forecast({ ...project, sources: [source], edit }, options),
  }));
  return {
    bytes: each.reduce((sum, { bytes }) => sum + bytes, 0),
    resolutions: RESOLUTIONS.filter((resolution) => each.some(({ resolutions }) => resolutions.includes(resolution))),
    hasLocation: each.some(({ hasLocation }) => hasLocation),
    printsLocation: each.some(({ printsLocation }) => printsLocation),
    formats: [...new Set(tasks.map(({ output }) => output.format))],
    largest: each.map(({ plan }) => plan.size).sort((a, b) => b.width * b.height - a.width * a.height)[0],
    files: each,
    timeless: tasks.filter(({ source, edit }) => lacksTime(edit, [source.info.capture])).length,
  };
}
