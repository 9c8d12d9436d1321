import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/layout';
import { useDevice } from '../../context/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { Notice } from '../common/Notice';
import { AttachmentPreview } from './AttachmentPreview';

/** The attached photo, or the buttons that attach one. `form` is the result of `useMessageForm`. */
export function AttachmentField({ form }) {
  const { photoFileName, photoPicker, isSending } = form;
  const { t } = useTranslation();
  const { systemSettings } = useDevice();
  useAnnouncement(photoPicker.isCameraDenied && t('contact.attachment.cameraDenied'));

  if (photoFileName) {
    return (
      <AttachmentPreview
        fileName={photoFileName}
        isDisabled={isSending}
        onRemove={form.removePhoto}
      />
    );
  }

  const buttonProps = {
    variant: 'secondary',
    isDisabled: isSending || photoPicker.isPicking,
    style: styles.button,
  };
  return (
    <>
      <View style={styles.buttons}>
        <Button
          icon="camera-outline"
          label={t('contact.attachment.camera')}
          onPress={photoPicker.capturePhoto}
          {...buttonProps}
        />
        <Button
          icon="images-outline"
          label={t('contact.attachment.library')}
          onPress={photoPicker.choosePhoto}
          {...buttonProps}
        />
      </View>
      {photoPicker.hasFailed && <FieldError message={t('contact.attachment.failed')} />}
      {photoPicker.isCameraDenied && (
        <Notice
          icon="camera"
          body={t('contact.attachment.cameraDenied')}
          actionLabel={t('settings.openPhoneSettings')}
          onAction={systemSettings.openAppSettings}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
