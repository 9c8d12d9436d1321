import { useQuery } from '@tanstack/react-query';
import { createDevApi, extractSignInCode } from '../preview/devApi';
import { ActionButton } from './ActionButton';

const POLL_INTERVAL_MS = 1500;
const VISIBLE_SMS_COUNT = 2;

export function SignInSection({ app, apiUrl }) {
  const devApi = createDevApi(apiUrl);
  const smsQuery = useQuery({
    queryKey: ['sms'],
    queryFn: devApi.getSmsMessages,
    refetchInterval: POLL_INTERVAL_MS,
  });
  const loginsQuery = useQuery({
    queryKey: ['logins'],
    queryFn: devApi.getLogins,
    enabled: smsQuery.isSuccess,
  });

  return (
    <section>
      <h2>Test logins</h2>
      {smsQuery.isError && <p role="alert">The dev API does not answer. Run npm run dev.</p>}
      {loginsQuery.data?.participants.map(({ phoneE164, description }) => (
        <ActionButton key={phoneE164} className="list-item" action={() => app.signIn(phoneE164)}>
          {description}
          <span className="hint">{phoneE164}</span>
        </ActionButton>
      ))}
      <h2>SMS codes</h2>
      {smsQuery.data?.length === 0 && <p className="hint">Sign up in the app to receive one.</p>}
      {smsQuery.data?.slice(0, VISIBLE_SMS_COUNT).map(({ to, text }) => (
        <p key={to + text} className="sms">
          {to}
          <code>{extractSignInCode(text)}</code>
        </p>
      ))}
    </section>
  );
}
