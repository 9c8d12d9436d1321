import { formatCountry, formatLanguage } from '../../utils/formatters.js';
import { ParticipantLink } from './ParticipantLink.js';

export const PARTICIPANT_COLUMN = {
  header: 'Participant',
  renderCell: ({ participantId, isDeletionRequested }) => (
    <ParticipantLink participantId={participantId} isDeletionRequested={isDeletionRequested} />
  ),
};

export const COUNTRY_COLUMN = {
  header: 'Country',
  renderCell: ({ countryCode }) => formatCountry(countryCode),
};

export const LANGUAGE_COLUMN = {
  header: 'Language',
  renderCell: ({ language }) => formatLanguage(language),
};
