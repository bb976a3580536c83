import { extname } from 'node:path';
import { Platform } from 'react-native';
import { disk } from './disk';
import { phone } from './phone';

export const { UIImagePickerPreferredAssetRepresentationMode, VideoExportPreset } =
  jest.requireActual('expo-image-picker');

export const requestMediaLibraryPermissionsAsync = async () => phone.ask('read');

function keepsOriginal(type, options) {
  if (Platform.OS === 'android') return type === 'video' || options.quality === 1;
  if (options.preferredAssetRepresentationMode !== 'current') return false;
  return type === 'video' ? options.videoExportPreset === VideoExportPreset.Passthrough : options.quality === 1;
}

function toAsset({ name, contents, type }, index, options) {
  if (!type && Platform.OS === 'android') return { type: null, uri: `content://documents/${index}` };
  const extension = Platform.OS === 'android' && type === 'video' ? '.mp4' : extname(name);
  const uri = disk.cacheCopy(keepsOriginal(type, options) ? contents : 're-encoded', extension);
  return { type: type ?? 'image', uri, fileName: name, assetId: Platform.OS === 'ios' ? String(index) : null };
}

export const launchImageLibraryAsync = jest.fn(async (options) =>
  phone.choice.length
    ? { canceled: false, assets: phone.choice.map((item, index) => toAsset(item, index, options)) }
    : { canceled: true, assets: null },
);
