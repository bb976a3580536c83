import type { EditSpec } from '../edit/types';
import type { ExportOptions, RenderJob, Resolution } from '../export/job';
import type { Entitlement } from '../payments/contract';

export const FREE_LIMITS = { resolution: '720p', templates: 3 } as const;

export const mayExportAt = ({ isPro }: Entitlement, resolution: Resolution): boolean =>
  isPro || resolution === FREE_LIMITS.resolution;

/** `count` is how many there are already. Changing one of them is always allowed. */
export const mayAddTemplate = ({ isPro }: Entitlement, count: number): boolean =>
  isPro || count < FREE_LIMITS.templates;

export const needsAppMark = ({ isPro }: Entitlement): boolean => !isPro;

export const allowedOptions = (entitlement: Entitlement, options: ExportOptions): ExportOptions =>
  mayExportAt(entitlement, options.resolution) ? options : { ...options, resolution: FREE_LIMITS.resolution };

/** The edit as it is previewed and exported. It is never stored. */
export const allowedEdit = (entitlement: Entitlement, edit: EditSpec): EditSpec =>
  needsAppMark(entitlement) ? { ...edit, appMark: true } : edit;

/** Every export that the app makes goes through this, whatever its kind. */
export const allowedJob = (entitlement: Entitlement, job: RenderJob): RenderJob => ({
  ...job,
  edit: allowedEdit(entitlement, job.edit),
  export: allowedOptions(entitlement, job.export),
});
