import { createDesignFromModel } from '@/domain/design/createDesignFromModel';

import { createFamilyVilla } from '../../../../dev/fixtures/familyVilla';

const payload = { ...createFamilyVilla(), status: 'complete' };
const roomNames = [{ roomId: payload.rooms[1].id, nameAr: 'غرفة الطعام', nameEn: 'Dining' }];
const model = { id: 'model-1', nameAr: 'فيلا النخيل', nameEn: 'Palm villa', roomNames, payload };

test('is an unsynced draft that records its model', () => {
  expect(createDesignFromModel(model, 'en')).toMatchObject({ sourceModelId: 'model-1', status: 'draft', version: 0 });
});

test('has its name and room names in the given language', () => {
  const { name, rooms } = createDesignFromModel(model, 'ar');
  expect([name, rooms[0].name, rooms[1].name]).toEqual(['فيلا النخيل', '', 'غرفة الطعام']);
});

test('shares no id with the model', () => {
  const json = JSON.stringify(createDesignFromModel(model, 'en'));
  const modelIds = [payload, ...payload.walls, ...payload.rooms, ...payload.furniture].map(({ id }) => id);
  expect(modelIds.filter((id) => json.includes(id))).toEqual([]);
});
