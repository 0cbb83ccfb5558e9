import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import {
  formatAddressContact,
  formatAddressLocation,
  type Address,
} from '../../domain/address';
import { layout } from '../../styles/layout';

/** The content of an address card with `layout.row`. */
export function AddressSummary({
  address,
  chip,
}: {
  address: Address;
  chip?: ReactNode;
}): ReactElement {
  return (
    <>
      <Icon name="location-outline" size={22} />
      <View style={layout.fill}>
        <View style={layout.spread}>
          <AppText variant="subheading" style={layout.shrink}>
            {formatAddressContact(address)}
          </AppText>
          {chip}
        </View>
        <AppText variant="caption" color="muted">
          {formatAddressLocation(address)}
        </AppText>
      </View>
    </>
  );
}
