import * as fc from 'fast-check';

import { getFloorLayout } from '@/domain/design/floorLayout';
import { isPointInRegion } from '@/domain/design/regions/region';
import { getFootprint } from '@/domain/design/selectors';
import { isPointInPolygon } from '@/domain/geometry/polygon';
import { getHomeCamera } from '@/domain/scene/camera/getHomeCamera';
import { moveCamera } from '@/domain/scene/camera/moveCamera';
import { placeRoomTags } from '@/domain/scene/camera/placeRoomTags';
import { getEyePosition, interpolateCameras, projectPosition } from '@/domain/scene/camera/sceneCamera';
import { getPlanPoint } from '@/domain/scene/mesh/sceneMesh';
import { createInsideRequest, listViewSurfaces, resolveView } from '@/domain/scene/sceneView';

import { createFamilyVilla } from '../../../../dev/fixtures/familyVilla';
import { sampleCatalog } from '../../../../scripts/catalog/sampleCatalog';

const design = createFamilyVilla();
const PORTRAIT = { width: 390, height: 620 };

function openView(request, size = PORTRAIT) {
  const context = { design, view: resolveView(design, { floor: 1, ...request }), size };
  return { context, camera: getHomeCamera(context, sampleCatalog) };
}

const dragDistance = fc.integer({ min: -400, max: 400 });
const cameraMoves = fc.array(
  fc.oneof(
    fc.record({ kind: fc.constantFrom('orbit', 'pan'), x: dragDistance, y: dragDistance }),
    fc.record({ kind: fc.constant('zoom'), factor: fc.constantFrom(0.2, 0.8, 1.3, 5) }),
  ),
  { maxLength: 30 },
);

function assertAfterAnyMoves(request, checkEye) {
  const { context, camera } = openView(request);
  const property = fc.property(cameraMoves, (moves) => {
    const movedCamera = moves.reduce((result, move) => moveCamera(result, move, context), camera);
    checkEye(getEyePosition(movedCamera), context.view);
  });
  fc.assert(property, { seed: 10 });
}

test.each(['outside', 'cutaway'])('the %s camera stays above the ground', (mode) => {
  assertAfterAnyMoves({ mode }, ([, heightM]) => expect(heightM).toBeGreaterThan(0.2));
});

test('the outside camera never enters the house', () => {
  assertAfterAnyMoves({ mode: 'outside' }, (eye) =>
    expect(eye[1] < 7.5 && isPointInPolygon(getPlanPoint(eye), getFootprint(design, 1))).toBe(false),
  );
});

test('the inside camera never leaves its room', () => {
  assertAfterAnyMoves({ mode: 'inside' }, (eye, { region }) =>
    expect(isPointInRegion(getPlanPoint(eye), region)).toBe(true),
  );
});

test.each([PORTRAIT, { width: 844, height: 280 }])('the whole house is in view at $width × $height', (size) => {
  const { camera } = openView({ mode: 'outside' }, size);
  const corners = getFootprint(design, 1).flatMap(({ x, y }) => [0, 7.5].map((heightM) => [x, heightM, y]));
  const hiddenCorners = corners
    .map((corner) => projectPosition(camera, size, corner))
    .filter(({ left, top }) => left < 0 || left > size.width || top < 0 || top > size.height);
  expect(hiddenCorners).toEqual([]);
});

test('the point under two fingers follows a sideways pan', () => {
  const { context, camera } = openView({ mode: 'cutaway' });
  const pannedCamera = moveCamera(camera, { kind: 'pan', x: 40, y: 0 }, context);
  expect(projectPosition(pannedCamera, PORTRAIT, camera.target).left).toBeCloseTo(235);
});

test('every room of the first floor is entered at eye level inside it', () => {
  for (const region of getFloorLayout(design, 2).regions) {
    const eye = getEyePosition(openView(createInsideRequest(2, region)).camera);
    expect([isPointInRegion(getPlanPoint(eye), region), eye[1]]).toEqual([true, expect.closeTo(4.95)]);
  }
});

test('a reset after two full turns takes the short way', () => {
  const { camera } = openView({ mode: 'outside' });
  const halfway = interpolateCameras({ ...camera, yawRad: 4 * Math.PI + 1 }, { ...camera, yawRad: 0 }, 0.5);
  expect(halfway.yawRad).toBeCloseTo(0.5);
});

test('of overlapping room tags only that of the largest room stays', () => {
  const { context, camera } = openView({ mode: 'cutaway' });
  const tags = placeRoomTags(context, { ...camera, distanceM: 1000 }, () => ({ width: 60, height: 17 }));
  expect(tags.map(({ room }) => room.type)).toEqual(['living']);
});

test('a floor that no longer exists resolves to the top floor', () => {
  expect(resolveView(design, { mode: 'cutaway', floor: 3 })).toEqual({ mode: 'cutaway', floor: 2 });
});

test('the view from inside a room lists its floor, walls and ceiling', () => {
  const { view } = openView({ mode: 'inside', roomPoint: { x: 6, y: 17 } }).context;
  const names = listViewSurfaces(design, view).map(({ kind, region }) => `${region.room.type} ${kind}`);
  expect(names).toEqual(['majlis floor', 'majlis wall', 'majlis ceiling']);
});
