import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../hooks/useErrorText';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';
import { Button } from '../Button';
import { ScrollContent } from '../layout/ScrollContent';
import { Notice } from '../Notice';
import { isNotFound, type QueryState } from './queryState';
import { LoadingRegion } from './skeletons';
import { StateMessage } from './StateMessage';

interface QueryFallbackProps {
  query: QueryState<unknown>;
  skeleton: ReactNode;
}

/** What a query without data shows: its skeleton, or the offline or error state with Retry. */
export function QueryFallback({
  query,
  skeleton,
}: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorText = useErrorText();
  const isOffline = useIsOffline();
  if (!query.isError || query.isFetching) {
    return <LoadingRegion>{skeleton}</LoadingRegion>;
  }
  if (isNotFound(query)) {
    return (
      <ScrollContent>
        <StateMessage
          icon="help-circle-outline"
          tone="neutral"
          title={t('states.notFoundTitle')}
          message={t('states.notFoundMessage')}
          action={{
            title: t('common.back'),
            variant: 'secondary',
            onPress: navigation.goBack,
          }}
          testID="error-state"
        />
      </ScrollContent>
    );
  }
  const action = {
    title: t('common.retry'),
    onPress: query.refetch,
    testID: 'retry',
  };
  return (
    <ScrollContent>
      {isOffline ? (
        <StateMessage
          icon="cloud-offline-outline"
          tone="neutral"
          title={t('states.offlineTitle')}
          message={t('states.offlineMessage')}
          action={action}
          testID="offline-state"
        />
      ) : (
        <StateMessage
          icon="alert-circle-outline"
          tone="error"
          title={t('states.errorTitle')}
          message={getErrorText(query.error)}
          action={action}
          testID="error-state"
        />
      )}
    </ScrollContent>
  );
}

/** Says that saved data is shown after a refresh failed. Offline, the banner says so. */
export function StaleDataNotice({
  query,
}: {
  query: QueryState<unknown>;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDayTime } = useFormatters();
  const isOffline = useIsOffline();
  if (isOffline || !query.isError || query.fulfilledTimeStamp === undefined) {
    return null;
  }
  return (
    <Notice
      title={t('states.staleTitle')}
      message={t('states.staleMessage', {
        time: formatDayTime(query.fulfilledTimeStamp),
      })}
      testID="stale-notice"
    >
      <Button
        title={t('common.retry')}
        variant="secondary"
        compact
        grow
        onPress={query.refetch}
      />
    </Notice>
  );
}
