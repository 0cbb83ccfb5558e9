import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Icon } from '../../components/Icon';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { QueryContent } from '../../components/states/QueryContent';
import { SkeletonCards } from '../../components/states/skeletons';
import { StateMessage } from '../../components/states/StateMessage';
import { StatusChip } from '../../components/StatusChip';
import { useListAddressesQuery } from '../../services/api/endpoints/addresses';
import { layout } from '../../styles/layout';
import { AddressSummary } from './AddressSummary';

export function AddressesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListAddressesQuery({});
  return (
    <Screen
      header={<BackHeader title={t('addresses.title')} />}
      footer={
        <SubmitButton
          title={t('addresses.add')}
          icon="add"
          onPress={() => navigation.navigate('AddressForm')}
          testID="add-address"
        />
      }
      savedAt={query.fulfilledTimeStamp}
      testID="addresses-screen"
    >
      <QueryContent query={query} skeleton={<SkeletonCards count={3} />}>
        {({ items }) =>
          items.length === 0 ? (
            <StateMessage
              icon="location-outline"
              title={t('addresses.emptyTitle')}
              message={t('addresses.emptyMessage')}
              testID="addresses-empty"
            />
          ) : (
            items.map(address => (
              <Card
                key={address.id}
                onPress={() =>
                  navigation.navigate('AddressForm', { addressId: address.id })
                }
                style={layout.row}
                testID={`address-${address.id}`}
              >
                <AddressSummary
                  address={address}
                  chip={
                    address.isDefault && (
                      <StatusChip
                        label={t('addresses.default')}
                        tone="primary"
                      />
                    )
                  }
                />
                <Icon name="create-outline" color="muted" />
              </Card>
            ))
          )
        }
      </QueryContent>
    </Screen>
  );
}
