import type { ReactElement } from 'react';
import type { ApiBody, ApiResponse, ApiSchema } from '../../src/types/api';
import type { FakeDevice } from '../fakes/fakeDevice';
import { ActionButton } from './ActionButton';
import { scanCode } from './deviceInput';
import { ListSection } from './ListSection';
import { panelApi } from './panelApi';
import { usePolledResource } from './usePolledResource';

type OrderPage = ApiResponse<'listOperatorOrders'>;
type Shipment = ApiSchema<'Shipment'>;

async function shipOrder(orderId: string): Promise<void> {
  const shipment: ApiBody<'createShipment'> = { carrier: 'UPS', trackingCode: `1Z${Date.now()}`, status: 'in_transit' };
  await panelApi.post(`/operator/orders/${orderId}/shipments`, shipment);
}

async function deliverShipment(shipmentId: string): Promise<void> {
  const tracking: ApiBody<'updateTracking'> = { status: 'delivered' };
  await panelApi.patch(`/operator/shipments/${shipmentId}`, tracking);
}

function ShipmentItem({ device, shipment }: { device: FakeDevice; shipment: Shipment }): ReactElement {
  return (
    <li>
      <div>
        {shipment.orderNumber}{' '}
        <small>
          {shipment.buyerName}, package {shipment.packageNumber}, {shipment.labelBarcode}
        </small>
      </div>
      {shipment.status !== 'delivered' && <ActionButton label="Deliver" onClick={() => deliverShipment(shipment.id)} />}
      <ActionButton label="Scan label" onClick={() => scanCode(device, shipment.labelBarcode)} />
    </li>
  );
}

export function ShipmentSections({ device }: { device: FakeDevice }): ReactElement {
  const unshippedOrders = usePolledResource<OrderPage>('/operator/orders?stage=to_ship&limit=100');
  const shippedOrders = usePolledResource<OrderPage>('/operator/orders?stage=in_transit&limit=100');
  return (
    <>
      <ListSection title="Orders to ship" emptyMessage="None. Place an order first." error={unshippedOrders.error}>
        {unshippedOrders.data?.items
          .map(order => (
            <li key={order.id}>
              <div>
                {order.number} <small>{`${order.buyerName}, ${order.businessName}`}</small>
              </div>
              <ActionButton label="Ship" onClick={() => shipOrder(order.id)} />
            </li>
          ))
          .reverse()}
      </ListSection>
      <ListSection title="Packages to receive" emptyMessage="None. Ship an order first." error={shippedOrders.error}>
        {shippedOrders.data?.items
          .flatMap(order => order.shipments)
          .map(shipment => <ShipmentItem key={shipment.id} device={device} shipment={shipment} />)
          .reverse()}
      </ListSection>
    </>
  );
}
