import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useServices } from '../context/ServicesContext';
import { createMessageSender } from '../services/messageSender';
import { queryKeys } from '../services/queryKeys';
import { useParticipant } from './useParticipant';
import { usePhotoPicker } from './usePhotoPicker';

/**
 * The form state of a contact message, with the fields `body`, `photoFileName` and those of
 * `defaultValues`. The form is cleared only after `postMessage(requestBody)` has resolved.
 */
export function useMessageForm({ defaultValues, postMessage }) {
  const { api, device, queryClient } = useServices();
  const { isDeletionRequested } = useParticipant();
  const [sender] = useState(() => createMessageSender({ api, device }));
  const { control, formState, handleSubmit, reset, setFocus } = useForm({
    defaultValues: { ...defaultValues, body: '', photoFileName: null },
  });
  const { field: photoField } = useController({
    control,
    name: 'photoFileName',
    rules: { deps: 'body' },
  });
  const photoFileName = photoField.value;
  const photoPicker = usePhotoPicker(photoField.onChange);

  // The cleanup runs when the photo is sent, removed or discarded with the screen.
  useEffect(() => {
    if (!photoFileName) return undefined;
    return () => device.photoFiles.deleteFile(photoFileName);
  }, [device, photoFileName]);

  const mutation = useMutation({
    mutationFn: ({ subject, body, ...values }) =>
      sender.sendMessage({ ...values, subject: subject?.trim(), body: body.trim() }, postMessage),
    onSuccess() {
      reset();
      queryClient.invalidateQueries({ queryKey: queryKeys.threads });
    },
  });

  return {
    control,
    setFocus,
    // The server stores no photo after a deletion request.
    canAttachPhoto: !isDeletionRequested,
    photoFileName,
    photoPicker,
    removePhoto: () => photoField.onChange(null),
    isDirty: formState.isDirty,
    isSending: mutation.isPending,
    error: mutation.error,
    result: mutation.data,
    submitMessage: handleSubmit(values => mutation.mutate(values)),
  };
}
