import { useWindowDimensions } from 'react-native';

const USUAL_WIDTH = 360;

/** Whether words are short of room: on a small phone, or on a usual one with its text enlarged. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < USUAL_WIDTH;
}
