import { NOT_BOUGHT, readEntitlement, type Entitlement } from '@video-stamp/model';
import { observable, runInAction } from 'mobx';
import { parseJson } from '../data/parseJson';
import { vault } from '../platform/vault';

const KEY = 'entitlement';

const current = observable.box<Entitlement>(NOT_BOUGHT, { deep: false });
const unsaved = observable.box(false);

export const entitlementStore = {
  get value(): Entitlement {
    return current.get();
  },

  /** Whether the last write failed. */
  get unsaved(): boolean {
    return unsaved.get();
  },

  /** What cannot be read counts as Free and is left as it is. Restore brings Pro back. */
  async load(): Promise<void> {
    const text = await vault.get(KEY).catch(() => null);
    const stored = text ? readEntitlement(parseJson(text)) : null;
    runInAction(() => current.set(stored ?? NOT_BOUGHT));
  },

  /** It holds until the app closes even if it cannot be written. */
  async save(entitlement: Entitlement): Promise<void> {
    runInAction(() => current.set(entitlement));
    const failed = await vault.set(KEY, JSON.stringify(entitlement)).then(
      () => false,
      () => true,
    );
    runInAction(() => unsaved.set(failed));
  },
};
