import { z } from 'zod';

import { type Design, designSchema } from './design';

type ReportIssue = (path: (string | number)[], message: string) => void;

const CHILD_LIST_NAMES = ['walls', 'rooms', 'openings', 'outdoors', 'stairs', 'furniture'] as const;
const FLOOR_LIST_NAMES = ['footprints', 'walls', 'rooms', 'outdoors', 'stairs', 'furniture'] as const;

function checkUniqueIds(design: Design, reportIssue: ReportIssue): void {
  for (const listName of CHILD_LIST_NAMES) {
    const seenIds = new Set<string>();
    design[listName].forEach(({ id }, index) => {
      if (seenIds.has(id)) reportIssue([listName, index, 'id'], `id "${id}" occurs twice in design.${listName}`);
      seenIds.add(id);
    });
  }
}

function checkFloors(design: Design, reportIssue: ReportIssue): void {
  for (const listName of FLOOR_LIST_NAMES) {
    design[listName].forEach(({ floor = 1 }, index) => {
      if (floor > design.floors) {
        reportIssue([listName, index, 'floor'], `floor ${floor} exceeds design.floors (${design.floors})`);
      }
    });
  }

  const footprintFloors = new Set(design.footprints.map(({ floor }) => floor));
  if (footprintFloors.size !== design.floors || design.footprints.length !== design.floors) {
    reportIssue(['footprints'], `each floor from 1 to ${design.floors} needs exactly one footprint`);
  }
}

function checkReferences(design: Design, reportIssue: ReportIssue): void {
  const wallIds = new Set(design.walls.map(({ id }) => id));
  design.openings.forEach(({ wallId }, index) => {
    if (!wallIds.has(wallId)) reportIssue(['openings', index, 'wallId'], `wallId "${wallId}" is not in design.walls`);
  });

  const roomIds = new Set(design.rooms.map(({ id }) => id));
  design.furniture.forEach(({ roomId }, index) => {
    if (roomId !== null && !roomIds.has(roomId)) {
      reportIssue(['furniture', index, 'roomId'], `roomId "${roomId}" is not in design.rooms`);
    }
  });

  const edgeCount = design.plot.vertices.length;
  design.plot.streetEdgeIndexes?.forEach((edgeIndex, index) => {
    if (edgeIndex >= edgeCount) {
      reportIssue(
        ['plot', 'streetEdgeIndexes', index],
        `index ${edgeIndex} is not among the plot's ${edgeCount} edges`,
      );
    }
  });
}

/** `designSchema`, with the rules between properties that JSON Schema cannot express. It checks no geometry. */
export const consistentDesignSchema = z.compile(
  designSchema.superRefine((design, context) => {
    const reportIssue: ReportIssue = (path, message) => context.addIssue({ code: 'custom', path, message });
    checkUniqueIds(design, reportIssue);
    checkFloors(design, reportIssue);
    checkReferences(design, reportIssue);
  }),
);
