import { expect, test } from 'vitest';

import { column, foldRow } from '.';

test('a folded row keeps a rate of 0% and drops an amount of nothing', () => {
  const columns = [column('Rate', 'percent', 'detail'), column('Tax', 'money', 'detail')];

  expect(foldRow(columns, [0, 0]).details).toEqual(['Rate: 0%']);
});

test("a folded row's unit follows its last quantity", () => {
  const columns = [
    column('Unit', 'text', 'unit'),
    column('In', 'quantity', 'detail'),
    column('Closing', 'quantity', 'figure'),
  ];

  expect(foldRow(columns, ['bags', 1000, 3000])).toMatchObject({
    details: ['In: 1'],
    figures: [{ text: '3 bags' }],
  });
});
