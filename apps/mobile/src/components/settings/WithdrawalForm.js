import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/layout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconListItem } from '../common/IconListItem';
import { OptionRow } from '../common/OptionRow';
import { Screen } from '../common/Screen';
import { DeletionDetails } from './DeletionDetails';
import { UnclaimedAwardNotice } from './UnclaimedAwardNotice';
import { WithdrawalButton } from './WithdrawalButton';

/** The button scrolls with the content, so it cannot be reached before the deletion option. */
export function WithdrawalForm() {
  const { t } = useTranslation();
  const [deleteData, setDeleteData] = useState(false);

  return (
    <Screen>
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
      <View style={styles.action}>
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
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { gap: spacing.sm, marginTop: 'auto' },
});
