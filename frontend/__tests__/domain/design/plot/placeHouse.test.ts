import { mirrorBuilding, rotateBuilding } from '@/domain/design/plot/buildingEdits';
import { findDraftProblem } from '@/domain/design/plot/draftProblems';
import { startBuildingStep } from '@/domain/design/plot/placeBuilding';
import { applyPlotDraft, createPlacementDraft, transformBuilding } from '@/domain/design/plot/plotDraft';
import { createEditDraft, setPlotSize } from '@/domain/design/plot/plotEdits';
import { getBounds } from '@/domain/geometry/bounds';
import { createTranslation } from '@/domain/geometry/pose';

import models from '../../../../../backend/seeds/models.json';
import { createFamilyVilla } from '../../../../../dev/fixtures/familyVilla';
import { validateDesign } from '../../../../../dev/fixtures/validateDesign';
import { addOutdoorArea, createBox, createHouse } from '../../../support/houseFixtures';
import { createPlotDraft, RULES } from '../../../support/plotFixtures';

const villa = createFamilyVilla();

function placeVilla(plotVertices, streetEdgeIndexes = [2]) {
  const draft = createPlotDraft(plotVertices, createPlacementDraft(villa));
  return startBuildingStep({ ...draft, plot: { ...draft.plot, streetEdgeIndexes } }, villa, RULES);
}

function resizeVillaPlot(widthM) {
  return startBuildingStep(setPlotSize(createEditDraft(villa), 'width', widthM).draft, villa, RULES);
}

describe('a house on a new plot', () => {
  test('turns its front to the street', () => {
    expect(placeVilla(createBox(0, 0, 30, 30), [3]).house.pose.rotation).toBe(90);
  });

  test('turns sideways when only that fits', () => {
    expect(findDraftProblem(placeVilla(createBox(0, 0, 40, 13)))).toBeNull();
  });

  test('shows where it does not fit', () => {
    const { error, outsideParts } = findDraftProblem(placeVilla(createBox(0, 0, 10, 40)));
    const widthsM = outsideParts.map(getBounds).map(({ minX, maxX }) => maxX - minX);
    expect([error.code, widthsM]).toEqual(['houseOutsidePlot', [1, 1]]);
  });

  test('becomes a valid design, where the draft showed it', () => {
    const draft = rotateBuilding(placeVilla(createBox(50, 50, 80, 80)), RULES);
    const { design } = applyPlotDraft(villa, draft);
    expect([validateDesign(design), design.footprints[0].vertices]).toEqual([[], draft.footprint]);
  });
});

test.each(models)('$nameEn stays valid when it is turned and mirrored on another plot', ({ payload }) => {
  const draft = startBuildingStep(
    createPlotDraft(createBox(7, 3, 42, 38), createPlacementDraft(payload)),
    payload,
    RULES,
  );
  const { design } = applyPlotDraft(payload, mirrorBuilding(rotateBuilding(draft, RULES), RULES));
  expect(validateDesign(design)).toEqual([]);
});

describe('changing the plot of a design', () => {
  test('leaves a house that still fits where it is', () => {
    const { design } = applyPlotDraft(villa, resizeVillaPlot(25));
    expect([design.walls, design.rooms, design.openings]).toEqual([villa.walls, villa.rooms, villa.openings]);
  });

  test('moves a house that no longer fits back inside', () => {
    expect(getBounds(resizeVillaPlot(15).footprint)).toMatchObject({ minX: 1.5, maxX: 13.5 });
  });

  test('is refused when only a terrace is outside', () => {
    const house = addOutdoorArea(createHouse(), 1, 'terrace', createBox(10, 0, 14, 5));
    const draft = transformBuilding(createEditDraft(house), createTranslation({ x: 8, y: 0 }));
    expect(applyPlotDraft(house, draft).error.code).toBe('houseOutsidePlot');
  });
});
