import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { Notice } from '../../components/Notice';
import { Thumbnail } from '../../components/RemoteImage';
import { SectionTitle } from '../../components/SectionTitle';
import { QueryContent } from '../../components/states/QueryContent';
import { SkeletonCards } from '../../components/states/skeletons';
import { Timeline } from '../../components/Timeline';
import { toShanghaiDate } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasPermission } from '../../hooks/useHasPermission';
import type { ProductionOrderRead } from '../../services/api/generated';
import { layout } from '../../styles/layout';
import { ProductionStatusChip } from './statusChips';
import { RecordLinks } from './RecordLinks';
import { buildProductionTimeline } from './timelines';
import { useProductionOrderQuery } from './useProductionOrderQuery';

interface ProductionProps {
  production: ProductionOrderRead;
}

function ProductionDetails({ production }: ProductionProps): ReactElement {
  const { t } = useTranslation();
  const { formatSpec, formatQuantities, formatMonth } = useFormatters();
  return (
    <>
      {production.frozen && (
        <Notice
          title={t('orders.production.frozenTitle')}
          message={t('orders.production.frozenMessage', {
            number: production.orderNumber,
          })}
          testID="frozen-notice"
        />
      )}
      <Card style={layout.row}>
        <Thumbnail path={production.thumbnailUrl} size={64} />
        <View style={[layout.fill, layout.spread]}>
          <View style={layout.shrink}>
            <AppText variant="heading">{production.varietyName}</AppText>
            <AppText variant="caption" color="muted">
              {formatSpec(production)}
            </AppText>
          </View>
          <ProductionStatusChip production={production} />
        </View>
      </Card>
      <RowCard>
        <DetailRow
          label={t('orders.production.quantity')}
          value={formatQuantities([production])}
        />
        <DetailRow
          label={t('orders.production.dueMonth')}
          value={formatMonth(production.dueMonth)}
        />
        <DetailRow
          label={t('orders.production.nursery')}
          value={production.nurseryName}
          testID="production-nursery"
        />
        <DetailRow
          label={t('orders.production.lab')}
          value={production.labName}
        />
      </RowCard>
      <SectionTitle title={t('orders.progress')} />
      <Timeline
        steps={buildProductionTimeline(t, production)}
        testID="production-timeline"
      />
      <RecordLinks
        order={{ id: production.orderId, number: production.orderNumber }}
        request={{ id: production.requestId, number: production.requestNumber }}
      />
    </>
  );
}

function PrintLabelsButton({ production }: ProductionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openLabels = (): void =>
    navigation.navigate('Labels', {
      prefill: {
        productionNo: production.number,
        date: toShanghaiDate(Date.now()),
        stage: t(`spec.stages.${production.stage}`),
      },
    });
  return (
    <Button
      title={t('orders.production.printLabels')}
      icon="print-outline"
      onPress={openLabels}
      testID="print-labels"
    />
  );
}

export function ProductionOrderScreen({
  route,
}: StaticScreenProps<{ productionOrderId: string }>): ReactElement {
  const { t } = useTranslation();
  const canPrintLabels = useHasPermission('labels');
  const query = useProductionOrderQuery(route.params.productionOrderId);
  const production = query.currentData;
  const title = production
    ? t('orders.production.productionOrderTitle', { number: production.number })
    : t('orders.production.productionOrder');
  return (
    <Screen
      header={<BackHeader title={title} />}
      footer={
        canPrintLabels && production && !production.frozen ? (
          <PrintLabelsButton production={production} />
        ) : null
      }
      savedAt={query.fulfilledTimeStamp}
      testID="production-order-screen"
    >
      <QueryContent
        query={query}
        skeleton={
          <>
            <SkeletonCards count={1} imageSize={64} />
            <SkeletonCards count={2} lineCount={7} />
          </>
        }
      >
        {data => <ProductionDetails production={data} />}
      </QueryContent>
    </Screen>
  );
}
