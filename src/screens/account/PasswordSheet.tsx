import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { FailureBanner } from '@/components/forms/FailureBanner';
import { PasswordField } from '@/components/forms/PasswordField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
} from '@/services/account/credentialSchemas';

const formSchema = z.object({ password: newPasswordSchema });

function PasswordForm({ onSaved }: { onSaved: () => void }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { account } = useServices();
  const showToast = useToast();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { password: '' },
  });
  const save = useAsyncAction(async (password: string) => {
    await account.setPassword(password);
    onSaved();
    showToast({ text: t('profile.passwordSaved') });
  });
  const submitPassword = handleSubmit(({ password }) => save.runAction(password));
  const rule = t('profile.newPasswordRule', {
    minLength: MIN_PASSWORD_LENGTH,
    maxLength: MAX_PASSWORD_LENGTH,
  });

  return (
    <View className="gap-3">
      <Text tone="secondary">{t('profile.passwordNote')}</Text>
      <PasswordField
        control={control}
        name="password"
        label={t('profile.newPassword')}
        hint={rule}
        invalidText={rule}
        autoComplete="new-password"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submitPassword()}
      />
      <FailureBanner failure={save.failure} />
      <Button
        label={t('common:save')}
        isLoading={save.isPending}
        onPress={() => submitPassword()}
      />
    </View>
  );
}

interface PasswordSheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
}

export function PasswordSheet(props: PasswordSheetProps): ReactElement {
  return (
    <Sheet {...props}>
      <PasswordForm onSaved={props.onClose} />
    </Sheet>
  );
}
