import {
  allowedJob,
  batchCounters,
  itemEdit,
  outputFormatOf,
  outputStems,
  parseEdit,
  stampsOf,
  type Counter,
  type EditSpec,
  type OutputFormat,
  type RenderJob,
} from '@video-stamp/model';
import { isOpened } from '../../../data/batches';
import type { BatchItem } from '../../../data/batches.types';
import type { Recipe } from '../../../data/batchQueue';
import { toJobSource } from '../../../data/jobSource';
import { batchOutputPath } from '../../../data/paths';
import type { Project, ProjectSource } from '../../../data/projects.types';

/** All that one file's export needs, besides the recipe. */
export type Task = Readonly<{
  source: ProjectSource;
  edit: EditSpec;
  /** The shared edit was checked when it was read, but a file's own changes to it were not. */
  isAdjusted: boolean;
  counter: Counter;
  name: string;
  /** The same at every run, so the app's folder never holds a file twice. */
  output: { uri: string; format: OutputFormat };
  key: string;
}>;

/** A task for each item, or null for one that is left out or could not be opened. */
export function tasksOf(project: Project, items: readonly BatchItem[]): (Task | null)[] {
  const stems = outputStems(
    items.map(({ name }) => name),
    project.edit,
  );
  const counters = batchCounters(items.map((item) => isOpened(item) && !item.leftOut));
  return items.map(({ source, order, adjustments }, index) => {
    const counter = counters[index];
    if (!source || !counter) return null;
    const edit = itemEdit(project.edit, adjustments, source.info);
    const format = outputFormatOf(source.info);
    const name = `${stems[index]}.${format}`;
    const output = { uri: batchOutputPath(project.id, order, name), format };
    // Leaving a file out renumbers the others, which only matters where the number is printed.
    const printed = stampsOf(edit).some(({ style }) => style.showCounter) ? counter : null;
    return {
      source,
      edit,
      isAdjusted: adjustments !== null,
      counter,
      name,
      output,
      key: JSON.stringify([adjustments, printed]),
    };
  });
}

export const jobOf = (
  { source, edit, isAdjusted, counter, output }: Task,
  { options, isPro, language }: Recipe,
): RenderJob =>
  allowedJob(
    { isPro },
    {
      sources: [toJobSource(source)],
      output,
      edit: isAdjusted ? parseEdit(edit) : edit,
      export: options,
      language,
      counter,
      allowModified: true,
    },
  );
