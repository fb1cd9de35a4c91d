import { TurboModuleRegistry } from 'react-native';

// The library reads its native module on import.
const nativeModule = {
  getKeys: jest.fn(),
  getValues: jest.fn(),
  setValues: jest.fn(),
  removeValues: jest.fn(),
};
jest
  .spyOn(TurboModuleRegistry, 'get')
  .mockImplementation(name =>
    name === 'RNAsyncStorage' ? nativeModule : null,
  );
const { keyValueStore } = require('./keyValueStore');

test('setMany is one native call on the named database', async () => {
  await keyValueStore.setMany({ first: '1', second: '2' });
  expect(nativeModule.setValues.mock.calls).toEqual([
    [
      'namewell',
      [
        { key: 'first', value: '1' },
        { key: 'second', value: '2' },
      ],
    ],
  ]);
});

test('getMany maps an absent key to null', async () => {
  nativeModule.getValues.mockResolvedValue([
    { key: 'present', value: '1' },
    { key: 'absent', value: null },
  ]);
  expect(await keyValueStore.getMany(['present', 'absent'])).toEqual({
    present: '1',
    absent: null,
  });
});

test('removeMany removes keys from the named database', async () => {
  await keyValueStore.removeMany(['first']);
  expect(nativeModule.removeValues).toHaveBeenCalledWith('namewell', ['first']);
});

test('a failed write rejects', async () => {
  nativeModule.setValues.mockRejectedValueOnce(new Error('disk is full'));
  await expect(keyValueStore.setMany({ first: '1' })).rejects.toThrow(
    'disk is full',
  );
});

test('a failed read rejects instead of listing no keys', async () => {
  nativeModule.getKeys.mockRejectedValueOnce(new Error('disk I/O error'));
  await expect(keyValueStore.getAllKeys()).rejects.toThrow('disk I/O error');
});
