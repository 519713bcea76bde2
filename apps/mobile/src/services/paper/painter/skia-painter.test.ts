import { PNG } from 'pngjs';

import { receiptBytes } from '@bahi/core/printing';
import { joinBands, readPrintout } from '@bahi/core/test/printout';

import { openSkiaPainter } from '../../../../test/skia';

let painter;
beforeAll(async () => {
  painter = await openSkiaPainter();
});

/** A row as it comes out of a 58 mm printer, with the first and last columns that have ink. */
async function printed(row) {
  const bytes = await receiptBytes([row], { paper: '58 mm', cut: false }, painter);
  const { width, height, greys } = joinBands(readPrintout(bytes).bands);
  const inked = [...greys].flatMap((grey, dot) => (grey === 0 ? dot % width : []));
  return { height, greys, ink: inked.length, left: Math.min(...inked), right: Math.max(...inked) };
}

// A letter that no font has is drawn as the same box as any other.
test.each(['कख', 'কৰ', 'ਕਖ', 'કખ', 'କଖ', 'கச', 'కఖ', 'ಕಖ', 'കഖ'])(
  'the letters %s each have a shape of their own',
  async ([first, second]) => {
    const one = await printed({ kind: 'text', text: first });
    const other = await printed({ kind: 'text', text: second });

    expect(one.greys).not.toEqual(other.greys);
  },
);

test('letters join into a conjunct, which is narrower than the two apart', async () => {
  const joined = await printed({ kind: 'text', text: 'क्ष' });
  const apart = await printed({ kind: 'text', text: 'कष' });

  expect(joined.right).toBeLessThan(apart.right);
});

test('a Hindi name and its amount share one line, at opposite edges', async () => {
  const line = await printed({ kind: 'text', text: 'चीनी 2 kg', figure: '₹92' });

  expect(line.height).toBeLessThan(40);
  expect(line.left).toBeLessThan(4);
  expect(line.right).toBeGreaterThan(378);
});

test('a long name wraps', async () => {
  const { height } = await printed({ kind: 'text', text: 'துவரம் பருப்பு '.repeat(4) });

  expect(height).toBeGreaterThan(60);
});

test('a logo is fitted in the middle, and its transparent part stays white', async () => {
  const png = new PNG({ width: 2, height: 2 });
  png.data.set([0, 0, 0, 255, 0, 0, 0, 255]);
  const uri = `data:image/png;base64,${PNG.sync.write(png).toString('base64')}`;

  const logo = await printed({ kind: 'image', uri, height: 100 });

  expect(logo).toMatchObject({ height: 100, left: 142, right: 241 });
  expect(logo.ink).toBeLessThan(0.6 * 100 * 100);
});
