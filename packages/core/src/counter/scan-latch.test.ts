import { expect, test } from 'vitest';

import { createScanLatch } from './scan-latch';
import { testClock } from '../../test/clock';

/** The codes that count, of reports that come so many milliseconds apart. */
function counted(reports, gap) {
  const clock = testClock();
  const isNewShowing = createScanLatch(clock);
  return reports.filter((code) => {
    clock.advance(gap);
    return isNewShowing(code);
  });
}

test('a code held in view for five seconds counts once', () => {
  expect(counted(Array(10).fill('SOAP'), 500)).toEqual(['SOAP']);
});

test('a code taken away and shown again counts again', () => {
  expect(counted(['SOAP', 'SOAP'], 1200)).toEqual(['SOAP', 'SOAP']);
});

test('two codes in view together count once each', () => {
  expect(counted(['SOAP', 'TEA', 'SOAP', 'TEA'], 100)).toEqual(['SOAP', 'TEA']);
});

test('one code read with and without its leading zero counts once', () => {
  expect(counted(['036000291452', '0036000291452'], 100)).toEqual(['036000291452']);
});
