import { DESIGN_LIMITS, MAX_DESIGN_COUNT } from '@/domain/design/constants';

import { MAX_DESIGN_COUNT as SERVER_MAX_DESIGN_COUNT } from '../../../../backend/src/limits';
import { DESIGN_LIMITS as SERVER_DESIGN_LIMITS } from '../../../../backend/src/schemas/design';

test("the app's limits within a design equal the server's", () => {
  expect(DESIGN_LIMITS).toEqual(SERVER_DESIGN_LIMITS);
});

test("the app's limit on designs equals the server's", () => {
  expect(MAX_DESIGN_COUNT).toBe(SERVER_MAX_DESIGN_COUNT);
});
