import { render, screen } from '@testing-library/react-native';
import Svg, { ClipPath, Path } from 'react-native-svg';

import { Shapes } from '@/components/plan/Shapes';
import { createGroup, createPath } from '@/domain/drawing/shape';

const LINE = createPath('M0 0L100 0', { stroke: '#000000' });

function Drawing({ shapes, pointsPerMeter = 25 }) {
  return (
    <Svg>
      <Shapes shapes={shapes} pointsPerMeter={pointsPerMeter} />
    </Svg>
  );
}

test('a hairline keeps its width on screen after a zoom', () => {
  render(<Drawing shapes={[LINE]} />);
  screen.rerender(<Drawing shapes={[LINE]} pointsPerMeter={50} />);
  expect(screen.UNSAFE_getByType(Path).props.strokeWidth).toBe(2);
});

test('an unchanged group is not rendered again when a sibling is inserted before it', () => {
  const sofa = createGroup([LINE], { key: 'sofa' });
  render(<Drawing shapes={[sofa]} />);
  const initialProps = screen.UNSAFE_getByType(Path).props;
  screen.rerender(<Drawing shapes={[createGroup([LINE], { key: 'bed' }), sofa]} />);
  expect(screen.UNSAFE_getAllByType(Path)[1].props).toBe(initialProps);
});

test('each use of a clipped group has its own clip id', () => {
  const group = createGroup([LINE], { clipPathData: 'M0 0h9v9Z' });
  render(<Drawing shapes={[group, group]} />);
  expect(new Set(screen.UNSAFE_getAllByType(ClipPath).map((clipPath) => clipPath.props.id)).size).toBe(2);
});

test('a changed clip outline gets a new native view, because Android caches the old one', () => {
  render(<Drawing shapes={[createGroup([LINE], { clipPathData: 'M0 0h9v9Z' })]} />);
  const initialInstance = screen.UNSAFE_getByType(ClipPath).instance;
  screen.rerender(<Drawing shapes={[createGroup([LINE], { clipPathData: 'M0 0h20v9Z' })]} />);
  expect(screen.UNSAFE_getByType(ClipPath).instance).not.toBe(initialInstance);
});
