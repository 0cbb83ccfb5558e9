import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilteredListScreen } from '../../../components/layout/FilteredListScreen';
import { SkeletonCards } from '../../../components/states/skeletons';
import { StateMessage } from '../../../components/states/StateMessage';
import { useRequestPagesInfiniteQuery } from '../../../services/api/endpoints/ordering';
import type { RequestStatus } from '../../../services/api/generated';
import { useOpenShop } from '../useOpenShop';
import { RequestCard } from './RequestCard';
import { REQUEST_STATUSES } from './RequestStatusChip';

export function RequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const openShop = useOpenShop();
  const [status, setStatus] = useState<RequestStatus>();
  const query = useRequestPagesInfiniteQuery({ status });
  const options = REQUEST_STATUSES.map(value => ({
    value,
    label: t(`ordering.requestStatus.${value}`),
  }));
  return (
    <FilteredListScreen
      title={t('ordering.requests.title')}
      filter={{ options, value: status, onChange: setStatus }}
      query={query}
      renderItem={({ item }) => <RequestCard request={item} />}
      skeleton={<SkeletonCards imageSize={48} lineCount={3} />}
      empty={
        <StateMessage
          icon="document-text-outline"
          title={t('ordering.requests.emptyTitle')}
          message={t('ordering.requests.emptyMessage')}
          action={{ title: t('ordering.openShop'), onPress: openShop }}
          testID="requests-empty"
        />
      }
      testID="requests-screen"
    />
  );
}
