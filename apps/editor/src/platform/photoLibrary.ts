import type { MediaKind } from '@video-stamp/model';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  VideoExportPreset,
  type ImagePickerAsset,
  type ImagePickerOptions,
  type MediaType,
} from 'expo-image-picker';
import { Asset } from 'expo-media-library';
import { Platform } from 'react-native';
import { nameOf } from './pathParts';
import type { PickedFile, PickRequest } from './picker.types';

const MEDIA_TYPES: Record<MediaKind, MediaType> = { image: 'images', gif: 'images', video: 'videos' };

/** Without any one of these the picker may re-encode the file, which drops its capture time. */
const ORIGINALS: ImagePickerOptions = {
  quality: 1,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  videoExportPreset: VideoExportPreset.Passthrough,
  shouldDownloadFromNetwork: true,
};

async function libraryDate({ assetId }: ImagePickerAsset): Promise<number | undefined> {
  // Android would need a broad permission to tell.
  if (Platform.OS !== 'ios' || !assetId) return undefined;
  // With limited access the picker shows photos that the library will not speak of.
  return (await new Asset(`ph://${assetId}`).getCreationTime().catch(() => null)) ?? undefined;
}

async function describe(asset: ImagePickerAsset): Promise<PickedFile> {
  // For a file of no known type Android makes no copy, and gives the original's own URI, which `files.adopt` copies.
  return { uri: asset.uri, name: asset.fileName ?? nameOf(asset.uri), libraryMs: await libraryDate(asset) };
}

export async function fromLibrary({ kinds, limit }: PickRequest): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    ...ORIGINALS,
    mediaTypes: [...new Set(kinds.map((kind) => MEDIA_TYPES[kind]))],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
  return Promise.all((assets ?? []).map(describe));
}
