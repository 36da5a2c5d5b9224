import pg from 'pg';
import type { Database } from '../db/database';
import { type Change, CHANGE_CHANNEL, changeSchema } from './changes';

const QUERY_TIMEOUT_MS = 10_000;

/** The dedicated LISTEN connection of a server process. */
export class ChangeListener {
  private client: pg.Client | null = null;

  constructor(
    private readonly database: Database,
    private readonly onChange: (change: Change) => void,
    private readonly onDisconnect: () => void,
  ) {}

  get isListening(): boolean {
    return this.client !== null;
  }

  /** Connects, or checks that the connection still answers. Called periodically. */
  async ensureListening(): Promise<void> {
    const client = this.client ?? this.createClient();
    try {
      if (client !== this.client) await client.connect();
      await client.query(`listen ${CHANGE_CHANNEL}`);
      this.client = client;
    } catch (error) {
      await this.discardClient(client);
      throw error;
    }
  }

  async close(): Promise<void> {
    if (this.client) await this.discardClient(this.client);
  }

  private createClient(): pg.Client {
    const client = new pg.Client({
      ...this.database.$client.options,
      query_timeout: QUERY_TIMEOUT_MS,
    });
    client.on('error', () => void this.discardClient(client));
    client.on('notification', ({ payload = '' }) => {
      // A newer process may publish a topic that this one does not know.
      const { data: change } = changeSchema.safeParse(JSON.parse(payload));
      if (change) this.onChange(change);
    });
    return client;
  }

  private async discardClient(client: pg.Client): Promise<void> {
    if (client === this.client) {
      this.client = null;
      this.onDisconnect();
    }
    await client.end();
  }
}
