import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrow } from '@/hooks/useIsNarrow';

import { OllamaStatus } from './OllamaStatus';
import type { OllamaForm } from './useOllamaForm';

interface OllamaFieldsProps {
  form: OllamaForm;
  hasSavedToken: boolean;
}

export function OllamaFields({ form, hasSavedToken }: OllamaFieldsProps): ReactElement {
  const { t } = useTranslation('connections');
  const { translateFailure } = useFormatters();
  const isNarrow = useIsNarrow();
  const { failure, isTesting } = form;
  const urlError = failure?.code === 'ollama_url_invalid' ? translateFailure(failure) : undefined;
  const tokenError =
    failure?.code === 'ollama_token_invalid' ? translateFailure(failure) : undefined;
  const hasFieldError = Boolean(urlError ?? tokenError);
  const hasStatus = !isTesting && (failure ? !hasFieldError : form.url === form.savedUrl);
  const inputProps = {
    autoCapitalize: 'none',
    autoComplete: 'off',
    autoCorrect: false,
    returnKeyType: 'go',
    readOnly: isTesting,
    onSubmitEditing: form.testServer,
  } as const;

  return (
    <>
      <View className={isNarrow ? 'gap-2' : 'flex-row items-start gap-2'}>
        <TextField
          {...inputProps}
          isLabelHidden
          label={t('ollama.urlLabel')}
          placeholder="192.168.1.20:11434"
          inputMode="url"
          value={form.url}
          error={urlError}
          onChangeText={form.changeUrl}
          className={isNarrow ? undefined : 'flex-1'}
        />
        <Button
          variant="tinted"
          label={t('ollama.test')}
          accessibilityLabel={t('ollama.testLabel')}
          isLoading={isTesting}
          onPress={form.testServer}
        />
      </View>
      {form.token !== null && (
        <TextField
          {...inputProps}
          secureTextEntry
          icon="key"
          label={t('ollama.tokenLabel')}
          hint={t(hasSavedToken ? 'ollama.savedTokenHint' : 'ollama.tokenHint')}
          value={form.token}
          error={tokenError}
          onChangeText={form.changeToken}
        />
      )}
      {hasStatus && <OllamaStatus testFailure={failure} />}
    </>
  );
}
