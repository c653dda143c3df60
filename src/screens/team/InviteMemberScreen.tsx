import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { EmailField } from '../../components/accounts/accountFields';
import { Button } from '../../components/shared/Button';
import { FormScreen } from '../../components/shared/FormScreen';
import { SubmitButton } from '../../components/shared/SubmitButton';
import { AccessFields } from '../../components/team/AccessFields';
import { useGoBackWhenSaved } from '../../hooks/core/useGoBackWhenSaved';
import { useSubmitHandler } from '../../hooks/core/useSubmitHandler';
import { useTeamMutation } from '../../hooks/team/useTeam';
import type { AppScreenProps } from '../../navigation/routes';
import { inviteMember, resendInvite } from '../../services/api/team.service';
import { getErrorMessage, hasErrorCode } from '../../services/core/apiError';
import { emailSchema, memberAccessSchema } from '../../utils/accountSchemas';

const formSchema = memberAccessSchema.extend({ email: emailSchema });
const openInviteSchema = z.object({ memberId: z.string() });

function getOpenInviteId(error: unknown): string | undefined {
  return hasErrorCode(error, 'already_invited') ? openInviteSchema.parse(error.details).memberId : undefined;
}

export function InviteMemberScreen({ route }: AppScreenProps<'InviteMember'>): ReactElement {
  const invitation = useTeamMutation(inviteMember);
  const resend = useTeamMutation(resendInvite);
  const invitedMember = invitation.data ?? resend.data;
  useGoBackWhenSaved(invitedMember !== undefined, `Invite sent to ${invitedMember?.email}`);
  const form = useForm<z.input<typeof formSchema>, unknown, z.output<typeof formSchema>>({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '', roles: [route.params?.role ?? 'buyer'], approvalLimitCents: '' },
  });
  const email = useWatch({ control: form.control, name: 'email' });
  const openInviteId = invitation.variables?.email === email.trim() ? getOpenInviteId(invitation.error) : undefined;

  const submitForm = useSubmitHandler(form, invitation.mutateAsync);

  return (
    <FormScreen
      title="Invite a colleague"
      hasUnsavedChanges={form.formState.isDirty && !invitedMember}
      footer={<SubmitButton control={form.control} label="Send invite" icon="send-outline" onPress={submitForm} />}
    >
      <EmailField
        control={form.control}
        name="email"
        label="Their work e-mail"
        placeholder="name@company.com"
        autoComplete="off"
        hint="We'll e-mail a link that works for 14 days."
        enterKeyHint="done"
      />
      {openInviteId && (
        <Button
          label="Resend their invite"
          icon="email-sync-outline"
          variant="tinted"
          size="medium"
          isLoading={resend.isPending}
          onPress={() =>
            resend.mutate(openInviteId, {
              onError: error => form.setError('root', { message: getErrorMessage(error) }),
            })
          }
        />
      )}
      <FormProvider {...form}>
        <AccessFields />
      </FormProvider>
    </FormScreen>
  );
}
