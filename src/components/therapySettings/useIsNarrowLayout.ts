import { useWindowDimensions } from 'react-native';

const MIN_WIDE_LAYOUT_WIDTH = 360;

/** True on a small phone, and on any phone with large text. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(1, fontScale) < MIN_WIDE_LAYOUT_WIDTH;
}
