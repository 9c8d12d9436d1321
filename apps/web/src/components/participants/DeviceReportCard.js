import { MS_PER_MINUTE, MS_PER_SECOND } from '@nosenote/domain';
import { formatDateTime, formatNumber } from '../../utils/formatters.js';
import { Card } from '../common/Card.js';
import { DetailList } from '../common/DetailList.js';
import { DeliveryProblems } from './DeliveryProblems.js';

const PLATFORM_LABELS = { ios: 'iOS', android: 'Android' };

/** `isAllowed` is null on a platform that has no such permission. */
function formatPermission(isAllowed) {
  if (isAllowed === null) return 'Not needed';
  return isAllowed ? 'Allowed' : 'Not allowed';
}

function formatClockOffset(offsetSeconds) {
  const minutes = Math.round((Math.abs(offsetSeconds) * MS_PER_SECOND) / MS_PER_MINUTE);
  if (minutes === 0) return 'Correct';
  return `${formatNumber(minutes)} min ${offsetSeconds > 0 ? 'fast' : 'slow'}`;
}

export function DeviceReportCard({ deviceReport, problems }) {
  if (!deviceReport) {
    return (
      <Card
        title="Phone"
        description="No report yet. The app sends one when it syncs, after consent."
      />
    );
  }
  const details = {
    Model: deviceReport.model,
    System: `${PLATFORM_LABELS[deviceReport.platform]} ${deviceReport.osVersion ?? ''}`,
    'App version': deviceReport.appVersion,
    Notifications: formatPermission(deviceReport.notificationsAllowed),
    'Exact alarms': formatPermission(deviceReport.exactAlarmsAllowed),
    Clock: formatClockOffset(deviceReport.clockOffsetSeconds),
  };
  return (
    <Card title="Phone" description={`Last synced ${formatDateTime(deviceReport.reportedAt)}`}>
      {problems.length > 0 && <DeliveryProblems problems={problems} />}
      <DetailList details={details} />
    </Card>
  );
}
