import { Image } from 'expo-image';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import heroImage from '../../../assets/hero.webp';

/** The decorative picture of Sign-in and the empty list. It fits into the box that `style` gives it. */
export function HeroPicture({ style }: { style: StyleProp<ViewStyle> }) {
  return (
    <View aria-hidden style={style}>
      <Image source={heroImage} contentFit="contain" style={StyleSheet.absoluteFill} />
    </View>
  );
}
