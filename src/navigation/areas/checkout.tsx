import type { PathConfigMap } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Stack } from '../navigators';

export type CheckoutParamList = {
  Cart: undefined;
  Checkout: undefined;
  Confirmation: { orderId: string };
  Addresses: undefined;
  AddressForm: { addressId?: string } | undefined;
};

export const CHECKOUT_LINK_PATHS: PathConfigMap<CheckoutParamList> = {
  Cart: 'cart',
};

export function renderCheckoutScreens(): ReactElement {
  return <Stack.Group>{null}</Stack.Group>;
}
