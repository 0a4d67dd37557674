import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from './Notice';
import { RequestFailureNotice } from './RequestFailureNotice';
import type { AreaStart } from './useAreaStart';

export function AreaStartNotice({
  areaStart: { data, error },
}: {
  areaStart: AreaStart;
}): ReactElement | null {
  const { t } = useTranslation();
  if (error) return <RequestFailureNotice error={error} />;
  return data === 'empty' ? <Notice message={t('area.empty')} /> : null;
}
