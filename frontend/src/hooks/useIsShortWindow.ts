import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_REGULAR_HEIGHT = 720;
/** About how much of the editor's header, panel and toolbar is text, which grows with the font scale. */
const TEXT_HEIGHT = 200;

/** True where the editor needs compact panels to leave room for the plan: small phones, landscape and large text. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return height - top - bottom - TEXT_HEIGHT * (fontScale - 1) < MIN_REGULAR_HEIGHT;
}
