import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { MenuRow } from '../../components/MenuRow';
import { useHasPermission } from '../../hooks/useHasPermission';

interface RecordReference {
  id: string;
  number: string;
}

interface RecordLinksProps {
  request: RecordReference;
  order?: RecordReference;
}

/** Links to the records that this one came from, as far as the grower may open them. */
export function RecordLinks({
  request,
  order,
}: RecordLinksProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canOpenRequest = useHasPermission('shop');
  const linkedOrder = useHasPermission('orders') ? order : undefined;
  if (!canOpenRequest && !linkedOrder) {
    return null;
  }
  return (
    <RowCard>
      {linkedOrder && (
        <MenuRow
          icon="cube-outline"
          title={t('orders.order')}
          detail={linkedOrder.number}
          onPress={() =>
            navigation.navigate(
              'Order',
              { orderId: linkedOrder.id },
              { pop: true },
            )
          }
          testID="open-order"
        />
      )}
      {canOpenRequest && (
        <MenuRow
          icon="document-text-outline"
          title={t('orders.request')}
          detail={request.number}
          onPress={() =>
            navigation.navigate(
              'Request',
              { requestId: request.id },
              { pop: true },
            )
          }
          testID="open-request"
        />
      )}
    </RowCard>
  );
}
