import { TARGET_RESPONSE_COUNT } from '@nosenote/domain';
import { formatDateTime } from '../../utils/formatters.js';
import { Meter } from '../common/Meter.js';
import { ParticipantLink } from '../common/ParticipantLink.js';

export const ID_COLUMN = {
  header: 'Participant',
  renderCell: ({ id }) => <ParticipantLink participantId={id} />,
};

export const PROGRESS_COLUMN = {
  header: 'Responses',
  renderCell: ({ completedCount }) => (
    <Meter share={completedCount / TARGET_RESPONSE_COUNT}>
      {completedCount} of {TARGET_RESPONSE_COUNT}
    </Meter>
  ),
};

export const LAST_RESPONSE_COLUMN = {
  header: 'Last response',
  renderCell: ({ lastResponseAt }) => (lastResponseAt ? formatDateTime(lastResponseAt) : 'None'),
};
