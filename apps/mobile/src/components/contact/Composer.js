import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';
import { MIN_CONTROL_SIZE_POINTS, radii, spacing } from '../../../styles/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import { IconButton } from '../common/IconButton';
import { AttachmentField } from './AttachmentField';
import { BodyField } from './MessageFields';

const MAX_INPUT_HEIGHT_POINTS = 140;

function SendButton({ isSending, isDisabled, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const style = [styles.sendButton, { backgroundColor: colors.primary }];

  if (isSending) {
    return (
      <View accessible aria-label={t('common.loading')} style={style}>
        <ActivityIndicator color={colors.onPrimary} />
      </View>
    );
  }
  return (
    <IconButton
      icon="send"
      isDirectional
      color={colors.onPrimary}
      accessibilityLabel={t('contact.composer.send')}
      isDisabled={isDisabled}
      onPress={onPress}
      style={style}
    />
  );
}

/** The reply form of a thread. `form` is the result of `useMessageForm`. */
export function Composer({ form }) {
  const { control, isSending } = form;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasPhoto = Boolean(form.photoFileName);

  // A small screen has no room for both the keyboard and the picker's buttons.
  function togglePicker() {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  function handleSend() {
    setIsPickerOpen(false);
    form.submitMessage();
  }

  const bodyField = (
    <BodyField
      control={control}
      isLabelHidden
      placeholder={t('contact.composer.body')}
      readOnly={isSending}
      scrollEnabled
      onFocus={() => setIsPickerOpen(false)}
      containerStyle={!isLargeText && styles.fieldInRow}
      style={styles.input}
    />
  );

  return (
    <>
      {(isPickerOpen || hasPhoto) && <AttachmentField form={form} />}
      {isLargeText && bodyField}
      <View style={styles.row}>
        {form.canAttachPhoto && (
          <IconButton
            icon="camera-outline"
            color={colors.accent}
            accessibilityLabel={t('contact.attachment.add')}
            aria-expanded={isPickerOpen}
            isDisabled={hasPhoto || isSending}
            onPress={togglePicker}
            style={{ backgroundColor: colors.card }}
          />
        )}
        {!isLargeText && bodyField}
        <SendButton
          isSending={isSending}
          isDisabled={!form.isDirty || form.photoPicker.isPicking}
          onPress={handleSend}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  fieldInRow: { flex: 1 },
  input: { minHeight: MIN_CONTROL_SIZE_POINTS, maxHeight: MAX_INPUT_HEIGHT_POINTS },
  sendButton: {
    justifyContent: 'center',
    width: MIN_CONTROL_SIZE_POINTS,
    height: MIN_CONTROL_SIZE_POINTS,
    marginStart: 'auto',
    borderRadius: radii.round,
  },
});
