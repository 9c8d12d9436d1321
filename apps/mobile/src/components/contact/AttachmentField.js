import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/layout';
import { useDevice } from '../../context/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { Notice } from '../common/Notice';
import { AttachmentPreview } from './AttachmentPreview';

/** Edits the form's `photoFileName`: the attached photo, or the buttons that attach one. */
export function AttachmentField({ control, isDisabled }) {
  const { t } = useTranslation();
  const { systemSettings } = useDevice();
  const { field } = useController({ control, name: 'photoFileName', rules: { deps: 'body' } });
  const picker = usePhotoPicker(field.onChange);
  useAnnouncement(picker.isCameraDenied && t('contact.attachment.cameraDenied'));

  if (field.value) {
    return (
      <AttachmentPreview
        fileName={field.value}
        isDisabled={isDisabled}
        onRemove={() => field.onChange(null)}
      />
    );
  }

  const buttonProps = {
    variant: 'secondary',
    isDisabled: isDisabled || picker.isPicking,
    style: styles.button,
  };
  return (
    <>
      <View style={styles.buttons}>
        <Button
          icon="camera-outline"
          label={t('contact.attachment.camera')}
          onPress={picker.capturePhoto}
          {...buttonProps}
        />
        <Button
          icon="images-outline"
          label={t('contact.attachment.library')}
          onPress={picker.choosePhoto}
          {...buttonProps}
        />
      </View>
      {picker.hasFailed && <FieldError message={t('contact.attachment.failed')} />}
      {picker.isCameraDenied && (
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
