import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansGujarati_400Regular } from '@expo-google-fonts/noto-sans-gujarati/400Regular';
import { NotoSansGurmukhi_400Regular } from '@expo-google-fonts/noto-sans-gurmukhi/400Regular';
import { NotoSansKannada_400Regular } from '@expo-google-fonts/noto-sans-kannada/400Regular';
import { NotoSansMalayalam_400Regular } from '@expo-google-fonts/noto-sans-malayalam/400Regular';
import { NotoSansOriya_400Regular } from '@expo-google-fonts/noto-sans-oriya/400Regular';
import { NotoSansTamil_400Regular } from '@expo-google-fonts/noto-sans-tamil/400Regular';
import { NotoSansTelugu_400Regular } from '@expo-google-fonts/noto-sans-telugu/400Regular';
import * as skiaLibrary from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { skiaPainter } from './skia-painter';

import type { Painter } from '@bahi/core/printing';

const FONTS = [
  NotoSans_400Regular,
  NotoSansBengali_400Regular,
  NotoSansDevanagari_400Regular,
  NotoSansGujarati_400Regular,
  NotoSansGurmukhi_400Regular,
  NotoSansKannada_400Regular,
  NotoSansMalayalam_400Regular,
  NotoSansOriya_400Regular,
  NotoSansTamil_400Regular,
  NotoSansTelugu_400Regular,
];

async function readFont(font: number): Promise<Uint8Array> {
  // In a release build this only copies the font out of the app's package.
  const { localUri, uri } = await Asset.fromModule(font).downloadAsync();
  return new File(localUri ?? uri).bytes();
}

export async function loadPainter(): Promise<Painter> {
  return skiaPainter(skiaLibrary, await Promise.all(FONTS.map(readFont)));
}
