import type { Day } from '../dates';
import type { Paise } from '../money';

interface Dated {
  date: Day;
  amount: Paise;
}

export interface Pair<Line, Posting> {
  line: Line;
  posting: Posting;
  /** Neither of the two could have gone with any other. */
  sure: boolean;
}

export const MATCH_WITHIN_DAYS = 3;

/** From a line's day to a posting's, nearest first. Money is mostly booked before the bank shows it. */
const OFFSETS = [0, -1, 1, -2, 2, -3, 3];

const MS_PER_DAY = 24 * 60 * 60 * 1000;

function slotOf({ date, amount }: Dated, offset = 0): string {
  return `${amount} ${Date.parse(date) / MS_PER_DAY + offset}`;
}

function bySlot<Row extends Dated>(rows: readonly Row[]): Map<string, Row[]> {
  const slots = new Map<string, Row[]>();
  for (const row of rows) {
    const slot = slotOf(row);
    const sharing = slots.get(slot);
    if (sharing) sharing.push(row);
    else slots.set(slot, [row]);
  }
  return slots;
}

function countNear(slots: Map<string, unknown[]>, row: Dated): number {
  return OFFSETS.reduce(
    (count, offset) => count + (slots.get(slotOf(row, offset))?.length ?? 0),
    0,
  );
}

/**
 * Pairs lines with postings of the same amount, using each once. All the pairs of one day are made
 * before any that are a day apart, so no line takes a posting that another is nearer to.
 */
export function pairUp<Line extends Dated, Posting extends Dated>(
  lines: readonly Line[],
  postings: readonly Posting[],
): Pair<Line, Posting>[] {
  const lineSlots = bySlot(lines);
  const postingSlots = bySlot(postings);
  const used = new Map<string, number>();
  const waiting = new Set(lines);
  const pairs: Pair<Line, Posting>[] = [];

  for (const offset of OFFSETS) {
    for (const line of waiting) {
      const slot = slotOf(line, offset);
      const next = used.get(slot) ?? 0;
      const posting = postingSlots.get(slot)?.[next];
      if (!posting) continue;

      used.set(slot, next + 1);
      waiting.delete(line);
      const sure = countNear(postingSlots, line) === 1 && countNear(lineSlots, posting) === 1;
      pairs.push({ line, posting, sure });
    }
  }
  return pairs;
}
