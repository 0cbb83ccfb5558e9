import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  NoMatchMessage,
  StateMessage,
} from '../../../components/states/StateMessage';
import { useCallManagerAction } from '../../../hooks/useCallManagerAction';

interface ShopEmptyStateProps {
  isFiltered: boolean;
  hasVariety: boolean;
  onClear(): void;
}

export function ShopEmptyState({
  isFiltered,
  hasVariety,
  onClear,
}: ShopEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const callAction = useCallManagerAction();
  if (!isFiltered) {
    return (
      <StateMessage
        icon="leaf-outline"
        title={t('ordering.shop.emptyTitle')}
        message={t('ordering.shop.emptyMessage')}
        action={callAction}
        testID="shop-empty"
      />
    );
  }
  if (hasVariety) {
    return (
      <StateMessage
        icon="leaf-outline"
        title={t('ordering.shop.varietyUnavailable')}
        message={t('ordering.shop.varietyUnavailableMessage')}
        action={{
          title: t('states.showAll'),
          variant: 'secondary',
          onPress: onClear,
        }}
        testID="no-match"
      />
    );
  }
  return <NoMatchMessage onClear={onClear} />;
}
