import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useResponseQueue } from '../../hooks/useResponseQueue';
import { getErrorMessage } from '../../utils/errorMessage';
import { Notice } from '../common/Notice';

// The messages of the other codes suggest a retry, which a rejected response does not have.
const STUDY_RULE_ERROR_CODES = [
  'prompt_already_answered',
  'prompt_expired',
  'prompt_not_due',
  'study_ended',
];

export function FailedResponseNotices() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const { failedItems } = useResponseQueue();

  function getExplanationProps(code) {
    if (STUDY_RULE_ERROR_CODES.includes(code)) return { body: getErrorMessage(t, { code }) };
    return {
      body: t('home.queue.failedReason'),
      actionLabel: t('home.queue.contactTeam'),
      onAction: () => navigation.navigate('NewThread'),
    };
  }

  return failedItems.map(({ id, submittedAt, errorCode }) => (
    <Notice
      key={id}
      tone="error"
      title={t('home.queue.failedTitle', { time: formatDateTime(submittedAt) })}
      {...getExplanationProps(errorCode)}
    />
  ));
}
