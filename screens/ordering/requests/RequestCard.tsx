import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount } from '../../../components/Amount';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Thumbnail } from '../../../components/RemoteImage';
import { useFormatters } from '../../../hooks/useFormatters';
import type { RequestRead } from '../../../services/api/generated';
import { layout } from '../../../styles/layout';
import { RequestStatusChip } from './RequestStatusChip';

export const RequestCard = memo(function RequestCard({
  request,
}: {
  request: RequestRead;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatList, formatQuantities, formatShortMonth } =
    useFormatters();
  const varietyNames = [
    ...new Set(request.lines.map(line => line.varietyName)),
  ];
  return (
    <Card
      onPress={() => navigation.navigate('Request', { requestId: request.id })}
      testID={`request-${request.id}`}
    >
      <View style={layout.spread}>
        <AppText variant="subheading">{request.number}</AppText>
        <RequestStatusChip status={request.status} />
      </View>
      <View style={layout.row}>
        <Thumbnail path={request.lines[0]?.thumbnailUrl} />
        <View style={layout.fill}>
          <AppText variant="label" numberOfLines={1}>
            {formatList(varietyNames)}
          </AppText>
          <AppText variant="caption" color="muted">
            {t('ordering.requests.summary', {
              quantity: formatQuantities(request.lines),
              month: formatShortMonth(request.arrivalMonth),
            })}
          </AppText>
        </View>
      </View>
      <View style={layout.spread}>
        <AppText variant="caption" color="muted">
          {formatDate(request.createdAt)}
        </AppText>
        <Amount fen={request.totalFen} variant="heading" />
      </View>
    </Card>
  );
});
