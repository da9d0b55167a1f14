import { createNativeKeyValueStore } from '@/adapters/native/keyValueStore';

// react-native-mmkv uses its own in-memory store under Jest, but still imports the native runtime.
jest.mock('react-native-nitro-modules', () => ({}));

test('returns a stored item', () => {
  const store = createNativeKeyValueStore();

  store.setItem('draft', 'Hello');

  expect(store.getItem('draft')).toBe('Hello');
});

test('returns null for a removed item', () => {
  const store = createNativeKeyValueStore();
  store.setItem('draft', 'Hello');

  store.removeItem('draft');

  expect(store.getItem('draft')).toBeNull();
});

test('lists the key of a stored item', () => {
  const store = createNativeKeyValueStore();

  store.setItem('draft', 'Hello');

  expect(store.listKeys()).toEqual(['draft']);
});
