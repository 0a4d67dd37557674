import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, Text } from 'react-native';
import { useRuntime } from '../../contexts/RuntimeContext';
import { estimateOffset, type VerticalRange } from '../../domain/paragraphLayout';
import type { Paragraph } from '../../domain/splitParagraphs';
import type { Tour } from '../../domain/tour';
import { acceptTap } from '../../ui/acceptTap';
import { AppText } from '../../ui/AppText';
import { useColors } from '../../ui/theme';
import { useTourSharing } from './useTourSharing';

interface Props {
  tour: Tour;
  paragraph: Paragraph;
  /** The `startIndex` of the highlighted sentence, if this paragraph holds it. */
  highlightStartIndex?: number;
  onHighlightMove: (offset: number) => void;
  onLayout: (layout: VerticalRange) => void;
}

export function NarrationParagraph({
  tour,
  paragraph,
  highlightStartIndex,
  onHighlightMove,
  onLayout,
}: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { playbackController } = useRuntime();
  const shareText = useTourSharing(tour);
  const [layout, setLayout] = useState<VerticalRange | null>(null);
  const hasLayout = layout !== null;

  const reportHighlight = useEffectEvent((startIndex: number) => {
    if (layout) onHighlightMove(estimateOffset(paragraph, layout, startIndex));
  });

  useEffect(() => {
    // Index 0 is left out, so that the title stays in view during the first sentence.
    if (hasLayout && highlightStartIndex) reportHighlight(highlightStartIndex);
  }, [hasLayout, highlightStartIndex]);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'share') shareText(paragraph.text);
    else playbackController.playFromPosition(tour.id, paragraph.startIndex);
  }

  return (
    <AppText
      accessible
      variant="narration"
      accessibilityLanguage={tour.language}
      accessibilityActions={[
        { name: 'play', label: t('tour.playFromHere') },
        { name: 'share', label: t('tour.share') },
      ]}
      onAccessibilityAction={handleAccessibilityAction}
      onLayout={({ nativeEvent }) => {
        setLayout(nativeEvent.layout);
        onLayout(nativeEvent.layout);
      }}
    >
      {paragraph.sentences.map(({ text, startIndex }) => (
        <Text
          key={startIndex}
          role="none"
          onPress={(event) => {
            if (acceptTap(event)) playbackController.playFromPosition(tour.id, startIndex);
          }}
          onLongPress={() => shareText(paragraph.text)}
          style={startIndex === highlightStartIndex && { backgroundColor: colors.accentFill }}
        >
          {text}
        </Text>
      ))}
    </AppText>
  );
}
