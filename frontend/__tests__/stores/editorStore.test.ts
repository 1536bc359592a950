import { renameDesign } from '@/domain/design/designProperties';
import { setFloorCount } from '@/domain/design/structure/floors';
import { addWall } from '@/domain/design/walls/addWall';
import {
  applyEdit,
  getOpenDesign,
  openDesign,
  redoEdit,
  setFloor,
  setSelection,
  undoEdit,
  useEditorStore,
} from '@/stores/editorStore';
import { useToastStore } from '@/stores/toastStore';

import { createFamilyVilla } from '../../../dev/fixtures/familyVilla';

const villa = createFamilyVilla();
const applyRename = (name) => applyEdit((design) => renameDesign(design, name));

beforeEach(() => openDesign(villa));

test('undo goes back 100 steps and no further', () => {
  for (let index = 1; index <= 105; index++) applyRename(`Name ${index}`);
  for (let index = 1; index <= 105; index++) undoEdit();

  expect(getOpenDesign().name).toBe('Name 5');
});

test('redo restores an undone edit', () => {
  applyRename('Edited');
  undoEdit();
  redoEdit();

  expect(getOpenDesign().name).toBe('Edited');
});

test('an undo counts as an edit, so that it is saved', () => {
  applyRename('Edited');
  const { editCount } = useEditorStore.getState();
  undoEdit();

  expect(useEditorStore.getState().editCount).toBe(editCount + 1);
});

test('a refused edit keeps the design and says why', () => {
  applyRename('  ');

  expect(getOpenDesign()).toBe(villa);
  expect(useToastStore.getState().toast.message).toBe('Type a name.');
});

test('undoing the creation of the selected object clears the selection', () => {
  const { createdId } = applyEdit((design) => addWall(design, 1, { x: 10, y: 9 }, { x: 11, y: 9 }));
  setSelection({ kind: 'wall', id: createdId });
  undoEdit();

  expect(useEditorStore.getState().selection).toBeNull();
});

test('opening a design clears the undo history', () => {
  applyRename('Edited');
  openDesign({ ...villa, name: 'From the server' });
  undoEdit();

  expect(getOpenDesign().name).toBe('From the server');
});

test('undo and redo show the floor on which the edit was made', () => {
  setFloor(2);
  applyRename('Edited');

  for (const moveInHistory of [undoEdit, redoEdit]) {
    setFloor(1);
    moveInHistory();
    expect(useEditorStore.getState().floor).toBe(2);
  }
});

test('undoing the removal of a floor shows it again', () => {
  setFloor(2);
  applyEdit((design) => setFloorCount(design, 1));
  undoEdit();

  expect(useEditorStore.getState()).toMatchObject({ floor: 2, design: { floors: 2 } });
});
