import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount } from '../../../components/Amount';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FooterHint } from '../../../components/layout/FooterHint';
import { getTotalFen, listQuantities } from '../../../domain/cart';
import type { Checkout } from '../../../domain/checkout';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { layout } from '../../../styles/layout';
import { useOrderingStyles } from '../../../styles/ordering';
import { PINNED_FONT_SCALE } from '../../../theme';

interface CartFooterProps {
  checkout: Checkout;
  isPending: boolean;
  isSubmitting: boolean;
  onSubmit(): void;
}

export function CartFooter({
  checkout,
  isPending,
  isSubmitting,
  onSubmit,
}: CartFooterProps): ReactElement {
  const { t } = useTranslation();
  const styles = useOrderingStyles();
  const { formatQuantities } = useFormatters();
  const isOffline = useIsOffline();
  const blockerText =
    checkout.blocker &&
    !isPending &&
    t(`ordering.blockers.${checkout.blocker}`);
  const disabledReason = isOffline
    ? t('offline.actionUnavailable')
    : blockerText;
  return (
    <>
      {disabledReason ? <FooterHint text={disabledReason} /> : null}
      <View style={layout.spread}>
        <View accessible style={styles.total}>
          <AppText
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={PINNED_FONT_SCALE}
          >
            {t('ordering.total')} ·{' '}
            {formatQuantities(listQuantities(checkout.lines))}
          </AppText>
          <Amount
            fen={getTotalFen(checkout.lines)}
            variant="title"
            testID="cart-total"
          />
        </View>
        <Button
          title={t(
            isPending && !isSubmitting
              ? 'ordering.cart.resend'
              : 'ordering.cart.submit',
          )}
          onPress={onSubmit}
          loading={isSubmitting}
          disabled={Boolean(disabledReason)}
          style={styles.submitAction}
          testID="cart-submit"
        />
      </View>
    </>
  );
}
