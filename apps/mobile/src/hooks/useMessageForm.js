import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useServices } from '../context/ServicesContext';
import { createMessageSender } from '../services/messageSender';
import { queryKeys } from '../services/queryKeys';
import { useParticipant } from './useParticipant';
import { PICK_PHOTO_MUTATION_KEY } from './usePhotoPicker';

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
  const photoFileName = useWatch({ control, name: 'photoFileName' });
  const isPickingPhoto = useIsMutating({ mutationKey: PICK_PHOTO_MUTATION_KEY }) > 0;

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
    isDirty: formState.isDirty,
    isPickingPhoto,
    isSending: mutation.isPending,
    error: mutation.error,
    result: mutation.data,
    submitMessage: handleSubmit(values => mutation.mutate(values)),
  };
}
