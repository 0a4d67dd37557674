import { type ReactElement, useMemo } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../contexts/RuntimeContext';
import { splitParagraphs } from '../../domain/splitParagraphs';
import type { Tour } from '../../domain/tour';
import { NarrationParagraph } from './NarrationParagraph';

interface Props {
  tour: Tour;
  isReadingMode: boolean;
  /** Receives the vertical offset of the highlighted sentence in the parent view. */
  onHighlightMove: (offset: number) => void;
}

export function NarrationText({ tour, isReadingMode, onHighlightMove }: Props): ReactElement[] {
  const { progressStore } = useRuntime();
  const positionChar = useStore(
    progressStore.getStore(tour.id),
    (progress) => progress.lastPlayedPositionChar,
  );
  const paragraphs = useMemo(
    () => splitParagraphs(tour.narration, tour.language),
    [tour.narration, tour.language],
  );

  return paragraphs.map((paragraph) => {
    const currentSentence = paragraph.sentences.find(
      ({ startIndex, endIndex }) => startIndex <= positionChar && positionChar < endIndex,
    );
    return (
      <NarrationParagraph
        key={paragraph.startIndex}
        tour={tour}
        paragraph={paragraph}
        highlightStartIndex={isReadingMode ? undefined : currentSentence?.startIndex}
        onHighlightMove={onHighlightMove}
      />
    );
  });
}
