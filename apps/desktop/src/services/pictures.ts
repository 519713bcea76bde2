import { PICTURE_LONGEST_SIDE } from '@bahi/core/business';
import { Problem } from '@bahi/core/problems';

/** A logo or signature at the size it is kept in, as a data URI. */
export async function shrinkPicture(file: File): Promise<string> {
  const picture = await createImageBitmap(file).catch(() => {
    throw new Problem('sync.notAnImage');
  });
  const scale = Math.min(1, PICTURE_LONGEST_SIDE / Math.max(picture.width, picture.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(picture.width * scale);
  canvas.height = Math.ceil(picture.height * scale);
  canvas.getContext('2d')?.drawImage(picture, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/png');
}
