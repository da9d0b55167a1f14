import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';

const FACTS = [
  { name: 'storage', icon: 'lock', tone: 'accent' },
  { name: 'billing', icon: 'receipt-long', tone: 'violet' },
  { name: 'free', icon: 'money-off', tone: 'success' },
] as const;

export function KeyFacts(): ReactElement {
  const { t } = useTranslation('connections');
  return (
    <>
      <SectionLabel>{t('openRouter.factsLabel')}</SectionLabel>
      <CardGroup>
        {FACTS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone={tone} size="small" />}
            title={t(`openRouter.facts.${name}.title`)}
            subtitle={t(`openRouter.facts.${name}.description`)}
          />
        ))}
      </CardGroup>
    </>
  );
}
