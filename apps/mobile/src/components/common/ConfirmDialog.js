import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../../styles/layout';
import { useDirection } from '../../hooks/useDirection';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

/** Unlike a system alert, this dialog follows the direction of the app's language. */
export function ConfirmDialog({
  isVisible,
  title,
  body,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const direction = useDirection();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  // A notification tap can cover this screen. The native stack then dismisses the Modal without
  // telling React, and a Modal that is still `visible` is never presented again.
  useEffect(() => {
    if (isVisible && !isFocused) onCancel();
  }, [isVisible, isFocused, onCancel]);

  function handleRequestClose() {
    if (!isLoading) onCancel();
  }

  return (
    <Modal
      visible={isVisible && isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={handleRequestClose}
    >
      <View
        onAccessibilityEscape={handleRequestClose}
        style={[
          styles.scrim,
          { direction, backgroundColor: colors.scrim },
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scrollContent, isLargeText && styles.narrowMargins]}
        >
          <Card style={!isLargeText && styles.dialog}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <AppText tone="secondary">{body}</AppText>
            {children}
            <View style={styles.actions}>
              <Button
                variant={isDestructive ? 'danger' : 'primary'}
                label={confirmLabel}
                isLoading={isLoading}
                onPress={onConfirm}
              />
              <Button
                variant="text"
                label={cancelLabel ?? t('common.cancel')}
                isDisabled={isLoading}
                onPress={onCancel}
              />
            </View>
          </Card>
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  scrollContent: { flexGrow: 1, justifyContent: 'center', padding: spacing.base },
  narrowMargins: { paddingHorizontal: spacing.sm },
  dialog: { padding: spacing.lg },
  actions: { gap: spacing.xs, marginTop: spacing.sm },
});
