import type { Language } from '@tour-guide/contracts';
import dayjs from 'dayjs';
import 'dayjs/locale/de';
import 'dayjs/locale/es';
import 'dayjs/locale/fr';
import 'dayjs/locale/it';
import 'dayjs/locale/ja';
import 'dayjs/locale/ko';
import 'dayjs/locale/nl';
import 'dayjs/locale/pt';
import 'dayjs/locale/zh';
import localizedFormat from 'dayjs/plugin/localizedFormat';
import relativeTime from 'dayjs/plugin/relativeTime';

dayjs.extend(localizedFormat);
dayjs.extend(relativeTime);

export function formatDateTime(isoDateTime: string, language: Language): string {
  return dayjs(isoDateTime).locale(language).format('LLL');
}

/** Returns a rounded phrase such as "in 21 hours". */
export function formatRelativeTime(isoDateTime: string, currentTimeMs: number, language: Language): string {
  return dayjs(isoDateTime).locale(language).from(currentTimeMs);
}
