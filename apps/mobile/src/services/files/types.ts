/** A file on the device, ready to be shared or printed. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface PickedFile {
  name: string;
  /** In bytes, so that a file past the limit can be refused unread. */
  size: number;
  read(): Promise<Uint8Array>;
}

export interface Files {
  /** Lets the person choose a file. Null if they backed out. */
  pick(): Promise<PickedFile | null>;
  /** Writes into the cache. The name must have been through `safeFileName`. */
  write(name: string, mimeType: string, content: Uint8Array | string): Promise<LocalFile>;
}

export interface Sharing {
  shareFile(file: LocalFile): Promise<void>;
  /** Opens a WhatsApp chat with the text typed in, or the share sheet on a phone without WhatsApp. */
  sendMessage(message: { phone: string; text: string }): Promise<void>;
}

export interface FileServices {
  files: Files;
  sharing: Sharing;
}
