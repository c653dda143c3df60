import type { ReactElement } from 'react';
import type { Order } from '../../types/orders';
import { formatApproverNames } from '../../utils/checkoutLabels';
import { formatWeekdayDate } from '../../utils/dates';
import { ListGroup } from '../shared/ListGroup';
import { ListRow, type ListRowProps } from '../shared/ListRow';

function listPendingSteps({ waitingForNames, expiresAt, address }: Order): ListRowProps[] {
  const approver = waitingForNames.length > 0 ? formatApproverNames(waitingForNames) : 'An approver';
  return [
    {
      icon: 'shield-account-outline',
      iconTone: 'warning',
      title: `${approver} reviews it`,
      subtitle:
        waitingForNames.length > 0 ? 'We have let them know.' : 'Nobody can approve it yet. Add an approver in Team.',
    },
    {
      icon: 'lock-clock',
      iconTone: 'neutral',
      title: 'Prices and stock are held',
      subtitle: expiresAt ? `Until ${formatWeekdayDate(expiresAt)}. Nothing is charged before approval.` : undefined,
    },
    { icon: 'truck-outline', iconTone: 'neutral', title: 'It ships once approved', subtitle: `To ${address.label}` },
  ];
}

function listPlacedSteps({ estimatedDeliveryDate, address, paymentKind }: Order): ListRowProps[] {
  return [
    {
      icon: 'truck-outline',
      iconTone: 'info',
      title: `Expected ${formatWeekdayDate(estimatedDeliveryDate)}`,
      subtitle: `At ${address.label}`,
    },
    {
      icon: 'file-document-outline',
      iconTone: 'neutral',
      title: 'Your invoice is on the order',
      subtitle: paymentKind === 'invoice' ? 'Payment is due in 30 days.' : 'Paid from your prepaid balance.',
    },
    {
      icon: 'barcode-scan',
      iconTone: 'neutral',
      title: 'Scan the package when it arrives',
      subtitle: 'We match it to the order and the invoice.',
    },
  ];
}

export function NextSteps({ order }: { order: Order }): ReactElement {
  const steps = order.placedAt ? listPlacedSteps(order) : listPendingSteps(order);
  return (
    <ListGroup title="What happens next">
      {steps.map(step => (
        <ListRow key={step.icon} {...step} />
      ))}
    </ListGroup>
  );
}
