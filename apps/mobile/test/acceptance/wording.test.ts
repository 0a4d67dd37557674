import { screen } from '@testing-library/react-native';
import { createReadyTour, createStopTour } from '../../dev/fixtures/tours';
import { createSamplePlan, createSightAt } from '../../dev/fixtures/walks';
import { getTexts } from '../support/app/getTexts';
import { pressButton } from '../support/app/interactions';
import { renderMapScreen } from '../support/app/renderApp';
import { GATE } from '../support/app/sampleTown';
import { AT_GATE, finishAllSpeech, moveUser, startWalk } from '../support/app/walkInteractions';

test('Portuguese counts "0 perguntas"', async () => {
  await renderMapScreen({ tours: [createReadyTour()], settings: { language: 'pt' } });

  await pressButton('Histórico');

  expect(screen.getByText(/· 0 perguntas$/)).toBeOnTheScreen();
});

test('French says "1,1 kilomètre"', async () => {
  const sights = [GATE, createSightAt('Well', [0, 1_300])];
  const services = await startWalk({
    walks: [createSamplePlan(sights, { language: 'fr' })],
    tours: sights.map((sight) => createStopTour(sight, { language: 'fr' })),
  });

  await moveUser(services, AT_GATE);

  expect((await finishAllSpeech(services)).at(-1)).toMatch(/1,1\skilomètre /);
});

test('German has one term for a walk', async () => {
  await renderMapScreen({ settings: { language: 'de' } });

  await pressButton('Spaziergang');

  expect(getTexts(/planen$/)).toEqual(['Spaziergang planen']);
});
