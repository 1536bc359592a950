import type { Design, FinishPackage, Surface } from '@/types/entities';

import { type FinishTarget, listFinishableSurfaces } from './finishScopes';
import { reuseArray } from '../../collections';
import { getPackageFinishId } from '../../estimate/finishPackages';
import { acceptEdit, type CommandSuccess } from '../commandResult';

type SurfaceReference = Pick<FinishTarget, 'kind' | 'ownerId'>;

interface FinishAssignment extends SurfaceReference {
  readonly finishId: string | null;
}

/** Keeps the identity of every object and collection that does not change, and of `design` when none does. */
function assignFinishes(design: Design, assignments: readonly FinishAssignment[]): CommandSuccess {
  function updateOwners<Owner extends { readonly id: string }>(
    owners: readonly Owner[],
    kind: Surface,
    field: keyof Owner,
  ): readonly Owner[] {
    const finishIdsByOwnerId = new Map(
      assignments.filter((assignment) => assignment.kind === kind).map(({ ownerId, finishId }) => [ownerId, finishId]),
    );
    const updatedOwners = owners.map((owner) => {
      const finishId = finishIdsByOwnerId.get(owner.id);
      return finishId === undefined || finishId === owner[field] ? owner : { ...owner, [field]: finishId };
    });
    return reuseArray(updatedOwners, owners);
  }

  const walls = updateOwners(design.walls, 'facade', 'finishExteriorId');
  const outdoors = updateOwners(design.outdoors, 'outdoor', 'finishId');
  let rooms = updateOwners(design.rooms, 'floor', 'floorFinishId');
  rooms = updateOwners(rooms, 'wall', 'wallFinishId');
  rooms = updateOwners(rooms, 'ceiling', 'ceilingFinishId');

  const isUnchanged = walls === design.walls && outdoors === design.outdoors && rooms === design.rooms;
  return acceptEdit(isUnchanged ? design : { ...design, walls, outdoors, rooms });
}

/** A null `finishId` removes the finish. `listScopeSurfaces` gives the surfaces of a scope. */
export function applyFinish(
  design: Design,
  surfaces: readonly SurfaceReference[],
  finishId: string | null,
): CommandSuccess {
  return assignFinishes(
    design,
    surfaces.map(({ kind, ownerId }) => ({ kind, ownerId, finishId })),
  );
}

/** `surfaces` defaults to the whole house. A room whose type the package omits keeps its finishes. */
export function applyPackage(
  design: Design,
  finishPackage: FinishPackage,
  surfaces = listFinishableSurfaces(design),
): CommandSuccess {
  return assignFinishes(
    design,
    surfaces.map((surface) => ({
      kind: surface.kind,
      ownerId: surface.ownerId,
      finishId: getPackageFinishId(finishPackage, surface) ?? surface.finishId,
    })),
  );
}
