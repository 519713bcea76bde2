import { idFromCause } from '../records';

import type { SessionServices } from './types';
import type { Tokens } from '../sync';

const INSTALL_KEY = 'session.install';
const LOGIN_KEY = 'session.login';

export type Login = Tokens & { phone: string; deviceId: string };

type Vault = Pick<SessionServices, 'settings' | 'secrets' | 'newId'>;

/**
 * An install keeps its id for as long as both stores hold it. A backup takes the settings to another
 * phone without the secrets, and iOS keeps the secrets past an uninstall without the settings.
 */
async function installId({ settings, secrets, newId }: Vault): Promise<string> {
  const known = await secrets.get(INSTALL_KEY);
  if (known !== null && known === settings.get(INSTALL_KEY)) return known;

  const id = newId();
  await secrets.set(INSTALL_KEY, id);
  settings.set(INSTALL_KEY, id);
  return id;
}

/** Two people on one phone keep separate books, so to the server each is a device of their own. */
export async function deviceIdOf(vault: Vault, phone: string): Promise<string> {
  return idFromCause(await installId(vault), 'device', phone);
}

/** A login counts only in the install that saved it. */
export async function readLogin(vault: Vault): Promise<Login | null> {
  const text = await vault.secrets.get(LOGIN_KEY);
  if (text === null) return null;

  const login: Login = JSON.parse(text);
  if (login.deviceId === (await deviceIdOf(vault, login.phone))) return login;
  await forgetLogin(vault);
  return null;
}

export function saveLogin({ secrets }: Vault, login: Login): Promise<void> {
  return secrets.set(LOGIN_KEY, JSON.stringify(login));
}

export function forgetLogin({ secrets }: Vault): Promise<void> {
  return secrets.remove(LOGIN_KEY);
}
