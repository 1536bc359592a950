import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { PlanPreview } from '@/components/plan/PlanPreview';
import { DARK_PLAN_PALETTE } from '@/domain/drawing/palette';
import { DARK_THEME, ThemeContext } from '@/theme/theme';

import { buildDesign } from '../../../../dev/fixtures/buildDesign';

const design = buildDesign('House', [20, 25], [{ footprint: [0, 0, 10, 12] }]);

test('is a labelled image that never mirrors', () => {
  render(<PlanPreview design={design} width={100} height={100} label="Ground floor" />);
  expect(screen.getByRole('img', { name: 'Ground floor' })).toHaveStyle({ direction: 'ltr' });
});

test('follows the dark theme', () => {
  render(
    <ThemeContext value={DARK_THEME}>
      <PlanPreview design={design} width={100} height={100} floorStyle="roomType" />
    </ThemeContext>,
  );
  expect(screen.UNSAFE_getAllByType(Path)[0].props.fill).toBe(DARK_PLAN_PALETTE.wall);
});

test('draws nothing until it has a size', () => {
  render(<PlanPreview design={design} width={0} height={100} />);
  expect(screen.UNSAFE_queryByType(Path)).toBeNull();
});
