import { comparePlans, type BillingPeriod, type PlanId } from './plans.js';

/** One paid term of a store subscription. */
export interface Term {
  plan: PlanId;
  billingPeriod: BillingPeriod;
  subscriptionId: string;
  replacedSubscriptionId: string | null;
  startsAt: Date;
  expiresAt: Date;
  graceExpiresAt: Date | null;
}

export interface Entitlement {
  plan: PlanId;
  billingPeriod: BillingPeriod;
  /** Null when no purchased term provides the plan. */
  startsAt: Date | null;
  planExpiresAt: Date | null;
  scheduledPlan: PlanId | null;
  planReviewAt: Date | null;
}

function getAccessEnd({ expiresAt, graceExpiresAt }: Term): Date {
  return graceExpiresAt && graceExpiresAt > expiresAt ? graceExpiresAt : expiresAt;
}

function isSuccessor(candidate: Term, term: Term): boolean {
  const subscriptionIds = [candidate.subscriptionId, candidate.replacedSubscriptionId];
  return subscriptionIds.includes(term.subscriptionId) && candidate.startsAt > term.startsAt;
}

/** A term ends early when its successor starts, as the stores do on an upgrade. */
function findBestTerm(terms: Term[], instant: Date): Term | undefined {
  const startedTerms = terms.filter((term) => term.startsAt <= instant);
  return startedTerms
    .filter((term) => instant < getAccessEnd(term))
    .filter((term) => !startedTerms.some((candidate) => isSuccessor(candidate, term)))
    .sort((a, b) => comparePlans(b.plan, a.plan) || b.expiresAt.getTime() - a.expiresAt.getTime())
    .at(0);
}

function findNextBoundary(terms: Term[], now: Date): Date | null {
  const boundaries = terms
    .flatMap((term) => [term.startsAt, term.expiresAt, getAccessEnd(term)])
    .filter((boundary) => boundary > now)
    .sort((a, b) => a.getTime() - b.getTime());
  return boundaries[0] ?? null;
}

/**
 * The plan in effect is the highest of `grantedPlan` and the terms that cover `now`. An upgrade
 * therefore applies at once, and a downgrade when the higher term ends, in any order of arrival.
 */
export function resolveEntitlement(terms: Term[], grantedPlan: PlanId, now: Date): Entitlement {
  const planReviewAt = findNextBoundary(terms, now);
  const term = findBestTerm(terms, now);

  if (!term || comparePlans(term.plan, grantedPlan) < 0) {
    return {
      plan: grantedPlan,
      billingPeriod: 'monthly',
      startsAt: null,
      planExpiresAt: null,
      scheduledPlan: null,
      planReviewAt,
    };
  }

  const planExpiresAt = term.expiresAt > now ? term.expiresAt : getAccessEnd(term);
  const nextPlan = findBestTerm(terms, planExpiresAt)?.plan;
  return {
    plan: term.plan,
    billingPeriod: term.billingPeriod,
    startsAt: term.startsAt,
    planExpiresAt,
    scheduledPlan: nextPlan && nextPlan !== term.plan ? nextPlan : null,
    planReviewAt,
  };
}
