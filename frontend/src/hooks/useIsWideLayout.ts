import { useWindowDimensions } from 'react-native';

const TABLET_MIN_WIDTH = 720;

/** True in landscape and on tablets. */
export function useIsWideLayout(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height || width >= TABLET_MIN_WIDTH;
}
