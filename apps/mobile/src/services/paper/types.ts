import type { LocalFile } from '../files/types';
import type { Painter, Printable, PrinterDevice, PrinterPort } from '@bahi/core/printing';
import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface Pdfs {
  /** The name must have been through `safeFileName`. */
  make(name: string, printable: Printable): Promise<LocalFile>;
  /** Opens the system's print dialog. */
  print(file: LocalFile): Promise<void>;
}

/** A network printer is not searched for: its address is typed in. */
export type FindableLink = Exclude<PrinterDevice['link'], 'network'>;

/** Thermal printers. */
export interface Printers {
  /** The ways in which this phone can reach one. */
  links: PrinterDevice['link'][];
  find(link: FindableLink): Promise<PrinterDevice[]>;
  /** Opens the system's settings, where a Bluetooth Classic printer is paired. */
  openPairing(): Promise<void>;
  port(device: PrinterDevice): PrinterPort;
}

export interface PaperServices {
  pdfs: Pdfs;
  printers: Printers;
  painter: Painter;
  /** A PNG of a view, in base64. */
  snapshot(view: RefObject<View | null>): Promise<string>;
}
