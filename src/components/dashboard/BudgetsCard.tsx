import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCostCentresQuery } from '../../hooks/checkout/useCostCentresQuery';
import { useBusinessToday } from '../../hooks/core/useBusinessToday';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { CostCentre } from '../../types/checkout';
import { formatMoney, formatWholeMoney } from '../../utils/money';
import { getRecentMonths } from '../../utils/periods';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { ListSkeleton } from '../shared/ListSkeleton';
import { QueryView } from '../shared/QueryView';
import { SectionTitle } from '../shared/SectionTitle';
import { SpendRow } from './SpendRow';

export function BudgetsCard(): ReactElement {
  const navigation = useAppNavigation();
  const query = useCostCentresQuery();
  return (
    <Card>
      <SectionTitle
        isSmall
        title="Budgets this month"
        subtitle="Placed and pending orders"
        action={{
          label: 'Edit',
          accessibilityLabel: 'Edit budgets',
          onPress: () => navigation.navigate('Policies', { section: 'costCentres' }),
        }}
      />
      <QueryView query={query} isCompact skeleton={<ListSkeleton rowCount={1} hasGutter={false} />}>
        {costCentres =>
          costCentres.some(costCentre => costCentre.budget) ? (
            <View>
              {costCentres.map(costCentre => (
                <BudgetRow key={costCentre.id} {...costCentre} />
              ))}
            </View>
          ) : (
            <AppText color="textSecondary">
              Give a cost centre a monthly budget, and an order that goes over it will need approval.
            </AppText>
          )
        }
      </QueryView>
    </Card>
  );
}

function BudgetRow({ id, name, budget }: CostCentre): ReactElement | null {
  const navigation = useAppNavigation();
  const { from, to } = getRecentMonths(1, useBusinessToday());
  if (!budget) {
    return null;
  }
  const isOverBudget = budget.remainingCents < 0;
  return (
    <SpendRow
      name={name}
      cents={budget.committedCents}
      detail={`of ${formatWholeMoney(budget.budgetCents)}`}
      fraction={budget.committedCents / Math.max(1, budget.budgetCents)}
      color={isOverBudget ? 'error' : 'success'}
      onPress={() => navigation.navigate('FilteredOrders', { title: name, from, to, costCentreId: id })}
    >
      <AppText variant="caption" color={isOverBudget ? 'error' : 'textSecondary'} isTabular>
        {formatMoney(Math.abs(budget.remainingCents))} {isOverBudget ? 'over budget' : 'left'}
      </AppText>
    </SpendRow>
  );
}
