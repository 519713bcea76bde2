export interface PickedContact {
  name: string;
  phones: string[];
}

export interface Contacts {
  /** Lets the person choose one of the phone's contacts. Null if they backed out. */
  pick(): Promise<PickedContact | null>;
  /** Opens the dialler with the number typed in. */
  call(phone: string): Promise<unknown>;
}

export interface ContactServices {
  contacts: Contacts;
}
