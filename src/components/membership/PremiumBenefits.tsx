import type { ReactElement } from 'react';
import { ListGroup } from '../shared/ListGroup';
import { ListRow } from '../shared/ListRow';

const BENEFITS = [
  { icon: 'chart-bar', title: 'Spend at a glance', subtitle: 'By month, category, member and cost centre' },
  { icon: 'wallet-outline', title: 'Monthly budgets', subtitle: 'An order that goes over one needs approval' },
  {
    icon: 'piggy-bank-outline',
    title: 'Savings and trends',
    subtitle: 'Volume savings and change over time',
  },
] as const;

export function PremiumBenefits(): ReactElement {
  return (
    <ListGroup title="With Premium">
      {BENEFITS.map(benefit => (
        <ListRow key={benefit.title} iconTone="brand" {...benefit} />
      ))}
    </ListGroup>
  );
}
