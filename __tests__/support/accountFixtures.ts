import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';

import type { components } from '@/api/schema';
import type { Database } from '@/db/Database';
import { usageEvents } from '@/db/schema/usageEvents';
import type { Account, Plan, PlanId, PlanList } from '@/types/account';
import type { UsageEvent } from '@/types/usage';

const INSERT_BATCH_SIZE = 1000;

function createPaidPlan(id: PlanId, allowanceTokens: number, monthlyPriceMinor: number): Plan {
  const productIds = { monthly: `satchel.${id}.monthly`, annual: `satchel.${id}.annual` };
  const annualPriceMinor = monthlyPriceMinor * 10;
  return { id, allowanceTokens, monthlyPriceMinor, annualPriceMinor, productIds };
}

export const PLAN_LIST: PlanList = {
  currency: 'USD',
  plans: [
    { id: 'free', allowanceTokens: 0, monthlyPriceMinor: 0, annualPriceMinor: 0, productIds: null },
    createPaidPlan('starter', 300_000, 499),
    createPaidPlan('pro', 2_000_000, 1499),
  ],
  tokenPack: { productId: 'satchel.tokens.1m', tokens: 1_000_000, priceMinor: 999 },
  freeQuota: { dailyRequestCount: 50, dailyImageCount: 5 },
  features: {
    magicLink: true,
    hostedModels: true,
    freeModels: true,
    appStore: true,
    googlePlay: true,
    sms: true,
  },
};

export const HOSTED_MODEL: components['schemas']['Model'] = {
  id: 'hosted:satchel-swift',
  source: 'hosted',
  name: 'Satchel Swift',
  capabilities: ['document'],
  access: 'plan',
  contextTokens: 32_768,
  maxOutputTokens: 4096,
  canChat: true,
  mediaEndpoint: null,
  price: null,
};

/** Returns a Starter account by default. `remainingTokens` follows from the other fields. */
export function createTestAccount(overrides: Partial<Account> = {}): Account {
  const plan = overrides.plan ?? 'starter';
  const allowanceTokens = PLAN_LIST.plans.find(({ id }) => id === plan)?.allowanceTokens ?? 0;
  const { allowanceUsedTokens = 0, prepaidTokens = 0 } = overrides;
  return {
    id: randomUUID(),
    email: 'user@example.com',
    hasPassword: true,
    plan,
    billingPeriod: 'monthly',
    planExpiresAt: null,
    periodStart: addDays(Date.now(), -10).toISOString(),
    periodEnd: addDays(Date.now(), 20).toISOString(),
    allowanceTokens,
    allowanceUsedTokens,
    prepaidTokens,
    remainingTokens: allowanceTokens - allowanceUsedTokens + prepaidTokens,
    minimumReplyTokens: 256,
    totalOutputTokens: 0,
    ...overrides,
  };
}

/** Inserts unsynced events of 10 local tokens, with each entry's fields overriding the defaults. */
export async function insertUsageEvents(
  database: Database,
  entries: Partial<UsageEvent>[],
): Promise<void> {
  const events = entries.map((entry) => ({
    id: randomUUID(),
    modelId: 'local:test',
    outputTokens: 10,
    occurredAt: Date.now(),
    ...entry,
  }));
  await database.transaction(async (session) => {
    for (let start = 0; start < events.length; start += INSERT_BATCH_SIZE) {
      await session.insert(usageEvents).values(events.slice(start, start + INSERT_BATCH_SIZE));
    }
  });
}
