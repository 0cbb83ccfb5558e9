import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount } from '../../components/Amount';
import { AppText } from '../../components/AppText';
import { PurchaseCard } from '../../components/purchaseCards';
import type { OrderListItem } from '../../services/api/generated';
import { layout } from '../../styles/layout';
import { useOrderStyles } from '../../styles/orders';
import { OrderStatusChip } from './statusChips';

export const OrderCard = memo(function OrderCard({
  order,
}: {
  order: OrderListItem;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useOrderStyles();
  const navigation = useNavigation();
  return (
    <PurchaseCard
      purchase={order}
      statusChip={<OrderStatusChip status={order.status} />}
      onPress={() => navigation.navigate('Order', { orderId: order.id })}
      testID="order-card"
    >
      {order.dueNowFen > 0 && (
        <View style={[layout.spread, styles.dueStrip]}>
          <AppText variant="chip" color="warning">
            {t('orders.dueNow')}
          </AppText>
          <Amount fen={order.dueNowFen} color="warning" />
        </View>
      )}
    </PurchaseCard>
  );
});
