import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { PurchaseCard } from '../../../components/purchaseCards';
import type { RequestRead } from '../../../services/api/generated';
import { RequestStatusChip } from './RequestStatusChip';

export const RequestCard = memo(function RequestCardView({
  request,
}: {
  request: RequestRead;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <PurchaseCard
      purchase={request}
      statusChip={<RequestStatusChip status={request.status} />}
      onPress={() => navigation.navigate('Request', { requestId: request.id })}
      testID={`request-${request.id}`}
    />
  );
});
