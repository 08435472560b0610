import type { Platform } from '../../platform/platform';
import { createApiClient, unwrapResponse, type ApiClient } from '../api/api-client';
import { hasErrorCode } from '../api/api-error';
import type { Schemas } from '../api/types';
import {
  getCredentialHeaders,
  saveSession,
  type EndReason,
  type Session,
  type SessionStore,
} from './session-store';

/** What the phone holds for the current identity. Each function clears the memory synchronously. */
export interface LocalData {
  /** Loads the data on screen again, and keeps it meanwhile. */
  refreshServerData(): void;
  /** Erases the copies of the server's data: the query cache, the reminders and shared files. */
  eraseServerData(): Promise<void>;
  /** Erases the user's input: every draft with its photos, the postcode and the insurance policy. */
  eraseUserInput(): void;
}

/** Changes the identity of the phone, and keeps each identity's data apart. */
export class SessionManager {
  private readonly platform: Platform;
  private readonly store: SessionStore;
  private readonly localData: LocalData;
  private attachCall?: { readonly session: Session; readonly result: Promise<void> };

  constructor(platform: Platform, store: SessionStore, localData: LocalData) {
    this.platform = platform;
    this.store = store;
    this.localData = localData;
  }

  /** A driver inherits the guest's data. A failure to attach it does not fail the sign-in. */
  async startSession(account: Schemas['Session']): Promise<void> {
    const { deviceId, expiredUser } = this.store.getState();
    const isDriver = account.user.role === 'driver';
    const isDifferentUser = expiredUser !== undefined && expiredUser.id !== account.user.id;
    const saved = this.replaceSession({ deviceId, account, isAttachPending: isDriver });

    if (isDifferentUser) {
      this.localData.eraseUserInput();
    }
    if (isDriver) {
      void Promise.allSettled([this.attachRequests()]);
      await saved;
    } else {
      await Promise.all([saved, this.localData.eraseServerData()]);
    }
  }

  /**
   * Moves the guest's requests to the account, unless that is done. Concurrent callers share one
   * call, and the next caller retries a failed one.
   */
  async attachRequests(): Promise<void> {
    const session = this.store.getState();
    if (!session.isAttachPending) {
      return;
    }
    if (this.attachCall?.session !== session) {
      const result = this.sendAttach(session).finally(() => (this.attachCall = undefined));
      this.attachCall = { session, result };
    }
    await this.attachCall.result;
  }

  /** Stores the signed-in user's profile as the server returned it. */
  async storeUser(user: Schemas['User']): Promise<void> {
    const session = this.store.getState();
    if (session.account?.user.id === user.id) {
      await this.updateSession(session, { account: { ...session.account, user } });
    }
  }

  /** Does not wait for the server: offline, the token is forgotten and expires there unused. */
  signOut(): Promise<void> {
    const api = this.createClient(this.store.getState());
    void Promise.allSettled([this.attachRequests()]).then(() =>
      Promise.allSettled([api.POST('/auth/sign-out')]),
    );
    return this.resetIdentity('signed_out');
  }

  /** Makes the phone a new guest, with none of the previous identity's data. */
  async resetIdentity(endReason: Exclude<EndReason, 'expired'>): Promise<void> {
    const saved = this.replaceSession({ deviceId: this.platform.createUuid(), endReason });
    this.localData.eraseUserInput();
    await Promise.all([saved, this.localData.eraseServerData()]);
  }

  /** Ends a session that the server refused. The draft stays for the same user's next sign-in. */
  async expireSession(): Promise<void> {
    const { deviceId, account } = this.store.getState();
    const expiredUser = account && { id: account.user.id, email: account.user.email };
    const saved = this.replaceSession({ deviceId, expiredUser, endReason: 'expired' });
    await Promise.all([saved, this.localData.eraseServerData()]);
  }

  private async sendAttach(session: Session): Promise<void> {
    try {
      await unwrapResponse(this.createClient(session).POST('/requests/attach'));
    } catch (error) {
      if (hasErrorCode(error, 'unauthenticated') && this.isCurrent(session)) {
        await this.expireSession();
      }
      throw error;
    }
    await this.updateSession(session, { isAttachPending: false });
    this.localData.refreshServerData();
  }

  /** Creates a client that keeps the credentials of `session` after the identity has changed. */
  private createClient(session: Session): ApiClient {
    return createApiClient(this.platform.apiUrl, () => getCredentialHeaders(session));
  }

  private isCurrent(session: Session): boolean {
    return this.store.getState().account?.token === session.account?.token;
  }

  /** Applies `changes` unless `session` has ended. */
  private async updateSession(session: Session, changes: Partial<Session>): Promise<void> {
    if (this.isCurrent(session)) {
      await this.replaceSession({ ...this.store.getState(), ...changes });
    }
  }

  private replaceSession(session: Session): Promise<void> {
    this.store.setState(session, true);
    return saveSession(this.platform, session);
  }
}
