import { writeFile } from 'node:fs/promises';
import type { Engine } from '@video-stamp/engine/client';
import { batchReport, describeError, deviceZone, type EditSpec, type ReportRow } from '@video-stamp/model';
import { guardOutputs, type Outputs } from '../files/outputs';
import type { HostName } from '../hosts/table';
import { withEngine } from '../hosts/withEngine';
import { CliError } from '../messages';
import { findInputs, type Input } from '../stamp/findInputs';
import type { StampFlags } from '../stamp/options';
import { reportRow, withShortNames } from '../stamp/reportRows';
import { sharedEdit } from '../stamp/sharedEdit';
import { stampFiles, type Settled } from '../stamp/stampFiles';
import { startProgress } from './progress';
import { failure, printLine } from './report';

type Setting = { engine: Engine; edit: EditSpec; flags: StampFlags; outputs: Outputs };

/** Prints each input's line as soon as those before it have theirs. Gives the report's rows, if one is wanted. */
async function stampAndPrint(inputs: Input[], setting: Setting): Promise<ReportRow[]> {
  const progress = startProgress(`[0/${inputs.length}]`);
  const waiting = new Map<number, Settled>();
  const rows: ReportRow[] = [];
  let printed = 0;
  await stampFiles(inputs, {
    ...setting,
    onProgress: ({ fraction, settled }) => progress.show(fraction, `[${settled}/${inputs.length}]`),
    async onSettled(settled, index) {
      if (setting.flags.report !== undefined) rows[index] = await reportRow(settled, setting.edit, setting.engine);
      waiting.set(index, settled);
      for (let next; (next = waiting.get(printed)); waiting.delete(printed++)) {
        const { path, outcome } = next;
        progress.clear();
        printLine({ file: path, ...(outcome.status === 'done' ? outcome.result : failure(outcome.error)) });
      }
    },
  }).finally(progress.clear);
  return rows;
}

export async function stamp(paths: string[], flags: StampFlags & { host: HostName }): Promise<void> {
  const { report, logo, template, host, force = false, keepLocation = false } = flags;
  const inputs = findInputs(paths, flags.out);
  const sources = [...inputs.map(({ path }) => path), logo, template].filter((path) => path !== undefined);
  const outputs = guardOutputs(sources, force);
  await withEngine({ host }, async (engine) => {
    const setting = { engine, edit: await sharedEdit(flags, engine), flags, outputs };
    if (report === undefined) return void (await stampAndPrint(inputs, setting));
    // The batch runs inside, so that a report which may not be written is refused before any work is done.
    await outputs.write(report, async (temporary) => {
      const rows = withShortNames(await stampAndPrint(inputs, setting));
      await writeFile(temporary, batchReport(rows, { keepLocation, rules: deviceZone })).catch((error: unknown) => {
        throw new CliError('cannot-write', { path: report, detail: describeError(error) });
      });
    });
  });
}
