import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { readUrlParameters } from '../preview/urlOptions';
import { AppSection } from './AppSection';
import { ClockSection } from './ClockSection';
import { HardwareSection } from './HardwareSection';
import { NotificationSection } from './NotificationSection';
import './panel.css';
import { PhoneFrame } from './PhoneFrame';
import { SignInSection } from './SignInSection';
import { SystemSettingsSection } from './SystemSettingsSection';

const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false } } });

/** Returns the handle of the app in the iframe, which is replaced at each app start. */
function useAppHandle() {
  const [app, setApp] = useState(null);
  useEffect(() => {
    const handleAppStart = event => setApp(event.detail);
    window.addEventListener('appstart', handleAppStart);
    return () => window.removeEventListener('appstart', handleAppStart);
  }, []);
  return app;
}

export function PreviewPage({ apiUrl }) {
  const app = useAppHandle();
  const [parameters, setParameters] = useState({ screen: 'regular', ...readUrlParameters() });

  function updateParameters(changes) {
    const nextParameters = { ...parameters, ...changes };
    history.replaceState(null, '', `?${new URLSearchParams(nextParameters)}`);
    setParameters(nextParameters);
  }

  return (
    <QueryClientProvider client={queryClient}>
      <main className="preview-page">
        <PhoneFrame app={app} parameters={parameters} />
        <aside className="panel" aria-label="Dev panel">
          <h1>Nosenote preview</h1>
          <p className="hint">The app on a fake device, against the dev API at {apiUrl}</p>
          {app && (
            <div className="panel-columns">
              <div>
                <SignInSection app={app} apiUrl={apiUrl} />
                <ClockSection app={app} />
                <NotificationSection app={app} />
              </div>
              <div>
                <SystemSettingsSection app={app} />
                <HardwareSection parameters={parameters} onChange={updateParameters} />
                <AppSection app={app} />
              </div>
            </div>
          )}
        </aside>
      </main>
    </QueryClientProvider>
  );
}
