import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSession } from '../../hooks/useSession';
import { Notice } from '../common/Notice';

/** Explains a sign-out that the participant did not request. */
export function SignOutNotice() {
  const { t } = useTranslation();
  const { signOutReason } = useSession();
  const title = signOutReason && t(`setup.signOutReason.${signOutReason}.title`);
  useAnnouncement(title);

  if (!signOutReason) return null;
  return <Notice title={title} body={t(`setup.signOutReason.${signOutReason}.body`)} />;
}
