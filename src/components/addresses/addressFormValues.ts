import { z } from 'zod';
import type { Address, AddressInput } from '../../types/checkout';
import { getAddressCoordinates } from '../../utils/addresses';

export const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday'] as const;

const optionalTextSchema = z
  .string()
  .trim()
  .transform(text => text || null);

export const addressFormSchema = z
  .object({
    label: z.string().trim().min(1, 'Give this address a name.'),
    lines: z.string().trim().min(1, 'Enter the street address.'),
    city: z.string().trim().min(1, 'Enter the city.'),
    postalCode: z.string().trim().min(1, 'Enter the postal code.'),
    regionCode: z.string().min(1, 'Choose a state or region.'),
    contactName: optionalTextSchema,
    contactPhone: optionalTextSchema,
    deliveryInstructions: optionalTextSchema,
    consolidatedWeekday: z.enum(WEEKDAYS),
    coordinates: z.object({ lat: z.number(), lng: z.number() }).nullable(),
  })
  .transform(({ coordinates, ...fields }): AddressInput => ({
    ...fields,
    lat: coordinates?.lat ?? null,
    lng: coordinates?.lng ?? null,
  }));

export type AddressFormValues = z.input<typeof addressFormSchema>;

export function getInitialValues(address: Address | undefined): AddressFormValues {
  return {
    label: address?.label ?? '',
    lines: address?.lines ?? '',
    city: address?.city ?? '',
    postalCode: address?.postalCode ?? '',
    regionCode: address?.regionCode ?? '',
    contactName: address?.contactName ?? '',
    contactPhone: address?.contactPhone ?? '',
    deliveryInstructions: address?.deliveryInstructions ?? '',
    consolidatedWeekday: address?.consolidatedWeekday ?? 'monday',
    coordinates: address ? getAddressCoordinates(address) : null,
  };
}
