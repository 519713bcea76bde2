/** A QR code or a barcode as rows of modules, `1` dark and `0` light, with its blank border. */
export type Modules = string[];

const QR_BORDER = 4;
const BARCODE_BORDER = 11;

export function modulesAcross(modules: Modules): number {
  return modules[0]?.length ?? 0;
}

/** The dark modules as an SVG path, one unit to a module. */
export function modulesPath(modules: Modules): string {
  const bars = modules.flatMap((row, y) =>
    [...row.matchAll(/1+/g)].map((run) => `M${run.index} ${y}h${run[0].length}v1H${run.index}z`),
  );
  return bars.join('');
}

export async function qrModules(text: string): Promise<Modules> {
  const { default: qrcode } = await import('qrcode');
  const { size, data } = qrcode.create(text).modules;
  const side = '0'.repeat(QR_BORDER);
  const blankRows = Array.from({ length: QR_BORDER }, () => side + '0'.repeat(size) + side);
  const rows = Array.from(
    { length: size },
    (_, row) => side + data.slice(row * size, (row + 1) * size).join('') + side,
  );
  return [...blankRows, ...rows, ...blankRows];
}

/** The last digit of an EAN or UPC code, from the digits before it. */
export function checkDigit(digits: string): number {
  const weighted = [...digits].reverse().map((digit, index) => Number(digit) * (index % 2 ? 1 : 3));
  return (10 - (weighted.reduce((sum, part) => sum + part, 0) % 10)) % 10;
}

const RETAIL_FORMATS: Record<number, string> = { 8: 'EAN8', 12: 'UPC', 13: 'EAN13' };

function barcodeFormat(code: string): string {
  const isRetail = /^\d+$/.test(code) && code.endsWith(String(checkDigit(code.slice(0, -1))));
  return (isRetail && RETAIL_FORMATS[code.length]) || 'CODE128';
}

/** One row of bars. The code must be printable ASCII. */
export async function barcodeModules(code: string): Promise<Modules> {
  const { default: drawBarcode } = await import('jsbarcode');
  const drawing: { encodings: { data: string }[] } = { encodings: [] };
  drawBarcode(drawing, code, { format: barcodeFormat(code), flat: true });
  const side = '0'.repeat(BARCODE_BORDER);
  return [side + drawing.encodings.map(({ data }) => data).join('') + side];
}
