import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Thumbnail } from '../../components/RemoteImage';
import { useFormatters } from '../../hooks/useFormatters';
import type { ProductionOrderRead } from '../../services/api/generated';
import { layout } from '../../styles/layout';
import { ProductionStatusChip } from './statusChips';

export const ProductionCard = memo(function ProductionCard({
  production,
}: {
  production: ProductionOrderRead;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatSpec, formatQuantities, formatShortMonth } = useFormatters();
  return (
    <Card
      onPress={() =>
        navigation.navigate('ProductionOrder', {
          productionOrderId: production.id,
        })
      }
      testID="production-card"
    >
      <View style={layout.spread}>
        <AppText variant="subheading">{production.number}</AppText>
        <ProductionStatusChip production={production} />
      </View>
      <View style={layout.row}>
        <Thumbnail path={production.thumbnailUrl} size={56} />
        <View style={layout.fill}>
          <AppText variant="label">{production.varietyName}</AppText>
          <AppText variant="caption" color="muted">
            {formatSpec(production)} · {formatQuantities([production])}
          </AppText>
          <AppText variant="caption" color="muted">
            {production.nurseryName} ·{' '}
            {t('orders.production.due', {
              month: formatShortMonth(production.dueMonth),
            })}
          </AppText>
        </View>
      </View>
    </Card>
  );
});
