import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { StaleDataNotice } from '../../components/states/QueryFallback';
import type { QueryState } from '../../components/states/queryState';
import { useErrorText } from '../../hooks/useErrorText';
import { useIsOffline } from '../../hooks/useIsOffline';
import { toApiError } from '../../services/api/errors';

/** Says why the figures on Me are missing or old. The menus work without them. */
export function SummaryNotice({
  query,
}: {
  query: QueryState<unknown>;
}): ReactElement | null {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const isOffline = useIsOffline();
  if (!query.isError || isOffline) {
    return null;
  }
  if (toApiError(query.error).code === 'appAccessDisabled') {
    return (
      <Notice title={getErrorText(query.error)} testID="access-disabled" />
    );
  }
  if (query.currentData !== undefined) {
    return <StaleDataNotice query={query} />;
  }
  return (
    <Notice
      title={t('profile.summaryFailedTitle')}
      message={getErrorText(query.error)}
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
