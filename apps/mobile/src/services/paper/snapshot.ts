import { pause } from '../pause';

import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Lets a change that has just been made reach the native views. */
const REDRAW_MS = 250;

export async function snapshot(view: RefObject<View | null>): Promise<string> {
  const { captureRef } = await import('react-native-view-shot');
  await pause(REDRAW_MS);
  // On iOS the usual way of capturing comes out blank for a view much taller than the screen.
  return captureRef(view, { format: 'png', result: 'base64', useRenderInContext: true });
}
