import { robotEndpoints } from '@swathline/domain/endpoints/robots';
import type { BleCredentials } from '@swathline/domain/schemas/robots';
import { BleError } from '@/adapters/bleTransport';
import { createStoredValue, type StoredValue } from '@/lib/storage';
import type { PersistedStore } from '../persistedStore';
import { loadUserStore, type UserContext } from '../userContext';

/** The Bluetooth write key of each owned robot, one keychain entry per robot. */
export class BleKeyring {
  private readonly prefetchedRobotIds = new Set<string>();
  private constructor(
    private readonly context: UserContext,
    /** The keychain cannot list its entries. */
    private readonly robotIds: PersistedStore<string[]>,
  ) {}

  static async load(context: UserContext): Promise<BleKeyring> {
    return new BleKeyring(context, await loadUserStore<string[]>(context, 'bleKeyIndex', []));
  }

  /** Fetches the key the first time. */
  async getCredentials(robotId: string): Promise<BleCredentials> {
    const stored = await this.getEntry(robotId).read();
    if (stored) return stored;
    const credentials = await this.context.api
      .request(robotEndpoints.getBleCredentials, { params: { id: robotId } })
      .catch(() => Promise.reject(new BleError('unauthorized', `no key for robot ${robotId}`)));
    await this.robotIds.updateState((robotIds) => [...new Set([...robotIds, robotId])]);
    await this.getEntry(robotId).write(credentials);
    return credentials;
  }

  /** Ensures that the keychain holds the key, with one keychain read per robot and launch. */
  async prefetchKey(robotId: string): Promise<void> {
    if (this.prefetchedRobotIds.has(robotId)) return;
    await this.getCredentials(robotId);
    this.prefetchedRobotIds.add(robotId);
  }

  /** Erases the key of every robot that is not in `robotIds`. */
  async retainKeys(robotIds: string[]): Promise<void> {
    for (const obsoleteId of this.robotIds.getState().filter((id) => !robotIds.includes(id))) {
      this.prefetchedRobotIds.delete(obsoleteId);
      await this.getEntry(obsoleteId).remove();
      await this.robotIds.updateState((ids) => ids.filter((id) => id !== obsoleteId));
    }
  }

  private getEntry(robotId: string): StoredValue<BleCredentials> {
    return createStoredValue(
      this.context.adapters.secureStorage,
      this.context.userId,
      'bleKey',
      robotId,
    );
  }
}
