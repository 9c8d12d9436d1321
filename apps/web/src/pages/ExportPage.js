import { useState } from 'react';
import { Link } from 'react-router-dom';
import { Card } from '../components/common/Card.js';
import { Checkbox } from '../components/common/Checkbox.js';
import { DataTable } from '../components/common/DataTable.js';
import { DownloadLink } from '../components/common/DownloadLink.js';
import { Notice } from '../components/common/Notice.js';
import { Page } from '../components/common/Page.js';
import { ALL_COUNTRIES, useCountryFilter } from '../context/CountryFilterContext.js';
import { useMember } from '../context/MemberContext.js';
import { teamApi } from '../services/teamApi.js';
import { formatCountry } from '../utils/formatters.js';
import { formatMemberCountries } from '../utils/labels.js';

const FILES = [
  {
    name: 'prompts.csv',
    content: 'One row for each prompt that fell due, missed ones included, with its answers.',
  },
  {
    name: 'participants.csv',
    content:
      'One row for each participant: status, consent, waking hours, compliance and phone model.',
  },
  {
    name: 'deleted_participants.csv',
    content: 'The IDs of people who asked for deletion. Remove them from every earlier export.',
  },
  {
    name: 'datapackage.json',
    content: 'The codebook: each column’s type, range, meaning and question wording.',
  },
];
const FILE_COLUMNS = [
  {
    header: 'File',
    type: 'long-text',
    renderCell: ({ name }) => <span className="identifier">{name}</span>,
  },
  { header: 'Content', type: 'long-text', renderCell: ({ content }) => content },
];

export function ExportPage() {
  const member = useMember();
  const { countryCode } = useCountryFilter();
  const [includePhotos, setIncludePhotos] = useState(false);
  const countryNames =
    countryCode === ALL_COUNTRIES ? formatMemberCountries(member) : formatCountry(countryCode);

  return (
    <Page
      title="Export"
      description="Download the study’s data as one ZIP file, ready for analysis."
    >
      <div className="stack narrow-column">
        <Card title="Download" description="Every export is recorded in the audit log.">
          <Notice>
            This export covers: <strong>{countryNames}</strong>. The country filter changes that.
          </Notice>
          <div className="row row-spread">
            <Checkbox
              label="Include photos (a much larger file)"
              checked={includePhotos}
              onChange={event => setIncludePhotos(event.target.checked)}
            />
            <DownloadLink
              variant="primary"
              getUrl={teamApi.getExportUrl}
              params={{ includePhotos }}
            >
              Download ZIP
            </DownloadLink>
          </div>
          {includePhotos && (
            <p className="secondary-text">
              Unreviewed photos are included and may show people, so{' '}
              <Link to="/photos">review the photos</Link> first.
            </p>
          )}
        </Card>
        <Card
          title="What is inside"
          description="No file has a column for phone numbers, email addresses or device IDs."
        >
          <DataTable
            label="Files"
            columns={FILE_COLUMNS}
            rows={FILES}
            getRowKey={file => file.name}
          />
        </Card>
      </div>
    </Page>
  );
}
