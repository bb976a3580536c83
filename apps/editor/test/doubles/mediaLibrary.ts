import { basename } from 'node:path';
import { Platform } from 'react-native';
import { disk, toPath } from './disk';
import { phone } from './phone';

// The only names in which Android's `MimeTypeMap.getFileExtensionFromUrl` finds an extension.
const TYPED_NAME = /\/[\w.\-()%]+\.\w+$/;

export const requestPermissionsAsync = async (writeOnly) => phone.ask(writeOnly ? 'write' : 'read');

export class Asset {
  id: string;

  constructor(id) {
    this.id = id;
  }

  static async create(uri) {
    const needsPermission = Platform.OS === 'ios' || phone.androidApi < 30;
    if (needsPermission && !phone.holds('write')) throw new Error('Missing permission');
    if (Platform.OS === 'android' && !TYPED_NAME.test(uri)) throw new Error('Unknown media type');
    phone.gallery.push({ name: basename(toPath(uri)), contents: disk.read(uri) });
    return new Asset('new');
  }

  async getCreationTime() {
    const item = phone.choice[Number(this.id.slice('ph://'.length) || NaN)];
    if (!item || phone.answers.read !== 'granted') throw new Error('Asset not found');
    return item.libraryMs ?? null;
  }
}
