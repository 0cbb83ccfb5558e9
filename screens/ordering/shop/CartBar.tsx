import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount } from '../../../components/Amount';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { getTotalFen, listQuantities } from '../../../domain/cart';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectCart } from '../../../store/cart';
import { useAppSelector } from '../../../store/hooks';
import { layout } from '../../../styles/layout';
import { useOrderingStyles } from '../../../styles/ordering';
import { PINNED_FONT_SCALE } from '../../../theme';

export function CartBar(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useOrderingStyles();
  const navigation = useNavigation();
  const { formatQuantities } = useFormatters();
  const { lines, pendingSubmission } = useAppSelector(selectCart);
  if (lines.length === 0) {
    return null;
  }
  const summary = pendingSubmission
    ? t('ordering.cart.pendingTitle')
    : `${t('ordering.lineCount', { count: lines.length })} · ${formatQuantities(listQuantities(lines))}`;
  return (
    <View style={layout.contentWidth}>
      <Touchable
        onPress={() => navigation.navigate('Cart')}
        accessibilityHint={t('ordering.cart.title')}
        style={styles.cartBar}
        testID="cart-bar"
      >
        <Icon
          name={pendingSubmission ? 'alert-circle' : 'cart'}
          color="onPrimary"
        />
        <View style={[layout.fill, layout.spread]}>
          <AppText
            variant="chip"
            color="onPrimary"
            maxFontSizeMultiplier={PINNED_FONT_SCALE}
            numberOfLines={1}
            style={layout.shrink}
          >
            {summary}
          </AppText>
          <Amount
            fen={getTotalFen(lines)}
            color="onPrimary"
            maxFontSizeMultiplier={PINNED_FONT_SCALE}
          />
        </View>
        <Icon name="chevron-forward" size={17} color="onPrimary" />
      </Touchable>
    </View>
  );
}
