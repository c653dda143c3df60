import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useBusinessToday } from '../../hooks/core/useBusinessToday';
import { useGoBackWhenSaved } from '../../hooks/core/useGoBackWhenSaved';
import { useSubmitHandler } from '../../hooks/core/useSubmitHandler';
import { useSubmissionUpload } from '../../hooks/finance/useSubmissions';
import type { SubmissionResource } from '../../services/api/submission.service';
import type { LocalFile } from '../../services/device/fileStore';
import { Button } from '../shared/Button';
import { DateField } from '../shared/DateField';
import { FormScreen } from '../shared/FormScreen';
import { Notice } from '../shared/Notice';
import type { SheetOption } from '../shared/OptionSheet';
import { QueryView, type QueryViewProps } from '../shared/QueryView';
import { SelectField } from '../shared/SelectField';
import { Skeleton, SkeletonGroup } from '../shared/Skeleton';
import { SubmitButton } from '../shared/SubmitButton';
import { UploadProgress } from '../shared/UploadProgress';
import { DocumentField } from './DocumentField';

const MAX_DOCUMENT_BYTES = 10_000_000;

/** The subject is what the document is for: an exemption's region, or a credential's type. */
const FORMS = {
  exemptions: {
    title: 'Add a tax exemption',
    subjectField: 'regionCode',
    subjectLabel: 'Region',
    isExpiryRequired: true,
    privacyNote: 'Only your admins and our review team can see the certificate.',
  },
  credentials: {
    title: 'Add a credential',
    subjectField: 'type',
    subjectLabel: 'Credential',
    isExpiryRequired: false,
    privacyNote: 'It must be in your name. Only you, your admins and our review team can see it.',
  },
};

const formSchema = z.object({
  subject: z.string().min(1, 'Choose one from the list.'),
  expiresAt: z.string(),
  document: z
    .custom<LocalFile>()
    .refine(document => document.sizeBytes <= MAX_DOCUMENT_BYTES, 'Choose a file of at most 10 MB.')
    .nullable()
    .pipe(z.custom<LocalFile>(document => document !== null, 'Add the document.')),
});
const expiringFormSchema = formSchema.extend({ expiresAt: z.string().min(1, 'Choose the last day that it is valid.') });

interface SubmissionFormProps<Subject> {
  resource: SubmissionResource;
  subjectsQuery: QueryViewProps<Subject[]>['query'];
  getOption: (subject: Subject) => SheetOption<string>;
  initialSubject?: string;
}

export function SubmissionForm<Subject>({
  resource,
  subjectsQuery,
  getOption,
  initialSubject = '',
}: SubmissionFormProps<Subject>): ReactElement {
  const { title, subjectField, subjectLabel, isExpiryRequired, privacyNote } = FORMS[resource];
  const today = useBusinessToday();
  const { uploadSubmission, progress, isUploaded } = useSubmissionUpload(resource);
  const form = useForm({
    resolver: zodResolver(isExpiryRequired ? expiringFormSchema : formSchema),
    defaultValues: { subject: initialSubject, expiresAt: '', document: null },
  });
  const submitForm = useSubmitHandler(form, ({ subject, expiresAt, document }) =>
    uploadSubmission({ fields: { [subjectField]: subject, expiresAt }, document }),
  );
  useGoBackWhenSaved(isUploaded, "Sent for review. We'll tell you the result.");

  const footer = (
    <>
      {progress !== null && <UploadProgress label="Uploading" fraction={progress} />}
      <SubmitButton control={form.control} label="Send for review" onPress={submitForm} />
    </>
  );

  return (
    <FormScreen title={title} footer={footer} hasUnsavedChanges={form.formState.isDirty && !isUploaded}>
      <QueryView
        query={subjectsQuery}
        isCompact
        skeleton={
          <SkeletonGroup>
            <Skeleton height={74} />
          </SkeletonGroup>
        }
      >
        {subjects => (
          <Controller
            control={form.control}
            name="subject"
            render={({ field, fieldState }) => (
              <SelectField
                label={subjectLabel}
                options={subjects.map(getOption)}
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        )}
      </QueryView>
      <Controller
        control={form.control}
        name="expiresAt"
        render={({ field, fieldState }) => (
          <>
            <DateField
              label={isExpiryRequired ? 'Valid through' : 'Valid through (optional)'}
              minDate={today}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
            {!isExpiryRequired && field.value !== '' && (
              <Button variant="text" size="small" label="It doesn't expire" onPress={() => field.onChange('')} />
            )}
          </>
        )}
      />
      <Controller
        control={form.control}
        name="document"
        render={({ field, fieldState }) => (
          <DocumentField
            value={field.value}
            onChange={document => form.setValue('document', document, { shouldDirty: true, shouldValidate: true })}
            error={fieldState.error?.message}
          />
        )}
      />
      <Notice tone="neutral" icon="lock-outline" message={privacyNote} />
    </FormScreen>
  );
}
