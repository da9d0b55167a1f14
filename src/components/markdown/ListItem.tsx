import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import { getNodeText, type MarkdownNode } from './parser/MarkdownNode';
import { isRightToLeft } from './textDirection';

function TaskMarker({ isDone }: { isDone: boolean }): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <View
      accessible
      role="img"
      aria-label={t(isDone ? 'markdown.taskDone' : 'markdown.taskOpen')}
      className="pt-0.5"
    >
      <Icon
        name={isDone ? 'check-box' : 'check-box-outline-blank'}
        size={20}
        tone={isDone ? 'accent' : 'secondary'}
      />
    </View>
  );
}

interface ListItemProps {
  node: MarkdownNode;
  children: ReactNode;
}

export function ListItem({ node, children }: ListItemProps): ReactElement {
  const { task, marker } = node.attributes;
  return (
    <View
      role="listitem"
      className={clsx('gap-2', isRightToLeft(getNodeText(node)) ? 'flex-row-reverse' : 'flex-row')}
    >
      {task ? (
        <TaskMarker isDone={task === 'done'} />
      ) : (
        <Text variant="message" tone="secondary" isTabular className="min-w-4 text-center">
          {marker}
        </Text>
      )}
      <View className="flex-1 gap-1.5">{children}</View>
    </View>
  );
}
