import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorRole } from '@/theme/colors';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_CLASS_NAME = 'min-h-[56px] flex-row items-center gap-3 px-3.5 py-3';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** The current value of a setting, shown before the chevron. */
  value?: string;
  titleTone?: ColorRole;
  leading?: ReactNode;
  /** Replaces the chevron. It must not be a control when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes the row one choice of a group and shows its check mark. */
  isChecked?: boolean;
  /** `checkbox` for an independent choice. */
  checkRole?: 'radio' | 'checkbox';
}

const CHECK_ICONS = {
  radio: { checked: 'check-circle', unchecked: 'radio-button-unchecked' },
  checkbox: { checked: 'check-box', unchecked: 'check-box-outline-blank' },
} as const;

export function CheckMark({
  isChecked,
  checkRole = 'radio',
}: Pick<ListRowProps, 'isChecked' | 'checkRole'>): ReactElement {
  const { checked, unchecked } = CHECK_ICONS[checkRole];
  return isChecked ? (
    <Icon name={checked} tone="accent" />
  ) : (
    <Icon name={unchecked} tone="outline" />
  );
}

function renderDefaultTrailing({ isChecked, checkRole, onPress }: ListRowProps): ReactNode {
  if (isChecked !== undefined) return <CheckMark isChecked={isChecked} checkRole={checkRole} />;
  return onPress && <Icon name="chevron-right" size={20} />;
}

export function ListRow(props: ListRowProps): ReactElement {
  const {
    title,
    subtitle,
    value,
    titleTone,
    leading,
    trailing,
    onPress,
    isChecked,
    checkRole = 'radio',
  } = props;
  const content = (
    <>
      {leading}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink gap-0.5">
          <Text weight="medium" tone={titleTone}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="secondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text tone="secondary" numberOfLines={1} className="shrink" style={{ fontSize: 14 }}>
            {value}
          </Text>
        ) : null}
      </View>
      {trailing === undefined ? renderDefaultTrailing(props) : trailing}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Touchable
      label={[title, subtitle, value].filter(Boolean).join(', ')}
      role={isChecked === undefined ? 'button' : checkRole}
      aria-checked={isChecked}
      onPress={onPress}
      className={ROW_CLASS_NAME}
    >
      {content}
    </Touchable>
  );
}
