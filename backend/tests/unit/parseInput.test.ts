import { expect, test } from 'vitest';

import { consistentDesignSchema } from '../../src/schemas/designIntegrity';
import { parseInput } from '../../src/schemas/parseInput';
import { createDesignFixture } from '../support/fixtures';

test.each([undefined, 1e9])('stops at the first of 600,000 vertices whose x is %s', (x) => {
  let readCount = 0;
  const vertex = {
    y: 0,
    get x() {
      readCount += 1;
      return x;
    },
  };
  const design = createDesignFixture({}, { rooms: 600 });
  design.rooms.forEach((room) => (room.polygon = Array(1000).fill(vertex)));

  expect(() => parseInput(consistentDesignSchema, design)).toThrow('rooms.0.polygon.0.x');
  expect(readCount).toBeLessThan(20);
});
