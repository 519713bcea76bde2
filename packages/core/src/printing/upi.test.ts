import { expect, test } from 'vitest';

import { upiLink } from './upi';

const shop = { upiId: 'demo@examplebank', payee: 'Demo Kirana' };

test('a link keeps the @ and writes spaces as %20', () => {
  expect(upiLink({ ...shop, amount: 123_600, note: 'INV-0042' })).toBe(
    'upi://pay?pa=demo@examplebank&pn=Demo%20Kirana&am=1236.00&cu=INR&tn=INV-0042',
  );
});

test('an amount above one lakh is left for the payer to type', () => {
  expect(upiLink({ ...shop, amount: 10_000_000 })).toContain('am=100000.00');
  expect(upiLink({ ...shop, amount: 10_000_001 })).not.toContain('am=');
});

test("a shop's name cannot add a field", () => {
  const link = new URL(upiLink({ ...shop, payee: 'A&pa=other@bank' }));

  expect(link.searchParams.getAll('pa')).toEqual(['demo@examplebank']);
  expect(link.searchParams.get('pn')).toBe('A&pa=other@bank');
});

test('a name in an Indian script is spelt in English letters', () => {
  expect(upiLink({ ...shop, payee: 'गीता किराना 🙏' })).toContain('&pn=gita%20kirana&');
});
