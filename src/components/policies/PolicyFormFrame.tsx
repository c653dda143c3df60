import { type ReactElement, type ReactNode, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useGoBackWhenSaved } from '../../hooks/core/useGoBackWhenSaved';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import { useSubmitHandler } from '../../hooks/core/useSubmitHandler';
import { usePolicyMutation } from '../../hooks/policies/usePolicies';
import { ConfirmSheet } from '../shared/ConfirmSheet';
import { FormScreen } from '../shared/FormScreen';
import { IconButton } from '../shared/IconButton';
import { SubmitButton } from '../shared/SubmitButton';

interface PolicyFormFrameProps<Values extends FieldValues, Output> {
  noun: 'policy' | 'rule' | 'cost centre';
  /** Undefined for a new item. */
  id: string | undefined;
  form: UseFormReturn<Values, unknown, Output>;
  saveItem: (values: Output, id?: string) => Promise<void>;
  deleteItem: (id: string) => Promise<void>;
  deletionConsequence: string;
  children: ReactNode;
}

/** The screen around the fields of a policy, an approval rule or a cost centre: it saves, deletes and goes back. */
export function PolicyFormFrame<Values extends FieldValues, Output>(
  props: PolicyFormFrameProps<Values, Output>,
): ReactElement {
  const { noun, id, form } = props;
  const isOffline = useIsOffline();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const saving = usePolicyMutation((values: Output) => props.saveItem(values, id));
  const deletion = usePolicyMutation(props.deleteItem);
  const isFinished = saving.isSuccess || deletion.isSuccess;
  useGoBackWhenSaved(isFinished, `${deletion.isSuccess ? 'Deleted' : 'Saved'} the ${noun}`);
  const submitForm = useSubmitHandler(form, saving.mutateAsync);

  return (
    <FormScreen
      title={`${id ? 'Edit' : 'New'} ${noun}`}
      hasUnsavedChanges={form.formState.isDirty && !isFinished}
      actions={
        id && <IconButton icon="trash-can-outline" label={`Delete ${noun}`} onPress={() => setIsDeleteOpen(true)} />
      }
      footer={<SubmitButton control={form.control} label={`Save ${noun}`} onPress={submitForm} />}
    >
      {props.children}
      {id && (
        <ConfirmSheet
          isDestructive
          isOpen={isDeleteOpen && !deletion.isSuccess}
          onClose={() => setIsDeleteOpen(false)}
          title={`Delete this ${noun}?`}
          message={props.deletionConsequence}
          confirmLabel="Delete"
          mutation={deletion}
          isConfirmDisabled={isOffline}
          onConfirm={() => deletion.mutate(id)}
        />
      )}
    </FormScreen>
  );
}
