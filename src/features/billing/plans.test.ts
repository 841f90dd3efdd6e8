import { TEST_PLANS } from '../../../dev/fakeBilling';
import { getYearlySaving } from './plans';

const { month, year } = TEST_PLANS;

test('the yearly saving is rounded down, so it is never overstated', () => {
  const plan = { ...year, priceAmount: 19.8 };
  expect(getYearlySaving(plan, [month, plan])).toBe(0.44);
});

test('a yearly plan that costs more than twelve months claims no saving', () => {
  const plan = { ...year, priceAmount: 40 };
  expect(getYearlySaving(plan, [month, plan])).toBe(0);
});

test('a yearly plan with no monthly plan to compare claims no saving', () => {
  expect(getYearlySaving(year, [year])).toBe(0);
});

test('a saving of a whole percent is not rounded down further', () => {
  const plan = { ...year, priceAmount: 48 };
  expect(getYearlySaving(plan, [{ ...month, priceAmount: 5 }, plan])).toBe(0.2);
});
