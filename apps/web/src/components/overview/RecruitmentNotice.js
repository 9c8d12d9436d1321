import { Link } from 'react-router-dom';
import { useMember } from '../../context/MemberContext.js';
import { useFilteredQuery } from '../../hooks/useFilteredQuery.js';
import { teamApi } from '../../services/teamApi.js';
import { Notice } from '../common/Notice.js';

/** Explains an empty overview when none of the countries in view is recruiting. */
export function RecruitmentNotice() {
  const member = useMember();
  const { data } = useFilteredQuery('countries', teamApi.listCountries);
  if (!data || data.countries.some(country => country.open)) return null;

  if (member.role !== 'admin') {
    return <Notice>Nobody can sign up until an admin opens recruitment.</Notice>;
  }
  return (
    <Notice>
      Nobody can sign up until you <Link to="/countries">open recruitment in a country</Link>.
    </Notice>
  );
}
