import { startBuildingStep } from '@/domain/design/plot/placeBuilding';
import { BLANK_DRAFT } from '@/domain/design/plot/plotDraft';
import { replacePlotOutline, setDeedLength, setDeedSideCount, setPlot } from '@/domain/design/plot/plotEdits';
import { getEdges } from '@/domain/geometry/polygon';
import { getSegmentLength } from '@/domain/geometry/segment';
import { roundHalfUp } from '@/domain/rounding';

import { createBox, createPolygon } from './houseFixtures';
import { sampleCatalog } from '../../../scripts/catalog/sampleCatalog';

/** Setbacks of 3 m from a street and 1.5 m from a neighbour. */
export const RULES = sampleCatalog.planningRules;

export const DEED_SIDES = [22, 13.34, 9.22, 19, 20];
export const DEED_DIAGONALS = [28.18, 27.59];

/** 30 × 30 m, with a notch from x = 14 to 16 that reaches down to y = 10. */
export const NOTCHED_PLOT = createPolygon([0, 0], [14, 0], [14, 10], [16, 10], [16, 0], [30, 0], [30, 30], [0, 30]);

/** The street is on the side that faces the bottom. */
export const createPlotDraft = (vertices = createBox(0, 0, 20, 30), draft = BLANK_DRAFT) =>
  setPlot(draft, replacePlotOutline(BLANK_DRAFT.plot, vertices));

/** By default the footprint runs from (4, 8) to (16, 22) on a 20 × 30 m plot. */
export const createBuildingDraft = (plotVertices = undefined) =>
  startBuildingStep(createPlotDraft(plotVertices), null, RULES);

export const createDeedDraft = (sidesM, diagonalsM = []) =>
  [...sidesM, ...diagonalsM].reduce(
    (draft, lengthM, index) => setDeedLength(draft, index, lengthM).draft,
    setDeedSideCount(BLANK_DRAFT, sidesM.length),
  );

/** To the centimetre, as the customer reads them. */
export const getSideLengths = (polygon) => getEdges(polygon).map((edge) => roundHalfUp(getSegmentLength(edge), 2));
