import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH_PX = 370;

/** True on a narrow phone, or when enlarged text makes a wider one as tight. */
export function useIsCompactWidth(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH_PX;
}
