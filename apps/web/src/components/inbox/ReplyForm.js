import { useForm } from 'react-hook-form';
import { IoSendOutline } from 'react-icons/io5';
import { useToastMutation } from '../../hooks/useToastMutation.js';
import { teamApi } from '../../services/teamApi.js';
import { addMessageId } from '../../utils/messageId.js';
import { Button } from '../common/Button.js';
import { ErrorNotice } from '../common/ErrorNotice.js';
import { MessageField } from './MessageField.js';
import { UnsentReplyGuard } from './UnsentReplyGuard.js';

export function ReplyForm({ thread }) {
  const form = useForm({ defaultValues: { body: '' } });
  const mutation = useToastMutation({
    mutationFn: message => teamApi.sendMessage(thread.id, message),
    successMessage: 'Reply sent.',
    onSuccess: () => form.reset(),
  });
  const submitForm = form.handleSubmit(fields => mutation.mutate(addMessageId(fields, mutation)));

  return (
    <form className="reply-form stack" noValidate onSubmit={submitForm}>
      <MessageField
        form={form}
        language={thread.language}
        label="Your reply"
        readOnly={mutation.isPending}
      />
      <ErrorNotice error={mutation.error} />
      <div className="row row-end">
        <Button type="submit" variant="primary" icon={IoSendOutline} disabled={mutation.isPending}>
          Send reply
        </Button>
      </div>
      {form.formState.isDirty && <UnsentReplyGuard />}
    </form>
  );
}
