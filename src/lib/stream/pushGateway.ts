import { alertEndpoints } from '@swathline/domain/endpoints/alerts';
import type { Alert } from '@swathline/domain/schemas/alerts';
import type { Unsubscribe } from '@/adapters/platform';
import type { ApiClient } from '../api/apiClient';
import type { LiveStream } from './LiveStream';

export interface PushGateway {
  register: (token: string) => Promise<void>;
  unregister: () => Promise<void>;
  /** An alert is delivered again, after a reconnect, until `listener` has resolved for it. */
  onMessage: (listener: (alert: Alert) => Promise<void>) => Unsubscribe;
}

/** Receives alerts on the server's own stream, so they arrive only while the app is running. */
export function createStreamPushGateway(
  api: ApiClient,
  stream: LiveStream,
  platform: string,
): PushGateway {
  return {
    async register(token) {
      await api.request(alertEndpoints.registerPushToken, { body: { token, platform } });
    },
    async unregister() {
      await api.request(alertEndpoints.unregisterPushToken, {});
    },
    onMessage: (listener) =>
      stream.subscribe((event) => {
        if (event.type !== 'alert') return;
        listener(event.alert)
          .then(() => api.request(alertEndpoints.confirmAlert, { params: { id: event.alert.id } }))
          .catch(() => {});
      }),
  };
}
