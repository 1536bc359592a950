import { randomUUID } from 'node:crypto';

import type { AppContext } from '../../backend/src/context';
import { getLastChangeSequence } from '../../backend/src/db/designs';
import { findOrCreateAccount } from '../../backend/src/services/accounts';
import { readModels } from '../../backend/src/services/catalog';
import { saveDesign } from '../../backend/src/services/saveDesign';

const TEST_LOGIN_EMAIL = 'demo@midmak.test';
const TEST_LOGIN_DESIGN_COUNT = 3;

/** Creates the test login and, if it has never had a design, gives it copies of the first models. */
export function prepareTestLogin(context: AppContext): void {
  const user = findOrCreateAccount(context, TEST_LOGIN_EMAIL, 'en');
  if (getLastChangeSequence(context.database, user.id) > 0) return;

  for (const model of readModels(context).slice(0, TEST_LOGIN_DESIGN_COUNT)) {
    saveDesign(context, user.id, {
      ...model.payload,
      id: randomUUID(),
      name: model.nameEn,
      sourceModelId: model.id,
      version: 0,
      updatedAt: undefined,
    });
  }
}
