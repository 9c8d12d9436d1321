import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

/** While `hasChanges` is true, asks before any navigation action removes the current screen. */
export function DiscardChangesDialog({ hasChanges }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      isDestructive
      title={t('discard.title')}
      body={t('discard.body')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
