import { createRouter } from '../http/router.js';
import { CURRENCY, getPriceMinor, getProductId, PLAN_IDS, PLANS, TOKEN_PACK } from './plans.js';
import { listPlansRoute } from './routes.js';

const plans = PLAN_IDS.map((id) => ({
  id,
  ...PLANS[id],
  annualPriceMinor: getPriceMinor(id, 'annual'),
  productIds:
    id === 'free'
      ? null
      : { monthly: getProductId(id, 'monthly'), annual: getProductId(id, 'annual') },
}));

export const plansRouter = createRouter().openapi(listPlansRoute, (c) => {
  const { config, mailer, smppClient, storeVerifiers } = c.var.context;
  const freeQuota = {
    dailyRequestCount: config.FREE_DAILY_REQUEST_LIMIT,
    dailyImageCount: config.FREE_DAILY_IMAGE_LIMIT,
  };
  const features = {
    magicLink: mailer !== undefined,
    hostedModels: config.HOSTED_BASE_URL !== undefined,
    freeModels: config.OPENROUTER_API_KEY !== undefined,
    appStore: storeVerifiers.app_store !== undefined,
    googlePlay: storeVerifiers.google_play !== undefined,
    sms: smppClient !== undefined,
  };
  return c.json({ currency: CURRENCY, plans, tokenPack: TOKEN_PACK, freeQuota, features }, 200);
});
