import { Component, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../context/ServicesContext';
import { Button } from './Button';
import { MessageView } from './MessageView';
import { Screen } from './Screen';
import { ScreenFrame } from './ScreenFrame';

function ErrorFallback({ error, onRetry }) {
  const { t } = useTranslation();
  const { splashScreen } = useDevice();
  const body =
    error.code === 'storage_failed' ? t('errors.storage_failed') : t('common.crash.body');

  // After an error during startup, the splash screen would cover this message.
  useEffect(() => {
    splashScreen.hideSplashScreen();
  }, [splashScreen]);

  return (
    <ScreenFrame>
      <Screen footer={<Button label={t('common.retry')} onPress={onRetry} />}>
        <MessageView icon="alert" title={t('common.crash.title')} body={body} />
      </Screen>
    </ScreenFrame>
  );
}

/** Replaces `children` with a message after a render error. A retry mounts them again. */
export class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return <ErrorFallback error={error} onRetry={() => this.setState({ error: null })} />;
  }
}
