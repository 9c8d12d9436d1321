import { expect, test } from './support/fixtures.js';

const TITLE = 'Welcome to Nosenote';
const BUTTON = '[aria-label=Continue]';
const EXPECTED_FAULTS_BY_CSS = {
  'h1 { white-space: nowrap !important }': `overflowing text: ${TITLE}`,
  'h1 { height: 20px }': `overflowing text: ${TITLE}`,
  'h1 { white-space: nowrap !important; overflow: hidden; text-overflow: ellipsis }': `clipped text: ${TITLE}`,
  'h1 { height: 20px; overflow: hidden }': `clipped text: ${TITLE}`,
  'div { overflow-y: hidden !important }': 'unreachable control: Continue',
  [`${BUTTON} { left: 100px }`]: 'unreachable control: Continue',
  'body::after { content: ""; position: fixed; inset: auto 0 0; height: 40px }':
    'covered control: Continue',
};

test.use({ fontScale: 2 });

test('reports each kind of fault that is injected as CSS', async ({ layout, page }) => {
  await layout.checkScreen('Welcome to Nosenote');

  for (const [css, expectedFault] of Object.entries(EXPECTED_FAULTS_BY_CSS)) {
    const styleTag = await page.addStyleTag({ content: css });
    expect.soft(await layout.listFaults(), css).toContain(expectedFault);
    await styleTag.evaluate(element => element.remove());
  }
});
