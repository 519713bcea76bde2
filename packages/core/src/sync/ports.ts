/** Small values that belong to the device, such as settings and the sync cursor. */
export interface SettingsStore {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
}

/**
 * What is kept here never reaches another device, not even through a backup. Keys hold only letters,
 * digits, `.`, `-` and `_`, and values stay under 2 KB.
 */
export interface SecretStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface Network {
  /** Calls the listener whenever the device gets a connection back. Returns how to stop. */
  onReconnect(listener: () => void): () => void;
}
