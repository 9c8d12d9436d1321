import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button } from '../common/Button';
import { DiscardChangesDialog } from '../common/DiscardChangesDialog';
import { ErrorNotice } from '../common/ErrorNotice';
import { Notice } from '../common/Notice';

/** The Save button of a settings form, with the outcome of its `mutation`. */
export function SaveFooter({ mutation, hasChanges, isDisabled, savedMessage, onSave }) {
  const { t } = useTranslation();
  const isSaved = mutation.isSuccess && !hasChanges;
  useAnnouncement(isSaved ? savedMessage : null);

  return (
    <>
      <ErrorNotice error={mutation.error} />
      {isSaved && <Notice tone="success" body={savedMessage} />}
      <Button
        label={t('settings.save')}
        isDisabled={isDisabled}
        isLoading={mutation.isPending}
        onPress={onSave}
      />
      <DiscardChangesDialog hasChanges={hasChanges} />
    </>
  );
}
