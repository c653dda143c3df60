import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useOrderDecision } from '../../hooks/approvals/useApprovals';
import { useSubmitHandler } from '../../hooks/core/useSubmitHandler';
import type { Approval } from '../../types/governance';
import { FormSheet, type SheetVisibility } from '../shared/FormSheet';
import { FormTextField } from '../shared/FormTextField';

const MAX_NOTE_LENGTH = 1000;

const formSchema = z.object({ note: z.string().trim().min(1, 'Add a note to say why.') });

export function RejectSheet({ approval, ...visibility }: SheetVisibility & { approval: Approval }): ReactElement {
  const rejection = useOrderDecision(approval.id, 'reject');
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { note: '' } });
  const submitForm = useSubmitHandler(form, async ({ note }) => {
    await rejection.mutateAsync(note);
    visibility.onClose();
  });

  return (
    <FormSheet
      {...visibility}
      isDestructive
      title={`Reject order ${approval.number}?`}
      subtitle={`${approval.buyerName} gets your note, and can change the order and submit it again.`}
      form={form}
      submitLabel="Reject order"
      onSubmit={submitForm}
    >
      <FormTextField
        control={form.control}
        name="note"
        label="Note"
        placeholder="What should change?"
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
    </FormSheet>
  );
}
