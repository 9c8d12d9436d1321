import { useQuery } from '@tanstack/react-query';
import { Activity } from 'react';
import { MemberContext } from '../../context/MemberContext.js';
import { SignInPage } from '../../pages/SignInPage.js';
import { SESSION_QUERY_KEY } from '../../services/queryClient.js';
import { fetchSession } from '../../services/session.js';
import { ErrorNotice } from '../common/ErrorNotice.js';
import { LoadingView } from '../common/LoadingView.js';
import { CenteredPage } from './CenteredPage.js';
import { ConsoleLayout } from './ConsoleLayout.js';

/**
 * Shows the sign-in form at the requested URL. When a session expires, the page stays mounted but
 * hidden, so the same member returns to it with any unsaved input.
 */
export function SessionGuard() {
  const query = useQuery({ queryKey: SESSION_QUERY_KEY, queryFn: fetchSession });
  if (query.isPending) return <LoadingView />;
  if (query.isLoadingError) {
    return (
      <CenteredPage title="The console is unavailable">
        <ErrorNotice error={query.error} onRetry={query.refetch} />
      </CenteredPage>
    );
  }

  const { member, isSignedIn } = query.data;
  return (
    <>
      {!isSignedIn && <SignInPage expiredMember={member} />}
      {member && (
        <Activity key={member.id} mode={isSignedIn ? 'visible' : 'hidden'}>
          <MemberContext value={member}>
            <ConsoleLayout />
          </MemberContext>
        </Activity>
      )}
    </>
  );
}
