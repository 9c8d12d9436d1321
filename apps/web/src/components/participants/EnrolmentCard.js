import { formatCountry, formatDateTime, formatLanguage } from '../../utils/formatters.js';
import { STATUS_BADGES } from '../../utils/labels.js';
import { Badge } from '../common/Badge.js';
import { Card } from '../common/Card.js';
import { DetailList } from '../common/DetailList.js';

export function EnrolmentCard({ participant }) {
  const { wakeStart, wakeEnd, consentVersion, consentLanguage } = participant;
  const details = {
    Country: formatCountry(participant.countryCode),
    Language: formatLanguage(participant.language),
    'Phone number': participant.maskedPhoneNumber,
    'Waking hours': wakeStart && `${wakeStart}–${wakeEnd}`,
    'Time zone': participant.timeZone,
    'Consent statement':
      consentVersion && `Version ${consentVersion}, ${formatLanguage(consentLanguage)}`,
    Consented: formatDateTime(participant.consentedAt),
    Started: formatDateTime(participant.studyStartedAt),
    Ended: formatDateTime(participant.completedAt ?? participant.withdrawnAt),
  };
  return (
    <Card title="Enrolment" action={<Badge {...STATUS_BADGES[participant.status]} />}>
      <DetailList details={details} />
    </Card>
  );
}
