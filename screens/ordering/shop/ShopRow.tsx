import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { Amount } from '../../../components/Amount';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Stepper } from '../../../components/forms/Stepper';
import { Thumbnail } from '../../../components/RemoteImage';
import { StatusChip } from '../../../components/StatusChip';
import { Touchable } from '../../../components/Touchable';
import { getQuantityRule } from '../../../domain/cart';
import { findQuantityError, roundUpQuantity } from '../../../domain/quantity';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ShopItem } from '../../../services/api/generated';
import { selectCartLine } from '../../../store/cart';
import { useAppSelector } from '../../../store/hooks';
import { layout } from '../../../styles/layout';
import { useOrderingStyles } from '../../../styles/ordering';
import { QuantityHint } from '../QuantityHint';
import { useOfferText } from '../useOfferText';
import { useAddToCart } from './useAddToCart';

/** With less room than this, the price moves below the description. */
const MIN_DESCRIPTION_WIDTH = 110;

interface ShopRowProps {
  item: ShopItem;
  width?: number;
}

/** The row holds its own quantity and selects its own cart line, so a change renders no other row. */
export const ShopRow = memo(function ShopRowView({
  item,
  width,
}: ShopRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useOrderingStyles();
  const { fontScale } = useWindowDimensions();
  const navigation = useNavigation();
  const { formatSpec, formatUnit } = useFormatters();
  const { describeLine, describeMonths } = useOfferText();
  const addToCart = useAddToCart();
  const cartQty = useAppSelector(
    state => selectCartLine(state, item.specId)?.qty,
  );
  // Undefined until the grower edits the quantity.
  const [editedQty, setEditedQty] = useState<number | null>();

  const rule = getQuantityRule(item);
  const qty =
    editedQty === undefined ? (cartQty ?? roundUpQuantity(1, rule)) : editedQty;
  const isQuoted = item.priceFen !== null;
  const lineName = describeLine(item);
  const actionTitle = t(
    cartQty === undefined ? 'ordering.shop.add' : 'ordering.shop.update',
  );

  const addLine = (): void => {
    Keyboard.dismiss();
    if (addToCart(item, qty)) {
      setEditedQty(undefined);
    }
  };

  return (
    <Card
      style={[styles.shopCard, { width }]}
      testID={`shop-row-${item.specId}`}
    >
      <Touchable
        onPress={() =>
          navigation.navigate('Variety', { varietyId: item.varietyId })
        }
        style={styles.summary}
      >
        <Thumbnail path={item.thumbnailUrl} size={60} />
        <View style={styles.summaryText}>
          <View
            style={[
              styles.description,
              { flexBasis: MIN_DESCRIPTION_WIDTH * fontScale },
            ]}
          >
            <AppText variant="subheading">{item.varietyName}</AppText>
            <AppText variant="caption" color="muted">
              {formatSpec(item)}
            </AppText>
            <AppText variant="caption" color="muted">
              {isQuoted
                ? describeMonths(item.months)
                : t('ordering.shop.askForPrice')}
            </AppText>
          </View>
          {item.priceFen === null ? (
            <StatusChip label={t('ordering.shop.noQuote')} tone="neutral" />
          ) : (
            <View style={styles.price}>
              <Amount fen={item.priceFen} variant="heading" />
              <AppText variant="caption" color="muted">
                / {formatUnit(item.unit)}
              </AppText>
            </View>
          )}
        </View>
      </Touchable>
      <View style={layout.spread}>
        <Stepper
          label={t('ordering.quantityOf', { name: lineName })}
          value={qty}
          onChange={setEditedQty}
          rule={rule}
          disabled={!isQuoted}
          testID="quantity"
        />
        {isQuoted && qty === cartQty ? (
          <Button
            title={t('ordering.shop.inCart')}
            icon="checkmark"
            variant="secondary"
            compact
            onPress={() => navigation.navigate('Cart')}
            style={styles.rowAction}
            testID="in-cart"
          />
        ) : (
          <Button
            title={actionTitle}
            accessibilityLabel={`${actionTitle}: ${lineName}`}
            compact
            disabled={!isQuoted || findQuantityError(qty, rule) !== null}
            onPress={addLine}
            style={styles.rowAction}
            testID="add-to-cart"
          />
        )}
      </View>
      {isQuoted && <QuantityHint offer={item} qty={qty} />}
    </Card>
  );
});
