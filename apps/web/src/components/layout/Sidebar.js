import { useState } from 'react';
import { IoClose, IoMenu } from 'react-icons/io5';
import { Button } from '../common/Button.js';
import { Brand } from './Brand.js';
import { CountryFilter } from './CountryFilter.js';
import { Navigation } from './Navigation.js';

/** In a narrow window the navigation collapses behind the Menu button. */
export function Sidebar() {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <header className="sidebar stack" data-expanded={isExpanded}>
      <div className="row row-spread">
        <Brand />
        <Button
          className="menu-toggle"
          icon={isExpanded ? IoClose : IoMenu}
          aria-expanded={isExpanded}
          onClick={() => setIsExpanded(!isExpanded)}
        >
          Menu
        </Button>
      </div>
      <CountryFilter />
      <Navigation onNavigate={() => setIsExpanded(false)} />
    </header>
  );
}
