import { RATING_SCALES } from '@nosenote/domain';
import { formatDateTime, formatLocalDate } from '../../utils/formatters.js';
import { Badge } from '../common/Badge.js';
import { Meter } from '../common/Meter.js';
import { PhotoThumbnail } from '../photos/PhotoThumbnail.js';

const RATING_DECIMAL_COUNT = 2;
const PLACE_LABELS = {
  home: 'At home',
  work: 'At work',
  transport: 'In transport',
  outdoors: 'In an outdoor area',
  shop: 'In a shop',
  other: 'Somewhere else',
};
const PHOTO_MISSING_LABELS = {
  permission_denied: 'Camera not allowed',
  camera_unavailable: 'Camera unavailable',
  file_missing: 'Photo lost on the phone',
  upload_rejected: 'Photo upload rejected',
  removed_by_team: 'Photo removed by the team',
};

/** Categories and scales are shown by their codes, which the export uses too. */
function capitalizeCode(code) {
  return code[0].toUpperCase() + code.slice(1);
}

/** Prompts and responses come from separate queries, so a new response can lack its `prompt`. */
function formatResponseTime(response, prompt) {
  if (!prompt) return formatDateTime(response.submittedAt);
  return `Day ${prompt.studyDay} · ${formatLocalDate(prompt.localDate)}, ${prompt.scheduledLocalTime}`;
}

function Ratings({ response }) {
  return (
    <dl className="ratings">
      {RATING_SCALES.map(scale => (
        <div key={scale} className="row row-spread">
          <dt>{capitalizeCode(scale)}</dt>
          <dd>
            <Meter share={response[scale]}>{response[scale].toFixed(RATING_DECIMAL_COUNT)}</Meter>
          </dd>
        </div>
      ))}
    </dl>
  );
}

export function ResponseItem({ response, prompt }) {
  const { smelledSomething, photoKey } = response;
  const time = formatResponseTime(response, prompt);
  return (
    <li className="response">
      {photoKey ? (
        <PhotoThumbnail photoKey={photoKey} label={`Photo: ${time}`} isRemovable />
      ) : (
        <p className="missing-photo tone-neutral">
          {PHOTO_MISSING_LABELS[response.photoMissingReason]}
        </p>
      )}
      <div className="response-summary">
        <p className="secondary-text">{time}</p>
        {smelledSomething ? (
          <p className="user-text" dir="auto" lang={response.language}>
            {response.description}
          </p>
        ) : (
          <p className="user-text secondary-text">Smelled nothing</p>
        )}
        <p className="row">
          {response.categories.map(category => (
            <Badge key={category} label={capitalizeCode(category)} tone="accent" />
          ))}
          <Badge label={PLACE_LABELS[response.placeType]} />
          <Badge label={response.indoor ? 'Indoors' : 'Outdoors'} />
        </p>
      </div>
      {smelledSomething && <Ratings response={response} />}
    </li>
  );
}
