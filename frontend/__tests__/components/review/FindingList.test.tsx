import { fireEvent, screen } from '@testing-library/react-native';

import { FindingList } from '@/components/review/FindingList';
import { reviewDesign } from '@/domain/checks/reviewDesign';
import { useOpeningModeStore } from '@/stores/openingModeStore';

import { sampleCatalog } from '../../../../scripts/catalog/sampleCatalog';
import { addNamedRoom, createHouse } from '../../support/houseFixtures';
import { renderWithProviders } from '../../support/renderWithProviders';

test.each([
  [/no main entrance/, 'mainEntrance'],
  [/window/i, 'window'],
])('the finding %s prepares Openings mode to add a %s', (text, expectedKind) => {
  const design = addNamedRoom(createHouse(), 2, 2, 'bedroom');
  renderWithProviders(<FindingList design={design} review={reviewDesign(design, sampleCatalog)} onShow={jest.fn()} />);
  fireEvent.press(screen.getByText(text));

  expect(useOpeningModeStore.getState().kind).toBe(expectedKind);
});
