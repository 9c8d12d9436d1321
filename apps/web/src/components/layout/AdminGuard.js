import { Outlet } from 'react-router-dom';
import { useMember } from '../../context/MemberContext.js';
import { NotFoundPage } from '../../pages/NotFoundPage.js';

export function AdminGuard() {
  return useMember().role === 'admin' ? <Outlet /> : <NotFoundPage />;
}
