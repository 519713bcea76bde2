import { blankPainter } from '@bahi/core/test/printout';

/** Keeps the bytes of each job. A test can switch it off. */
function recordingPrinter() {
  const printer = {
    jobs: [],
    reachable: true,
    connected: false,
    async connect() {
      if (!printer.reachable || printer.connected) throw new Error('No answer');
      printer.connected = true;
    },
    async write(bytes) {
      if (!printer.connected) throw new Error('Not connected');
      printer.jobs.push(bytes);
    },
    status: async () => 'ready',
    async disconnect() {
      printer.connected = false;
    },
  };
  return printer;
}

export function fakePaperServices() {
  const pdfs = {
    printed: [],
    make: async (name, { html, page }) => ({
      uri: `file:///cache/${name}`,
      name,
      mimeType: 'application/pdf',
      html,
      page,
    }),
    print: async (file) => void pdfs.printed.push(file),
  };

  const printers = {
    /** The one printer in the room, whichever way it is reached. */
    printer: recordingPrinter(),
    /** Set to a Problem, such as Bluetooth being refused, to have everything fail with it. */
    refusal: null,
    links: ['bluetoothClassic', 'bluetoothLe', 'usb', 'network'],
    async find(link) {
      if (printers.refusal) throw printers.refusal;
      return link === 'bluetoothLe' ? [{ link, address: '02:00:00:00:00:01', name: 'MPT-II' }] : [];
    },
    openPairing: async () => {},
    port() {
      if (!printers.refusal) return printers.printer;
      return { ...printers.printer, connect: () => Promise.reject(printers.refusal) };
    },
  };

  return { pdfs, printers, painter: blankPainter, snapshot: async () => 'iVBORw0KGgo=' };
}
