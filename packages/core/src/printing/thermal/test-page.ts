import { qrModules } from '../codes';
import { ROLLS, type RollSize } from '../paper';

import type { ReceiptRow } from './rows';
import type { Labels } from '../../text';

type TestPageLabels = Labels<
  'common.appName' | 'printing.printer.test' | 'printing.printer.testHint'
>;

/** A greeting in each of the nine Indian scripts. */
const GREETINGS = 'नमस्ते নমস্কার ਸਤਿ ਸ੍ਰੀ ਅਕਾਲ નમસ્તે ନମସ୍କାର வணக்கம் నమస్కారం ನಮಸ್ಕಾರ നമസ്കാരം';

/** Shows whether the paper width is set right, and whether the printer takes pictures. */
export async function testPageRows(paper: RollSize, t: TestPageLabels): Promise<ReceiptRow[]> {
  return [
    { kind: 'text', text: t('common.appName'), align: 'centre', weight: 'large' },
    { kind: 'text', text: t('printing.printer.test'), figure: paper },
    { kind: 'text', text: t('printing.printer.testHint') },
    { kind: 'text', text: ''.padEnd(ROLLS[paper].columns, '1234567890') },
    { kind: 'rule', character: '-' },
    { kind: 'text', text: GREETINGS, align: 'centre' },
    { kind: 'qr', modules: await qrModules(t('common.appName')) },
  ];
}
