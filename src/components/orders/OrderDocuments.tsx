import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useShareDocument } from '../../hooks/orders/useShareDocument';
import { colors } from '../../theme/colors';
import type { OrderDetail, OrderDocument } from '../../types/orders';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { Icon } from '../shared/Icon';
import { ListGroup } from '../shared/ListGroup';
import { ListRow } from '../shared/ListRow';

export function OrderDocuments({ detail }: { detail: OrderDetail }): ReactElement | null {
  const { order } = detail;
  const { invoice, creditNotes } = detail.fulfilment;
  if (!invoice) {
    return null;
  }
  const terms = order.paymentKind === 'prepaid' ? 'prepaid' : `due ${formatDate(invoice.dueDate)}`;
  return (
    <ListGroup>
      <DocumentRow
        document={invoice}
        kind="Invoice"
        subtitle={`${formatMoney(order.totalCents, order.currency)} · ${order.status === 'cancelled' ? 'credited' : terms}`}
      />
      {creditNotes.map(creditNote => (
        <DocumentRow
          key={creditNote.id}
          document={creditNote}
          kind="Credit note"
          subtitle={`${formatMoney(-creditNote.totalCents, order.currency)} · ${formatDate(creditNote.issueDate)}`}
        />
      ))}
    </ListGroup>
  );
}

interface DocumentRowProps {
  document: OrderDocument;
  kind: 'Invoice' | 'Credit note';
  subtitle: string;
}

function DocumentRow({ document, kind, subtitle }: DocumentRowProps): ReactElement {
  const { shareDocument, isLoading } = useShareDocument(() => document);
  return (
    <ListRow
      icon={kind === 'Invoice' ? 'file-document-outline' : 'cash-refund'}
      iconTone="neutral"
      caption={kind}
      title={document.number}
      subtitle={subtitle}
      accessibilityLabel={`${kind} ${document.number}, ${subtitle}, PDF`}
      hasChevron={false}
      isDisabled={isLoading}
      trailing={
        isLoading ? (
          <ActivityIndicator aria-hidden color={colors.brand} />
        ) : (
          <Icon name="tray-arrow-down" color="brandText" />
        )
      }
      onPress={shareDocument}
    />
  );
}
