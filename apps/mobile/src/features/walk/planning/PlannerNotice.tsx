import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../common/Notice';
import { RequestFailureNotice } from '../../common/RequestFailureNotice';
import type { WalkPlanner } from './useWalkPlanner';

/** Says why the latest request gave no plan, or one without a sight that was asked for. */
export function PlannerNotice({ planner: { data, error } }: { planner: WalkPlanner }): ReactElement | null {
  const { t } = useTranslation();
  if (error) return <RequestFailureNotice error={error} />;
  if (data?.failure) return <Notice message={t(`plan.failures.${data.failure}`)} />;
  return data && data.omittedPlaceIds.length > 0 ? <Notice message={t('plan.omitted')} /> : null;
}
