export interface PickedContact {
  name: string;
  phones: string[];
}

export interface Contacts {
  /** Lets the person choose one of the phone's contacts. Null if they backed out. */
  pick(): Promise<PickedContact | null>;
}

export interface ContactServices {
  contacts: Contacts;
}
