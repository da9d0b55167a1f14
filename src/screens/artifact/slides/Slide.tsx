import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DOCUMENT_COLORS } from '@/services/artifacts/documentTheme';
import {
  FOOTER_FONT_SIZE,
  FRAMES,
  SLIDE_HEIGHT,
  SLIDE_WIDTH,
  type SlideLayout,
} from '@/services/artifacts/pptx/SlideLayout';

import { SlideBullets } from './SlideBullets';
import { SlideChart } from './SlideChart';
import { SlideBox, SlideScaleContext, SlideText } from './slideElements';
import { SlideTable } from './SlideTable';

const { accent, accentOnNavy, border, muted, navy, paper, tint } = DOCUMENT_COLORS;
const BACKGROUNDS = { cover: navy, section: tint, content: paper };

interface SlideProps {
  slide: SlideLayout;
  footer: string;
  slideNumber: number;
  width: number;
}

function TitleSlide({ master, title, subtitle }: SlideLayout): ReactElement {
  const isCover = master === 'cover';
  return (
    <>
      <SlideBox frame={FRAMES.coverTitle} justifyContent="flex-end">
        <SlideText isBold fontSize={title.fontSize} color={isCover ? paper : navy}>
          {title.text}
        </SlideText>
      </SlideBox>
      <SlideBox frame={FRAMES.coverRule} color={isCover ? accentOnNavy : accent} />
      {subtitle && (
        <SlideBox frame={FRAMES.coverSubtitle}>
          <SlideText fontSize={subtitle.fontSize} color={accentOnNavy}>
            {subtitle.text}
          </SlideText>
        </SlideBox>
      )}
      <SlideBox frame={FRAMES.coverBand} color={accent} />
    </>
  );
}

function ContentSlide({ slide, footer, slideNumber }: SlideProps): ReactElement {
  const { title, bullets, figure } = slide;
  return (
    <>
      <SlideBox frame={FRAMES.titleMark} color={accent} />
      <SlideBox frame={FRAMES.title} justifyContent="center">
        <SlideText isBold fontSize={title.fontSize} color={navy}>
          {title.text}
        </SlideText>
      </SlideBox>
      {bullets && <SlideBullets {...bullets} />}
      {figure && (
        <SlideBox frame={figure.frame}>
          {figure.type === 'table' ? <SlideTable {...figure} /> : <SlideChart {...figure} />}
        </SlideBox>
      )}
      <SlideBox frame={FRAMES.footerRule} color={border} />
      <SlideBox frame={FRAMES.footer} justifyContent="center">
        <SlideText fontSize={FOOTER_FONT_SIZE} color={muted}>
          {footer}
        </SlideText>
      </SlideBox>
      <SlideBox frame={FRAMES.slideNumber} justifyContent="center">
        <SlideText fontSize={FOOTER_FONT_SIZE} color={muted} style={{ textAlign: 'right' }}>
          {slideNumber}
        </SlideText>
      </SlideBox>
    </>
  );
}

/** Draws a slide from the layout that its file was written from. */
export function Slide(props: SlideProps): ReactElement {
  const { slide, width } = props;
  const scale = width / SLIDE_WIDTH;
  return (
    <SlideScaleContext value={scale}>
      <View
        style={{
          width,
          height: SLIDE_HEIGHT * scale,
          backgroundColor: `#${BACKGROUNDS[slide.master]}`,
        }}
      >
        {slide.master === 'content' ? <ContentSlide {...props} /> : <TitleSlide {...slide} />}
      </View>
    </SlideScaleContext>
  );
}
