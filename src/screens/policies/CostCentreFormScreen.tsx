import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { PolicyFormFrame } from '../../components/policies/PolicyFormFrame';
import { FormAmountField } from '../../components/shared/FormAmountField';
import { FormTextField } from '../../components/shared/FormTextField';
import { Notice } from '../../components/shared/Notice';
import { useMember } from '../../hooks/core/useMember';
import type { AppScreenProps } from '../../navigation/routes';
import { archiveCostCentre, saveCostCentre } from '../../services/api/costCentre.service';
import { formatAmountInput, optionalAmountSchema } from '../../utils/amountInput';

const formSchema = z.object({
  name: z.string().trim().min(1, 'Enter a name.'),
  monthlyBudgetCents: optionalAmountSchema,
});

export function CostCentreFormScreen({ navigation, route }: AppScreenProps<'CostCentreForm'>): ReactElement {
  const costCentre = route.params?.costCentre;
  const isPremium = useMember().business.plan === 'premium';
  const hasBudget = Boolean(costCentre?.budget);
  const form = useForm<z.input<typeof formSchema>, unknown, z.output<typeof formSchema>>({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: costCentre?.name ?? '',
      monthlyBudgetCents: formatAmountInput(costCentre?.monthlyBudgetCents),
    },
  });

  return (
    <PolicyFormFrame
      noun="cost centre"
      id={costCentre?.id}
      form={form}
      saveItem={saveCostCentre}
      deleteItem={archiveCostCentre}
      deletionConsequence="Buyers can no longer choose it. Past orders and reports keep it."
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Operations"
        maxLength={60}
        enterKeyHint="done"
      />
      {(isPremium || hasBudget) && (
        <FormAmountField
          control={form.control}
          name="monthlyBudgetCents"
          label="Monthly budget (optional)"
          placeholder="No budget"
          hint="An order that takes the month over this amount needs approval."
        />
      )}
      {!isPremium && (
        <Notice
          tone="brand"
          icon="crown"
          title="Monthly budgets come with Premium"
          message={
            hasBudget
              ? 'This budget stays in force. You can clear it, but changing it needs Premium.'
              : 'Orders that would go over a budget wait for approval.'
          }
          action={{ label: 'See Premium', onPress: () => navigation.navigate('Membership') }}
        />
      )}
    </PolicyFormFrame>
  );
}
