* {
  box-sizing: border-box;
}

body {
  margin: 0;
  min-height: 100vh;
  background: var(--color-screen-start)
    linear-gradient(var(--color-screen-start), var(--color-screen-end));
  color: var(--color-text);
  font-family: Roboto, system-ui, sans-serif;
  font-size: var(--font-label);
  line-height: 1.45;
}

h1,
h2,
p,
dl,
dd,
ul,
ol {
  margin: 0;
}

h1,
h2,
p,
dd {
  overflow-wrap: anywhere;
}

h1 {
  font-size: var(--font-title);
  line-height: 1.2;
}

h2 {
  font-size: var(--font-subheading);
}

a {
  color: var(--color-accent);
  text-underline-offset: 3px;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

svg {
  flex: none;
}

:focus-visible {
  outline: 2px solid var(--color-accent);
  outline-offset: 2px;
}

[tabindex='-1']:focus-visible {
  outline: none;
}

:is(a, button:enabled):active {
  opacity: 0.7;
}

.secondary-text {
  color: var(--color-text-secondary);
}

.identifier {
  font-family: ui-monospace, 'SF Mono', Menlo, Consolas, monospace;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.row-spread {
  justify-content: space-between;
  column-gap: 16px;
}

.row-end {
  justify-content: flex-end;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 420px), 1fr));
  gap: 16px;
}

.columns > .stack > :last-child {
  flex: 1;
}

.plain-list {
  padding: 0;
  list-style: none;
}

.narrow-column {
  max-width: 720px;
}

.user-text {
  font-size: var(--font-body);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
