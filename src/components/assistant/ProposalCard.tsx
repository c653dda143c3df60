import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Conversation } from '../../hooks/assistant/useConversation';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import { spacing } from '../../theme/spacing';
import type { AdditionProposal, AssistantProposal } from '../../types/discovery';
import { formatMoney } from '../../utils/money';
import { getUnitPriceCents } from '../../utils/pricing';
import { NextTierHint } from '../catalog/NextTierHint';
import { ProductSummaryRow } from '../catalog/ProductSummaryRow';
import { OrderCard } from '../orders/OrderCard';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { Divider } from '../shared/Divider';
import { Icon } from '../shared/Icon';
import { QuantityStepper } from '../shared/QuantityStepper';

interface ProposalCardProps {
  proposal: AssistantProposal;
  conversation: Conversation;
}

export function ProposalCard({ proposal, conversation }: ProposalCardProps): ReactElement {
  const isOffline = useIsOffline();
  const buttons = (
    <View style={styles.buttons}>
      <Button
        label="No, thanks"
        variant="secondary"
        size="medium"
        onPress={conversation.declineProposal}
        style={styles.button}
      />
      <Button
        label="Add to cart"
        icon="cart-plus"
        size="medium"
        isDisabled={isOffline || (proposal.kind === 'add_to_cart' && proposal.selectedProductId === null)}
        onPress={() => conversation.acceptProposal(proposal)}
        style={styles.button}
      />
    </View>
  );
  return proposal.kind === 'reorder' ? (
    <>
      <OrderCard order={proposal.order} />
      {buttons}
    </>
  ) : (
    <Card>
      <AdditionForm proposal={proposal} onChange={conversation.changeProposal} />
      {buttons}
    </Card>
  );
}

interface AdditionFormProps {
  proposal: AdditionProposal;
  onChange: (proposal: AdditionProposal) => void;
}

function AdditionForm({ proposal, onChange }: AdditionFormProps): ReactElement {
  const { products, selectedProductId, quantity } = proposal;
  const selectedProduct = products.find(product => product.id === selectedProductId);
  const changeQuantity = (nextQuantity: number): void => onChange({ ...proposal, quantity: nextQuantity });
  return (
    <>
      <View role="radiogroup" aria-label="Product to add" style={styles.options}>
        {products.map(product => {
          const isSelected = product === selectedProduct;
          return (
            <ProductSummaryRow
              key={product.id}
              product={product}
              quantity={quantity}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange({ ...proposal, selectedProductId: product.id })}
              trailing={
                <Icon
                  name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                  size={24}
                  color={isSelected ? 'brand' : 'outline'}
                />
              }
            />
          );
        })}
      </View>
      <Divider />
      <View style={styles.quantityRow}>
        <QuantityStepper
          label={selectedProduct?.title ?? 'the product'}
          value={quantity}
          min={1}
          isLive
          onChange={changeQuantity}
        />
        {selectedProduct ? (
          <AppText variant="heading" isTabular>
            {formatMoney(quantity * getUnitPriceCents(selectedProduct.priceTiers, quantity))}
          </AppText>
        ) : (
          <AppText color="textSecondary">Choose a product</AppText>
        )}
      </View>
      {selectedProduct && (
        <NextTierHint product={selectedProduct} quantity={quantity} onChangeQuantity={changeQuantity} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { marginVertical: -spacing.sm },
  quantityRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
