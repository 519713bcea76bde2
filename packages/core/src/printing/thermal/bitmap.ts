import { type Modules, modulesAcross } from '../codes';

/** Opaque pixels, four bytes each: red, green, blue and alpha. */
export interface Picture {
  width: number;
  height: number;
  pixels: Uint8Array;
}

/** Eight dots to a byte. The leftmost is the top bit, and 1 is black. */
export interface Bitmap {
  bytesPerRow: number;
  bytes: Uint8Array;
}

/** A Bayer matrix. A thermal head has no greys, so they become an even scatter of dots. */
const SCATTER = [0, 8, 2, 10, 12, 4, 14, 6, 3, 11, 1, 9, 15, 7, 13, 5];

/** Above mid grey, which keeps the thin strokes of Indian letters whole. */
const TEXT_THRESHOLD = 160;

function bitmapOf(
  width: number,
  height: number,
  isBlack: (x: number, y: number) => boolean,
): Bitmap {
  const bytesPerRow = width / 8;
  const bytes = new Uint8Array(bytesPerRow * height);
  for (let y = 0; y < height; y += 1) {
    for (let column = 0; column < bytesPerRow; column += 1) {
      let byte = 0;
      for (let bit = 0; bit < 8; bit += 1) {
        if (isBlack(column * 8 + bit, y)) byte |= 0x80 >> bit;
      }
      bytes[y * bytesPerRow + column] = byte;
    }
  }
  return { bytesPerRow, bytes };
}

function lightnessAt({ width, pixels }: Picture, x: number, y: number): number {
  const red = 4 * (y * width + x);
  return 0.3 * (pixels[red] ?? 0) + 0.59 * (pixels[red + 1] ?? 0) + 0.11 * (pixels[red + 2] ?? 0);
}

export function textBitmap(picture: Picture): Bitmap {
  const { width, height } = picture;
  return bitmapOf(width, height, (x, y) => lightnessAt(picture, x, y) < TEXT_THRESHOLD);
}

/** Dark ink prints solid, and the off-white paper of a photographed signature not at all. */
export function imageBitmap(picture: Picture): Bitmap {
  return bitmapOf(picture.width, picture.height, (x, y) => {
    const step = SCATTER[(y % 4) * 4 + (x % 4)] ?? 0;
    return lightnessAt(picture, x, y) < 80 + 8 * step;
  });
}

/** Centres a code on the paper. Modules are whole dots, since blurred edges do not scan. */
export function codeBitmap(
  modules: Modules,
  dots: number,
  module: { width: number; height: number },
): Bitmap {
  const left = Math.floor((dots - modulesAcross(modules) * module.width) / 2);
  return bitmapOf(dots, modules.length * module.height, (x, y) => {
    const row = modules[Math.floor(y / module.height)];
    return row?.[Math.floor((x - left) / module.width)] === '1';
  });
}
