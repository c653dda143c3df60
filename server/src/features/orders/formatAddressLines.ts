import type { AddressSnapshot } from './orders.tables.js';

/** The postal address, one entry per printed line. */
export function formatAddressLines(address: AddressSnapshot): string[] {
  const [countryCode = '', subdivisionCode] = address.regionCode.split('-');
  const country = new Intl.DisplayNames('en', { type: 'region' }).of(countryCode) ?? countryCode;
  return [...address.lines.split(/\s*\n\s*/), `${address.city}, ${subdivisionCode} ${address.postalCode}`, country];
}
