import type { Membership } from './types';
import type { RolesReply, SettingsStore } from '../sync';

/** What a device remembers of an account, so that it opens with no signal. */
export interface AccountNotes {
  /** Null until the server has been asked once. */
  memberships: Membership[] | null;
  /** The businesses that have a file on this device. */
  files: string[];
  openId: string | null;
}

export interface Notebook {
  read(): AccountNotes;
  write(changes: Partial<AccountNotes>): void;
  erase(): void;
}

const NO_NOTES: AccountNotes = { memberships: null, files: [], openId: null };

export function notebookOf(settings: SettingsStore, phone: string): Notebook {
  const key = `session.account.${phone.replace('+', '')}`;

  function read(): AccountNotes {
    const text = settings.get(key);
    return text === undefined ? NO_NOTES : JSON.parse(text);
  }

  return {
    read,
    write: (changes) => settings.set(key, JSON.stringify({ ...read(), ...changes })),
    erase: () => settings.remove(key),
  };
}

/**
 * A business that has a file here answers for itself: it may not have reached the server yet, and
 * its own sync finds out when a role has changed or gone. The server speaks for the rest.
 */
export function mergeMemberships(notes: AccountNotes, { roles }: RolesReply): Membership[] {
  const here = (notes.memberships ?? []).filter(({ businessId }) =>
    notes.files.includes(businessId),
  );
  const elsewhere = roles.filter((role) => !here.some((own) => own.businessId === role.businessId));
  return [...here, ...elsewhere].sort((a, b) => (a.businessId < b.businessId ? -1 : 1));
}
