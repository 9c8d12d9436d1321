import { Screen } from '../../components/common/Screen';
import { FailedResponseNotices } from '../../components/home/FailedResponseNotices';
import { FirstDayCard } from '../../components/home/FirstDayCard';
import { ProgressCard } from '../../components/home/ProgressCard';
import { PromptState } from '../../components/home/PromptState';
import { StudyEndCard } from '../../components/home/StudyEndCard';
import { SummaryLink } from '../../components/home/SummaryLink';
import { SyncNotices } from '../../components/home/SyncNotices';
import { WrongClockNotice } from '../../components/home/WrongClockNotice';
import { PayoutStatus } from '../../components/settings/PayoutStatus';
import { UnclaimedAwardNotice } from '../../components/settings/UnclaimedAwardNotice';
import { useParticipant } from '../../hooks/useParticipant';
import { useProgress } from '../../hooks/useProgress';

export function HomeScreen() {
  const { payout } = useParticipant();
  const { completedCount, isStudyEnded } = useProgress();
  const payoutStatus = payout.baseEarned && <PayoutStatus />;

  if (isStudyEnded) {
    return (
      <Screen>
        <SyncNotices />
        <StudyEndCard completedCount={completedCount} />
        <SummaryLink />
        <UnclaimedAwardNotice />
        {payoutStatus}
        <FailedResponseNotices />
      </Screen>
    );
  }
  return (
    <Screen>
      <PromptState />
      <SyncNotices />
      <WrongClockNotice />
      {completedCount === 0 && <FirstDayCard />}
      <ProgressCard completedCount={completedCount} />
      <FailedResponseNotices />
      <UnclaimedAwardNotice />
      {payoutStatus}
      <SummaryLink />
    </Screen>
  );
}
