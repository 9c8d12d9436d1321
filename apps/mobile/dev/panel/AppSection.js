import { ActionButton } from './ActionButton';

export function AppSection({ app }) {
  const { emitPushMessage, runBackgroundTask } = app.controls;

  async function emitContactReply() {
    const [newestThread] = await app.services.api.getThreads();
    if (!newestThread) throw new Error('contact_reply needs a thread. Start one in Contact.');
    await emitPushMessage({ type: 'contact_reply', threadId: newestThread.id });
  }

  return (
    <section>
      <h2>Push messages</h2>
      <div className="button-row">
        <ActionButton action={() => emitPushMessage({ type: 'plan_refresh' })}>
          plan_refresh
        </ActionButton>
        <ActionButton action={emitContactReply}>contact_reply</ActionButton>
      </div>
      <h2>App</h2>
      <div className="button-row">
        <ActionButton action={app.restartApp}>Restart</ActionButton>
        <ActionButton action={app.reinstallApp}>Reinstall</ActionButton>
        <ActionButton action={runBackgroundTask}>Run the background task</ActionButton>
      </div>
    </section>
  );
}
