import { createStore } from 'zustand/vanilla';
import type { Adapters } from '@/adapters/adapters';
import { BleError, type BleFailure } from '@/adapters/bleTransport';
import type { RobotLink, ScanResult } from '@/lib/robotLink/RobotLink';

const REFRESH_INTERVAL_MS = 1000;
const OUT_OF_RANGE_AFTER_MS = 6000;
/** Android allows five scan starts in 30 s, so a scan outlasts a change of screen. */
const IDLE_TIMEOUT_MS = 10_000;

interface ScannerState {
  nearbyRobots: ScanResult[];
  failure: BleFailure | null;
}

/** One scan, shared by the screens that need to know which robots are in range. */
export class BluetoothScanner {
  readonly store = createStore<ScannerState>(() => ({ nearbyRobots: [], failure: null }));

  private readonly scanResults = new Map<string, ScanResult & { seenAtMs: number }>();
  private activeScan: Promise<() => void> | null = null;
  private subscriberCount = 0;
  private refreshTimer: ReturnType<typeof setInterval> | undefined;
  private idleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly adapters: Adapters,
    private readonly robotLink: RobotLink,
  ) {}

  /** Scans until the returned function is called. */
  requestScan(): () => void {
    this.subscriberCount++;
    clearTimeout(this.idleTimer);
    this.startWithoutPrompt();
    const unsubscribe = this.adapters.onReconnect(() => this.startWithoutPrompt());
    return () => {
      unsubscribe();
      if (--this.subscriberCount === 0 && this.activeScan)
        this.idleTimer = setTimeout(() => this.stop(), IDLE_TIMEOUT_MS);
    };
  }

  isInRange(serial: string): boolean {
    return this.scanResults.has(serial);
  }

  /** Also asks again for a permission that the user has denied. */
  startScan(): void {
    if (this.activeScan) return;
    this.store.setState({ failure: null });
    this.refreshTimer = setInterval(() => this.publishScanResults(), REFRESH_INTERVAL_MS);
    this.activeScan = this.robotLink.scan(
      (result) => this.recordScanResult(result),
      (error) => this.handleFailure(error),
    );
    this.activeScan.catch((error: unknown) => this.handleFailure(error));
  }

  stop(): void {
    clearInterval(this.refreshTimer);
    clearTimeout(this.idleTimer);
    this.activeScan?.then((stopScan) => stopScan()).catch(() => {});
    this.activeScan = null;
    this.scanResults.clear();
    this.publishScanResults();
  }

  private startWithoutPrompt(): void {
    if (this.store.getState().failure !== 'permissionDenied') this.startScan();
  }

  private handleFailure(error: unknown): void {
    this.stop();
    this.store.setState({ failure: error instanceof BleError ? error.failure : 'unsupported' });
  }

  private recordScanResult(result: ScanResult): void {
    const isNew = !this.scanResults.has(result.serial);
    this.scanResults.set(result.serial, {
      ...result,
      seenAtMs: this.adapters.clock.getNow().getTime(),
    });
    if (isNew) this.publishScanResults();
  }

  private publishScanResults(): void {
    const nowMs = this.adapters.clock.getNow().getTime();
    for (const [serial, { seenAtMs }] of this.scanResults) {
      if (nowMs - seenAtMs > OUT_OF_RANGE_AFTER_MS) this.scanResults.delete(serial);
    }
    this.store.setState({ nearbyRobots: [...this.scanResults.values()] });
  }
}
