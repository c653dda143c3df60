import type { ReactElement } from 'react';
import type { CartLine } from '../../types/cart';
import { formatMoney } from '../../utils/money';
import { AppText } from '../shared/AppText';
import { useIsStackedLayout } from '../shared/useIsStackedLayout';

// Keeps a remark on one line when the row wraps.
const NO_BREAK_SPACE = '\u00A0';

/** The most important thing to know about the line's price, if there is any. */
function getRemark(line: CartLine): { text: string; color: 'warning' | 'success' } | null {
  if (line.previousUnitPriceCents !== null) {
    return { text: `was ${formatMoney(line.previousUnitPriceCents)}`, color: 'warning' };
  }
  if (line.product.policyStatus === 'non_preferred') {
    return { text: 'Not preferred', color: 'warning' };
  }
  return line.savingsCents > 0 ? { text: `you save ${formatMoney(line.savingsCents)}`, color: 'success' } : null;
}

export function CartLinePrice({ line }: { line: CartLine }): ReactElement {
  const remark = getRemark(line);
  const isStacked = useIsStackedLayout();
  return (
    <AppText variant="footnote" color="textSecondary">
      {formatMoney(line.unitPriceCents)} each{remark && (isStacked ? '\n' : ' · ')}
      {remark && (
        <AppText variant="footnote" weight="semiBold" color={remark.color}>
          {isStacked ? remark.text : remark.text.replace(/ /g, NO_BREAK_SPACE)}
        </AppText>
      )}
    </AppText>
  );
}
