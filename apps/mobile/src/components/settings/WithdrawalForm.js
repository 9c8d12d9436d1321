import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { OptionRow } from '../common/OptionRow';
import { Screen } from '../common/Screen';
import { DeletionDetails } from './DeletionDetails';
import { IconListItem } from './IconListItem';
import { UnclaimedAwardNotice } from './UnclaimedAwardNotice';
import { WithdrawalButton } from './WithdrawalButton';

export function WithdrawalForm() {
  const { t } = useTranslation();
  const [deleteData, setDeleteData] = useState(false);

  return (
    <Screen
      footer={
        <WithdrawalButton
          label={t('settings.withdrawal.submit')}
          deleteData={deleteData}
          title={t('settings.withdrawal.confirmTitle')}
          body={
            deleteData
              ? t('settings.withdrawal.confirmBodyWithDeletion')
              : t('settings.withdrawal.confirmBody')
          }
          confirmLabel={t('settings.withdrawal.confirm')}
        />
      }
    >
      <AppText tone="secondary">{t('settings.withdrawal.intro')}</AppText>
      <Card>
        <IconListItem
          icon="notifications-off-outline"
          text={t('settings.withdrawal.promptsStop')}
        />
        <IconListItem icon="gift-outline" text={t('settings.withdrawal.paymentKept')} />
        <IconListItem icon="flask-outline" text={t('settings.withdrawal.answersKept')} />
      </Card>
      <UnclaimedAwardNotice />
      <OptionRow
        role="checkbox"
        label={t('settings.deletion.title')}
        isSelected={deleteData}
        onPress={() => setDeleteData(!deleteData)}
      />
      {deleteData && <DeletionDetails />}
    </Screen>
  );
}
