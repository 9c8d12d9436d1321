import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ErrorNotice } from '../../components/common/ErrorNotice';
import { MessageView } from '../../components/common/MessageView';
import { Screen } from '../../components/common/Screen';
import { useServices } from '../../context/ServicesContext';

export function NotAvailableScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { session } = useServices();
  const codeRequest = useMutation({ mutationFn: session.requestCode });

  function requestReturningCode() {
    const { phoneE164, countryCode } = route.params;
    codeRequest.mutate(
      { phoneE164, countryCode, isReturning: true },
      { onSuccess: () => navigation.replace('CodeEntry') }
    );
  }

  const footer = (
    <>
      <ErrorNotice error={codeRequest.error} />
      <Button label={t('setup.notAvailable.changeNumber')} onPress={navigation.goBack} />
      <Button
        variant="text"
        label={t('setup.notAvailable.returning')}
        isLoading={codeRequest.isPending}
        onPress={requestReturningCode}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <MessageView
        icon="earth"
        title={t('setup.notAvailable.title')}
        body={t('setup.notAvailable.body')}
      />
    </Screen>
  );
}
