import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Adapters } from '../adapters';
import type { OpenStream } from '../platform';

/** React Native's WebSocket takes headers as a third argument, which the DOM type omits. */
type NativeWebSocket = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

export const openStream: OpenStream = (url, token, { onMessage, onClose }) => {
  const Socket: NativeWebSocket = WebSocket;
  const socket = new Socket(url, undefined, { headers: { Authorization: `Bearer ${token}` } });
  socket.onmessage = ({ data }: MessageEvent<string>) => onMessage(data);
  socket.onclose = onClose;
  return () => socket.close();
};

export function createReconnectSource(serverUrl: string): Adapters['onReconnect'] {
  // By default iOS polls a Google address. `configure` drops listeners, so it comes first.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
    useNativeReachability: false,
  });

  return (listener) => {
    let wasReachable = true;
    const removeNetworkListener = NetInfo.addEventListener(({ isInternetReachable }) => {
      if (isInternetReachable === null) return;
      if (isInternetReachable && !wasReachable) listener();
      wasReachable = isInternetReachable;
    });
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => {
      removeNetworkListener();
      appStateSubscription.remove();
    };
  };
}
