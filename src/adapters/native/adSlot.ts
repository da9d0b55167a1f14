import { PROMOTIONS, type AdSlot } from '../AdSlot';

const MS_PER_DAY = 86_400_000;

/** Shows one of Satchel's own promotions, a different one each day. It makes no request. */
export function createPromotionAdSlot(): AdSlot {
  return {
    async loadAd() {
      const promotion = PROMOTIONS[Math.floor(Date.now() / MS_PER_DAY) % PROMOTIONS.length];
      return promotion ? { type: 'promotion', promotion } : null;
    },
  };
}
