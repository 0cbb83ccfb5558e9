import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card, RowCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { MenuRow } from '../../../components/MenuRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import type { QueryState } from '../../../components/states/queryState';
import { SkeletonCards } from '../../../components/states/skeletons';
import {
  formatAddressContact,
  formatAddressLocation,
} from '../../../domain/address';
import { useUserId } from '../../../hooks/useUserId';
import type { AddressRead } from '../../../services/api/generated';
import type { Page } from '../../../services/api/paging';
import { detailsChanged } from '../../../store/cart';
import { useAppDispatch } from '../../../store/hooks';
import { layout } from '../../../styles/layout';
import { AddressSummary } from '../../addresses/AddressSummary';

interface AddressSectionProps {
  query: QueryState<Page<AddressRead>>;
  address: AddressRead | undefined;
  isLocked: boolean;
  error?: string;
}

export function AddressSection({
  query,
  address,
  isLocked,
  error,
}: AddressSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const userId = useUserId();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const addresses = query.currentData?.items;

  const openSheet = (): void => setIsSheetOpen(true);
  const openForm = (): void => {
    setIsSheetOpen(false);
    navigation.navigate('AddressForm', { isForCart: true });
  };

  const renderChoice = (): ReactElement => {
    if (address) {
      return (
        <Card
          onPress={isLocked ? undefined : openSheet}
          style={layout.row}
          testID="cart-address"
        >
          <AddressSummary address={address} />
          {!isLocked && <Icon name="chevron-forward" size={17} color="muted" />}
        </Card>
      );
    }
    if (!addresses && !query.isError) {
      return <SkeletonCards count={1} />;
    }
    return (
      <RowCard>
        {addresses ? (
          <MenuRow
            icon="location-outline"
            title={t(
              addresses.length > 0 ? 'addresses.choose' : 'addresses.add',
            )}
            onPress={addresses.length > 0 ? openSheet : openForm}
            disabled={isLocked}
            testID="cart-address"
          />
        ) : (
          <MenuRow
            icon="refresh-outline"
            title={t('addresses.loadFailed')}
            detail={t('common.retry')}
            onPress={query.refetch}
            testID="cart-address-retry"
          />
        )}
      </RowCard>
    );
  };

  return (
    <>
      <SectionTitle title={t('ordering.deliverTo')} />
      {renderChoice()}
      {error ? (
        <AppText variant="caption" color="error">
          {error}
        </AppText>
      ) : null}
      <OptionSheet
        visible={isSheetOpen}
        title={t('addresses.choose')}
        options={(addresses ?? []).map(option => ({
          value: option.id,
          label: formatAddressContact(option),
          detail: formatAddressLocation(option),
        }))}
        value={address?.id}
        onSelect={addressId => dispatch(detailsChanged({ userId, addressId }))}
        onClose={() => setIsSheetOpen(false)}
        footer={
          <Button
            title={t('addresses.add')}
            icon="add"
            variant="secondary"
            onPress={openForm}
            testID="add-address"
          />
        }
      />
    </>
  );
}
