import { useTranslation } from 'react-i18next';
import { ConsentStatement } from '../../components/common/ConsentStatement';
import { Notice } from '../../components/common/Notice';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { useConsent } from '../../hooks/useConsent';
import { useFormatters } from '../../hooks/useFormatters';
import { useParticipant } from '../../hooks/useParticipant';

export function ConsentReviewScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { consentedAt } = useParticipant();
  const consentQuery = useConsent();

  return (
    <Screen>
      <Notice
        tone="success"
        body={t('settings.consent.acceptedOn', { date: formatDate(consentedAt) })}
      />
      {consentQuery.data ? (
        <ConsentStatement sections={consentQuery.data.sections} />
      ) : (
        <QueryFallback query={consentQuery} />
      )}
    </Screen>
  );
}
