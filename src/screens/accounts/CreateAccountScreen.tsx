import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { EmailField, NameField } from '../../components/accounts/accountFields';
import { BusinessFields } from '../../components/accounts/BusinessFields';
import { CheckEmailView } from '../../components/accounts/CheckEmailView';
import { AppText } from '../../components/shared/AppText';
import { FormScreen } from '../../components/shared/FormScreen';
import { SubmitButton } from '../../components/shared/SubmitButton';
import { useSignUpMutation } from '../../hooks/accounts/useAccountMutations';
import { useSubmitHandler } from '../../hooks/core/useSubmitHandler';
import { businessProfileSchema, displayNameSchema, emailSchema } from '../../utils/accountSchemas';
import { getDeviceTimeZone } from '../../utils/timeZones';

const TITLE = 'Create an account';
const formSchema = businessProfileSchema.extend({ displayName: displayNameSchema, email: emailSchema });

export function CreateAccountScreen(): ReactElement {
  const [sentSignUp, setSentSignUp] = useState<z.output<typeof formSchema>>();
  const signUpRequest = useSignUpMutation();
  const form = useForm<z.input<typeof formSchema>, unknown, z.output<typeof formSchema>>({
    resolver: zodResolver(formSchema),
    defaultValues: {
      displayName: '',
      email: '',
      businessName: '',
      businessType: 'company',
      timeZone: getDeviceTimeZone(),
    },
  });
  const submitForm = useSubmitHandler(form, async signUp => {
    await signUpRequest.mutateAsync(signUp);
    setSentSignUp(signUp);
  });

  if (sentSignUp) {
    return (
      <CheckEmailView
        title={TITLE}
        message={`We sent the next step to ${sentSignUp.email}.`}
        request={sentSignUp}
        mutation={signUpRequest}
        onChangeEmail={() => setSentSignUp(undefined)}
      />
    );
  }

  return (
    <FormScreen
      title={TITLE}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<SubmitButton control={form.control} label="Continue" onPress={submitForm} />}
    >
      <AppText color="textSecondary">
        Business prices, volume discounts and approvals for your whole team. It's free to join.
      </AppText>
      <NameField
        control={form.control}
        name="displayName"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        name="email"
        hint="We'll send a link to verify it and choose your password."
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('businessName')}
      />
      <FormProvider {...form}>
        <BusinessFields />
      </FormProvider>
    </FormScreen>
  );
}
