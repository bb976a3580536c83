import { deleteAsync } from 'expo-file-system/legacy';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type SharePayload,
} from 'expo-sharing';
import { AppState, Linking, Platform } from 'react-native';
import { newPathIn, SCRATCH_FOLDER } from '../data/paths';
import { toUri } from './appFolder';
import { files } from './files';
import type { Incoming, IncomingListener } from './incoming.types';
import { nameOf } from './pathParts';
import type { PickedFile } from './picker.types';

const isFile = ({ shareType }: SharePayload): boolean => shareType !== 'text' && shareType !== 'url';

/** The module's copies. It is never asked to resolve a link, which it would fetch from the network. */
async function copiesOf(payloads: SharePayload[]): Promise<PickedFile[]> {
  if (Platform.OS === 'ios')
    return payloads.filter(isFile).map(({ value }) => ({ uri: value, name: decodeURIComponent(nameOf(value)) }));
  if (!payloads.every(isFile)) return [];
  return (await getResolvedSharedPayloadsAsync()).flatMap(({ contentUri, originalName }) =>
    // Java writes `file:/data`, with other scripts unescaped.
    contentUri ? [{ uri: new URL(contentUri).href, name: originalName ?? nameOf(contentUri) }] : [],
  );
}

/** Clearing a share deletes the module's copies, so they are moved first. */
async function keep(copy: PickedFile): Promise<PickedFile> {
  const path = newPathIn(SCRATCH_FOLDER);
  // Android lists a file even if it could not copy it. Import then names it among those that failed.
  await files.adopt(copy, path).catch(console.warn);
  return { uri: toUri(path), name: copy.name };
}

async function collect(listener: IncomingListener): Promise<void> {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return;
  listener.onApproach('receiving');
  const kept: PickedFile[] = [];
  try {
    for (const copy of await copiesOf(payloads)) kept.push(await keep(copy));
  } finally {
    // A share that came meanwhile is left for the next turn.
    if (JSON.stringify(getSharedPayloads()) === JSON.stringify(payloads)) clearSharedPayloads();
  }
  listener.onFiles(kept);
}

export const incoming: Incoming = {
  listen(listener) {
    let turns = Promise.resolve();
    const check = (): void => void (turns = turns.then(() => collect(listener)).catch(listener.onError));
    const subscriptions = [
      AppState.addEventListener('change', (state) => state === 'active' && check()),
      // In a split screen the app is active already, and the module's link is the only sign of a share.
      Linking.addEventListener('url', check),
    ];
    check();
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  async discard(unwanted) {
    await Promise.all(unwanted.map(({ uri }) => deleteAsync(uri, { idempotent: true })));
  },
};
