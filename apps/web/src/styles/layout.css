.console {
  display: grid;
  grid-template-columns: 248px minmax(0, 1fr);
  max-width: 1480px;
  margin: 0 auto;
}

.console > main {
  padding: 32px 32px 48px 16px;
}

.sidebar {
  position: sticky;
  top: 0;
  height: 100vh;
  padding: 28px 16px 16px;
  overflow-y: auto;
}

/* An active country filter stands out, because it hides rows on every page. */
.sidebar select:has(option:checked:not([value=''])) {
  border-color: var(--color-accent);
  box-shadow: 0 0 0 3px var(--color-primary);
  font-weight: 700;
}

.navigation {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
}

.navigation ul + ul {
  padding-top: 12px;
  border-top: 1px solid var(--color-track);
}

.navigation ul:last-child {
  margin-top: auto;
}

.sidebar .menu-toggle {
  display: none;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: var(--font-heading);
  font-weight: 700;
}

.navigation-item {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: var(--control-height);
  padding: 0 12px;
  border-radius: var(--radius-control);
  color: var(--color-text);
  font-weight: 500;
  text-decoration: none;
}

.navigation-item svg {
  font-size: 20px;
}

.navigation-item:hover {
  background: var(--color-track);
}

.navigation-item[aria-current] {
  background: var(--color-card);
  box-shadow: var(--shadow-card);
  color: var(--color-accent);
}

.page-header {
  row-gap: 16px;
  margin-bottom: 8px;
}

.page-description {
  margin-top: 4px;
  color: var(--color-text-secondary);
  font-size: var(--font-body);
}

.back-link {
  align-self: flex-start;
  gap: 4px;
  min-height: var(--control-height);
  margin: -8px 0 -16px;
  font-weight: 500;
  text-decoration: none;
}

.centered-page {
  justify-content: center;
  max-width: 432px;
  min-height: 100vh;
  margin: 0 auto;
  padding: 16px 16px 10vh;
}

.centered-page h1 {
  font-size: var(--font-heading);
}

.centered-page .brand {
  align-self: center;
  margin-bottom: 8px;
}

@media (max-width: 899px) {
  .console {
    display: block;
  }

  .console > main {
    padding: 8px 16px 32px;
  }

  .sidebar {
    position: static;
    height: auto;
    padding: 16px;
  }

  .sidebar .menu-toggle {
    display: inline-flex;
  }

  .sidebar[data-expanded='false'] .navigation {
    display: none;
  }
}
