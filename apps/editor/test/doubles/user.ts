import { entitlementStore } from '../../src/stores/entitlement';
import { keychain } from './secureStore';

/** Every test starts with Pro. */
export function bePro() {
  keychain.set('entitlement', '{"isPro":true}');
  return entitlementStore.load();
}

export function beFree() {
  keychain.delete('entitlement');
  return entitlementStore.load();
}
