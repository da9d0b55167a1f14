import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Markdown } from '@/components/markdown/Markdown';
import { ContentColumn } from '@/components/ui/Screen';
import { GUTTER } from '@/theme/metrics';

/** Shows Markdown sections as a page that reflows to the screen and the text size. */
export function TextViewer({ sections }: { sections: string[] }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-surface">
      <FlashList
        data={sections}
        tabIndex={0}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingTop: GUTTER, paddingBottom: bottom + GUTTER }}
        renderItem={({ item: section, index }) => (
          <ContentColumn className={section.startsWith('##') ? 'pb-1 pt-4' : 'py-1.5'}>
            <Markdown key={index} text={section} />
          </ContentColumn>
        )}
      />
    </View>
  );
}
