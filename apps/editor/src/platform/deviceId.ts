import { getAndroidId } from 'expo-application';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { vault } from './vault';

const KEY = 'deviceId';

/** It rejects if the vault cannot be read: a new id would replace the one that a purchase belongs to. */
async function keptId(): Promise<string> {
  const kept = await vault.get(KEY);
  if (kept) return kept;
  const id = randomUUID();
  await vault.set(KEY, id);
  return id;
}

let reading: Promise<string> | undefined;

/** Android's own id and an iPhone's keychain outlive the app. A browser's id goes with the site's data. */
export async function deviceId(): Promise<string> {
  if (Platform.OS === 'android') return `android-${getAndroidId()}`;
  // Two callers at once must not make an id each.
  return (reading ??= keptId().finally(() => (reading = undefined)));
}
