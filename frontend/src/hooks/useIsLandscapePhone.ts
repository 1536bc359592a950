import { useWindowDimensions } from 'react-native';

const TABLET_MIN_HEIGHT = 500;

export function useIsLandscapePhone(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height < TABLET_MIN_HEIGHT;
}
