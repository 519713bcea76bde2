export interface Biometrics {
  /** The phone has a fingerprint or face set up. */
  isAvailable(): Promise<boolean>;
  /** Shows the system's prompt, and resolves to whether the person passed it. */
  verify(labels: { prompt: string; cancel: string }): Promise<boolean>;
}

export interface AccountServices {
  /** The phone's languages, most preferred first, such as `hi-IN`. */
  preferredLanguages(): string[];
  /** A photo from the gallery as a small data URI. Null if the person backed out. */
  pickPicture(): Promise<string | null>;
  biometrics: Biometrics;
  hideInTaskSwitcher(hidden: boolean): Promise<void>;
  /** Opens the app's page in the phone's settings, where a refused permission can be given. */
  openSystemSettings(): Promise<void>;
  /** Milliseconds on a clock that nobody can set. */
  uptime(): number;
  randomBytes(count: number): Uint8Array;
}
