import { findHeading, pressButton } from './renderApp';

export async function openSummary() {
  await pressButton(/Your smell summary/);
  await findHeading('Your days in smells');
}
