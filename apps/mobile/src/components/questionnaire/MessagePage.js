import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MessageView } from '../common/MessageView';
import { Screen } from '../common/Screen';

/** Replaces the questionnaire with a message, and announces its title. */
export function MessagePage({ footer, ...messageProps }) {
  useAnnouncement(messageProps.title);

  return (
    <Screen footer={footer}>
      <MessageView {...messageProps} />
    </Screen>
  );
}
