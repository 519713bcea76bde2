/** Saves a file to the person's downloads. The name must have been through `safeFileName`. */
export function download(name: string, mimeType: string, content: Uint8Array | string): void {
  const href = URL.createObjectURL(new Blob([content.slice()], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
