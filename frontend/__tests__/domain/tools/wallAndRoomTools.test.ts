import { createBlankDesign } from '@/domain/design/createDesign';
import { getFloorLayout } from '@/domain/design/floorLayout';
import { setRoomType } from '@/domain/design/rooms/roomProperties';
import { getBoundsPolygon } from '@/domain/geometry/bounds';
import { rotatePoint } from '@/domain/geometry/point';
import { createAddRoomTool } from '@/domain/tools/rooms/addRoomTool';
import { roomTool } from '@/domain/tools/rooms/roomTool';
import { createDrawWallTool } from '@/domain/tools/walls/drawWallTool';
import { moveWallTool } from '@/domain/tools/walls/moveWallTool';

const PLOT = { vertices: getBoundsPolygon({ minX: -20, minY: -20, maxX: 20, maxY: 20 }), areaM2: 1600 };
const FOOTPRINT = getBoundsPolygon({ minX: 0, minY: 0, maxX: 10, maxY: 12 });

/** Scripts pointer events on a 10 × 12 house. `mapPoint` moves the house and the finger alike. */
function createSession(mapPoint = (point) => point) {
  const context = {
    design: createBlankDesign('Test', PLOT, FOOTPRINT.map(mapPoint)),
    catalog: null,
    floor: 1,
    selection: null,
    hitRadiusM: 0.8,
  };
  let chain = null;
  const toPoint = ([x, y]) => mapPoint({ x, y });
  const applyOutcome = ({ design = context.design, selection = context.selection, error }) => {
    Object.assign(context, { design, selection });
    return error?.code;
  };
  return {
    context,
    getDrawTool: () => createDrawWallTool(chain, (nextChain) => (chain = nextChain)),
    tap: (tool, position) => applyOutcome(tool.tap({ ...context }, toPoint(position))),
    drag(tool, from, to) {
      const drag = tool.startDrag({ ...context }, toPoint(from));
      drag.move(toPoint(to));
      return applyOutcome(drag.end());
    },
    drawWall(from, to) {
      return this.drag(this.getDrawTool(), from, to);
    },
    selectAsRoom(position) {
      context.design = setRoomType(context.design, 1, toPoint(position), 'bedroom').design;
      this.tap(roomTool, position);
    },
    getPartitions: () => getFloorLayout(context.design, 1).interiorWalls.map(({ x1, y1, x2, y2 }) => [x1, y1, x2, y2]),
    getAreas: () =>
      getFloorLayout(context.design, 1)
        .regions.map(({ areaM2 }) => areaM2)
        .sort((a, b) => a - b),
  };
}

describe('drawing a wall', () => {
  test('a rough drag gives a straight wall with its faces on the grid, trimmed to the exterior walls', () => {
    const session = createSession();
    session.drawWall([4.23, -0.1], [5.1, 13]);

    expect(session.getPartitions()).toEqual([[4.25, 0.2, 4.25, 11.8]]);
  });

  test('an end that stops short of a wall joins it', () => {
    const session = createSession();
    session.drawWall([4.25, 0.2], [4.25, 11.3]);

    expect(session.getAreas()).toEqual([46.4, 63.8]);
  });

  test('a nearly diagonal drag snaps to 45°', () => {
    const session = createSession();
    session.drawWall([0.2, 4.25], [4.05, 0.1]);

    expect(session.getPartitions()).toEqual([[0.2, 4.25, 4.25, 0.2]]);
  });

  test('three taps wall off a 4 × 5 m corner', () => {
    const session = createSession();
    for (const position of [
      [4.27, 0.1],
      [4.4, 5.22],
      [0.1, 5],
    ])
      session.tap(session.getDrawTool(), position);

    expect(session.getAreas()[0]).toBe(20);
  });

  test('walls follow the axes of a turned house', () => {
    const session = createSession((point) => rotatePoint(point, { x: 0, y: 0 }, 0.5));
    session.drawWall([4.23, 0.1], [4.9, 12]);

    expect(session.getAreas()[0]).toBeCloseTo(46.4, 1);
  });

  test('clear sizes stay round in a house that is off the grid', () => {
    const session = createSession(({ x, y }) => ({ x: x + 0.03, y }));
    session.drawWall([4.23, 0.1], [4.23, 12]);

    expect(session.getAreas()[0]).toBe(46.4);
  });

  test('a wall under 0.5 m is refused', () => {
    expect(createSession().drawWall([4.25, 5.05], [4.25, 5.35])).toBe('wallTooShort');
  });

  test('a drag that starts away from the house is left to pan', () => {
    const session = createSession();

    expect(session.getDrawTool().startDrag(session.context, { x: -3, y: 5 })).toBeNull();
  });
});

describe('moving a wall', () => {
  test('a drag moves the wall by the distance of the finger, on the grid', () => {
    const session = createSession();
    session.drawWall([4.25, 0], [4.25, 12]);
    session.drag(moveWallTool, [4.6, 6], [5.62, 7]);

    expect(session.getPartitions()).toEqual([[5.25, 0.2, 5.25, 11.8]]);
  });

  test('a fast drag past the limit stops at the last valid position', () => {
    const session = createSession();
    session.tap(createAddRoomTool({ type: 'bath', widthM: 3, depthM: 2 }, jest.fn()), [1.7, 1.2]);
    session.drag(moveWallTool, [3.25, 1], [-5, 1]);

    expect(session.getAreas()[0]).toBe(2);
  });

  test('a drag on the end of the selected wall changes its length', () => {
    const session = createSession();
    session.drawWall([4.25, 0], [4.25, 5.25]);
    session.drag(moveWallTool, [4.25, 5.25], [4.4, 7.25]);

    expect(session.getPartitions()).toEqual([[4.25, 0.2, 4.25, 7.25]]);
  });
});

describe('rooms', () => {
  test('a drag on a side of the selected room leaves the next room on that wall unchanged', () => {
    const session = createSession();
    session.drawWall([4.25, 0], [4.25, 12]);
    session.drawWall([0, 5.25], [4.25, 5.25]);
    session.selectAsRoom([2, 2]);
    session.drag(roomTool, [4.2, 2.7], [5.2, 2.7]);

    expect(session.getAreas().slice(0, 2)).toEqual([25, 26]);
  });

  test('a tap on an untyped region selects it', () => {
    const session = createSession();
    session.tap(roomTool, [2, 2]);

    expect(session.context.selection.kind).toBe('region');
  });
});

test('a side of a room that is dragged past the next wall merges into it', () => {
  const session = createSession();
  const addBedroom = createAddRoomTool({ type: 'bedroom', widthM: 4, depthM: 4 }, () => {});
  session.tap(addBedroom, [8, 2]);
  session.tap(addBedroom, [2, 2]);

  expect(session.drag(roomTool, [4.2, 2], [6.4, 2])).toBeUndefined();
  expect(session.getAreas()).toEqual([16, 22, 72]);
});

test('a room that does not fit takes the size that does, for the next tap', () => {
  const session = createSession();
  const onTemplateChange = jest.fn();
  session.drawWall([3.25, 0], [3.25, 12]);
  session.tap(createAddRoomTool({ type: 'bedroom', widthM: 4, depthM: 4 }, onTemplateChange), [2, 2]);

  expect(onTemplateChange).toHaveBeenCalledWith({ type: 'bedroom', widthM: 3, depthM: 4 });
});
