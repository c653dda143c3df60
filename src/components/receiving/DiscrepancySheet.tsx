import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReceiptDraft } from '../../hooks/receiving/useReceiptDraft';
import { spacing } from '../../theme/spacing';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { Divider } from '../shared/Divider';
import { ProductImage } from '../shared/ProductImage';
import { QuantityStepper } from '../shared/QuantityStepper';
import { Sheet } from '../shared/Sheet';
import { TextField } from '../shared/TextField';

const MAX_NOTE_LENGTH = 1000;

interface DiscrepancySheetProps {
  draft: ReceiptDraft;
  isOpen: boolean;
  onClose: () => void;
}

/** Edits the draft directly, so closing it loses nothing. */
export function DiscrepancySheet({ draft, isOpen, onClose }: DiscrepancySheetProps): ReactElement {
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Damaged or extra items"
      subtitle="The store sees these. They don't count as received."
      footer={<Button label="Done" onPress={onClose} />}
    >
      {draft.counts.map(({ orderLineId, line, damagedQty, extraQty }) => (
        <Fragment key={orderLineId}>
          <View style={styles.product}>
            <ProductImage url={line.imageUrl} size={36} />
            <AppText variant="label" numberOfLines={2} style={styles.fill}>
              {line.title}
            </AppText>
          </View>
          <View style={styles.steppers}>
            <View style={styles.stepper}>
              <AppText variant="caption" color="textSecondary">
                Damaged
              </AppText>
              <QuantityStepper
                isLive
                label={`damaged ${line.title}`}
                value={damagedQty}
                max={line.openQty}
                onChange={value => draft.editCount(orderLineId, { damagedQty: value })}
              />
            </View>
            <View style={styles.stepper}>
              <AppText variant="caption" color="textSecondary">
                Extra
              </AppText>
              <QuantityStepper
                isLive
                label={`extra ${line.title}`}
                value={extraQty}
                onChange={value => draft.editCount(orderLineId, { extraQty: value })}
              />
            </View>
          </View>
          <Divider />
        </Fragment>
      ))}
      <TextField
        multiline
        label="Note (optional)"
        hint="Describe the damage, or items that you didn't order."
        maxLength={MAX_NOTE_LENGTH}
        defaultValue={draft.note}
        onChangeText={draft.setNote}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  product: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  steppers: { flexDirection: 'row', gap: spacing.md },
  stepper: { flex: 1, gap: spacing.xs },
});
