/** Shows what a phone would have handed to another app, as a link that opens it. */
export function showHandedOver(what: string, url: string): void {
  const link = document.createElement('a');
  link.textContent = what;
  link.href = url;
  link.target = '_blank';
  link.dataset.handedOver = '';
  link.style.cssText =
    'position:fixed;inset:auto 12px 96px;padding:12px;border-radius:8px;background:#222;color:#fff;font:13px monospace;white-space:pre-wrap';
  document.body.append(link);
  setTimeout(() => link.remove(), 8000);
}
