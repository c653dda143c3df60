import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { PolicyFormFrame } from '../../components/policies/PolicyFormFrame';
import { Avatar } from '../../components/shared/Avatar';
import { ChoiceRow } from '../../components/shared/ChoiceRow';
import { FieldError } from '../../components/shared/FieldError';
import { FormAmountField } from '../../components/shared/FormAmountField';
import { ListGroup } from '../../components/shared/ListGroup';
import { ListSkeleton } from '../../components/shared/ListSkeleton';
import { QueryView } from '../../components/shared/QueryView';
import { useApproversQuery } from '../../hooks/policies/usePolicies';
import type { AppScreenProps } from '../../navigation/routes';
import { deleteApprovalRule, saveApprovalRule } from '../../services/api/approvalRule.service';
import { amountSchema, formatAmountInput } from '../../utils/amountInput';

const formSchema = z.object({ thresholdAmountCents: amountSchema, approverIds: z.array(z.string()) });

export function ApprovalRuleFormScreen({ route }: AppScreenProps<'ApprovalRuleForm'>): ReactElement {
  const rule = route.params?.rule;
  const approversQuery = useApproversQuery();
  const form = useForm<z.input<typeof formSchema>, unknown, z.output<typeof formSchema>>({
    resolver: zodResolver(formSchema),
    defaultValues: {
      thresholdAmountCents: formatAmountInput(rule?.thresholdAmountCents),
      approverIds: rule?.approvers.map(approver => approver.id) ?? [],
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'approverIds' });

  function toggleApprover(approverId: string): void {
    field.onChange(
      field.value.includes(approverId) ? field.value.filter(id => id !== approverId) : [...field.value, approverId],
    );
  }

  return (
    <PolicyFormFrame
      noun="rule"
      id={rule?.id}
      form={form}
      saveItem={saveApprovalRule}
      deleteItem={deleteApprovalRule}
      deletionConsequence="New orders no longer need approval for this amount. Orders that are waiting still need a decision."
    >
      <FormAmountField
        control={form.control}
        name="thresholdAmountCents"
        label="Orders of this amount or more"
        hint="Including tax. If several rules match, the highest one applies."
      />
      <QueryView query={approversQuery} isCompact skeleton={<ListSkeleton rowCount={3} rowHeight={56} />}>
        {approvers => (
          <ListGroup
            title="Who approves"
            footnote="One decision is enough, and nobody approves their own order. Add approvers under Team."
          >
            <ChoiceRow
              role="checkbox"
              icon="account-multiple-outline"
              iconTone="neutral"
              title="Any approver"
              isChecked={field.value.length === 0}
              onPress={() => field.onChange([])}
            />
            {approvers.map(({ id, displayName }) => (
              <ChoiceRow
                key={id}
                role="checkbox"
                leading={<Avatar name={displayName} size={36} />}
                title={displayName}
                isChecked={field.value.includes(id)}
                onPress={() => toggleApprover(id)}
              />
            ))}
          </ListGroup>
        )}
      </QueryView>
      {fieldState.error?.message && <FieldError message={fieldState.error.message} />}
    </PolicyFormFrame>
  );
}
