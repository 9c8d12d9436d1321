import { useMutation } from '@tanstack/react-query';
import {
  IoChatbubblesOutline,
  IoDownloadOutline,
  IoEarthOutline,
  IoGiftOutline,
  IoImagesOutline,
  IoKeyOutline,
  IoLogOutOutline,
  IoPeopleOutline,
  IoPersonCircleOutline,
  IoReaderOutline,
  IoStatsChartOutline,
} from 'react-icons/io5';
import { NavLink, useNavigate } from 'react-router-dom';
import { useMember } from '../../context/MemberContext.js';
import { signOut } from '../../services/session.js';
import { ErrorNotice } from '../common/ErrorNotice.js';

const STUDY_LINKS = [
  { to: '/', label: 'Overview', icon: IoStatsChartOutline },
  { to: '/participants', label: 'Participants', icon: IoPeopleOutline },
  { to: '/inbox', label: 'Inbox', icon: IoChatbubblesOutline },
  { to: '/payouts', label: 'Payouts', icon: IoGiftOutline },
  { to: '/photos', label: 'Photo review', icon: IoImagesOutline },
  { to: '/export', label: 'Export', icon: IoDownloadOutline },
];
const ADMIN_LINKS = [
  { to: '/countries', label: 'Countries', icon: IoEarthOutline },
  { to: '/team', label: 'Team', icon: IoKeyOutline },
  { to: '/audit-log', label: 'Audit log', icon: IoReaderOutline },
];
const ACCOUNT_LINK = { to: '/account', label: 'Account', icon: IoPersonCircleOutline };

export function Navigation({ onNavigate }) {
  const member = useMember();
  const navigate = useNavigate();
  const signOutMutation = useMutation({ mutationFn: signOut, onSuccess: () => navigate('/') });

  function renderLink({ to, label, icon: Icon }) {
    return (
      <li key={to}>
        <NavLink className="navigation-item" to={to} onClick={onNavigate}>
          <Icon aria-hidden />
          {label}
        </NavLink>
      </li>
    );
  }

  return (
    <nav className="navigation">
      <ul className="plain-list">{STUDY_LINKS.map(renderLink)}</ul>
      {member.role === 'admin' && <ul className="plain-list">{ADMIN_LINKS.map(renderLink)}</ul>}
      <ul className="plain-list">
        {renderLink(ACCOUNT_LINK)}
        <li>
          <button
            type="button"
            className="navigation-item"
            onClick={() => signOutMutation.mutate()}
          >
            <IoLogOutOutline aria-hidden />
            Sign out
          </button>
          <ErrorNotice error={signOutMutation.error} />
        </li>
      </ul>
    </nav>
  );
}
