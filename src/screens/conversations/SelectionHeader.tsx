import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ContentColumn } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

interface SelectionHeaderProps {
  count: number;
  onCancel: () => void;
  onDelete: () => void;
}

export function SelectionHeader({ count, onCancel, onDelete }: SelectionHeaderProps): ReactElement {
  const { t } = useTranslation(['conversations', 'common']);
  return (
    <ContentColumn className="min-h-[60px] flex-row items-center gap-2 py-2">
      <IconButton icon="close" variant="inset" label={t('endSelection')} onPress={onCancel} />
      <Text
        role="heading"
        aria-live="polite"
        variant="heading"
        maxFontSizeMultiplier={1.4}
        className="flex-1"
      >
        {t('selectedCount', { count })}
      </Text>
      <Button
        label={t('common:delete')}
        icon="delete-outline"
        variant="destructiveTinted"
        size="small"
        isDisabled={count === 0}
        onPress={onDelete}
      />
    </ContentColumn>
  );
}
