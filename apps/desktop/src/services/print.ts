const FRAME_ID = 'print-frame';

/** Opens the system's print dialog, which can also save a PDF, on a whole HTML document. */
export function printHtml(html: string): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    srcdoc: html,
    hidden: true,
  });
  frame.sandbox.add('allow-same-origin', 'allow-modals');

  return new Promise((resolve) => {
    frame.onload = () => resolve(frame.contentWindow?.print());
    document.body.append(frame);
  });
}
