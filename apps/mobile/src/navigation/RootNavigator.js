import { useParticipant } from '../hooks/useParticipant';
import { useSession } from '../hooks/useSession';
import { SetupNavigator } from './SetupNavigator';
import { StudyNavigator } from './StudyNavigator';

export function RootNavigator() {
  const session = useSession();
  const participant = useParticipant();
  const isSetupComplete = session.status === 'signedIn' && participant.status !== 'onboarding';

  return isSetupComplete ? <StudyNavigator /> : <SetupNavigator />;
}
