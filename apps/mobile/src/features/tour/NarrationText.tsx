import { Fragment, type ReactElement, type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { VerticalRange } from '../../domain/paragraphLayout';
import { type Paragraph, splitParagraphs } from '../../domain/splitParagraphs';
import type { Tour } from '../../domain/tour';
import { NarrationParagraph } from './NarrationParagraph';

interface Props {
  tour: Tour;
  isReadingMode: boolean;
  /** Follows the first paragraph, so that the narration starts on the first screen. */
  photo: ReactNode;
  /** Receives the vertical offset of the highlighted sentence in the parent view. */
  onHighlightMove: (offset: number) => void;
  onParagraphLayout: (paragraph: Paragraph, layout: VerticalRange) => void;
}

export function NarrationText({
  tour,
  isReadingMode,
  photo,
  onHighlightMove,
  onParagraphLayout,
}: Props): ReactElement[] {
  const { progressStore } = useRuntime();
  const positionChar = useStore(
    progressStore.getStore(tour.id),
    (progress) => progress.lastPlayedPositionChar,
  );
  const paragraphs = useMemo(
    () => splitParagraphs(tour.narration, tour.language),
    [tour.narration, tour.language],
  );

  return paragraphs.map((paragraph, index) => {
    const currentSentence = paragraph.sentences.find(
      ({ startIndex, endIndex }) => startIndex <= positionChar && positionChar < endIndex,
    );
    return (
      <Fragment key={paragraph.startIndex}>
        <NarrationParagraph
          tour={tour}
          paragraph={paragraph}
          highlightStartIndex={isReadingMode ? undefined : currentSentence?.startIndex}
          onHighlightMove={onHighlightMove}
          onLayout={(layout) => onParagraphLayout(paragraph, layout)}
        />
        {index === 0 && photo}
      </Fragment>
    );
  });
}
