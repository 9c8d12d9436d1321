import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { DiscardChangesDialog } from '../../components/common/DiscardChangesDialog';
import { Screen } from '../../components/common/Screen';
import { AttachmentField } from '../../components/contact/AttachmentField';
import { BodyField, SubjectField } from '../../components/contact/MessageFields';
import { SendErrorNotice } from '../../components/contact/SendErrorNotice';
import { useServices } from '../../context/ServicesContext';
import { useMessageForm } from '../../hooks/useMessageForm';

export function NewThreadScreen({ navigation }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const isFocused = useIsFocused();
  const form = useMessageForm({ defaultValues: { subject: '' }, postMessage: api.createThread });
  const { control, isSending } = form;
  const threadId = form.result?.id;

  // `replace` removes the focused route, which may be a questionnaire opened during the upload.
  useEffect(() => {
    if (threadId && isFocused) navigation.replace('Thread', { threadId });
  }, [threadId, isFocused, navigation]);

  return (
    <>
      <Screen
        footer={
          <>
            {form.error && <SendErrorNotice error={form.error} />}
            <Button
              label={t('contact.composer.send')}
              isDisabled={form.photoPicker.isPicking}
              isLoading={isSending}
              onPress={form.submitMessage}
            />
          </>
        }
      >
        <AppText tone="secondary">{t('contact.newThread.intro')}</AppText>
        <SubjectField
          control={control}
          readOnly={isSending}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('body')}
        />
        <BodyField control={control} readOnly={isSending} />
        {form.canAttachPhoto && <AttachmentField form={form} />}
      </Screen>
      <DiscardChangesDialog hasChanges={form.isDirty && !threadId} />
    </>
  );
}
