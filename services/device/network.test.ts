import { network } from './network';

// NetInfo's own JavaScript runs, over an iPhone's native module that is on Wi-Fi.
jest.mock('react-native', () => ({
  Platform: { OS: 'ios' },
  NativeModules: {
    RNCNetInfo: {
      configure() {},
      getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
    },
  },
  NativeEventEmitter: require('node:events'),
}));

test('reports a connection without calling any host', async () => {
  const request = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new Error('Unexpected request'));
  await expect(new Promise(resolve => network.watch(resolve))).resolves.toBe(
    true,
  );
  expect(request).not.toHaveBeenCalled();
});
