import { type GenerateRequest, LANGUAGES } from '@tour-guide/contracts';
import type { GenerateOptions, NarrationService } from '../../src/services/NarrationService';
import { createFakeEndpoint, type FakeEndpoint, type FakeEndpointOptions } from './createFakeEndpoint';
import { SAMPLE_TEXTS } from './sampleTexts';

export interface FakeNarrationService extends NarrationService, Pick<FakeEndpoint, 'setBehavior'> {
  requests: (GenerateRequest & GenerateOptions)[];
  /** Replaces the sample text in later responses; null restores it. */
  setText: (text: string | null) => void;
}

export function createFakeNarrationService(options: FakeEndpointOptions = {}): FakeNarrationService {
  const { setBehavior, waitForResponse } = createFakeEndpoint(options);
  const requests: FakeNarrationService['requests'] = [];
  let customText: string | null = null;

  return {
    requests,
    setBehavior,
    setText(text) {
      customText = text;
    },
    async generate(prompt, generateOptions = {}) {
      requests.push({ ...prompt, ...generateOptions });
      const text = customText ?? getSampleText(prompt);
      await waitForResponse(generateOptions.signal);
      return { text };
    },
  };
}

function getSampleText({ system, user }: GenerateRequest): string {
  const language = LANGUAGES.find((candidate) =>
    new RegExp(`Write in (\\w+ )?${SAMPLE_TEXTS[candidate].englishName}`, 'i').test(`${system}\n${user}`),
  );
  const { paragraphs, answer } = SAMPLE_TEXTS[language ?? 'en'];
  return user.includes('<question>') ? answer : paragraphs.join('\n\n');
}
