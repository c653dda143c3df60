import NetInfo from '@react-native-community/netinfo';
import { createNetInfoNetworkMonitor } from './netInfoNetworkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test("probes the app's own server for reachability", () => {
  createNetInfoNetworkMonitor('https://api.example.com');

  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.example.com/health' }),
  );
});

test.each([
  { isConnected: true, expected: true },
  { isConnected: false, expected: false },
  { isConnected: null, expected: true },
])('reports isConnected=$isConnected as $expected', ({ isConnected, expected }) => {
  const listener = jest.fn();
  jest
    .spyOn(NetInfo, 'addEventListener')
    .mockImplementationOnce(jest.fn().mockImplementation(emit => emit({ isConnected })));

  createNetInfoNetworkMonitor('https://api.example.com').subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
