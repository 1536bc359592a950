import { screen } from '@testing-library/react-native';

import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

import { renderWithProviders } from '../../support/renderWithProviders';

test('an open sheet hides the screen behind it from screen readers', () => {
  renderWithProviders(
    <>
      <Text>Behind</Text>
      <Sheet isOpen title="Rename" onClose={jest.fn()}>
        <Text>Inside</Text>
      </Sheet>
    </>,
  );

  expect(screen.getByText('Inside')).toBeOnTheScreen();
  expect(screen.queryByText('Behind')).toBeNull();
});
