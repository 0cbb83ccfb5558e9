import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount } from '../../../components/Amount';
import { AppText } from '../../../components/AppText';
import { Stepper } from '../../../components/forms/Stepper';
import { IconAction } from '../../../components/IconAction';
import { Thumbnail } from '../../../components/RemoteImage';
import { StatusChip } from '../../../components/StatusChip';
import { showToast } from '../../../components/toast';
import {
  getQuantityRule,
  getSubtotalFen,
  type CartLine,
} from '../../../domain/cart';
import { formatYuan } from '../../../domain/money';
import { useFormatters } from '../../../hooks/useFormatters';
import { useUserId } from '../../../hooks/useUserId';
import { lineRemoved, linesAdded, quantityChanged } from '../../../store/cart';
import { useAppDispatch } from '../../../store/hooks';
import { layout } from '../../../styles/layout';
import { useOrderingStyles } from '../../../styles/ordering';
import { QuantityHint } from '../QuantityHint';
import { useOfferText } from '../useOfferText';

interface CartLineRowProps {
  line: CartLine;
  index: number;
  isLocked: boolean;
  /** Left out of a split submission. */
  isKept: boolean;
  showsMonths: boolean;
}

export const CartLineRow = memo(function CartLineRowView({
  line,
  index,
  isLocked,
  isKept,
  showsMonths,
}: CartLineRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useOrderingStyles();
  const dispatch = useAppDispatch();
  const userId = useUserId();
  const { formatSpec } = useFormatters();
  const { describeLine, describeMonths } = useOfferText();
  const { specId } = line;
  const name = describeLine(line);

  const removeLine = (): void => {
    dispatch(lineRemoved({ userId, specId }));
    showToast({
      message: t('ordering.cart.removed', { name: line.varietyName }),
      action: {
        label: t('common.undo'),
        onPress: () => dispatch(linesAdded({ userId, lines: [line], index })),
      },
    });
  };

  return (
    <View style={styles.cartLine} testID={`cart-line-${specId}`}>
      <View style={styles.summary}>
        <Thumbnail path={line.thumbnailUrl} />
        <View accessible style={layout.fill}>
          <AppText variant="subheading">{line.varietyName}</AppText>
          <AppText variant="caption" color="muted">
            {formatSpec(line)} · {formatYuan(line.priceFen)}
          </AppText>
          {(showsMonths || isKept) && (
            <AppText variant="caption" color="warning">
              {describeMonths(line.months)}
            </AppText>
          )}
        </View>
        <IconAction
          icon="trash-outline"
          color="muted"
          label={t('ordering.cart.remove', { name })}
          onPress={removeLine}
          disabled={isLocked}
          style={styles.removeAction}
          testID="remove-line"
        />
      </View>
      <View style={layout.spread}>
        <Stepper
          label={t('ordering.quantityOf', { name })}
          value={line.qty}
          onChange={qty => dispatch(quantityChanged({ userId, specId, qty }))}
          rule={getQuantityRule(line)}
          disabled={isLocked}
          testID="quantity"
        />
        {isKept ? (
          <StatusChip label={t('ordering.cart.kept')} tone="neutral" />
        ) : (
          <Amount fen={getSubtotalFen(line)} testID="subtotal" />
        )}
      </View>
      <QuantityHint offer={line} qty={line.qty} />
    </View>
  );
});
