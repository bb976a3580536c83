import { observable, runInAction } from 'mobx';
import { lastStyle } from '../data/lastStyle';
import { DEFAULT_SETTINGS, settings, type Settings } from '../data/settings';

const current = observable.box<Settings>(DEFAULT_SETTINGS, { deep: false });

/** Always what is on disk, so a change that could not be saved never shows as made. */
export const settingsStore = {
  get values(): Settings {
    return current.get();
  },

  async load(): Promise<void> {
    const stored = await settings.load();
    runInAction(() => current.set(stored));
  },

  async change(patch: Partial<Settings>): Promise<void> {
    await lastStyle.overrule({ format: patch.defaultFormat, zone: patch.defaultZone });
    await settings.save(patch);
    await settingsStore.load();
  },
};
