import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconAction } from '../../../components/IconAction';
import { TabHeader } from '../../../components/layout/headers';
import { selectCart } from '../../../store/cart';
import { useAppSelector } from '../../../store/hooks';

export function ShopHeader({
  specCount,
}: {
  specCount: number | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lineCount = useAppSelector(state => selectCart(state).lines.length);
  const openRequests = (): void =>
    navigation.navigate('Tabs', {
      screen: 'OrderTab',
      params: { screen: 'Requests' },
    });
  return (
    <TabHeader
      icon="cart-outline"
      title={t('ordering.shop.title')}
      subtitle={
        specCount
          ? t('ordering.shop.specCount', { count: specCount })
          : t('ordering.shop.subtitle')
      }
      actions={
        <>
          <IconAction
            icon="document-text-outline"
            variant="outlined"
            label={t('ordering.requests.title')}
            onPress={openRequests}
            testID="open-requests"
          />
          <IconAction
            icon="cart-outline"
            variant="outlined"
            label={`${t('ordering.cart.title')}, ${t('ordering.lineCount', { count: lineCount })}`}
            badgeCount={lineCount}
            onPress={() => navigation.navigate('Cart')}
            testID="open-cart"
          />
        </>
      }
    />
  );
}
