import { accountEndpoints } from '@swathline/domain/endpoints/accounts';
import type { AuthSession } from '@swathline/domain/schemas/accounts';
import { createStore } from 'zustand/vanilla';
import type { Adapters } from '@/adapters/adapters';
import { type ApiClient, createApiClient } from '@/lib/api/apiClient';
import { createStoredValue, type StoredValue } from '@/lib/storage';
import { startUserServices, type UserServices } from './userServices';

interface SignedInState extends AuthSession {
  services: UserServices;
}

/** Signs in and out, and runs the user's services in between. */
export class AuthService {
  readonly store = createStore<{ signedIn: SignedInState | null }>(() => ({ signedIn: null }));

  private readonly anonymousApi: ApiClient;
  private readonly storedSession: StoredValue<AuthSession>;

  constructor(private readonly adapters: Adapters) {
    this.anonymousApi = createApiClient({ serverUrl: adapters.serverUrl });
    this.storedSession = createStoredValue(adapters.secureStorage, 'authSession');
  }

  async restoreSession(): Promise<void> {
    // The iOS keychain outlasts an uninstall, and app storage does not.
    const installMarker = createStoredValue<boolean>(this.adapters.storage, 'installed');
    if (!(await installMarker.read())) {
      await this.storedSession.remove();
      await installMarker.write(true);
    }
    const authSession = await this.storedSession.read();
    if (authSession) await this.startSession(authSession);
  }

  async requestCode(email: string): Promise<void> {
    await this.anonymousApi.request(accountEndpoints.requestCode, { body: { email } });
  }

  async signIn(email: string, code: string): Promise<void> {
    const authSession = await this.anonymousApi.request(accountEndpoints.verifyCode, {
      body: { email, code },
    });
    await this.storedSession.write(authSession);
    await this.startSession(authSession);
  }

  /** Without a network the token cannot be revoked, but it is still erased from the phone. */
  async signOut(): Promise<void> {
    const { api, pushGateway } = this.getSignedIn().services;
    await pushGateway
      .unregister()
      .then(() => api.request(accountEndpoints.signOut, {}))
      .catch(() => {});
    await this.endSession();
  }

  async changeDisplayName(displayName: string): Promise<void> {
    const { token, services } = this.getSignedIn();
    const user = await services.api.request(accountEndpoints.updateAccount, {
      body: { displayName },
    });
    await this.storedSession.write({ token, user });
    this.store.setState({ signedIn: { token, user, services } });
  }

  async deleteAccount(): Promise<void> {
    await this.getSignedIn().services.api.request(accountEndpoints.deleteAccount, {});
    await this.endSession();
  }

  stopServices(): void {
    this.store.getState().signedIn?.services.stop();
  }

  private getSignedIn(): SignedInState {
    const { signedIn } = this.store.getState();
    if (!signedIn) throw new Error('no user is signed in');
    return signedIn;
  }

  private async startSession(authSession: AuthSession): Promise<void> {
    const services = await startUserServices(this.adapters, authSession, () => {
      if (this.store.getState().signedIn?.token === authSession.token) void this.endSession();
    });
    this.store.setState({ signedIn: { ...authSession, services } });
  }

  private async endSession(): Promise<void> {
    const { signedIn } = this.store.getState();
    if (!signedIn) return;
    signedIn.services.stop();
    this.store.setState({ signedIn: null });
    await this.storedSession.remove();
    await signedIn.services.clearCachedData();
  }
}
