export interface AlertPermission {
  granted: boolean;
  /** False once the system will no longer show its prompt. */
  canAskAgain: boolean;
}

export interface AlertText {
  /** What the phone's own settings call this kind of notification. */
  channel: string;
  title: string;
  body: string;
}

/** The one notification that repeats each morning. Its text is fixed when it is scheduled. */
export interface DailyAlert {
  permission(): Promise<AlertPermission>;
  askPermission(channel: AlertText['channel']): Promise<AlertPermission>;
  /** Takes the place of the one scheduled before. */
  schedule(text: AlertText): Promise<void>;
  cancel(): Promise<void>;
  /** Hears of each tap on it, the one that started the app included. Returns how to stop. */
  onOpen(listener: () => void): () => void;
}

export interface AlertServices {
  dailyAlert: DailyAlert;
}
