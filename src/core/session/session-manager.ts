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

/** The phone's copies of the server's data. */
export interface ServerData {
  /** Loads the data on screen again, and keeps it meanwhile. */
  refresh(): void;
  /** Erases the query cache, the reminders and shared files. It clears the memory synchronously. */
  erase(): Promise<void>;
}

/** Every draft with its photos, the postcode and the insurance policy. */
export interface UserInput {
  isSuspended(): boolean;
  /** Hides the input, and keeps it for `userId`. */
  suspend(userId: string): void;
  /** Restores the suspended input if it belongs to `userId`, and erases it otherwise. */
  resume(userId: string): void;
  erase(): void;
}

interface LocalData {
  readonly serverData: ServerData;
  readonly userInput: UserInput;
}

/** Changes the identity of the phone, and keeps each identity's data apart. */
export class SessionManager {
  private readonly platform: Platform;
  private readonly store: SessionStore;
  private readonly serverData: ServerData;
  private readonly userInput: UserInput;
  private attachCall?: { readonly session: Session; readonly result: Promise<void> };

  constructor(platform: Platform, store: SessionStore, { serverData, userInput }: LocalData) {
    this.platform = platform;
    this.store = store;
    this.serverData = serverData;
    this.userInput = userInput;
  }

  /** Matches the stored input to the stored session, which is written separately. Call it at launch. */
  reconcileUserInput(): void {
    const { account, expiredUser } = this.store.getState();
    if (account) {
      this.userInput.resume(account.user.id);
    } else if (expiredUser && !this.userInput.isSuspended()) {
      this.userInput.suspend(expiredUser.id);
    }
  }

  /** A driver inherits the guest's data. A failure to attach it does not fail the sign-in. */
  async startSession(account: Schemas['Session']): Promise<void> {
    const { deviceId } = this.store.getState();
    const isDriver = account.user.role === 'driver';
    const saved = this.replaceSession({ deviceId, account, isAttachPending: isDriver });
    this.userInput.resume(account.user.id);

    if (isDriver) {
      void Promise.allSettled([this.attachRequests()]);
      await saved;
    } else {
      await Promise.all([saved, this.serverData.erase()]);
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
    this.userInput.erase();
    await Promise.all([saved, this.serverData.erase()]);
  }

  /** Ends a session that the server refused. Its user's input is hidden until they sign in again. */
  async expireSession(): Promise<void> {
    const { deviceId, account } = this.store.getState();
    if (!account) {
      return;
    }
    const { id, email } = account.user;
    const saved = this.replaceSession({
      deviceId,
      expiredUser: { id, email },
      endReason: 'expired',
    });
    this.userInput.suspend(id);
    await Promise.all([saved, this.serverData.erase()]);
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
    this.serverData.refresh();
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
