import { Problem } from '../problems';
import { ask, type Call, hasCode, HEADERS, type Send, tokensReply, withHeaders } from '../sync';
import { type Login, saveLogin } from './vault';

import type { SessionServices } from './types';

/** A person's line to the server. */
export interface SignedIn {
  /** Refreshes the token on a 401. If that is refused too, it throws `sync.signedOut`. */
  send: Send;
  /** From here on no token is saved, so a late refresh cannot undo a sign-out. */
  end(): void;
  /** Has the server forget the tokens. */
  revoke(): Promise<void>;
}

export function signedInAs(first: Login, services: SessionServices, http: Send): SignedIn {
  let login = first;
  let refreshing: Promise<void> | null = null;
  let hasEnded = false;

  function sendAs({ token, deviceId }: Login): Send {
    return withHeaders(http, { authorization: `Bearer ${token}`, [HEADERS.device]: deviceId });
  }

  async function refresh(): Promise<void> {
    const data = { refreshToken: login.refreshToken };
    const tokens = await ask(http, tokensReply, { method: 'POST', url: '/auth/refresh', data });
    if (hasEnded) throw new Problem('sync.signedOut');

    // Saved before it is used, because its first use ends the old pair.
    const fresh = { ...login, ...tokens };
    await saveLogin(services, fresh);
    login = fresh;
  }

  function refreshOnce(): Promise<void> {
    refreshing ??= refresh().finally(() => {
      refreshing = null;
    });
    return refreshing;
  }

  async function send<Body>(call: Call): Promise<Body> {
    const tried = login;
    try {
      return await sendAs(tried)<Body>(call);
    } catch (error) {
      if (!hasCode(error, 'sync.signedOut')) throw error;
      if (login === tried) await refreshOnce();
      return sendAs(login)<Body>(call);
    }
  }

  return {
    send,
    end() {
      hasEnded = true;
    },
    async revoke() {
      await sendAs(login)({ method: 'POST', url: '/auth/signout', data: {} });
    },
  };
}
