import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useCompleteLinkMutation } from '../../hooks/accounts/useEmailLinks';
import { useSubmitHandler } from '../../hooks/core/useSubmitHandler';
import { acceptInvite } from '../../services/api/team.service';
import type { InvitePreview } from '../../types/team';
import { displayNameSchema, newPasswordSchema } from '../../utils/accountSchemas';
import { FormScreen } from '../shared/FormScreen';
import { SubmitButton } from '../shared/SubmitButton';
import { AccessBadges } from '../team/AccessBadges';
import { AccountEmailField, NameField, NewPasswordField } from './accountFields';
import { AccountSwitchNotice } from './AccountSwitchNotice';
import { FormIntro } from './FormIntro';

const formSchema = z.object({ displayName: displayNameSchema, password: newPasswordSchema });

export function AcceptInviteForm({ token, invite }: { token: string; invite: InvitePreview }): ReactElement {
  const acceptance = useCompleteLinkMutation(acceptInvite);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { displayName: '', password: '' } });
  const submitForm = useSubmitHandler(form, values => acceptance.mutateAsync({ token, ...values }));

  return (
    <FormScreen
      title="Your invite"
      footer={<SubmitButton control={form.control} label="Join the team" onPress={submitForm} />}
    >
      <FormIntro
        illustration="team"
        title={`Join ${invite.businessName}`}
        message={`${invite.inviterName} invited you to their business account.`}
      />
      <AccessBadges access={invite} currency={invite.currency} isCentered />
      <AccountSwitchNotice email={invite.email} />
      <AccountEmailField email={invite.email} />
      <NameField
        control={form.control}
        name="displayName"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField control={form.control} name="password" onSubmitEditing={submitForm} />
    </FormScreen>
  );
}
