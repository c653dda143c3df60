import { and, desc, eq, getTableColumns, gt, inArray, or } from 'drizzle-orm';
import type { Executor } from '../../database/database.js';
import { ApiError } from '../../http/apiError.js';
import { parseBarcode } from '../barcodes/parseBarcode.js';
import { products } from '../catalog/catalog.tables.js';
import { orders } from '../orders/orders.tables.js';
import { loadFulfilments } from '../shipments/loadFulfilments.js';
import type { ShipmentDetail } from '../shipments/shipments.schemas.js';
import { shipmentLines, shipments } from '../shipments/shipments.tables.js';
import type { Scan, ScanMatch } from './receiving.schemas.js';

const MAX_MATCH_COUNT = 50;

/** What a code can name: one package by our label, packages by the carrier's tracking code, or products. */
interface ScanTarget {
  isValidBarcode: boolean;
  labelBarcode: string;
  trackingCode: string;
  productIds: string[];
}

export async function resolveScanTarget(executor: Executor, { code, symbology }: Scan): Promise<ScanTarget> {
  const barcode = parseBarcode(code, symbology);
  const productRows =
    barcode.kind === 'gtin'
      ? await executor.select({ id: products.id }).from(products).where(inArray(products.gtin, barcode.candidates))
      : [];
  return {
    isValidBarcode: barcode.kind !== 'invalid',
    labelBarcode: barcode.kind === 'sscc' ? barcode.value : code,
    trackingCode: code,
    productIds: productRows.map(product => product.id),
  };
}

export async function matchScan(executor: Executor, businessId: string, scan: Scan): Promise<ScanMatch> {
  const target = await resolveScanTarget(executor, scan);
  const packages = await loadShipments(executor, await findPackageIds(executor, businessId, target));
  if (packages.length > 0) {
    const openPackages = packages.filter(shipment => shipment.lines.some(line => line.openQty > 0));
    return { productIds: [], shipments: openPackages.length > 0 ? openPackages : packages.slice(-1) };
  }
  if (!target.isValidBarcode) {
    throw new ApiError(422, 'invalid_code', "That isn't a package label or a product barcode we can read.");
  }
  const shipmentIds = await findProductShipmentIds(executor, businessId, target.productIds);
  if (shipmentIds.length === 0) {
    throw new ApiError(404, 'no_matching_shipment', 'No shipment for your business has that code.');
  }
  return { productIds: target.productIds, shipments: await loadShipments(executor, shipmentIds) };
}

async function findPackageIds(executor: Executor, businessId: string, target: ScanTarget): Promise<string[]> {
  const rows = await executor
    .select({ id: shipments.id })
    .from(shipments)
    .where(
      and(
        eq(shipments.businessId, businessId),
        or(eq(shipments.labelBarcode, target.labelBarcode), eq(shipments.trackingCode, target.trackingCode)),
      ),
    )
    .orderBy(desc(shipments.createdAt))
    .limit(MAX_MATCH_COUNT);
  return rows.map(row => row.id);
}

/** Returns the oldest shipments in which the products are open, or else the latest one that held them. */
async function findProductShipmentIds(executor: Executor, businessId: string, productIds: string[]): Promise<string[]> {
  const hasProduct = and(eq(shipmentLines.businessId, businessId), inArray(shipmentLines.productId, productIds));
  const columns = { id: shipmentLines.shipmentId };
  const openRows = await executor
    .select(columns)
    .from(shipmentLines)
    .where(and(hasProduct, gt(shipmentLines.openQty, 0)))
    .orderBy(shipmentLines.id)
    .limit(MAX_MATCH_COUNT);
  const rows =
    openRows.length > 0
      ? openRows
      : await executor.select(columns).from(shipmentLines).where(hasProduct).orderBy(desc(shipmentLines.id)).limit(1);
  return rows.map(row => row.id);
}

/** Returns the shipments oldest first. */
async function loadShipments(executor: Executor, shipmentIds: string[]): Promise<ShipmentDetail[]> {
  if (shipmentIds.length === 0) return [];
  const orderRows = await executor
    .selectDistinctOn([orders.sequenceNumber], getTableColumns(orders))
    .from(shipments)
    .innerJoin(orders, eq(orders.id, shipments.orderId))
    .where(inArray(shipments.id, shipmentIds))
    .orderBy(orders.sequenceNumber);
  return (await loadFulfilments(executor, orderRows))
    .flatMap(fulfilment => fulfilment.shipments)
    .filter(shipment => shipmentIds.includes(shipment.id))
    .sort((first, second) => first.createdAt.getTime() - second.createdAt.getTime());
}
