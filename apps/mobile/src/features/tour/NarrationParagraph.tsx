import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, type LayoutRectangle, Text } from 'react-native';
import { useRuntime } from '../../contexts/RuntimeContext';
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
}

export function NarrationParagraph({
  tour,
  paragraph,
  highlightStartIndex,
  onHighlightMove,
}: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { narrationPlayer } = useRuntime();
  const shareText = useTourSharing(tour);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const hasLayout = layout !== null;

  const reportHighlight = useEffectEvent((startIndex: number) => {
    if (!layout) return;
    // Nested text has no layout of its own, so its offset is estimated from its character index.
    const fraction = (startIndex - paragraph.startIndex) / paragraph.text.length;
    onHighlightMove(layout.y + layout.height * fraction);
  });

  useEffect(() => {
    // Index 0 is left out, so that the title and the photo stay in view during the first sentence.
    if (hasLayout && highlightStartIndex) reportHighlight(highlightStartIndex);
  }, [hasLayout, highlightStartIndex]);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'share') shareText(paragraph.text);
    else narrationPlayer.playFromPosition(tour.id, paragraph.startIndex);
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
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
    >
      {paragraph.sentences.map(({ text, startIndex }) => (
        <Text
          key={startIndex}
          role="none"
          onPress={(event) => {
            if (acceptTap(event)) narrationPlayer.playFromPosition(tour.id, startIndex);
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
