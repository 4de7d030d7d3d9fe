import { deleteDraft, readDraft, writeDraft } from '../../src/utils/draftStorage.js';

const DRAFT = { requestId: 'request', values: { name: 'Biscuit' } };

test('a draft in format version 1 opens whole', async () => {
  const storage = { getItem: async () => '{"version":1,"requestId":"request","values":{"name":"Biscuit"}}' };
  expect(await readDraft(storage, 'stored')).toMatchObject(DRAFT);
});

test('a draft that storage refuses stays readable until it is deleted', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const storage = {
    getItem: async () => null,
    setItem: () => Promise.reject(new Error('database or disk is full')),
    removeItem: async () => {},
  };
  await writeDraft(storage, 'refused', DRAFT);
  expect(await readDraft(storage, 'refused')).toMatchObject(DRAFT);
  await deleteDraft(storage, 'refused');
  expect(await readDraft(storage, 'refused')).toBeNull();
});
