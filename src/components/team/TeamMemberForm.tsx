import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useGoBackWhenSaved } from '../../hooks/core/useGoBackWhenSaved';
import { useMember } from '../../hooks/core/useMember';
import { useSubmitHandler } from '../../hooks/core/useSubmitHandler';
import { useTeamMutation } from '../../hooks/team/useTeam';
import { updateMemberAccess } from '../../services/api/team.service';
import type { MemberAccess, TeamMember } from '../../types/team';
import { memberAccessSchema } from '../../utils/accountSchemas';
import { formatAmountInput } from '../../utils/amountInput';
import { sortRoles } from '../../utils/memberLabels';
import { ProfileCard } from '../accounts/ProfileCard';
import { FormScreen } from '../shared/FormScreen';
import { Notice } from '../shared/Notice';
import { SubmitButton } from '../shared/SubmitButton';
import { AccessFields } from './AccessFields';
import { InviteActions } from './InviteActions';
import { InviteBadge } from './InviteBadge';
import { RemoveMemberAction } from './RemoveMemberAction';

export function TeamMemberForm({ member }: { member: TeamMember }): ReactElement {
  const isSelf = useMember().id === member.id;
  const [outcomeMessage, setOutcomeMessage] = useState('');
  useGoBackWhenSaved(outcomeMessage !== '', outcomeMessage);
  const accessUpdate = useTeamMutation((access: MemberAccess) => updateMemberAccess(member.id, access));
  const form = useForm({
    resolver: zodResolver(memberAccessSchema),
    defaultValues: { roles: sortRoles(member.roles), approvalLimitCents: formatAmountInput(member.approvalLimitCents) },
  });
  const { isDirty } = form.formState;

  const submitForm = useSubmitHandler(form, async access => {
    await accessUpdate.mutateAsync(access);
    setOutcomeMessage('Changes saved');
  });

  return (
    <FormScreen
      title={member.invite ? 'Invite' : 'Team member'}
      hasUnsavedChanges={isDirty && outcomeMessage === ''}
      footer={<SubmitButton control={form.control} label="Save changes" isDisabled={!isDirty} onPress={submitForm} />}
    >
      {member.invite ? (
        <>
          <ProfileCard name={member.email} subtitle="Hasn't joined yet">
            <InviteBadge invite={member.invite} />
          </ProfileCard>
          <InviteActions member={member} onRevoked={() => setOutcomeMessage('Invite revoked')} />
        </>
      ) : (
        <ProfileCard name={member.displayName} subtitle={member.email} />
      )}
      <FormProvider {...form}>
        <AccessFields />
      </FormProvider>
      {isSelf && (
        <Notice tone="neutral" message="This is you. Without the Admin role you can no longer manage the team." />
      )}
      {!member.invite && !isSelf && (
        <RemoveMemberAction member={member} onRemoved={() => setOutcomeMessage(`${member.displayName} was removed`)} />
      )}
    </FormScreen>
  );
}
