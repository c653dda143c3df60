import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import type { Role } from '../../types/member';
import { memberAccessSchema } from '../../utils/accountSchemas';
import { formatAmountInput, parseAmountCents } from '../../utils/amountInput';
import { ROLE_DETAILS, sortRoles } from '../../utils/memberLabels';
import { formatWholeMoney } from '../../utils/money';
import { Chip } from '../shared/Chip';
import { ChipRow } from '../shared/ChipRow';
import { ChoiceRow } from '../shared/ChoiceRow';
import { FieldError } from '../shared/FieldError';
import { FormAmountField } from '../shared/FormAmountField';
import { ListGroup } from '../shared/ListGroup';

const ROLES = memberAccessSchema.shape.roles.element.options;
const LIMIT_PRESETS_CENTS = [null, 0, 50_000, 250_000];

function formatPreset(limitCents: number | null): string {
  if (limitCents === null) {
    return 'No limit';
  }
  return limitCents === 0 ? 'Always ask' : formatWholeMoney(limitCents);
}

/** The fields of `memberAccessSchema`, inside a `FormProvider`. */
export function AccessFields(): ReactElement {
  const { control, setValue } = useFormContext<z.input<typeof memberAccessSchema>>();
  const { field: roles, fieldState, formState } = useController({ control, name: 'roles' });
  const limitText = useWatch({ control, name: 'approvalLimitCents' });

  function toggleRole(role: Role): void {
    const otherRoles = roles.value.filter(heldRole => heldRole !== role);
    roles.onChange(sortRoles(roles.value.includes(role) ? otherRoles : [...otherRoles, role]));
  }

  function selectLimit(limitCents: number | null): void {
    setValue('approvalLimitCents', formatAmountInput(limitCents), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <ListGroup title="Roles">
        {ROLES.map(role => (
          <ChoiceRow
            key={role}
            role="checkbox"
            title={ROLE_DETAILS[role].label}
            subtitle={ROLE_DETAILS[role].description}
            icon={ROLE_DETAILS[role].icon}
            iconTone={roles.value.includes(role) ? 'brand' : 'neutral'}
            isChecked={roles.value.includes(role)}
            onPress={() => toggleRole(role)}
          />
        ))}
      </ListGroup>
      <FieldError message={fieldState.error?.message} />
      {(roles.value.includes('buyer') || formState.errors.approvalLimitCents) && (
        <>
          <FormAmountField
            control={control}
            name="approvalLimitCents"
            label="Limit per order"
            placeholder="No limit"
            hint="An order above this amount, with tax, goes to an approver."
          />
          <ChipRow isWrapping>
            {LIMIT_PRESETS_CENTS.map(limitCents => (
              <Chip
                key={String(limitCents)}
                label={formatPreset(limitCents)}
                isSelected={limitCents === null ? limitText === '' : parseAmountCents(limitText) === limitCents}
                onPress={() => selectLimit(limitCents)}
              />
            ))}
          </ChipRow>
        </>
      )}
    </>
  );
}
