import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { disk, toPath } from './disk';
import { phone } from './phone';

const ROOT = `${disk.cache}expo-sharing`;

/** `contents` of null is a file that the other app would not hand over. */
function copy({ name, contents }, index) {
  const uri = `${ROOT}/${index}/${encodeURIComponent(name)}`;
  mkdirSync(toPath(`${ROOT}/${index}`), { recursive: true });
  if (contents !== null) writeFileSync(toPath(uri), contents);
  return uri;
}

export const isAvailableAsync = async () => true;
export const shareAsync = jest.fn(async () => {});

// On iOS the share extension has made its copies before the app opens. Android makes them when asked to resolve.
export const getSharedPayloads = () =>
  phone.shared.map((item, index) => {
    if (item.type === 'url') return { shareType: 'url', value: item.name };
    if (Platform.OS === 'android') return { shareType: item.type, value: `content://media/${index}` };
    return { shareType: item.type, value: (item.uri ??= copy(item, index)) };
  });

export const getResolvedSharedPayloadsAsync = jest.fn(async () =>
  phone.shared.map((item, index) => ({
    shareType: item.type,
    originalName: item.name,
    contentUri: copy(item, index).replace('file://', 'file:'),
  })),
);

export function clearSharedPayloads() {
  phone.shared = [];
  rmSync(toPath(ROOT), { recursive: true, force: true });
}
