import type { ImageLibrary } from '@/services/types';

import { chooseFile } from './chooseFile';

async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return image;
}

export const browserImageLibrary: ImageLibrary = {
  async pickImage() {
    const file = await chooseFile('image/*');
    if (!file) {
      return { status: 'cancelled' };
    }
    const uri = URL.createObjectURL(file);
    const { naturalWidth: width, naturalHeight: height } = await loadImage(uri);
    return { status: 'picked', image: { uri, width, height, byteCount: file.size } };
  },

  async renderPng(uri, crop, size) {
    const image = await loadImage(uri);
    const canvas = document.createElement('canvas');
    canvas.width = size.width;
    canvas.height = size.height;
    const context = canvas.getContext('2d');
    if (!context) {
      throw new Error('getContext("2d") returned null');
    }
    context.imageSmoothingQuality = 'high';
    const { originX, originY, width, height } = crop;
    context.drawImage(image, originX, originY, width, height, 0, 0, size.width, size.height);
    return canvas.toDataURL('image/png').replace('data:image/png;base64,', '');
  },

  // A file input needs no permission, so there are no settings to open.
  async openPermissionSettings() {},
};
