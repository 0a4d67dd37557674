import { useRuntime } from '../../contexts/RuntimeContext';
import type { Tour } from '../../domain/tour';

/** Returns a function that shares a passage of `tour`, with the sight's name and the sources' credit. */
export function useTourSharing({ sight, language, sources }: Tour): (text: string) => void {
  const { i18n, systemService } = useRuntime();
  const t = i18n.getFixedT(language);

  return (text) => {
    const sourceLines = sources.map(
      ({ title, license, url }) => `${title} (${t('tour.sourceCredit', { license })}) ${url}`,
    );
    const sourceSection = sourceLines.length > 0 ? [t('tour.sources'), ...sourceLines].join('\n') : null;
    const message = [sight.name, text, sourceSection, t('tour.shareSignature')].filter(Boolean).join('\n\n');
    void systemService.shareText({ title: sight.name, message });
  };
}
