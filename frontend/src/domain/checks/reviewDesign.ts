import type { Catalog, Design } from '@/types/entities';

import {
  checkBlockedDoors,
  checkBlockedStairs,
  checkEntrance,
  checkMajlisAccess,
  checkReachability,
  checkStairs,
} from './accessChecks';
import type { Finding } from './finding';
import { checkCoverage, checkSetbacks, checkTopFloor } from './plotChecks';
import { checkFlaggedPlacements, checkRoomSizes, checkWindows } from './roomChecks';
import { type EstimateProblem, listEstimateProblems } from '../estimate/listEstimateProblems';

export interface Review {
  readonly findings: readonly Finding[];
  /** Untyped regions, unfinished surfaces, and discontinued or unpriced items. */
  readonly estimateProblems: readonly EstimateProblem[];
  readonly totalCount: number;
}

const LAYOUT_CHECKS = [checkEntrance, checkStairs, checkReachability, checkMajlisAccess];
const CATALOG_CHECKS = [checkBlockedDoors, checkBlockedStairs, checkFlaggedPlacements];
const RULE_CHECKS = [checkWindows, checkRoomSizes, checkSetbacks, checkCoverage, checkTopFloor];

/** What a reviewer would point out. Without a catalogue, only the checks that need no sizes or thresholds run. */
export function reviewDesign(design: Design, catalog: Catalog | null): Review {
  const rules = catalog?.planningRules;
  const findings = [
    ...LAYOUT_CHECKS.flatMap((check) => check(design)),
    ...(catalog ? CATALOG_CHECKS.flatMap((check) => check(design, catalog)) : []),
    ...(rules ? RULE_CHECKS.flatMap((check) => check(design, rules)) : []),
  ];
  const estimateProblems = catalog ? listEstimateProblems(design, catalog) : [];
  return { findings, estimateProblems, totalCount: findings.length + estimateProblems.length };
}
