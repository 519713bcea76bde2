import { dotted } from '../../text';
import { PAPER, TEMPLATE_STYLES } from '../templates';
import { type Block, fact, GAP, image, NOTHING, padded, row, stack, text } from './blocks';

import type { Address, PrintModel } from '../model/types';

const LOGO_SIZE = 5.5;
const BOX_PADDING = 0.7;

function shopBlock({ shop }: PrintModel, width: number): Block {
  const [address = '', ...numbers] = shop.lines;
  return stack([
    text(shop.name, width, 'shop'),
    text(address, width),
    text(dotted(...numbers), width),
  ]);
}

function titleBlock(model: PrintModel, width: number): Block {
  return stack([text(model.title, width, 'title'), text(model.localTitle, width, 'strong')]);
}

function centredMasthead(model: PrintModel, copy: string, width: number): Block {
  const { logo } = model.shop;
  const middle = width - 2 * (LOGO_SIZE + GAP);
  const third = (width - 2 * BOX_PADDING) / 3;
  const top = row('masthead', [
    [logo ? image(logo, LOGO_SIZE, LOGO_SIZE) : NOTHING, LOGO_SIZE],
    [shopBlock(model, middle), middle],
    [NOTHING, LOGO_SIZE],
  ]);
  const titles = row('titles', [
    [NOTHING, third - 2],
    [titleBlock(model, third + 4), third + 4],
    [text(copy, third - 2, 'faint'), third - 2],
  ]);
  return stack([top, padded('band', titles, 0.3, BOX_PADDING)], GAP);
}

function sideMasthead(model: PrintModel, copy: string, width: number): Block {
  const { logo } = model.shop;
  const isColoured = TEMPLATE_STYLES[model.template].masthead.ground !== PAPER.white;
  const padding = isColoured ? 1.3 : BOX_PADDING;
  const titleWidth = 15;
  const shopWidth = width - 2 * padding - titleWidth - GAP - (logo ? LOGO_SIZE + GAP : 0);
  const cells: [Block, number][] = [
    [shopBlock(model, shopWidth), shopWidth],
    [stack([titleBlock(model, titleWidth), text(copy, titleWidth, 'faint')]), titleWidth],
  ];
  if (logo) cells.unshift([image(logo, LOGO_SIZE, LOGO_SIZE), LOGO_SIZE]);
  return padded(isColoured ? 'banner' : 'underlined', row('masthead', cells), padding, padding);
}

function addressBlock({ heading, name, lines }: Address, width: number): Block {
  return stack([
    text(heading, width, 'caption'),
    text(name, width, 'strong'),
    text(lines.join('\n'), width),
  ]);
}

function particulars({ addresses, facts }: PrintModel, width: number): Block {
  const left = width * 0.5;
  const right = width * 0.43;
  const columns = row('', [
    [
      stack(
        addresses.map((address) => addressBlock(address, left)),
        GAP / 2,
      ),
      left,
    ],
    [stack(facts.map((each) => fact(each, right))), right],
  ]);
  return padded('particulars', columns, BOX_PADDING, BOX_PADDING);
}

/** All that stands above the lines on the first page. */
export function opening(model: PrintModel, copy: string, width: number): Block {
  const masthead = TEMPLATE_STYLES[model.template].centred ? centredMasthead : sideMasthead;
  const declaration = padded('declaration', text(model.declaration, width, 'strong'), 0);
  return stack([declaration, masthead(model, copy, width), particulars(model, width)], GAP);
}

/** What a later page needs so that it can be matched to its bill. */
export function runningHead(model: PrintModel, copy: string, width: number): Block {
  const half = width / 2 - GAP;
  return row('running', [
    [stack([text(model.shop.name, half, 'strong'), text(copy, half, 'faint')]), half],
    [stack([text(model.title, half, 'strong'), text(model.reference, half, 'faint')]), half],
  ]);
}
