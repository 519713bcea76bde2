import { useWindowDimensions } from 'react-native';

const USUAL_WIDTH = 360;
const TWO_COLUMN_WIDTH = 300;

function useWidthForText(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** Whether words are short of room: on a small phone, or on a usual one with its text enlarged. */
export function useIsNarrow(): boolean {
  return useWidthForText() < USUAL_WIDTH;
}

/** Whether text is so large that what stood side by side must go one under the other. */
export function useIsOneColumn(): boolean {
  return useWidthForText() < TWO_COLUMN_WIDTH;
}
