import type { Painter } from '@bahi/core/printing';

let loaded: Painter | undefined;

async function skia(): Promise<Painter> {
  loaded ??= await (await import('./load')).loadPainter();
  return loaded;
}

/** Skia and its ten fonts load with the first row that needs them, which some shops never print. */
export const painter: Painter = {
  text: async (row, dots) => (await skia()).text(row, dots),
  image: async (uri, dots, height) => (await skia()).image(uri, dots, height),
};
