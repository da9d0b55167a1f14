import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface DialogProps {
  isOpen: boolean;
  title: string;
  message?: string;
  /** The dialog stays open until its owner sets `isOpen` to false. */
  action: Pick<ButtonProps, 'label' | 'onPress' | 'variant' | 'isLoading' | 'isDisabled'>;
  cancelLabel?: string;
  onClose: () => void;
  children?: ReactNode;
}

/** A modal prompt with Cancel and one action. */
export function Dialog({
  isOpen,
  title,
  message,
  action,
  cancelLabel,
  onClose,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Overlay isOpen={isOpen} label={title} placement="center" onClose={onClose}>
      <View
        onAccessibilityEscape={onClose}
        className="max-h-[85%] w-[88%] max-w-[400px] overflow-hidden rounded-sheet border border-border bg-surface"
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 p-5">
          <View className="gap-2">
            <Text role="heading" variant="sheetTitle" maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
            {message ? <Text tone="secondary">{message}</Text> : null}
          </View>
          {children}
          <View className="flex-row flex-wrap-reverse gap-2">
            <Button
              variant="outline"
              label={cancelLabel ?? t('cancel')}
              onPress={onClose}
              className="max-w-full grow"
            />
            <Button {...action} className="max-w-full grow" />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}
