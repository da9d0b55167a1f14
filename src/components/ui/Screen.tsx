import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/theme/metrics';

import { IconButton } from './IconButton';
import { Text } from './Text';

const KEYBOARD_CLEARANCE = 80;

/** The root of a screen: the canvas, clear of the status bar and side cut-outs. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-canvas"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {children}
    </View>
  );
}

/** Centres content, at most 720 wide, with the gutter on both sides. */
export function ContentColumn({ className, ...props }: ViewProps): ReactElement {
  return <View className={clsx('w-full max-w-content self-center px-4', className)} {...props} />;
}

interface ScreenScrollProps extends ViewProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** A scrolling ContentColumn that stays clear of the keyboard and the home indicator. */
export function ScreenScroll({ ref, className, ...props }: ScreenScrollProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom + GUTTER }}
    >
      <ContentColumn className={clsx('grow', className)} {...props} />
    </KeyboardAwareScrollView>
  );
}

interface HeaderProps {
  title: string;
  trailing?: ReactNode;
}

/** The large title of a tab. */
export function TabHeader({ title, trailing }: HeaderProps): ReactElement {
  return (
    // With large text the action moves to a second line, so that a long title is not split mid-word.
    <ContentColumn className="min-h-[60px] flex-row flex-wrap content-center items-center gap-x-3 py-2">
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.4} className="shrink grow">
        {title}
      </Text>
      {trailing}
    </ContentColumn>
  );
}

/** The bar of a pushed screen, with its back button. */
export function StackHeader({
  title,
  subtitle,
  trailing,
}: HeaderProps & { subtitle?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="min-h-[56px] flex-row items-center gap-1 border-b border-border px-2 py-1">
      <IconButton icon="arrow-back" label={t('back')} onPress={() => navigation.goBack()} />
      <View className="flex-1">
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className="text-center"
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            tone="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            className="text-center"
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View className="min-w-11 flex-row">{trailing}</View>
    </View>
  );
}
