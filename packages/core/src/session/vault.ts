import { idFromCause } from '../records';

import type { SessionServices } from './types';
import type { Tokens } from '../sync';

const INSTALL_KEY = 'session.install';
const LOGIN_KEY = 'session.login';

export type Login = Tokens & { phone: string };

type Vault = Pick<SessionServices, 'settings' | 'secrets' | 'newId'>;

function installId({ settings, newId }: Vault): string {
  const id = settings.get(INSTALL_KEY) ?? newId();
  settings.set(INSTALL_KEY, id);
  return id;
}

/** Two people on one phone keep separate books, so to the server each is a device of their own. */
export function deviceIdOf(vault: Vault, phone: string): string {
  return idFromCause(installId(vault), 'device', phone);
}

/** iOS keeps secrets past an uninstall, so a login counts only in the install that saved it. */
export async function readLogin(vault: Vault): Promise<Login | null> {
  const text = await vault.secrets.get(LOGIN_KEY);
  if (text === null) return null;

  const saved: { install: string; login: Login } = JSON.parse(text);
  if (saved.install === installId(vault)) return saved.login;
  await forgetLogin(vault);
  return null;
}

export function saveLogin(vault: Vault, login: Login): Promise<void> {
  return vault.secrets.set(LOGIN_KEY, JSON.stringify({ install: installId(vault), login }));
}

export function forgetLogin({ secrets }: Vault): Promise<void> {
  return secrets.remove(LOGIN_KEY);
}
