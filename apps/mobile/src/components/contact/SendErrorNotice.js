import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getErrorMessage } from '../../utils/errorMessage';
import { Notice } from '../common/Notice';

export function SendErrorNotice({ error }) {
  const { t } = useTranslation();
  const title = t('contact.composer.notSent');
  useAnnouncement(title);

  return <Notice tone="error" title={title} body={getErrorMessage(t, error)} />;
}
