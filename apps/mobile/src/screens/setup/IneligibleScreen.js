import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ErrorNotice } from '../../components/common/ErrorNotice';
import { MessageView } from '../../components/common/MessageView';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { useServices } from '../../context/ServicesContext';

/** Deletes the account on mount, so that it is deleted even if the app is closed here. */
export function IneligibleScreen({ navigation }) {
  const { t } = useTranslation();
  const { session } = useServices();
  const {
    mutate: deleteAccount,
    isPending,
    isSuccess,
    error,
  } = useMutation({ mutationFn: session.deleteAccount });

  useEffect(() => {
    deleteAccount();
  }, [deleteAccount]);

  return (
    <Screen
      footer={
        <Button
          label={t('setup.ineligible.backToStart')}
          isLoading={isPending}
          onPress={navigation.popToTop}
        />
      }
    >
      <MessageView
        icon="person-remove"
        title={t('setup.ineligible.title')}
        body={t('setup.ineligible.body')}
      >
        {isSuccess && <Notice tone="success" body={t('setup.ineligible.deleted')} />}
        <ErrorNotice error={error} onRetry={deleteAccount} />
      </MessageView>
    </Screen>
  );
}
