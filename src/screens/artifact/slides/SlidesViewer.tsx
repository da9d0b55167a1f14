import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { SLIDE_WIDTH, type DeckLayout } from '@/services/artifacts/pptx/SlideLayout';
import { GUTTER } from '@/theme/metrics';

import { BottomBar } from '../BottomBar';
import { TextViewer } from '../TextViewer';
import { useContentWidth } from '../useContentWidth';
import { Slide } from './Slide';

const VIEW_NAMES = ['slides', 'outline'] as const;
const BORDER_WIDTH = 1;

function SlideList({ deck }: { deck: DeckLayout }): ReactElement {
  const { t } = useTranslation('files');
  const width = Math.min(SLIDE_WIDTH, useContentWidth() - 2 * GUTTER);
  return (
    <FlashList
      data={deck.slides}
      tabIndex={0}
      getItemType={(slide) => slide.master}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: GUTTER }}
      renderItem={({ item: slide, index }) => (
        <View testID="slide" className="gap-2 self-center pt-4" style={{ width }}>
          <Text role="heading" variant="label" tone="secondary" isTabular className="px-1">
            {t('slides.position', { number: index + 1, total: deck.slides.length })}
          </Text>
          <View className="overflow-hidden rounded-tile border border-border">
            <Slide
              slide={slide}
              footer={deck.footer}
              slideNumber={index + 1}
              width={width - 2 * BORDER_WIDTH}
            />
          </View>
          {slide.notes ? (
            <Text variant="caption" tone="secondary" className="px-1">
              <Text variant="caption" weight="semibold">
                {t('slides.notes')}
              </Text>
              {'  '}
              {slide.notes}
            </Text>
          ) : null}
        </View>
      )}
    />
  );
}

interface SlidesViewerProps {
  deck: DeckLayout;
  outline: string[];
}

export function SlidesViewer({ deck, outline }: SlidesViewerProps): ReactElement {
  const { t } = useTranslation('files');
  const [viewName, setViewName] = useState<(typeof VIEW_NAMES)[number]>('slides');
  return (
    <>
      {viewName === 'slides' ? <SlideList deck={deck} /> : <TextViewer sections={outline} />}
      <BottomBar>
        <SegmentedControl
          label={t('slides.view')}
          options={VIEW_NAMES.map((name) => ({ value: name, label: t(`slides.${name}`) }))}
          value={viewName}
          onChange={setViewName}
        />
      </BottomBar>
    </>
  );
}
