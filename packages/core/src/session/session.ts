import { createStore } from 'zustand/vanilla';

import { takeTurns } from '../books';
import { Problem } from '../problems';
import { accountPhone, ask, asProblem, rolesReply, sendTo, tokensReply } from '../sync';
import { type Account, membershipsOf, setMemberships } from './account';
import { actOnRound } from './after-round';
import { addBusiness, chooseBusiness, countAllUnsent, syncEveryBusiness } from './businesses';
import { wipeFiles } from './leave';
import { mergeMemberships, notebookOf } from './notes';
import { createShelf, type Shelved } from './shelf';
import { openOtherBusinesses, showChosenBusiness, showRestore } from './show';
import { signedInAs } from './signed-in';
import { deviceIdOf, forgetLogin, type Login, readLogin, saveLogin } from './vault';

import type { Session, SessionServices, SessionState } from './types';

const LAST_PHONE_KEY = 'session.phone';

const NOTHING_OPEN = { memberships: [], business: null, restore: null, problem: null };

export function createSession(services: SessionServices): Session {
  const { settings } = services;
  const http = sendTo(services.serverUrl);
  const state = createStore<SessionState>(() => ({
    ...NOTHING_OPEN,
    stage: 'starting',
    phone: settings.get(LAST_PHONE_KEY) ?? null,
  }));

  // Whatever opens or closes something takes its turn. Waiting for the server is done between turns.
  const inTurn = takeTurns();
  let account: Account | null = null;
  let stopListening: (() => void) | undefined;

  function signedInAccount(): Account {
    if (!account) throw new Problem('sync.signedOut');
    return account;
  }

  function openAccount(login: Login): Account {
    const { phone, deviceId } = login;
    const line = signedInAs(login, services, http);
    const notebook = notebookOf(settings, phone);
    const owner = { phone, deviceId, send: line.send, notebook, onOpened: watch };
    const shelf = createShelf(services, owner);
    const opened = { line, notebook, shelf, state };

    settings.set(LAST_PHONE_KEY, phone);
    state.setState({ phone, memberships: membershipsOf(opened) });
    stopListening = services.network.onReconnect(() => {
      void syncEveryBusiness(opened);
      void refreshMemberships();
    });
    return opened;
  }

  async function closeAccount(next: Partial<SessionState>): Promise<void> {
    const closing = account;
    account = null;
    state.setState({ ...NOTHING_OPEN, ...next });
    if (!closing) return;

    stopListening?.();
    closing.line.end();
    for (const shelved of closing.shelf.all()) await closing.shelf.close(shelved);
  }

  async function endLogin(problem: Problem | null): Promise<void> {
    account?.line.end();
    await forgetLogin(services);
    await closeAccount({ stage: 'signedOut', problem });
  }

  /** A failure matters only when it leaves the person with nothing to work on. */
  function showFailure(error: unknown): void {
    const { stage } = state.getState();
    if (stage === 'open' || stage === 'needsBusiness') return;
    state.setState({ stage: 'starting', restore: null, problem: asProblem(error) });
  }

  async function afterRound(shelved: Shelved, problem: Problem | null): Promise<void> {
    if (account?.shelf.find(shelved.books.businessId) !== shelved) return;
    if (problem?.code === 'sync.signedOut') await endLogin(problem);
    else await actOnRound(account, shelved, problem);
  }

  function watch(shelved: Shelved): void {
    shelved.sync.status.subscribe((now, before) => {
      if (before.syncing && !now.syncing) {
        inTurn(() => afterRound(shelved, now.problem)).catch(showFailure);
      } else if (account && restoring() === shelved) {
        showRestore(account, shelved);
      }
    });
    void shelved.sync.syncNow();
  }

  function restoring(): Shelved | undefined {
    if (state.getState().stage !== 'restoring') return undefined;
    return account?.shelf.find(account.notebook.read().openId);
  }

  /** Resolves once a restore that is under way has opened the books or has stopped. */
  async function restoreEnds(): Promise<void> {
    await restoring()?.sync.idle();
    await inTurn(() => Promise.resolve());
  }

  async function refreshMemberships(): Promise<void> {
    const asking = account;
    if (!asking) return;
    const reply = await ask(asking.line.send, rolesReply, { url: '/roles' }).catch(asProblem);

    await inTurn(async () => {
      if (account !== asking) return;
      if (reply instanceof Problem) {
        if (reply.code === 'sync.signedOut') await endLogin(reply);
        else if (asking.notebook.read().memberships === null) showFailure(reply);
        return;
      }
      setMemberships(asking, mergeMemberships(asking.notebook.read(), reply));
      await showChosenBusiness(asking);
    }).catch(showFailure);
  }

  async function openWhatIsHere(): Promise<void> {
    if (!account) {
      const login = await readLogin(services);
      if (!login) return state.setState({ stage: 'signedOut' });
      account = openAccount(login);
    }
    state.setState({ problem: null });
    void restoring()?.sync.syncNow();
    if (account.notebook.read().memberships === null) return;
    await showChosenBusiness(account);
    await openOtherBusinesses(account);
  }

  async function start(): Promise<void> {
    await inTurn(openWhatIsHere).catch(showFailure);
    const refreshed = refreshMemberships();
    if (state.getState().stage === 'open') return;
    await refreshed;
    await restoreEnds();
  }

  async function requestCode(phone: string): Promise<void> {
    await http({ method: 'POST', url: '/auth/otp/request', data: { phone: accountPhone(phone) } });
  }

  async function signIn(typedPhone: string, code: string): Promise<void> {
    const phone = accountPhone(typedPhone);
    const call = { method: 'POST', url: '/auth/otp/verify', data: { phone, code } };
    const tokens = await ask(http, tokensReply, call);
    await inTurn(async () => {
      if (account) await closeAccount({ stage: 'starting' });
      await saveLogin(services, { ...tokens, phone, deviceId: await deviceIdOf(services, phone) });
    });
    await start();
  }

  /** With no signal the tokens are gone from here all the same, and lapse on the server. */
  async function signOut(): Promise<void> {
    const line = account?.line;
    await inTurn(() => endLogin(null));
    await Promise.allSettled([line?.revoke()]);
  }

  async function signOutAndWipe(): Promise<void> {
    await syncEveryBusiness(signedInAccount());
    await inTurn(() => wipeFiles(signedInAccount()));
    settings.remove(LAST_PHONE_KEY);
    state.setState({ phone: null });
    await signOut();
  }

  return {
    state,
    start,
    requestCode,
    signIn,
    signOut,
    signOutAndWipe,
    refreshMemberships,
    countUnsent: () => inTurn(async () => (account ? countAllUnsent(account) : 0)),
    addBusiness: (setUp) => inTurn(() => addBusiness(signedInAccount(), setUp)),
    switchTo: (businessId) =>
      inTurn(() => chooseBusiness(signedInAccount(), businessId)).then(restoreEnds),
    stop: () => inTurn(() => closeAccount({ stage: 'starting' })),
  };
}
