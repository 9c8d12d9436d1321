import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';
import { MIN_CONTROL_SIZE, spacing } from '../../../styles/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { AttachmentField } from './AttachmentField';
import { BodyField } from './MessageFields';

const MAX_INPUT_HEIGHT = 120;

function CompactComposer({ control, canAttachPhoto, isDirty, isSending, submitMessage }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasPhoto = Boolean(useWatch({ control, name: 'photoFileName' }));

  // A small screen has no room for both the keyboard and the picker's buttons.
  function togglePicker() {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  function handleSend() {
    setIsPickerOpen(false);
    submitMessage();
  }

  return (
    <>
      {(isPickerOpen || hasPhoto) && <AttachmentField control={control} isDisabled={isSending} />}
      <View style={styles.row}>
        {canAttachPhoto && (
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
        <BodyField
          control={control}
          isLabelHidden
          placeholder={t('contact.composer.body')}
          readOnly={isSending}
          onFocus={() => setIsPickerOpen(false)}
          containerStyle={styles.field}
          style={styles.input}
        />
        {isSending ? (
          <ActivityIndicator
            accessible
            aria-label={t('common.loading')}
            color={colors.accent}
            style={styles.indicator}
          />
        ) : (
          <IconButton
            icon="send"
            isDirectional
            color={colors.onPrimary}
            accessibilityLabel={t('contact.composer.send')}
            isDisabled={!isDirty}
            onPress={handleSend}
            style={{ backgroundColor: colors.primary }}
          />
        )}
      </View>
    </>
  );
}

/** The reply form of a thread. `form` is the result of `useMessageForm`. */
export function Composer({ form }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  if (!isLargeText) return <CompactComposer {...form} />;
  return (
    <>
      <BodyField control={form.control} readOnly={form.isSending} />
      {form.canAttachPhoto && (
        <AttachmentField control={form.control} isDisabled={form.isSending} />
      )}
      <Button
        label={t('contact.composer.send')}
        isLoading={form.isSending}
        onPress={form.submitMessage}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: { flex: 1 },
  input: { minHeight: MIN_CONTROL_SIZE, maxHeight: MAX_INPUT_HEIGHT },
  indicator: { width: MIN_CONTROL_SIZE, height: MIN_CONTROL_SIZE },
});
