import { type ComponentProps, Fragment, type ReactElement } from 'react';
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
            <DiscrepancyStepper
              caption="Damaged"
              label={`damaged ${line.title}`}
              value={damagedQty}
              max={line.openQty}
              onChange={value => draft.editCount(orderLineId, { damagedQty: value })}
            />
            <DiscrepancyStepper
              caption="Extra"
              label={`extra ${line.title}`}
              value={extraQty}
              onChange={value => draft.editCount(orderLineId, { extraQty: value })}
            />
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

function DiscrepancyStepper({
  caption,
  ...stepperProps
}: { caption: string } & ComponentProps<typeof QuantityStepper>): ReactElement {
  return (
    <View style={styles.stepper}>
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
      <QuantityStepper isLive {...stepperProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  product: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  steppers: { flexDirection: 'row', gap: spacing.md },
  stepper: { flex: 1, gap: spacing.xs },
});
