import { DEFAULT_STYLE, formatProblem, STAMP_ZONES, type StampZone } from '@video-stamp/model';
import { table, write } from './database';

export type Settings = Readonly<{ defaultFormat: string; defaultZone: StampZone }>;

const rows = table<{ default_format: string | null; default_zone: string | null }>('settings');
const ID = 'settings';

export const settings = {
  /** A value that was never set, or is not on offer, reads as its default. */
  async load(): Promise<Settings> {
    const stored = (await rows.find(ID))?.columns;
    const format = stored?.default_format ?? '';
    return {
      defaultFormat: formatProblem(format) ? DEFAULT_STYLE.format : format,
      defaultZone: STAMP_ZONES.find((zone) => zone === stored?.default_zone) ?? DEFAULT_STYLE.zone,
    };
  },

  async save(patch: Partial<Settings>): Promise<void> {
    const columns = { default_format: patch.defaultFormat, default_zone: patch.defaultZone };
    await write(async () => {
      const row = await rows.find(ID);
      await (row ? row.update(() => row.assign(columns)) : rows.insert(ID, columns));
    });
  },
};
