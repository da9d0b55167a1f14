import type { Account } from '../../account/schemas.js';
import { getPriceMinor, PLAN_IDS, PLANS, type PlanId } from '../../plans/plans.js';
import type { DailyUsage } from '../../usage/schemas.js';
import { Banner } from '../components/banner.js';
import { TabPage } from '../components/tab-page.js';
import { UsageChart } from '../components/usage-chart.js';
import { formatCount, formatDate, formatListPrice, PLAN_NAMES } from '../format.js';

function formatTerm({ planExpiresAt, scheduledPlan }: Account): string {
  if (!planExpiresAt) return '';
  const date = formatDate(planExpiresAt);
  return scheduledPlan
    ? `Changes to ${PLAN_NAMES[scheduledPlan]} on ${date}`
    : `Paid until ${date}`;
}

function Allowance({ account }: { account: Account }) {
  const { allowanceTokens, allowanceUsedTokens } = account;
  return (
    <div class="grow stack">
      <div class="row">
        <h2>{PLAN_NAMES[account.plan]}</h2>
        <small>Resets {formatDate(account.periodEnd)}</small>
      </div>
      <p class="secondary">
        <span class="figure">{formatCount(account.remainingTokens - account.prepaidTokens)}</span>{' '}
        tokens left
      </p>
      <progress aria-label="Allowance used" max={allowanceTokens} value={allowanceUsedTokens} />
      <div class="row">
        <small>
          {formatCount(allowanceUsedTokens)} of {formatCount(allowanceTokens)} used
        </small>
        <small>{formatTerm(account)}</small>
      </div>
    </div>
  );
}

function FreePlanSummary() {
  return (
    <div class="grow">
      <h2>Free</h2>
      <small>No card, and it never expires.</small>
    </div>
  );
}

function PlanRow({ plan, isCurrent }: { plan: PlanId; isCurrent: boolean }) {
  const isFree = plan === 'free';
  return (
    <li>
      <div class="grow">
        <strong>{PLAN_NAMES[plan]}</strong>
        {isCurrent && <span class="tag">Current</span>}
        <small>
          {isFree
            ? 'On-device models, free models and images'
            : `${formatCount(PLANS[plan].allowanceTokens)} tokens a month`}
        </small>
      </div>
      {!isFree && (
        <div class="amount">
          <strong>{formatListPrice(getPriceMinor(plan, 'monthly'))}/mo</strong>
          <small>{formatListPrice(getPriceMinor(plan, 'annual'))}/yr</small>
        </div>
      )}
    </li>
  );
}

export function PlanPage({ account, days }: { account: Account; days: DailyUsage[] }) {
  const isFree = account.plan === 'free';
  return (
    <TabPage tab="plan" isFreePlan={isFree}>
      <ul class="card list">
        <li>{isFree ? <FreePlanSummary /> : <Allowance account={account} />}</li>
        {(!isFree || account.prepaidTokens > 0) && (
          <li>
            <div>
              <strong>{formatCount(account.prepaidTokens)} prepaid tokens</strong>
              <small>Used after a paid plan’s allowance. They never expire.</small>
            </div>
          </li>
        )}
      </ul>
      <h2 class="section-label">Last {days.length} days</h2>
      <UsageChart days={days} />
      <h2 class="section-label">Plans</h2>
      <ul class="card list">
        {PLAN_IDS.map((plan) => (
          <PlanRow plan={plan} isCurrent={plan === account.plan} />
        ))}
      </ul>
      <Banner>To change your plan or buy tokens, open the Plan tab in the Satchel app.</Banner>
    </TabPage>
  );
}
