import { FIGURE_COLUMNS, type Painter, type Picture, type TextRow } from '@bahi/core/printing';

import type * as SkiaLibrary from '@shopify/react-native-skia';

type Library = Pick<
  typeof SkiaLibrary,
  'Skia' | 'AlphaType' | 'ColorType' | 'FilterMode' | 'FontWeight' | 'MipmapMode' | 'TextAlign'
>;

/** In dots. The printer's own letters are 12 wide and 24 tall. */
const LETTER_WIDTH = 12;
const FONT_SIZES = { plain: 24, bold: 24, large: 32 };

/** Shapes and draws text with the given font files, so a receipt is the same from every phone. */
export function skiaPainter(library: Library, fontFiles: Uint8Array[]): Painter {
  const { Skia, AlphaType, ColorType, FilterMode, FontWeight, MipmapMode, TextAlign } = library;
  const alignments = { left: TextAlign.Left, centre: TextAlign.Center, right: TextAlign.Right };

  const fonts = Skia.TypefaceFontProvider.Make();
  const fontFamilies = fontFiles.map((file, index) => {
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(file));
    if (!typeface) throw new Error('A receipt font could not be read');
    fonts.registerFont(typeface, `Receipt ${index}`);
    return `Receipt ${index}`;
  });

  function typeset(row: Omit<TextRow, 'kind'>, width: number): SkiaLibrary.SkParagraph {
    const paragraph = Skia.ParagraphBuilder.Make(
      { textAlign: alignments[row.align ?? 'left'] },
      fonts,
    )
      .pushStyle({
        color: Skia.Color('black'),
        fontFamilies,
        fontSize: FONT_SIZES[row.weight ?? 'plain'],
        fontStyle: { weight: row.weight ? FontWeight.Bold : FontWeight.Normal },
      })
      .addText(row.text)
      .build();
    paragraph.layout(width);
    return paragraph;
  }

  function paint(
    width: number,
    height: number,
    draw: (canvas: SkiaLibrary.SkCanvas) => void,
  ): Picture {
    const surface = Skia.Surface.Make(width, height);
    if (!surface) throw new Error('Skia could not make a surface');
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('white'));
    draw(canvas);

    const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
    const pixels = canvas.readPixels(0, 0, { width, height, ...format });
    surface.dispose();
    if (!(pixels instanceof Uint8Array)) throw new Error('Skia could not read its pixels');
    return { width, height, pixels };
  }

  return {
    async text(row, dots) {
      const figure = row.figure
        ? typeset({ ...row, text: row.figure, align: 'right' }, dots)
        : null;
      const least = row.align === 'right' ? FIGURE_COLUMNS * LETTER_WIDTH : 0;
      const figureWidth = figure ? Math.max(least, figure.getLongestLine() + LETTER_WIDTH) : 0;
      const words = typeset(row, dots - figureWidth);
      const height = Math.ceil(Math.max(words.getHeight(), figure?.getHeight() ?? 0));

      return paint(dots, height, (canvas) => {
        words.paint(canvas, 0, 0);
        figure?.paint(canvas, 0, height - figure.getHeight());
      });
    },

    async image(uri, dots, tallest) {
      const data = Skia.Data.fromBase64(uri.slice(uri.indexOf(',') + 1));
      const image = Skia.Image.MakeImageFromEncoded(data);
      if (!image) throw new Error('Skia could not decode an image');
      const scale = Math.min(dots / image.width(), tallest / image.height());
      const width = image.width() * scale;
      const height = Math.ceil(image.height() * scale);
      const whole = Skia.XYWHRect(0, 0, image.width(), image.height());
      const place = Skia.XYWHRect((dots - width) / 2, 0, width, height);

      return paint(dots, height, (canvas) =>
        canvas.drawImageRectOptions(
          image,
          whole,
          place,
          FilterMode.Linear,
          MipmapMode.Linear,
          Skia.Paint(),
        ),
      );
    },
  };
}
