import {
  IoChatbubblesOutline,
  IoGiftOutline,
  IoImagesOutline,
  IoPeopleOutline,
} from 'react-icons/io5';
import { Link } from 'react-router-dom';
import { formatNumber } from '../../utils/formatters.js';
import { sumField } from '../../utils/sumField.js';
import { IconCircle } from '../common/IconCircle.js';

function SummaryTile({ to, icon, count, label }) {
  return (
    <Link className="summary-tile card" to={to}>
      <IconCircle icon={icon} />
      <span>
        <strong>{formatNumber(count)}</strong>
        <span className="secondary-text">{label}</span>
      </span>
    </Link>
  );
}

export function SummaryTiles({ overview }) {
  const activeCounts = overview.participantCounts.filter(({ status }) => status === 'active');
  return (
    <div className="summary-tiles">
      <SummaryTile
        to="/participants?status=active"
        icon={IoPeopleOutline}
        count={sumField(activeCounts, 'count')}
        label="Active participants"
      />
      <SummaryTile
        to="/inbox"
        icon={IoChatbubblesOutline}
        count={overview.unansweredThreadCount}
        label="Threads to answer"
      />
      <SummaryTile
        to="/payouts"
        icon={IoGiftOutline}
        count={overview.owedParticipantCount}
        label="Participants to pay"
      />
      <SummaryTile
        to="/photos"
        icon={IoImagesOutline}
        count={overview.unreviewedPhotoCount}
        label="Photos to review"
      />
    </div>
  );
}
