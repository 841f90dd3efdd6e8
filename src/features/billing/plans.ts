import type { Plan } from '@/shared/services/billingService';

/** The fraction that a yearly `plan` saves over 12 monthly payments, rounded down to a percent. */
export function getYearlySaving(plan: Plan, plans: Plan[]): number {
  const monthlyPlan = plans.find(({ period }) => period === 'month');
  if (plan.period !== 'year' || !monthlyPlan?.priceAmount) return 0;
  // In whole cents, since a floating-point 20% can fall just below 20 and round down to 19.
  const fullCents = 12 * Math.round(100 * monthlyPlan.priceAmount);
  const savedCents = fullCents - Math.round(100 * plan.priceAmount);
  return Math.max(0, Math.floor((100 * savedCents) / fullCents) / 100);
}

export function sortYearlyFirst(plans: Plan[]): Plan[] {
  return [...plans].sort((a, b) => Number(b.period === 'year') - Number(a.period === 'year'));
}
