import { NOT_BOUGHT, type Entitlement } from '@video-stamp/model';
import { observable, runInAction } from 'mobx';
import { vault } from '../platform/vault';

const KEY = 'entitlement';

const current = observable.box<Entitlement>(NOT_BOUGHT, { deep: false });

export const entitlementStore = {
  get value(): Entitlement {
    return current.get();
  },

  async load(): Promise<void> {
    const stored = await vault.get(KEY);
    runInAction(() => current.set(stored === null ? NOT_BOUGHT : (JSON.parse(stored) as Entitlement)));
  },

  async save(entitlement: Entitlement): Promise<void> {
    await vault.set(KEY, JSON.stringify(entitlement));
    runInAction(() => current.set(entitlement));
  },
};
