import type { GenericAbortSignal } from 'axios';

// Hermes, browsers and Node all have these, but core is compiled without any one's typings.
declare const setTimeout: (work: () => void, milliseconds: number) => unknown;
declare const clearTimeout: (timer: unknown) => void;
declare const atob: (base64: string) => string;
declare const btoa: (binary: string) => string;
declare const AbortController: new () => Aborter;

interface Aborter {
  signal: GenericAbortSignal;
  abort(): void;
}

export function createAborter(): Aborter {
  return new AbortController();
}

/** Returns how to call it off. */
export function runAfter(milliseconds: number, work: () => void): () => void {
  const timer = setTimeout(work, milliseconds);
  return () => clearTimeout(timer);
}

export function bytesOfBase64(base64: string): ArrayBuffer {
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)).buffer;
}

export function base64OfBytes(bytes: ArrayBuffer): string {
  return btoa(Array.from(new Uint8Array(bytes), (byte) => String.fromCharCode(byte)).join(''));
}
