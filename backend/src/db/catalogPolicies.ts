import type { Database } from 'better-sqlite3';

import { getStatement } from './statements';
import type { Allowance, FinishPackage, PlanningRules } from '../schemas/catalog';

export function listAllowances(database: Database): Allowance[] {
  return getStatement<Allowance>(
    database,
    'SELECT id, name_ar AS nameAr, name_en AS nameEn, rate_per_m2 AS ratePerM2 FROM allowances ORDER BY rowid',
  ).all();
}

export function insertAllowance(database: Database, allowance: Allowance): void {
  const sql = 'INSERT INTO allowances (id, name_ar, name_en, rate_per_m2) VALUES (@id, @nameAr, @nameEn, @ratePerM2)';
  getStatement(database, sql).run(allowance);
}

export function listFinishPackages(database: Database): FinishPackage[] {
  const packageQuery = getStatement<Omit<FinishPackage, 'rooms'>>(
    database,
    `SELECT tier, name_ar AS nameAr, name_en AS nameEn, facade_finish_id AS facadeFinishId,
       outdoor_finish_id AS outdoorFinishId
     FROM finish_packages ORDER BY rowid`,
  );
  const roomQuery = getStatement<FinishPackage['rooms'][number]>(
    database,
    `SELECT room_type AS roomType, floor_finish_id AS floorFinishId, wall_finish_id AS wallFinishId,
       ceiling_finish_id AS ceilingFinishId
     FROM finish_package_rooms WHERE tier = ? ORDER BY rowid`,
  );
  return packageQuery.all().map((row) => ({ ...row, rooms: roomQuery.all(row.tier) }));
}

export function insertFinishPackage(database: Database, finishPackage: FinishPackage): void {
  getStatement(
    database,
    `INSERT INTO finish_packages (tier, name_ar, name_en, facade_finish_id, outdoor_finish_id)
     VALUES (@tier, @nameAr, @nameEn, @facadeFinishId, @outdoorFinishId)`,
  ).run(finishPackage);

  for (const room of finishPackage.rooms) {
    getStatement(
      database,
      `INSERT INTO finish_package_rooms (tier, room_type, floor_finish_id, wall_finish_id, ceiling_finish_id)
       VALUES (@tier, @roomType, @floorFinishId, @wallFinishId, @ceilingFinishId)`,
    ).run({ ...room, tier: finishPackage.tier });
  }
}

export function findPlanningRules(database: Database): PlanningRules | undefined {
  const row = getStatement<Omit<PlanningRules, 'roomMinimums'>>(
    database,
    `SELECT max_coverage_ratio AS maxCoverageRatio, street_setback_m AS streetSetbackM,
       neighbor_setback_m AS neighborSetbackM, max_third_floor_ratio AS maxThirdFloorRatio,
       min_window_ratio AS minWindowRatio
     FROM planning_rules`,
  ).get();
  const roomMinimums = getStatement<PlanningRules['roomMinimums'][number]>(
    database,
    'SELECT room_type AS roomType, area_m2 AS areaM2, width_m AS widthM FROM room_minimums ORDER BY rowid',
  ).all();
  return row && { ...row, roomMinimums };
}

export function insertPlanningRules(database: Database, rules: PlanningRules): void {
  getStatement(
    database,
    `INSERT INTO planning_rules (max_coverage_ratio, street_setback_m, neighbor_setback_m, max_third_floor_ratio,
       min_window_ratio)
     VALUES (@maxCoverageRatio, @streetSetbackM, @neighborSetbackM, @maxThirdFloorRatio, @minWindowRatio)`,
  ).run(rules);

  for (const minimum of rules.roomMinimums) {
    const sql = 'INSERT INTO room_minimums (room_type, area_m2, width_m) VALUES (@roomType, @areaM2, @widthM)';
    getStatement(database, sql).run(minimum);
  }
}
