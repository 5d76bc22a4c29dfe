import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { openSettings } from 'expo-linking';

import type { ImageLibrary } from './types';

export const imageLibrary: ImageLibrary = {
  async pickImage() {
    // The picker itself checks no permission. Android 13 and later grant this without a prompt.
    const permission = await requestMediaLibraryPermissionsAsync();
    if (!permission.granted) {
      return { status: 'permissionDenied' };
    }

    // These options make both platforms copy the original file, with its size and transparency.
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsEditing: false,
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    const asset = assets?.[0];
    if (!asset) {
      return { status: 'cancelled' };
    }

    const { uri, width, height } = asset;
    // The picker reports an undecodable file as 0 × 0 on iOS and -1 × -1 on Android.
    if (width <= 0 || height <= 0) {
      throw new Error(`Cannot decode the image at ${uri}: width ${width}, height ${height}`);
    }
    // `asset.fileSize` is optional, and on Android it is the provider's unverified claim.
    return { status: 'picked', image: { uri, width, height, byteCount: new File(uri).size } };
  },

  async renderPng(uri, crop, size) {
    const image = await ImageManipulator.manipulate(uri).crop(crop).resize(size).renderAsync();
    const { base64 } = await image.saveAsync({ format: SaveFormat.PNG, base64: true });
    if (!base64) {
      throw new Error(`saveAsync returned no base64 content for ${uri}`);
    }
    return base64;
  },

  openPermissionSettings: openSettings,
};
