import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { connectivity, OFFLINE_POLL_INTERVAL_MS, ONLINE_POLL_INTERVAL_MS } from '@/services/device/connectivity';

import { api, SERVER_URL } from '../../support/render';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const onChange = jest.fn();
let unsubscribe: () => void;

async function emitNetworkState(state: Partial<NetInfoState>) {
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state as NetInfoState);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  onChange.mockClear();
  api.respond('HEAD /health', {}, 204);
  unsubscribe = connectivity.subscribe(`${SERVER_URL}/health`, onChange);
});

afterEach(() => {
  unsubscribe();
  jest.useRealTimers();
});

it("disables NetInfo's probe of its default host", () => {
  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

it('is online when the server answers on a network that Android has not validated', async () => {
  await emitNetworkState({ isConnected: true, isInternetReachable: false });

  expect(onChange.mock.calls).toEqual([[true]]);
});

it('is offline without a network', async () => {
  await emitNetworkState({ isConnected: false });

  expect(onChange.mock.calls).toEqual([[false]]);
});

it('is offline when a captive portal answers the health check', async () => {
  api.respond('HEAD /health', {}, 200);

  await emitNetworkState({ isConnected: true });

  expect(onChange.mock.calls).toEqual([[false]]);
});

it('reports a server outage and its end without a network event', async () => {
  await emitNetworkState({ isConnected: true });

  api.isReachable = false;
  await jest.advanceTimersByTimeAsync(ONLINE_POLL_INTERVAL_MS);
  api.isReachable = true;
  await jest.advanceTimersByTimeAsync(OFFLINE_POLL_INTERVAL_MS);

  expect(onChange.mock.calls).toEqual([[true], [false], [true]]);
});

it('ignores a response that arrives after the network is lost', async () => {
  void emitNetworkState({ isConnected: true });
  await emitNetworkState({ isConnected: false });

  expect(onChange.mock.calls).toEqual([[false]]);
});

it('stops polling when unsubscribed', async () => {
  await emitNetworkState({ isConnected: true });

  unsubscribe();
  await jest.advanceTimersByTimeAsync(ONLINE_POLL_INTERVAL_MS);

  expect(api.getRequests('HEAD /health')).toHaveLength(1);
});
