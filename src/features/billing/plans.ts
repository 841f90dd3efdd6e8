import type { Plan } from '@/shared/services/billingService';

/** The fraction that a yearly `plan` saves over 12 monthly payments, rounded down to a percent. */
export function getYearlySaving(plan: Plan, plans: Plan[]): number {
  const monthlyPlan = plans.find(({ period }) => period === 'month');
  if (plan.period !== 'year' || !monthlyPlan?.priceAmount) return 0;
  const saving = 1 - plan.priceAmount / (12 * monthlyPlan.priceAmount);
  return Math.max(0, Math.floor(saving * 100) / 100);
}

export function sortYearlyFirst(plans: Plan[]): Plan[] {
  return [...plans].sort((a, b) => Number(b.period === 'year') - Number(a.period === 'year'));
}
