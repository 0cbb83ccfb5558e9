import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterBar } from '../../../components/ChipBar';
import { BackHeader } from '../../../components/layout/headers';
import { Screen } from '../../../components/layout/Screen';
import { PagedList } from '../../../components/states/PagedList';
import { SkeletonCards } from '../../../components/states/skeletons';
import {
  NoMatchMessage,
  StateMessage,
} from '../../../components/states/StateMessage';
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
    <Screen
      header={<BackHeader title={t('ordering.requests.title')} />}
      toolbar={
        <FilterBar<RequestStatus>
          options={options}
          value={status}
          onChange={setStatus}
        />
      }
      savedAt={query.fulfilledTimeStamp}
      testID="requests-screen"
    >
      <PagedList
        query={query}
        renderItem={({ item }) => <RequestCard request={item} />}
        keyExtractor={request => request.id}
        skeleton={<SkeletonCards imageSize={48} lineCount={3} />}
        empty={
          status ? (
            <NoMatchMessage onClear={() => setStatus(undefined)} />
          ) : (
            <StateMessage
              icon="document-text-outline"
              title={t('ordering.requests.emptyTitle')}
              message={t('ordering.requests.emptyMessage')}
              action={{ title: t('ordering.openShop'), onPress: openShop }}
              testID="requests-empty"
            />
          )
        }
      />
    </Screen>
  );
}
