import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { DiscardChangesDialog } from '../../components/common/DiscardChangesDialog';
import { ErrorNotice } from '../../components/common/ErrorNotice';
import { LoadingView } from '../../components/common/LoadingView';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { Screen } from '../../components/common/Screen';
import { Composer } from '../../components/contact/Composer';
import { MessageBubble } from '../../components/contact/MessageBubble';
import { MessageText } from '../../components/contact/MessageText';
import { SendErrorNotice } from '../../components/contact/SendErrorNotice';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMessageForm } from '../../hooks/useMessageForm';
import { useThread } from '../../hooks/useThread';

/** Shows only the most specific of the connection problems. */
function ConnectionNotice({ sendError, messagesQuery }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (sendError) return <SendErrorNotice error={sendError} />;
  if (isOffline && messagesQuery.data) return <OfflineBanner body={t('contact.offline')} />;
  return <ErrorNotice error={messagesQuery.error} onRetry={messagesQuery.refetch} />;
}

export function ThreadScreen({ navigation, route }) {
  const scrollViewRef = useRef(null);
  const { thread, messagesQuery, postMessage } = useThread(route.params.threadId);
  const form = useMessageForm({ postMessage });

  // Runs when a message is added and when the keyboard or the composer resizes the viewport.
  function scrollToEnd() {
    scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  function openPhoto(photoKey) {
    Keyboard.dismiss();
    navigation.navigate('Photo', { photoKey });
  }

  return (
    <>
      <Screen
        footer={<Composer form={form} />}
        scrollProps={{
          ref: scrollViewRef,
          onContentSizeChange: scrollToEnd,
          onLayout: scrollToEnd,
        }}
      >
        {thread && (
          <MessageText role="heading" variant="heading">
            {thread.subject}
          </MessageText>
        )}
        {messagesQuery.isPending && <LoadingView />}
        {messagesQuery.data?.map(message => (
          <MessageBubble key={message.id} message={message} onOpenPhoto={openPhoto} />
        ))}
        <ConnectionNotice sendError={form.error} messagesQuery={messagesQuery} />
      </Screen>
      <DiscardChangesDialog hasChanges={form.isDirty} />
    </>
  );
}
