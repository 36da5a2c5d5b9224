import { createStore } from 'zustand/vanilla';

const DISPLAY_DURATION_MS = 20_000;
const MAX_SHOWN_NOTICES = 3;

interface Notice {
  source: string;
  title: string;
  body?: string;
  onOpen?: () => void;
}

/** What the operating system would show as notifications: pushes, caught mail and share sheets. */
export const noticeStore = createStore<Notice[]>(() => []);

export function dismissNotice(notice: Notice): void {
  noticeStore.setState((notices) => notices.filter((shown) => shown !== notice), true);
}

export function showNotice(notice: Notice): void {
  noticeStore.setState((notices) => [...notices, notice].slice(-MAX_SHOWN_NOTICES), true);
  setTimeout(() => dismissNotice(notice), DISPLAY_DURATION_MS);
}
