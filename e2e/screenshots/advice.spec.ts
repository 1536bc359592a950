import { createDesignFromModel } from '@/domain/design/createDesignFromModel';

import models from '../../backend/seeds/models.json';
import { createVillaOverBudget, openFitToBudget } from '../support/adviceActions';
import { test } from '../support/fixtures';

test('review, savings and comparison', async ({ app }) => {
  const { t, locale } = app.format;
  const villa = createVillaOverBudget(locale, 9000);
  const modelCopy = createDesignFromModel(models[3], locale);
  await app.storeDesign(modelCopy);
  await app.openDesign({ ...villa, openings: villa.openings.filter((_, index) => ![1, 10].includes(index)) });
  await app.captureScreenshot('advice-editor');
  await app.tapButton(t('review.title'));
  await app.captureScreenshot('review-findings');
  await app.tapButton(t('common.back'));

  await openFitToBudget(app);
  await app.captureScreenshot('savings');
  await app.typeNumber(t('estimate.budget.change'), 450_000);
  await app.captureScreenshot('savings-unreachable');
  await app.typeNumber(t('estimate.budget.change'), 900_000);
  await app.captureScreenshot('savings-within-budget');
  for (let index = 0; index < 3; index++) await app.tapButton(t('common.back'));

  await app.tapButton(t('designs.compare'));
  await app.captureScreenshot('compare');
  await app.getText(t('compare.moveInCost')).scrollIntoViewIfNeeded();
  await app.captureScreenshot('compare-cost');
  await app.tapButton(t('compare.slots.second'));
  await app.captureScreenshot('compare-picker');
  await app.tapButton(t('common.close'));
  await app.tapButton(t('common.back'));

  await app.getText(modelCopy.name).tap();
  await app.tapButton(t('review.title'));
  await app.tapButton(t('review.markComplete'));
  await app.captureScreenshot('review-complete');
});
