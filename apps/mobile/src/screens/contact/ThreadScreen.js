import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { DiscardChangesDialog } from '../../components/common/DiscardChangesDialog';
import { ErrorNotice } from '../../components/common/ErrorNotice';
import { LoadingView } from '../../components/common/LoadingView';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { Screen } from '../../components/common/Screen';
import { Composer } from '../../components/contact/Composer';
import { MessageBubble } from '../../components/contact/MessageBubble';
import { SendErrorNotice } from '../../components/contact/SendErrorNotice';
import { useMessageForm } from '../../hooks/useMessageForm';
import { useThread } from '../../hooks/useThread';

/** Shows only the most specific of the connection problems. */
function ConnectionNotice({ sendError, messagesQuery }) {
  const { t } = useTranslation();

  if (sendError) return <SendErrorNotice error={sendError} />;
  if (messagesQuery.error) {
    return <ErrorNotice error={messagesQuery.error} onRetry={messagesQuery.refetch} />;
  }
  return <OfflineBanner body={t('contact.offline')} />;
}

export function ThreadScreen({ navigation, route }) {
  const scrollViewRef = useRef(null);
  const { thread, messagesQuery, postMessage } = useThread(route.params.threadId);
  const form = useMessageForm({ postMessage });

  // Runs when a message is added and when the keyboard or the composer resizes the viewport.
  function scrollToEnd() {
    scrollViewRef.current?.scrollToEnd({ animated: false });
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
          <AppText role="heading" variant="heading">
            {thread.subject}
          </AppText>
        )}
        {messagesQuery.isPending && <LoadingView />}
        {messagesQuery.data?.map(message => (
          <MessageBubble
            key={message.id}
            message={message}
            onOpenPhoto={photoKey => navigation.navigate('Photo', { photoKey })}
          />
        ))}
        <ConnectionNotice sendError={form.error} messagesQuery={messagesQuery} />
      </Screen>
      <DiscardChangesDialog hasChanges={form.isDirty} />
    </>
  );
}
