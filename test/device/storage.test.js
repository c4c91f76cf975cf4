import { nativeModules } from '../fakes/nativeModules';
import { storage } from '../../src/device/storage';

const { getValues, setValues } = nativeModules.RNAsyncStorage;

test('setMany sends every row in one native call', async () => {
  await storage.setMany({ draft: '{}', 'draft:0': 'text' });
  expect(setValues.mock.calls).toEqual([
    [
      'petalfall',
      [
        { key: 'draft', value: '{}' },
        { key: 'draft:0', value: 'text' },
      ],
    ],
  ]);
});

test('getMany returns an object with null for a missing row', async () => {
  getValues.mockResolvedValueOnce([
    { key: 'bundle', value: '{}' },
    { key: 'draft', value: null },
  ]);
  expect(await storage.getMany(['bundle', 'draft'])).toEqual({
    bundle: '{}',
    draft: null,
  });
});

test('a failed read rejects', async () => {
  getValues.mockRejectedValueOnce(new Error('Row too big'));
  await expect(storage.getMany(['draft'])).rejects.toThrow('Row too big');
});

test('a failed write rejects', async () => {
  setValues.mockRejectedValueOnce(new Error('disk is full'));
  await expect(storage.setMany({ draft: '' })).rejects.toThrow('disk is full');
});
