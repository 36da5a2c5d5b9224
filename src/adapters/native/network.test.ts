import { addEventListener } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createReconnectSource } from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

function subscribeListener() {
  const listener = jest.fn();
  createReconnectSource('https://swathline.example')(listener);
  return listener;
}

test.each([
  [[null, true, true], 0],
  [[false, null, true, true], 1],
])('for the reachability states %j signals %i reconnects', (states, expectedCount) => {
  const listener = subscribeListener();
  for (const isInternetReachable of states)
    addEventListener.mock.lastCall[0]({ isInternetReachable });
  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test('signals a return to the foreground', () => {
  const listener = subscribeListener();
  for (const state of ['background', 'active']) AppState.addEventListener.mock.lastCall[1](state);
  expect(listener).toHaveBeenCalledTimes(1);
});
