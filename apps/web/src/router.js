import { createBrowserRouter } from 'react-router-dom';
import { LoadingView } from './components/common/LoadingView.js';
import { AdminGuard } from './components/layout/AdminGuard.js';
import { SessionGuard } from './components/layout/SessionGuard.js';
import { AccountPage } from './pages/AccountPage.js';
import { AuditLogPage } from './pages/AuditLogPage.js';
import { ErrorPage } from './pages/ErrorPage.js';
import { ExportPage } from './pages/ExportPage.js';
import { InboxPage } from './pages/InboxPage.js';
import { NotFoundPage } from './pages/NotFoundPage.js';
import { ParticipantPage } from './pages/ParticipantPage.js';
import { ParticipantsPage } from './pages/ParticipantsPage.js';
import { PayoutsPage } from './pages/PayoutsPage.js';
import { PhotoReviewPage } from './pages/PhotoReviewPage.js';
import { TeamPage } from './pages/TeamPage.js';
import { ThreadPage } from './pages/ThreadPage.js';

// These two pages load on demand because recharts and the country metadata are large.
const loadOverviewPage = async () => (await import('./pages/OverviewPage.js')).OverviewPage;
const loadCountriesPage = async () => (await import('./pages/CountriesPage.js')).CountriesPage;

const adminRoutes = [
  { path: 'countries', lazy: { Component: loadCountriesPage } },
  { path: 'team', Component: TeamPage },
  { path: 'audit-log', Component: AuditLogPage },
];

const rootRoute = {
  Component: SessionGuard,
  ErrorBoundary: ErrorPage,
  HydrateFallback: LoadingView,
  children: [
    { index: true, lazy: { Component: loadOverviewPage } },
    { path: 'participants', Component: ParticipantsPage },
    { path: 'participants/:participantId', Component: ParticipantPage },
    { path: 'inbox', Component: InboxPage },
    { path: 'inbox/:threadId', Component: ThreadPage },
    { path: 'payouts', Component: PayoutsPage },
    { path: 'photos', Component: PhotoReviewPage },
    { path: 'export', Component: ExportPage },
    { path: 'account', Component: AccountPage },
    { Component: AdminGuard, children: adminRoutes },
    { path: '*', Component: NotFoundPage },
  ],
};

export const router = createBrowserRouter([rootRoute], { basename: import.meta.env.BASE_URL });
