import { useTranslation } from 'react-i18next';
import { useScrollEnd } from '../../hooks/useScrollEnd';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ConsentStatement } from '../common/ConsentStatement';
import { ErrorNotice } from '../common/ErrorNotice';
import { Screen } from '../common/Screen';
import { DeclineConsentButton } from './DeclineConsentButton';
import { SetupIntro } from './SetupIntro';

export function ConsentForm({ sections, isAlreadyAccepted, isSaving, error, onAccept }) {
  const { t } = useTranslation();
  const { hasReachedEnd, markEndReached, scrollProps } = useScrollEnd();
  const canAccept = hasReachedEnd || isAlreadyAccepted;

  const footer = (
    <>
      <ErrorNotice error={error} />
      {!canAccept && (
        <AppText variant="label" tone="secondary" isCentered>
          {t('setup.consent.scrollHint')}
        </AppText>
      )}
      <Button
        label={t('setup.consent.accept')}
        isDisabled={!canAccept}
        isLoading={isSaving}
        onPress={onAccept}
      />
      <DeclineConsentButton />
    </>
  );

  return (
    <Screen scrollProps={{ ...scrollProps, testID: 'consent-scroll-view' }} footer={footer}>
      <SetupIntro title={t('setup.consent.title')} body={t('setup.consent.body')} />
      <ConsentStatement sections={sections} />
      {/* A screen reader can focus the last section without scrolling the view to its end. */}
      <Button
        variant="text"
        role="checkbox"
        aria-checked={canAccept}
        icon={canAccept ? 'checkmark-circle' : 'ellipse-outline'}
        label={t('setup.consent.endReached')}
        onPress={markEndReached}
      />
    </Screen>
  );
}
