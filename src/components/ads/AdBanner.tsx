import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Ad } from '@/adapters/AdSlot';
import { ContentColumn } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/useAccount';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useReportError } from '@/hooks/useReportError';
import { useServices } from '@/hooks/useServices';
import { hasPaidPlan } from '@/services/account/balance';
import { toFailure } from '@/types/SatchelError';

import { AdCard } from './AdCard';

function LoadedAd(): ReactElement | null {
  const { t } = useTranslation('plan');
  const { adSlot, device, serverUrl } = useServices().adapters;
  const openTab = useOpenTab();
  const reportError = useReportError();
  const [ad, setAd] = useState<Ad | null>(null);

  useEffect(() => {
    // An ad that fails to load leaves its space to the list.
    adSlot.loadAd().then(setAd, toFailure);
  }, [adSlot]);

  // Promotions advertise plans, which a build without a server does not have.
  if (!ad || (ad.type === 'promotion' && serverUrl === null)) return null;
  const cardProps =
    ad.type === 'promotion'
      ? {
          title: t(`ads.${ad.promotion}.title`),
          description: t(`ads.${ad.promotion}.description`),
          onPress: () => openTab('Plan'),
        }
      : {
          title: ad.title,
          description: ad.description,
          onPress: () => device.openUrl(ad.url).catch(reportError),
        };

  return (
    <ContentColumn role="complementary" aria-label={t('ads.label')} className="pb-3 pt-2">
      <AdCard {...cardProps} />
    </ContentColumn>
  );
}

/** Shows an ad on the free plan, except during voice and while any reply streams. Includes its gutter. */
export function AdBanner(): ReactElement | null {
  const { chat, voice } = useServices();
  const isPaid = hasPaidPlan(useAccount());
  const isStreaming = useStore(chat.store, (state) => Object.keys(state.activeReplies).length > 0);
  const isVoiceOpen = useStore(voice.store, (state) => state.conversationId !== null);
  return isPaid || isStreaming || isVoiceOpen ? null : <LoadedAd />;
}
