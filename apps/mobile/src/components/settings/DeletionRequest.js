import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useParticipant } from '../../hooks/useParticipant';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { DeletionDetails } from './DeletionDetails';
import { UnclaimedAwardNotice } from './UnclaimedAwardNotice';
import { WithdrawalButton } from './WithdrawalButton';

function OutcomeNotice({ title, body, isPending }) {
  const { t } = useTranslation();
  useAnnouncement(title);

  return isPending ? (
    <Notice icon="cloud-upload" title={title} body={t('settings.withdrawal.pending')} />
  ) : (
    <Notice tone="success" title={title} body={body} />
  );
}

/** For a participant who has withdrawn or completed: offers deletion, or confirms its request. */
export function DeletionRequest() {
  const { t } = useTranslation();
  const { status, isDeletionRequested, isWithdrawalPending } = useParticipant();

  if (isDeletionRequested) {
    return (
      <Screen key="requested">
        <OutcomeNotice
          title={t('settings.deletion.requested')}
          body={t('settings.deletion.requestedBody')}
          isPending={isWithdrawalPending}
        />
        <UnclaimedAwardNotice />
        <DeletionDetails />
      </Screen>
    );
  }

  return (
    <Screen
      footer={
        <WithdrawalButton
          label={t('settings.deletion.title')}
          deleteData
          title={t('settings.deletion.confirmTitle')}
          body={t('settings.deletion.confirmBody')}
          confirmLabel={t('settings.deletion.confirm')}
        />
      }
    >
      {status === 'withdrawn' && (
        <OutcomeNotice
          title={t('settings.withdrawal.doneTitle')}
          body={t('settings.withdrawal.doneBody')}
          isPending={isWithdrawalPending}
        />
      )}
      <UnclaimedAwardNotice />
      <AppText tone="secondary">{t('settings.withdrawal.answersKept')}</AppText>
      <DeletionDetails />
    </Screen>
  );
}
