import { Problem } from '@bahi/core/problems';

/** Sharp on paper, and as a PNG always under the server's 1 MB. */
const LONGEST_SIDE = 480;

/** A logo or signature at the size it is kept in, as a data URI. */
export async function shrinkPicture(file: File): Promise<string> {
  const picture = await createImageBitmap(file).catch(() => {
    throw new Problem('sync.notAnImage');
  });
  const scale = Math.min(1, LONGEST_SIDE / Math.max(picture.width, picture.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(picture.width * scale);
  canvas.height = Math.ceil(picture.height * scale);
  canvas.getContext('2d')?.drawImage(picture, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/png');
}
