import {
  DEFAULT_STYLE,
  formatProblem,
  LANGUAGES,
  STAMP_ZONES,
  type Language,
  type StampZone,
} from '@video-stamp/model';
import { table, write } from './database';

export type Settings = Readonly<{
  defaultFormat: string;
  defaultZone: StampZone;
  language: Language | 'device';
  /** Whether the app drops its own copy of a source once that project's export is done. */
  removeExportedOriginals: boolean;
}>;

export const DEFAULT_SETTINGS: Settings = {
  defaultFormat: DEFAULT_STYLE.format,
  defaultZone: DEFAULT_STYLE.zone,
  language: 'device',
  removeExportedOriginals: false,
};

const rows = table<{
  default_format: string | null;
  default_zone: string | null;
  language: string | null;
  remove_exported_originals: boolean | null;
}>('settings');
const ID = 'settings';

export const settings = {
  /** A value that was never set, or is not on offer, reads as its default. */
  async load(): Promise<Settings> {
    const stored = (await rows.find(ID))?.columns;
    const format = stored?.default_format ?? '';
    return {
      defaultFormat: formatProblem(format) ? DEFAULT_SETTINGS.defaultFormat : format,
      defaultZone: STAMP_ZONES.find((zone) => zone === stored?.default_zone) ?? DEFAULT_SETTINGS.defaultZone,
      language: LANGUAGES.find((language) => language === stored?.language) ?? DEFAULT_SETTINGS.language,
      removeExportedOriginals: stored?.remove_exported_originals ?? DEFAULT_SETTINGS.removeExportedOriginals,
    };
  },

  async save(patch: Partial<Settings>): Promise<void> {
    const columns = {
      default_format: patch.defaultFormat,
      default_zone: patch.defaultZone,
      language: patch.language,
      remove_exported_originals: patch.removeExportedOriginals,
    };
    await write(async () => {
      const row = await rows.find(ID);
      await (row ? row.update(() => row.assign(columns)) : rows.insert(ID, columns));
    });
  },
};
