import { AddressFormScreen } from './AddressFormScreen';
import { AddressesScreen } from './AddressesScreen';

export const addressesScreens = {
  Addresses: AddressesScreen,
  AddressForm: AddressFormScreen,
};
