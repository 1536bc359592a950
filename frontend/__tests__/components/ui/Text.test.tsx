import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';

test('text that shrinks to fit has no fixed line height', () => {
  render(<Text adjustsFontSizeToFit>512,000</Text>);

  expect(StyleSheet.flatten(screen.getByText('512,000').props.style).lineHeight).toBeUndefined();
});

test('aria-live makes the text a native live region', () => {
  render(<Text aria-live="polite">Too short</Text>);

  expect(screen.getByText('Too short')).toHaveProp('accessibilityLiveRegion', 'polite');
});
