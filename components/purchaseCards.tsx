import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../hooks/useFormatters';
import type { RequestRead } from '../services/api/generated';
import { layout } from '../styles/layout';
import { Amount } from './Amount';
import { AppText } from './AppText';
import { Card } from './Card';
import { Thumbnail } from './RemoteImage';

interface PurchaseProps {
  /** A request or an order. */
  purchase: Pick<
    RequestRead,
    'number' | 'lines' | 'arrivalMonth' | 'totalFen' | 'createdAt'
  >;
  statusChip: ReactNode;
  testID: string;
}

interface PurchaseCardProps extends PurchaseProps {
  onPress(): void;
  /** Shown at the bottom of the card. */
  children?: ReactNode;
}

/** A request or an order in a list. */
export function PurchaseCard({
  purchase,
  statusChip,
  onPress,
  children,
  testID,
}: PurchaseCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatList, formatQuantities, formatMonth } =
    useFormatters();
  const varietyNames = [
    ...new Set(purchase.lines.map(line => line.varietyName)),
  ];
  return (
    <Card onPress={onPress} testID={testID}>
      <View style={layout.spread}>
        <AppText variant="subheading">{purchase.number}</AppText>
        {statusChip}
      </View>
      <View style={layout.row}>
        <Thumbnail path={purchase.lines[0]?.thumbnailUrl} size={56} />
        <View style={layout.fill}>
          <AppText variant="label" numberOfLines={1}>
            {formatList(varietyNames)}
          </AppText>
          <AppText variant="caption" color="muted">
            {formatQuantities(purchase.lines)}
          </AppText>
          <AppText variant="caption" color="muted">
            {t('ordering.requests.arrival', {
              month: formatMonth(purchase.arrivalMonth),
            })}
          </AppText>
        </View>
      </View>
      <View style={layout.spread}>
        <AppText variant="caption" color="muted">
          {formatDate(purchase.createdAt)}
        </AppText>
        <Amount fen={purchase.totalFen} variant="heading" />
      </View>
      {children}
    </Card>
  );
}

/** The first card of a request's or an order's details. `testID` is the total's. */
export function PurchaseTotalCard({
  purchase,
  statusChip,
  testID,
}: PurchaseProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth, formatQuantities } = useFormatters();
  return (
    <Card style={layout.tightStack}>
      <View style={layout.spread}>
        <AppText variant="caption" color="muted">
          {t('ordering.total')}
        </AppText>
        {statusChip}
      </View>
      <Amount fen={purchase.totalFen} variant="display" testID={testID} />
      <AppText variant="caption" color="muted">
        {t('ordering.requests.summary', {
          quantity: formatQuantities(purchase.lines),
          month: formatMonth(purchase.arrivalMonth),
        })}
      </AppText>
    </Card>
  );
}
