import { getById } from '@/domain/collections';
import type { CommandResult } from '@/domain/design/commandResult';
import { applyFinish, applyPackage } from '@/domain/design/finishes/applyFinishes';
import { listFinishableSurfaces } from '@/domain/design/finishes/finishScopes';
import { type FloorLayout, getFloorLayout } from '@/domain/design/floorLayout';
import { findWallNear } from '@/domain/design/layoutQueries';
import { addOpening } from '@/domain/design/openings/addOpening';
import { flipOpeningSwing } from '@/domain/design/openings/editOpening';
import { getOpeningProduct } from '@/domain/design/openings/openingItem';
import { findOutdoorAttachment } from '@/domain/design/outdoors/attachment';
import { addOutdoor, resizeOutdoor } from '@/domain/design/outdoors/outdoorCommands';
import { addPlacementAt } from '@/domain/design/placements/addPlacement';
import { setFurnitureColor } from '@/domain/design/placements/editPlacement';
import { renameRoom, setRoomType } from '@/domain/design/rooms/roomProperties';
import { getWallSegment } from '@/domain/design/selectors';
import { setFloorCount } from '@/domain/design/structure/floors';
import { reshapeFootprint } from '@/domain/design/structure/reshapeFootprint';
import { addWall } from '@/domain/design/walls/addWall';
import { NAMED_COLORS } from '@/domain/drawing/colorNames';
import { getBoundsCenter } from '@/domain/geometry/bounds';
import { getOffsetAlongSegment, getSignedDistanceToLine } from '@/domain/geometry/segment';
import type { Design, Outdoor, Point, Surface, Wall } from '@/types/entities';

import { getClearBounds, listPartitions, traceFootprint, traceOutline } from './cellGeometry';
import { arrangeFurniture, getWallPoint, parseSideEntry } from './sideEntries';
import { getSampleItem, sampleCatalog } from '../../catalog/sampleCatalog';
import {
  type Cell,
  DEFAULT_OPENING_SLUGS,
  type FloorDescription,
  type HouseDescription,
  type OpeningName,
  type RoomDescription,
} from '../houseDescription';
import { ROOM_ROLES } from '../roomRoles';

/** Between an opening at the "start" or "end" of a side and that corner. */
const CORNER_DISTANCE_M = 0.15;
const WALL_SEARCH_RADIUS_M = 0.01;

/** Draws a house with the editor's own commands, so a model holds nothing that a customer could not have drawn. */
export class HouseBuilder {
  private floor = 1;

  /** `design` is blank, and has the ground floor's footprint in house coordinates. */
  constructor(
    private readonly house: HouseDescription,
    private design: Design,
  ) {}

  buildDesign(): Design {
    const { floors } = this.house;
    for (const [index, description] of floors.entries()) {
      this.floor = index + 1;
      this.applyResult('floor', setFloorCount(this.design, this.floor));
      this.applyResult('outline', reshapeFootprint(this.design, this.floor, traceFootprint(description)));
      for (const { start, end } of listPartitions(description)) {
        this.applyResult(`wall from (${start.x}, ${start.y})`, addWall(this.design, this.floor, start, end));
      }
    }
    // A stair needs the walls of the floor above, so the contents follow the structure of every floor.
    for (const [index, description] of floors.entries()) {
      this.floor = index + 1;
      description.rooms.forEach((room) => this.addRoom(room));
      description.rooms.forEach((room) => this.addOpenings(room));
      description.rooms.forEach((room) => this.addFurniture(room));
      description.outdoors?.forEach(({ kind, cell }) => this.addOutdoorArea(kind, cell));
      this.applyFinishes(description);
    }
    return this.design;
  }

  private get layout(): FloorLayout {
    return getFloorLayout(this.design, this.floor);
  }

  private createError(message: string): Error {
    return new Error(`House "${this.house.slug}", floor ${this.floor}: ${message}`);
  }

  /** Returns the id of the object that the command created, or '' if it created none. */
  private applyResult(subject: string, result: CommandResult): string {
    if (!result.ok) throw this.createError(`${subject} failed with ${result.error.code}`);
    this.design = result.design;
    return result.createdId ?? '';
  }

  private getWallAt(point: Point): Wall {
    const wall = findWallNear(this.layout, point, WALL_SEARCH_RADIUS_M);
    if (!wall) throw this.createError(`no wall touches (${point.x}, ${point.y})`);
    return wall;
  }

  private addRoom({ role, cell }: RoomDescription): void {
    const { type, names } = ROOM_ROLES[role];
    const center = getBoundsCenter(getClearBounds(cell));
    const roomId = this.applyResult(role, setRoomType(this.design, this.floor, center, type));
    if (names) this.applyResult(role, renameRoom(this.design, roomId, names.nameEn));
  }

  private addOpenings({ role, cell, openings = [] }: RoomDescription): void {
    for (const entry of openings) {
      const { name, ...sidePosition } = parseSideEntry<OpeningName>(entry);
      const item = getSampleItem(this.house.openingSlugs?.[name] ?? DEFAULT_OPENING_SLUGS[name]);
      const { widthM } = getOpeningProduct(item);
      const center = getWallPoint(cell, sidePosition, widthM + 2 * CORNER_DISTANCE_M);
      const wall = this.getWallAt(center);
      const offsetM = getOffsetAlongSegment(center, getWallSegment(wall)) - widthM / 2;
      const openingId = this.applyResult(`"${entry}" of ${role}`, addOpening(this.design, item, wall.id, offsetM));

      const { swingSide } = getById(this.design.openings, openingId);
      const isRoomOnRight = getSignedDistanceToLine(getBoundsCenter(getClearBounds(cell)), getWallSegment(wall)) > 0;
      if (swingSide === (isRoomOnRight ? 'left' : 'right')) {
        this.applyResult(entry, flipOpeningSwing(this.design, openingId));
      }
    }
  }

  private addFurniture({ role, cell, furniture = [] }: RoomDescription): void {
    for (const entry of furniture) {
      const subject = `"${entry}" of ${role}`;
      for (const { item, pose } of arrangeFurniture(cell, entry)) {
        const id = this.applyResult(subject, addPlacementAt(this.design, sampleCatalog, item, this.floor, pose));
        const colorName = this.house.furnitureColors[item.subtype];
        if (!colorName) continue;
        this.applyResult(subject, setFurnitureColor(this.design, sampleCatalog, id, NAMED_COLORS[colorName]));
      }
    }
  }

  private addOutdoorArea(kind: Outdoor['kind'], cell: Cell): void {
    const attachment = findOutdoorAttachment(this.layout, { polygon: traceOutline([cell], [this.layout.footprint]) });
    if (!attachment) throw this.createError(`${kind} [${cell.join(', ')}] touches no exterior wall`);
    const { wall, ...dimensions } = attachment;
    const centerOffsetM = dimensions.offsetM + dimensions.widthM / 2;
    const outdoorId = this.applyResult(kind, addOutdoor(this.design, kind, wall.id, centerOffsetM));
    this.applyResult(kind, resizeOutdoor(this.design, outdoorId, dimensions));
  }

  private setFinish(kind: Surface, ownerId: string, slug: string): void {
    this.applyResult(slug, applyFinish(this.design, [{ kind, ownerId }], getSampleItem(slug).id));
  }

  private applyFinishes({ facadeSlug, rooms }: FloorDescription): void {
    const { packageTier, floorSlugs } = this.house;
    const finishPackage = sampleCatalog.finishPackages?.find(({ tier }) => tier === packageTier);
    if (!finishPackage) throw this.createError(`packageTier "${packageTier}" is not in the sample catalogue`);
    const surfaces = listFinishableSurfaces(this.design).filter(({ floor }) => floor === this.floor);
    this.applyResult(packageTier, applyPackage(this.design, finishPackage, surfaces));

    for (const { id, type } of this.layout.rooms) {
      const floorSlug = floorSlugs?.[type];
      if (floorSlug) this.setFinish('floor', id, floorSlug);
    }
    for (const wall of this.layout.exteriorWalls) this.setFinish('facade', wall.id, facadeSlug);
    for (const { cell, cladding } of rooms) {
      cladding?.sides.forEach((side) =>
        this.setFinish('facade', this.getWallAt(getWallPoint(cell, { side })).id, cladding.slug),
      );
    }
  }
}
