import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasLargeText } from '@/hooks/useHasLargeText';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={hasLargeText ? t('search') : label}
      icon="search"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="close"
            iconSize={18}
            tone="secondary"
            label={t('clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
