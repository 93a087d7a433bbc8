import { Mutex } from 'es-toolkit/promise/mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Profile } from '@/src/domain/staff/profile';
import { STAFF } from '@/src/domain/staff/staff';
import type { CoreServices } from '@/src/platform/services';
import type { Unsubscribe } from '@/src/platform/unsubscribe';

import { requireUnlockAfterSignIn } from '../lock/unlockRequirement';
import { runExclusive } from '../runExclusive';
import { DRAFT_KEY_PREFIX } from '../storage/draftStore';
import { deleteEncryptedStore, openEncryptedStore } from '../storage/encryptedStore';
import { CACHE_KEY_PREFIX, readCacheMetadata } from '../sync/cacheRows';
import { authenticateUser, clearCredentials, type SignInFailure } from './authentication';
import { openSession, type Session } from './session';
import {
  deleteUnsentSos,
  findUnsentSos,
  readUnsentSos,
  storeUnsentSos,
  type UnsentSos,
} from './unsentSos';
import { watchAuthorisation, type AuthorisationLoss } from './watchAuthorisation';

/** In the key-value store, because the iOS keychain would keep a user signed in across a reinstall. */
const ACTIVE_STAFF_ID_KEY = 'activeStaffId';

export type SignedOutReason = SignInFailure | AuthorisationLoss;

export type SessionState =
  | { status: 'loading' }
  | { status: 'storageError' }
  | { status: 'signedOut'; reason: SignedOutReason | null; unsentSos?: UnsentSos }
  | { status: 'signingIn'; unsentSos?: UnsentSos }
  | { status: 'signedIn'; session: Session };

/** Owns the one session of this process. Its methods run one at a time and never reject. */
export interface SessionManager {
  store: StoreApi<SessionState>;
  /** Opens the stored session unless one is open. Returns null if nobody is signed in. */
  restoreSession(): Promise<Session | null>;
  signIn(): Promise<void>;
  /** Deletes everything stored for the user, including actions that are still unsent. */
  signOut(): Promise<void>;
  /** Stops the session and keeps its stored data, as the end of the process does. */
  stop(): Promise<void>;
}

export function createSessionManager(services: CoreServices): SessionManager {
  const { keyValueStore } = services;
  const store = createStore<SessionState>(() => ({ status: 'loading' }));
  const mutex = new Mutex();
  let unwatchAuthorisation: Unsubscribe | undefined;

  function setState(state: SessionState): void {
    store.setState(state, true);
  }

  function getSession(): Session | null {
    const state = store.getState();
    return state.status === 'signedIn' ? state.session : null;
  }

  /** Network failures are results, so an exception in `transition` comes from local storage. */
  async function runTransition(transition: () => Promise<void>): Promise<void> {
    try {
      await runExclusive(mutex, transition);
    } catch {
      setState({ status: 'storageError' });
    }
  }

  function activateSession(session: Session): void {
    setState({ status: 'signedIn', session });
    const staffRef = session.database.getDocument(STAFF, session.staffId);
    unwatchAuthorisation = watchAuthorisation(services, staffRef, (loss) => {
      void runTransition(() => endSession(session, loss));
    });
  }

  async function stopSession(session: Session): Promise<void> {
    unwatchAuthorisation?.();
    await session.stop();
  }

  async function openStoredSession(): Promise<Session | null> {
    const [pair] = await keyValueStore.getItems([ACTIVE_STAFF_ID_KEY]);
    if (!pair) return null;
    const storage = await openEncryptedStore(services, pair[1]);
    const metadata = await readCacheMetadata(storage);
    return metadata && openSession(services, storage, metadata);
  }

  async function openNewSession(profile: Profile): Promise<Session> {
    const storage = await openEncryptedStore(services, profile.staff.id);
    await deleteUnsentSos(keyValueStore);
    await keyValueStore.setItems([[ACTIVE_STAFF_ID_KEY, profile.staff.id]]);
    return openSession(services, storage, { profile, lastSyncedAt: null, clockOffsetMs: 0 });
  }

  /** After a `loss` the encrypted queue stays, and is sent when the same person signs in again. */
  async function endSession(session: Session, loss: AuthorisationLoss | null): Promise<void> {
    if (getSession() !== session) return;
    const unsentSos = loss ? findUnsentSos(session) : undefined;
    setState({ status: 'signedOut', reason: loss, unsentSos });
    await session.endBackgroundWork();
    await stopSession(session);
    if (loss) {
      await session.storage.removeByPrefix(CACHE_KEY_PREFIX);
      // A manager's draft holds a whole care plan.
      await session.storage.removeByPrefix(DRAFT_KEY_PREFIX);
      await requireUnlockAfterSignIn(keyValueStore);
      if (unsentSos) await storeUnsentSos(keyValueStore, unsentSos);
    } else {
      await deleteEncryptedStore(services, session.staffId);
    }
    await keyValueStore.removeItems([ACTIVE_STAFF_ID_KEY]);
    await clearCredentials(services);
  }

  return {
    store,
    async restoreSession() {
      await runTransition(async () => {
        const { status } = store.getState();
        if (status !== 'loading' && status !== 'storageError') return;
        const session = await openStoredSession();
        if (session) {
          activateSession(session);
          return;
        }
        const unsentSos = await readUnsentSos(keyValueStore);
        setState({ status: 'signedOut', reason: null, unsentSos });
      });
      return getSession();
    },
    signIn: () =>
      runTransition(async () => {
        const state = store.getState();
        if (state.status !== 'signedOut') return;
        const { unsentSos } = state;
        setState({ status: 'signingIn', unsentSos });
        const result = await authenticateUser(services);
        if (result.status === 'authenticated') {
          activateSession(await openNewSession(result.profile));
          return;
        }
        await clearCredentials(services);
        setState({
          status: 'signedOut',
          reason: result.status === 'failed' ? result.failure : null,
          unsentSos,
        });
      }),
    signOut: () =>
      runTransition(async () => {
        const session = getSession();
        if (session) await endSession(session, null);
      }),
    stop: () =>
      runTransition(async () => {
        const session = getSession();
        if (session) await stopSession(session);
      }),
  };
}
