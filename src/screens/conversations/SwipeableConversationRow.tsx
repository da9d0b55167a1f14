import { clsx } from 'clsx';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { MenuAction } from '@/components/ui/ActionMenu';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

import { ConversationRow, type ConversationRowProps } from './ConversationRow';

const ACTION_WIDTH = 84;

function SwipeButton({ label, icon, isDestructive, onPress }: MenuAction): ReactElement {
  const tone = isDestructive ? 'on-primary' : 'ink';
  return (
    <Touchable
      label={label}
      onPress={onPress}
      className={clsx(
        'flex-1 items-center justify-center gap-0.5',
        isDestructive ? 'bg-destructive' : 'bg-inset',
      )}
    >
      <Icon name={icon} tone={tone} />
      <Text variant="label" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

export function SwipeableConversationRow({
  swipeActions,
  onPress,
  ...props
}: ConversationRowProps & { swipeActions: MenuAction[] }): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  // The buttons exist only while revealed, so that screen readers do not reach them under the row.
  const [isRevealed, setIsRevealed] = useState(false);

  function runAction(action: MenuAction): void {
    swipeable.current?.close();
    action.onPress();
  }

  return (
    <Swipeable
      ref={swipeable}
      enabled={props.isChecked === undefined}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      renderRightActions={() => (
        <View className="flex-row" style={{ width: ACTION_WIDTH * swipeActions.length }}>
          {isRevealed &&
            swipeActions.map((action) => (
              <SwipeButton key={action.label} {...action} onPress={() => runAction(action)} />
            ))}
        </View>
      )}
    >
      <View className="bg-surface">
        <ConversationRow {...props} onPress={() => !isRevealed && onPress()} />
      </View>
    </Swipeable>
  );
}
