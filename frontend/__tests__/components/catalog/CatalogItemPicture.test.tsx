import { act, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Path } from 'react-native-svg';

import { CatalogItemPicture } from '@/components/catalog/CatalogItemPicture';
import { setAppServices } from '@/services/platform/appServices';

import { getSampleItem } from '../../../../scripts/catalog/sampleCatalog';

const PAINT = getSampleItem('sage-paint');

beforeAll(() => setAppServices({ apiUrl: 'https://api.midmak.test' }));

async function renderPicture(item) {
  render(<CatalogItemPicture item={item} width={80} />);
  // The icon font loads asynchronously.
  await act(() => Promise.resolve());
}

test('draws an item from its appearance', async () => {
  await renderPicture(PAINT);
  expect(screen.UNSAFE_getByType(Path).props.fill).toBe('#B7C5B0');
});

test('shows the image of an item with no appearance', async () => {
  await renderPicture({ ...PAINT, appearance: undefined });
  expect(screen.UNSAFE_getByType(Image).props.source).toBe('https://api.midmak.test/media/catalog/sage-paint.png');
});

test('removes the placeholder once the image has loaded', async () => {
  await renderPicture({ ...PAINT, appearance: undefined });
  act(() => screen.UNSAFE_getByType(Image).props.onLoad());
  expect(screen.UNSAFE_queryByProps({ name: 'color-palette-outline' })).toBeNull();
});

test('shows a placeholder for an item with no appearance and no image', async () => {
  await renderPicture({ ...PAINT, appearance: undefined, imageKey: null });
  expect(screen.UNSAFE_queryByProps({ name: 'color-palette-outline' })).not.toBeNull();
});
