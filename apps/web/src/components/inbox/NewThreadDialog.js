import { MAX_SUBJECT_LENGTH } from '@nosenote/domain';
import { useForm } from 'react-hook-form';
import { useNavigate } from 'react-router-dom';
import { useToastMutation } from '../../hooks/useToastMutation.js';
import { teamApi } from '../../services/teamApi.js';
import { buildTextRules } from '../../utils/fieldRules.js';
import { formatShortId } from '../../utils/formatters.js';
import { addMessageId } from '../../utils/messageId.js';
import { Field } from '../common/Field.js';
import { FormDialog } from '../common/FormDialog.js';
import { MessageField } from './MessageField.js';

export function NewThreadDialog({ participantId, language, onClose }) {
  const navigate = useNavigate();
  const form = useForm({ defaultValues: { subject: '', body: '' } });
  const mutation = useToastMutation({
    mutationFn: thread => teamApi.createThread(participantId, thread),
    successMessage: 'Message sent.',
    onSuccess: thread => navigate(`/inbox/${thread.id}`),
  });

  return (
    <FormDialog
      title={`Write to participant ${formatShortId(participantId)}`}
      submitLabel="Send message"
      isDirty={form.formState.isDirty}
      mutation={mutation}
      onSubmit={form.handleSubmit(fields => mutation.mutate(addMessageId(fields, mutation)))}
      onClose={onClose}
    >
      <Field
        label="Subject"
        dir="auto"
        autoComplete="off"
        error={form.formState.errors.subject}
        {...form.register('subject', buildTextRules('Enter a subject.', MAX_SUBJECT_LENGTH))}
      />
      <MessageField form={form} language={language} label="Message" />
    </FormDialog>
  );
}
