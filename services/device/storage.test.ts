import { storage } from './storage';

jest.mock('react-native-mmkv', () => ({
  createMMKV: () => ({
    remove: () => false,
    contains: (key: string) => key === 'stuck',
  }),
}));

test('a removal that fails throws, but removing a missing key does not', () => {
  const store = storage.open('library');
  expect(() => store.remove('stuck')).toThrow('Could not remove');
  expect(() => store.remove('missing')).not.toThrow();
});
