import { View } from 'react-native';

import { Row } from '../ui/Stack';

const SEGMENT_GAP = 2;

interface ShareBarProps {
  /** A segment with no colour is left empty. */
  segments: readonly { value: number; color?: string }[];
  height?: number;
}

/** A decorative bar, divided in proportion to the positive values of `segments`. */
export function ShareBar({ segments, height = 10 }: ShareBarProps) {
  const visibleSegments = segments.filter(({ value }) => value > 0);
  const maxValue = Math.max(...visibleSegments.map(({ value }) => value));
  return (
    <Row aria-hidden style={{ gap: SEGMENT_GAP, borderRadius: height / 2, overflow: 'hidden' }}>
      {visibleSegments.map(({ value, color }, index) => (
        <View
          key={index}
          style={{ flex: value / maxValue, height, borderRadius: SEGMENT_GAP, backgroundColor: color }}
        />
      ))}
    </Row>
  );
}
