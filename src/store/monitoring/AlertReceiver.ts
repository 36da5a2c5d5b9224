import type { Alert } from '@swathline/domain/schemas/alerts';
import { createStore } from 'zustand/vanilla';
import { createSerialExecutor } from '@/lib/serialExecutor';
import type { LiveStream } from '@/lib/stream/LiveStream';
import type { PushGateway } from '@/lib/stream/pushGateway';
import type { PersistedStore } from '../persistedStore';
import { loadUserStore, type UserContext } from '../userContext';

const MAX_REMEMBERED_ALERTS = 500;

interface PushState {
  /** Identifies this installation to the server. */
  pushToken: string;
  shownIds: string[];
}

/** Shows each alert once as a notification, and tracks the notification permission. */
export class AlertReceiver {
  readonly store = createStore(() => ({ isPermissionDenied: false }));

  private readonly runSerially = createSerialExecutor();

  private constructor(
    private readonly context: UserContext,
    private readonly stream: LiveStream,
    private readonly pushGateway: PushGateway,
    private readonly pushState: PersistedStore<PushState>,
  ) {}

  static async load(
    context: UserContext,
    stream: LiveStream,
    pushGateway: PushGateway,
  ): Promise<AlertReceiver> {
    const pushState = await loadUserStore<PushState>(context, 'push', {
      pushToken: context.adapters.createId(),
      shownIds: [],
    });
    return new AlertReceiver(context, stream, pushGateway, pushState);
  }

  start(): () => void {
    let isRegistered = false;
    const registerToken = async (): Promise<void> => {
      await this.pushState.updateState((state) => state); // Stores a newly generated token.
      await this.pushGateway.register(this.pushState.getState().pushToken);
      isRegistered = true;
    };

    void this.checkPermission(true);
    const unsubscribeFunctions = [
      this.context.adapters.onReconnect(() => void this.checkPermission(false)),
      this.pushGateway.onMessage((alert) => this.showAlert(alert)),
      this.stream.subscribe(({ type }) => {
        if (type === 'ready' || (type === 'heartbeat' && !isRegistered))
          registerToken().catch(() => {});
      }),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  /**
   * Repeats are dropped by event id. A breach that this phone saw has its event's id as the alert
   * id, so the server's alert for it is a repeat too.
   */
  showAlert(alert: Alert): Promise<void> {
    const key = alert.eventId ?? alert.id;
    return this.runSerially(async () => {
      if (this.pushState.getState().shownIds.includes(key)) return;
      const { vibrate, notifications } = this.context.adapters;
      if (alert.severity === 'critical') vibrate();
      if (!this.store.getState().isPermissionDenied) await notifications.showAlert(alert);
      await this.pushState.updateState((state) => ({
        ...state,
        shownIds: [...state.shownIds, key].slice(-MAX_REMEMBERED_ALERTS),
      }));
    });
  }

  private checkPermission(shouldPrompt: boolean): Promise<void> {
    return this.runSerially(async () => {
      this.store.setState({
        isPermissionDenied:
          !(await this.context.adapters.notifications.hasPermission(shouldPrompt)),
      });
    });
  }
}
