import type { Alert } from '@swathline/domain/schemas/alerts';
import type { LatLon } from '@swathline/domain/schemas/primitives';

export type Unsubscribe = () => void;

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface KeyValueStorage extends SecureStorage {
  getAllKeys: () => Promise<readonly string[]>;
}

export type AlertTarget = Pick<Alert, 'eventId' | 'robotId'>;

export interface Notifications {
  /** Prompts for a missing permission only if `shouldPrompt`. */
  hasPermission: (shouldPrompt: boolean) => Promise<boolean>;
  showAlert: (alert: Alert) => Promise<void>;
  /** Also reports the notification that launched the app. */
  onOpen: (listener: (target: AlertTarget) => void) => Unsubscribe;
}

interface Download {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
  onProgress: (byteCount: number) => void;
}

/** Each call resolves when the share sheet closes, whether or not anything was sent. */
export interface Sharing {
  shareText: (text: string) => Promise<void>;
  sharePdf: (html: string, fileName: string) => Promise<void>;
  shareDownload: (download: Download) => Promise<void>;
}

export interface PhoneLocation {
  /** Null without permission or a position. Prompts for permission only if `shouldPrompt`. */
  getPosition: (shouldPrompt: boolean) => Promise<LatLon | null>;
}

/** Days are `YYYY-MM-DD`. The picker is visible while it is mounted. */
export interface DayPickerProps {
  day: string;
  maxDay: string;
  isDark: boolean;
  onConfirm: (day: string) => void;
  onCancel: () => void;
}

interface StreamListeners {
  onMessage: (text: string) => void;
  /** Also called when the connection could not be opened. */
  onClose: () => void;
}

/** Opens a WebSocket with a bearer token. Returns a function that closes it. */
export type OpenStream = (url: string, token: string, listeners: StreamListeners) => () => void;
