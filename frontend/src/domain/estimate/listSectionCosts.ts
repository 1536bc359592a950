import type { Design, Outdoor, Room } from '@/types/entities';

import { createLineGroup, type Estimate, type LineGroup } from './calculateEstimate';
import { getMeasurementFloor } from './measurementFocus';
import type { Measurement } from './measurements';
import { createLine } from './quantityLines';
import { getCyclicItem, groupBy } from '../collections';
import { getFloorNumbers } from '../design/selectors';

/** A part of the house that finishes and furniture belong to. */
export type HouseSection =
  | { readonly kind: 'room'; readonly floor: number; readonly room: Room }
  | { readonly kind: 'outdoor'; readonly floor: number; readonly outdoor: Outdoor }
  | { readonly kind: 'circulation' | 'facade'; readonly floor: number };

export interface SectionCost extends LineGroup {
  /** Null holds the structure, masonry and openings, which serve the whole house. */
  readonly section: HouseSection | null;
}

/** The returned function gives the same object for all measurements of one section. */
function createSectionLookup(design: Design): (measurement: Measurement) => HouseSection | null {
  const sectionsById = new Map<string | null, HouseSection>();
  for (const room of design.rooms) sectionsById.set(room.id, { kind: 'room', floor: room.floor, room });
  for (const outdoor of design.outdoors)
    sectionsById.set(outdoor.id, { kind: 'outdoor', floor: outdoor.floor, outdoor });
  const facades = getFloorNumbers(design).map((floor): HouseSection => ({ kind: 'facade', floor }));
  const circulations = getFloorNumbers(design).map((floor): HouseSection => ({ kind: 'circulation', floor }));

  return (measurement) => {
    const getSection = (id: string | null) =>
      sectionsById.get(id) ?? getCyclicItem(circulations, getMeasurementFloor(design, measurement) - 1);
    if (measurement.kind === 'facade') return getCyclicItem(facades, measurement.floor - 1);
    if (measurement.kind === 'furniture') return getSection(measurement.piece.roomId);
    return 'ownerId' in measurement ? getSection(measurement.ownerId) : null;
  };
}

/** Regroups the working rows of `estimate` by section, most expensive first. The subtotals sum to its total. */
export function listSectionCosts(design: Design, estimate: Estimate): SectionCost[] {
  const getSection = createSectionLookup(design);
  const sectionLines = estimate.lines.flatMap((line) =>
    Array.from(
      groupBy(line.workingRows, (row) => getSection(row.measurement)),
      ([section, rows]) => ({ section, line: createLine(line, rows) }),
    ),
  );
  return Array.from(
    groupBy(sectionLines, ({ section }) => section),
    ([section, entries]) => ({ section, ...createLineGroup(entries.map(({ line }) => line)) }),
  ).sort((a, b) => b.subtotal - a.subtotal);
}
