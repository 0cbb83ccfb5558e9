import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card, RowCard } from '../../../components/Card';
import { BackHeader } from '../../../components/layout/headers';
import { Screen } from '../../../components/layout/Screen';
import { LineItemRow } from '../../../components/LineItemRow';
import { MenuRow } from '../../../components/MenuRow';
import { PurchaseTotalCard } from '../../../components/purchaseCards';
import { SectionTitle } from '../../../components/SectionTitle';
import { QueryContent } from '../../../components/states/QueryContent';
import { SkeletonCards } from '../../../components/states/skeletons';
import { useHasPermission } from '../../../hooks/useHasPermission';
import type { RequestRead } from '../../../services/api/generated';
import { layout } from '../../../styles/layout';
import { AddressSummary } from '../../addresses/AddressSummary';
import { RequestActions } from './RequestActions';
import { RequestStatusChip } from './RequestStatusChip';
import { RequestTimeline } from './RequestTimeline';
import { useRequestQuery } from './useRequestQuery';

export function RequestScreen({
  route,
}: StaticScreenProps<{ requestId: string }>): ReactElement {
  const { t } = useTranslation();
  const query = useRequestQuery(route.params.requestId);
  const loadedRequest = query.currentData;
  return (
    <Screen
      header={
        <BackHeader
          title={t('ordering.request.title', {
            number: loadedRequest?.number ?? '',
          })}
        />
      }
      footer={loadedRequest && <RequestActions request={loadedRequest} />}
      savedAt={query.fulfilledTimeStamp}
      testID="request-screen"
    >
      <QueryContent
        query={query}
        skeleton={
          <>
            <SkeletonCards count={1} lineCount={2} />
            <SkeletonCards count={1} lineCount={6} />
            <SkeletonCards count={2} imageSize={48} />
          </>
        }
      >
        {request => <RequestDetails request={request} />}
      </QueryContent>
    </Screen>
  );
}

function RequestDetails({ request }: { request: RequestRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canViewOrders = useHasPermission('orders');
  const { orderId } = request;
  return (
    <>
      <PurchaseTotalCard
        purchase={request}
        statusChip={<RequestStatusChip status={request.status} />}
        testID="request-total"
      />
      {orderId && canViewOrders ? (
        <RowCard>
          <MenuRow
            icon="cube-outline"
            title={t('ordering.request.viewOrder')}
            detail={request.orderNumber ?? undefined}
            onPress={() =>
              navigation.navigate('Order', { orderId }, { pop: true })
            }
            testID="request-order"
          />
        </RowCard>
      ) : null}
      <RequestTimeline request={request} />
      <RowCard>
        {request.lines.map(line => (
          <LineItemRow key={line.specId} line={line} />
        ))}
      </RowCard>
      <SectionTitle title={t('ordering.deliverTo')} />
      <Card style={layout.row} testID="request-address">
        <AddressSummary address={request.address} />
      </Card>
      {request.note ? (
        <>
          <SectionTitle title={t('ordering.request.note')} />
          <Card>
            <AppText selectable>{request.note}</AppText>
          </Card>
        </>
      ) : null}
    </>
  );
}
