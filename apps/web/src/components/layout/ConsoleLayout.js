import { useEffect, useRef } from 'react';
import { Outlet, ScrollRestoration, useLocation } from 'react-router-dom';
import { CountryFilterProvider } from '../../context/CountryFilterContext.js';
import { ToastProvider } from '../../context/ToastContext.js';
import { Sidebar } from './Sidebar.js';

export function ConsoleLayout() {
  const { pathname } = useLocation();
  const mainRef = useRef(null);

  // Keyboard and screen reader users continue in the new page instead of in the sidebar.
  useEffect(() => {
    mainRef.current.focus({ preventScroll: true });
  }, [pathname]);

  return (
    <CountryFilterProvider>
      <ToastProvider>
        <div className="console">
          <Sidebar />
          <main key={pathname} ref={mainRef} tabIndex={-1}>
            <Outlet />
          </main>
        </div>
        <ScrollRestoration />
      </ToastProvider>
    </CountryFilterProvider>
  );
}
