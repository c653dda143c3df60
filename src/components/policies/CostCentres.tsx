import type { ReactElement } from 'react';
import { useCostCentresQuery } from '../../hooks/checkout/useCostCentresQuery';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatMoney } from '../../utils/money';
import { BudgetMeter } from '../approvals/BudgetMeter';
import { PolicyCard } from './PolicyCard';
import { PolicySection } from './PolicySection';

export function CostCentres(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <PolicySection
      query={useCostCentresQuery()}
      illustration="documents"
      emptyTitle="No cost centres yet"
      description="Track spend by team or project. Buyers choose a cost centre for every order."
      addLabel="Add a cost centre"
      onAdd={() => navigation.navigate('CostCentreForm')}
      renderItem={costCentre => (
        <PolicyCard
          key={costCentre.id}
          icon="briefcase-outline"
          tone="neutral"
          title={costCentre.name}
          subtitle={costCentre.budget ? `${formatMoney(costCentre.budget.budgetCents)} a month` : 'No budget'}
          onPress={() => navigation.navigate('CostCentreForm', { costCentre })}
        >
          {costCentre.budget && (
            <BudgetMeter label={`${costCentre.budget.month}, with pending`} budget={costCentre.budget} />
          )}
        </PolicyCard>
      )}
    />
  );
}
