import type { Translation } from '../en';
import { commonTexts } from './common';
import { historyTexts } from './history';
import { mapTexts } from './map';
import { planTexts } from './plan';
import { playerTexts } from './player';
import { settingsTexts } from './settings';
import { tourTexts } from './tour';
import { walkTexts } from './walk';

export const zh: Translation = {
  ...commonTexts,
  ...historyTexts,
  ...mapTexts,
  ...planTexts,
  ...playerTexts,
  ...settingsTexts,
  ...tourTexts,
  ...walkTexts,
};
