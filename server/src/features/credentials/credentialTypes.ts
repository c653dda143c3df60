import { isNotNull, sql } from 'drizzle-orm';
import type { Executor } from '../../database/database.js';
import { products } from '../catalog/catalog.tables.js';

const ACRONYMS = /\b(cdl|dea|epa|fda|hvac|npi|osha)\b/g;

/** Converts `hvac_certification` to `HVAC certification`. */
export function formatCredentialType(type: string): string {
  const words = type.replaceAll('_', ' ').replace(ACRONYMS, acronym => acronym.toUpperCase());
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** The types that products of the catalog require. */
export async function listCredentialTypes(executor: Executor): Promise<{ type: string; label: string }[]> {
  const rows = await executor
    .selectDistinct({ type: sql<string>`${products.requiresCredential}` })
    .from(products)
    .where(isNotNull(products.requiresCredential))
    .orderBy(products.requiresCredential);
  return rows.map(({ type }) => ({ type, label: formatCredentialType(type) }));
}
