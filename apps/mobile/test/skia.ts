import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { TextDecoder } from 'node:util';

import { skiaPainter } from '@/services/paper/painter/skia-painter';

import { dependencies } from '../package.json';

function readFont(fontPackage) {
  const folder = path.dirname(require.resolve(`${fontPackage}/400Regular`));
  const file = readdirSync(folder).find((name) => name.endsWith('.ttf'));
  return new Uint8Array(readFileSync(path.join(folder, file)));
}

/** The phone's painter and fonts, over Skia's WebAssembly build. */
export async function openSkiaPainter() {
  globalThis.TextDecoder = TextDecoder;
  globalThis.CanvasKit = await jest.requireActual('canvaskit-wasm/bin/full/canvaskit')();
  const { JsiSkApi } = jest.requireActual('@shopify/react-native-skia/lib/commonjs/skia/web');
  const enums = jest.requireActual('@shopify/react-native-skia/lib/commonjs/skia/types');

  const fontPackages = Object.keys(dependencies).filter((name) => name.includes('/noto-sans'));
  return skiaPainter(
    { ...enums, Skia: JsiSkApi(globalThis.CanvasKit) },
    fontPackages.map(readFont),
  );
}
