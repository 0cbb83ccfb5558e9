import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Timeline, type TimelineStep } from '../../../components/Timeline';
import { useFormatters } from '../../../hooks/useFormatters';
import type {
  RequestRead,
  RequestStatus,
} from '../../../services/api/generated';

const SUCCESS_PATH: RequestStatus[] = [
  'submitted',
  'reviewing',
  'accepted',
  'converted',
];

/** The request's history, followed by the steps that remain while it is open. */
export function RequestTimeline({
  request,
}: {
  request: RequestRead;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDayTime } = useFormatters();
  const pathIndex = SUCCESS_PATH.indexOf(request.status);
  const lastState = pathIndex === -1 ? 'failed' : 'current';
  const pastSteps = request.history.map<TimelineStep>(
    ({ status, at, note }, index) => ({
      title: t(`ordering.requestStatus.${status}`),
      detail: [formatDayTime(at), note].filter(Boolean).join(' · '),
      state: index === request.history.length - 1 ? lastState : 'completed',
    }),
  );
  const upcomingSteps = (
    pathIndex === -1 ? [] : SUCCESS_PATH.slice(pathIndex + 1)
  ).map<TimelineStep>(status => ({
    title: t(`ordering.requestStatus.${status}`),
    state: 'upcoming',
  }));
  return (
    <Timeline
      steps={[...pastSteps, ...upcomingSteps]}
      testID="request-timeline"
    />
  );
}
