import './support/mockDeviceLibraries';
import NetInfo from '@react-native-community/netinfo';
import { createNetworkService } from '../../../src/services/createNetworkService';

const config = { apiUrl: 'https://api.example.com' };

test('probes the health route of the API on both systems', () => {
  createNetworkService(config);

  expect(NetInfo.configure.mock.lastCall[0]).toMatchObject({
    reachabilityUrl: 'https://api.example.com/health',
    useNativeReachability: false,
  });
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports %j as %s', (state, expected) => {
  const listener = jest.fn();
  createNetworkService(config).subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0](state);

  expect(listener.mock.calls).toEqual([[expected]]);
});
