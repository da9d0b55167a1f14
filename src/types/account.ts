import type { components } from '@/api/schema';

type Schemas = components['schemas'];

/** Times are ISO 8601 strings, as the server sends them. */
export type Account = Schemas['Account'];
export type Balance = Schemas['Balance'];
export type PlanId = Schemas['PlanId'];
export type BillingPeriod = Schemas['BillingPeriod'];
export type Plan = Schemas['Plan'];
export type PlanList = Schemas['PlanList'];
export type Purchase = Schemas['Purchase'];
export type DailyUsage = Schemas['DailyUsage'];
export type DeviceToken = Schemas['Device'];
