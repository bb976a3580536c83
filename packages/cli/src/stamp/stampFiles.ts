import { basename, join } from 'node:path';
import type { Engine } from '@video-stamp/engine/client';
import {
  batchCounters,
  DEFAULT_EXPORT,
  itemEdit,
  outputStems,
  runBatch,
  type BatchOutcome,
  type BatchProgress,
  type EditSpec,
  type MediaInfo,
} from '@video-stamp/model';
import type { Outputs } from '../files/outputs';
import { sourceFile } from '../files/source';
import { wordNotice } from '../messages';
import type { Input } from './findInputs';
import type { StampFlags } from './options';
import { fullSurvey, quickSurvey, type Survey } from './survey';

export type Stamped = { output: string; warnings: string[] };

/** `details` is sure to be there only for a file that opened in a run with `--report`. */
export type Settled = { path: string; details?: MediaInfo; outcome: BatchOutcome<Stamped> };

type Run = {
  engine: Engine;
  edit: EditSpec;
  flags: StampFlags;
  outputs: Outputs;
  /** Files end in any order. */
  onSettled(settled: Settled, index: number): void | Promise<void>;
  onProgress?(progress: BatchProgress): void;
};

/** Null for a file that does not open. */
async function surveyAll(inputs: Input[], engine: Engine): Promise<(Survey | null)[]> {
  const surveys: (Survey | null)[] = [];
  for (const { path, error } of inputs) {
    const surveying = error ? null : sourceFile(path).then((source) => fullSurvey(source, engine));
    surveys.push((await surveying?.catch(() => null)) ?? null);
  }
  return surveys;
}

export async function stampFiles(
  inputs: Input[],
  { engine, edit, flags, outputs, onSettled, onProgress }: Run,
): Promise<void> {
  const { language, allowModified = false, keepLocation = false } = flags;
  const { resolution = DEFAULT_EXPORT.resolution, quality = DEFAULT_EXPORT.quality } = flags;
  const stems = outputStems(
    inputs.map(({ path }) => basename(path)),
    edit,
  );
  // The first file prints the total, so every file is opened before any is stamped.
  const surveys = flags.counter ? await surveyAll(inputs, engine) : [];
  const counters = batchCounters(surveys.map(Boolean));
  const details = new Map<number, MediaInfo | undefined>();

  return runBatch(inputs, {
    // Ctrl-C ends the process, which removes the partial files.
    signal: new AbortController().signal,
    onProgress,

    async infoOf({ path, error }, index): Promise<Survey> {
      if (error) throw error;
      const survey =
        surveys[index] ??
        (await (flags.report === undefined ? quickSurvey : fullSurvey)(await sourceFile(path), engine));
      details.set(index, survey.details);
      return survey;
    },

    async work(_, { index, info, ...options }): Promise<Stamped> {
      const output = join(flags.out, `${stems[index]}.${info.format}`);
      const { notices } = await outputs.write(output, (uri) =>
        engine.render(
          {
            sources: [info.source],
            output: { uri, format: info.format },
            edit: flags.size === undefined ? itemEdit(edit, null, info) : edit,
            export: { resolution, quality, keepLocation },
            counter: counters[index],
            language,
            allowModified,
          },
          options,
        ),
      );
      return { output, warnings: notices.map(wordNotice) };
    },

    onSettled({ path }, outcome: BatchOutcome<Stamped>, index) {
      const settled = { path, outcome, details: details.get(index) };
      details.delete(index);
      return onSettled(settled, index);
    },
  });
}
