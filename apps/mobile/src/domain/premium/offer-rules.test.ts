import { yearlySaving } from './offer-rules';

const offers = (amounts) => Object.entries(amounts).map(([plan, amount]) => ({ plan, amount }));

test('Yearly’s saving comes from the store’s own prices, in any currency', () => {
  expect(yearlySaving(offers({ monthly: 5, yearly: 45 }))).toBe(0.25);
  expect(yearlySaving(offers({ monthly: 79_000, yearly: 474_000 }))).toBe(0.5);
});

test.each([
  { monthly: 4.99, yearly: 59.88 },
  { monthly: 4.99, yearly: 69.99 },
  { monthly: 0, yearly: 34.99 },
  { yearly: 34.99 },
])('no saving is claimed for %j', (amounts) => {
  expect(yearlySaving(offers(amounts))).toBeNull();
});
