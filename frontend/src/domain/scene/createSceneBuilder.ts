import type { Catalog, Design } from '@/types/entities';

import { buildFloor } from './house/buildFloor';
import { buildFurniture } from './house/buildFurniture';
import { createFloorContext } from './house/floorContext';
import type { SceneMesh } from './mesh/sceneMesh';
import { getSceneExtent, type SceneExtent } from './sceneExtent';
import type { SceneView } from './sceneView';
import { buildPlanting } from './site/buildPlanting';
import { buildSite } from './site/buildSite';
import { getFloorLayout } from '../design/floorLayout';
import { getFloorNumbers } from '../design/selectors';
import { createDependencyCache } from '../memoize';

export interface SceneModel {
  readonly extent: SceneExtent;
  /** The building, which a tap can hit. */
  readonly houseMeshes: readonly SceneMesh[];
  /** The site, plants and furniture, which a tap passes through. */
  readonly sceneryMeshes: readonly SceneMesh[];
}

/**
 * Returns a function that builds the meshes of a view. A mesh keeps its identity while the part of the design that it
 * shows is unchanged. The caches belong to the returned function and are freed with it.
 */
export function createSceneBuilder() {
  const getCachedSite = createDependencyCache<SceneMesh[]>();
  const getCachedPlanting = createDependencyCache<SceneMesh[]>();
  const getCachedFloor = createDependencyCache<SceneMesh[]>();
  const getCachedFurniture = createDependencyCache<SceneMesh[]>();

  return function buildScene(design: Design, catalog: Catalog | null, view: SceneView): SceneModel {
    const { plot, footprints, wallHeightM, openings, outdoors, stairs, furniture } = design;

    const getFloorMeshes = (floor: number) => {
      const layout = getFloorLayout(design, floor);
      const isCutaway = view.mode === 'cutaway' && floor === view.floor;
      const dependencies = [layout, isCutaway, catalog, footprints, wallHeightM, outdoors, stairs];
      return getCachedFloor(layout.footprint, dependencies, () =>
        buildFloor(createFloorContext(design, catalog, floor, isCutaway)),
      );
    };
    const getFurnitureMeshes = (floor: number) => {
      const { footprint, interiorWalls } = getFloorLayout(design, floor);
      return getCachedFurniture(footprint, [floor, furniture, catalog, wallHeightM, interiorWalls], () =>
        buildFurniture(createFloorContext(design, catalog, floor, false)),
      );
    };

    const siteDependencies = [footprints, openings, outdoors];
    const floors = getFloorNumbers(design).filter((floor) => view.mode !== 'cutaway' || floor <= view.floor);
    return {
      extent: getSceneExtent(design),
      houseMeshes: floors.flatMap(getFloorMeshes),
      sceneryMeshes: [
        ...getCachedSite(plot, siteDependencies, () => buildSite(design)),
        ...(view.mode === 'cutaway' ? [] : getCachedPlanting(plot, siteDependencies, () => buildPlanting(design))),
        ...(view.mode === 'outside' ? [] : getFurnitureMeshes(view.floor)),
      ],
    };
  };
}
