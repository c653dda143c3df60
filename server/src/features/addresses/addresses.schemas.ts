import { z } from 'zod';
import { createOptionalTextSchema, createTextSchema, regionCodeSchema } from '../../http/schemas.js';
import { WEEKDAYS } from './addresses.tables.js';

export const addressInputSchema = z
  .object({
    label: createTextSchema(60),
    lines: createTextSchema(200),
    city: createTextSchema(100),
    postalCode: createTextSchema(20),
    regionCode: regionCodeSchema,
    contactName: createOptionalTextSchema(100),
    contactPhone: createOptionalTextSchema(40),
    deliveryInstructions: createOptionalTextSchema(500),
    consolidatedWeekday: z.enum(WEEKDAYS).default('monday'),
    lat: z.number().min(-90).max(90).nullable().default(null),
    lng: z.number().min(-180).max(180).nullable().default(null),
  })
  .refine(({ lat, lng }) => (lat === null) === (lng === null), { path: ['lat'], error: 'Give both lat and lng.' })
  .meta({ id: 'AddressInput' });

export const addressSnapshotSchema = z
  .object({
    label: z.string(),
    lines: z.string(),
    city: z.string(),
    postalCode: z.string(),
    regionCode: z.string(),
    contactName: z.string().nullable(),
    contactPhone: z.string().nullable(),
    deliveryInstructions: z.string().nullable(),
    consolidatedWeekday: z.enum(WEEKDAYS),
  })
  .meta({ id: 'AddressSnapshot' });

export const addressSchema = z
  .object({ id: z.string(), ...addressSnapshotSchema.shape, lat: z.number().nullable(), lng: z.number().nullable() })
  .meta({ id: 'Address' });

export type AddressInput = z.output<typeof addressInputSchema>;
