import { useWindowDimensions } from 'react-native';

const DEFAULT_MIN_WIDTH = 360;

/** True on a small phone, and on any phone with large text. */
export function useIsNarrowLayout(minWidth = DEFAULT_MIN_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(1, fontScale) < minWidth;
}
