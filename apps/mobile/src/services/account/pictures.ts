import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { PICTURE_LONGEST_SIDE } from '@bahi/core/business';

/** The system's photo picker needs no permission. */
export async function pickPicture(): Promise<string | null> {
  // iOS crops only to a square, which would cut the ends off a signature.
  const allowsEditing = Platform.OS === 'android';
  const photo = (await launchImageLibraryAsync({ mediaTypes: 'images', allowsEditing }))
    .assets?.[0];
  if (!photo) return null;

  const size =
    photo.width > photo.height ? { width: PICTURE_LONGEST_SIDE } : { height: PICTURE_LONGEST_SIDE };
  // PNG keeps a logo's clear background, which JPEG would turn black.
  const format = photo.mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const image = await ImageManipulator.manipulate(photo.uri).resize(size).renderAsync();
  const { base64 } = await image.saveAsync({ format, compress: 0.85, base64: true });
  return `data:image/${format};base64,${base64}`;
}
