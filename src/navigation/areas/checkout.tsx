import type { PathConfigMap } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AddressesScreen } from '../../screens/addresses/AddressesScreen';
import { AddressFormScreen } from '../../screens/addresses/AddressFormScreen';
import { CartScreen } from '../../screens/checkout/CartScreen';
import { CheckoutScreen } from '../../screens/checkout/CheckoutScreen';
import { ConfirmationScreen } from '../../screens/checkout/ConfirmationScreen';
import { Stack } from '../navigators';
import type { CheckoutParamList } from '../routes';

export const CHECKOUT_LINK_PATHS: PathConfigMap<CheckoutParamList> = {
  Cart: 'cart',
  Addresses: 'settings/addresses',
};

export function renderCheckoutScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="Cart" component={CartScreen} />
      <Stack.Screen name="Checkout" component={CheckoutScreen} />
      <Stack.Screen name="Confirmation" component={ConfirmationScreen} options={{ animation: 'fade' }} />
      <Stack.Screen name="Addresses" component={AddressesScreen} />
      <Stack.Screen name="AddressForm" component={AddressFormScreen} />
    </Stack.Group>
  );
}
