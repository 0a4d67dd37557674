import type { PlaceDetails } from '@tour-guide/contracts';
import type { ReactElement } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { AppText } from '../../ui/AppText';

/** The link credits the article, whose first sentence the summary can be. */
export function SightSummary({ details }: { details: PlaceDetails }): ReactElement | null {
  const { systemService } = useRuntime();
  const article = details.sources.find(({ isAboutSubject }) => !isAboutSubject);
  if (!details.summary) return null;

  return (
    <AppText variant="detail">
      <AppText variant="detail">{details.summary}</AppText>{' '}
      {article && (
        <AppText
          role="link"
          variant="detail"
          color="accent"
          onPress={() => void systemService.openUrl(article.url)}
        >
          Wikipedia
        </AppText>
      )}
    </AppText>
  );
}
