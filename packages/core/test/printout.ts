// Reads ESC/POS bytes as a printer would, and refuses any command that it does not know.

interface Band {
  width: number;
  height: number;
  bytes: Uint8Array;
}

interface Line {
  text: string;
  align: number;
  mode: number;
}

const COMMAND_LENGTHS: Record<string, number> = {
  '\x1b@': 2,
  '\x1ba': 3,
  '\x1b!': 3,
  '\x1bd': 3,
  '\x1bp': 5,
  '\x1dV': 3,
  '\x1dv': 8,
};

export function readPrintout(bytes: Uint8Array) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const pieces: (Line | Band)[] = [];
  const commands: string[] = [];
  let line: Line = { text: '', align: 0, mode: 0 };
  let at = 0;

  function obey(command: string) {
    const length = COMMAND_LENGTHS[command];
    if (!length) throw new Error(`Unknown command ${JSON.stringify(command)} at byte ${at}`);
    commands.push(command);
    if (command === '\x1ba') line.align = view.getUint8(at + 2);
    if (command === '\x1b!') line.mode = view.getUint8(at + 2);
    if (command !== '\x1dv') return length;

    const width = 8 * view.getUint16(at + 4, true);
    const height = view.getUint16(at + 6, true);
    const size = (width / 8) * height;
    pieces.push({ width, height, bytes: bytes.subarray(at + length, at + length + size) });
    return length + size;
  }

  while (at < bytes.length) {
    const letter = String.fromCharCode(view.getUint8(at));
    if (letter === '\n') {
      pieces.push(line);
      line = { ...line, text: '' };
      at += 1;
    } else if (/[ -~]/.test(letter)) {
      line.text += letter;
      at += 1;
    } else {
      at += obey(letter + String.fromCharCode(view.getUint8(at + 1)));
    }
  }

  const lines = pieces.flatMap((piece) => ('text' in piece ? piece.text : []));
  return {
    pieces,
    lines,
    text: lines.join('\n'),
    bands: pieces.filter((piece) => 'bytes' in piece),
    cut: commands.includes('\x1dV'),
    openedDrawer: commands.includes('\x1bp'),
  };
}

/** Bands one below another, as a grey picture with a byte for each dot. */
export function joinBands(bands: Band[]) {
  const dots = bands.flatMap((band) =>
    [...band.bytes].flatMap((byte) => [...byte.toString(2).padStart(8, '0')]),
  );
  const width = bands[0]?.width ?? 0;
  const greys = Uint8ClampedArray.from(dots, (dot) => (dot === '1' ? 0 : 255));
  return { width, height: dots.length / width, greys };
}

function blankPicture(width: number, height: number) {
  return { width, height, pixels: new Uint8Array(4 * width * height).fill(255) };
}

/** Stands in for Skia where what it draws does not matter. */
export const blankPainter = {
  text: async (_row: unknown, dots: number) => blankPicture(dots, 32),
  image: async (_uri: string, dots: number, height: number) => blankPicture(dots, height),
};
