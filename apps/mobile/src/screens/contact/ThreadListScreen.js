import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../styles/layout';
import { Button } from '../../components/common/Button';
import { ErrorNotice } from '../../components/common/ErrorNotice';
import { LoadingView } from '../../components/common/LoadingView';
import { MessageView } from '../../components/common/MessageView';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { Screen } from '../../components/common/Screen';
import { ThreadRow } from '../../components/contact/ThreadRow';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useThreads } from '../../hooks/useThreads';

export function ThreadListScreen({ navigation }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { data: threads, error, isPending, refetch } = useThreads();

  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <Button
          icon="create-outline"
          label={t('contact.list.newThread')}
          onPress={() => navigation.navigate('NewThread')}
        />
      }
    >
      <OfflineBanner body={t('contact.offline')} />
      {!isOffline && <ErrorNotice error={error} onRetry={refetch} />}
      {isPending && <LoadingView />}
      {threads?.length === 0 && (
        <MessageView
          icon="chatbubbles-outline"
          title={t('contact.list.emptyTitle')}
          body={t('contact.list.emptyBody')}
        />
      )}
      {threads?.map(thread => (
        <ThreadRow
          key={thread.id}
          thread={thread}
          onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
        />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
});
