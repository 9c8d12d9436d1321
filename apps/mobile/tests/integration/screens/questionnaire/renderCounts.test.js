import { MS_PER_MINUTE } from '@nosenote/domain';
import { waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { FakePager } from '../../../../dev/fakes/components/FakePager';
import {
  emitSliderEvent,
  findCountdown,
  freezeClock,
  openQuestionnaireAtStep,
} from '../../../support/questionnaireSteps';
import { getDraft } from '../../../support/serviceState';

const MOVE_COUNT = 20;

const onPageCommit = jest.fn();
// The form renders the pager, so each render of the form is one call.
const ProfiledPager = jest.fn(pagerProps => (
  <Profiler id="pages" onRender={onPageCommit}>
    <FakePager {...pagerProps} />
  </Profiler>
));

let services;

beforeEach(async () => {
  ({ services } = await openQuestionnaireAtStep('ratings', {
    answers: { intensity: null },
    components: { Pager: ProfiledPager },
  }));
  await services.sync.waitUntilIdle();
  await showElapsedMinutes(2);
  ProfiledPager.mockClear();
  onPageCommit.mockClear();
});

async function showElapsedMinutes(elapsedMinutes) {
  freezeClock(services, Date.parse(getDraft(services).startedAt) + elapsedMinutes * MS_PER_MINUTE);
  await findCountdown(`0${10 - elapsedMinutes}:00`);
}

function dragToMaximum() {
  emitSliderEvent('intensity', 'SlidingStart', 0.5);
  for (let moveNumber = 1; moveNumber <= MOVE_COUNT; moveNumber += 1) {
    emitSliderEvent('intensity', 'ValueChange', moveNumber / MOVE_COUNT);
  }
  emitSliderEvent('intensity', 'SlidingComplete', 1);
}

test('a countdown tick renders nothing in the pages', async () => {
  await showElapsedMinutes(3);

  expect(onPageCommit).toHaveBeenCalledTimes(0);
});

test('a drag does not render the form', () => {
  dragToMaximum();

  expect(getDraft(services).intensity).toBe(1);
  expect(ProfiledPager).toHaveBeenCalledTimes(0);
});

test('a drag writes to storage once', async () => {
  const setItem = jest.spyOn(services.device.keyValueStorage, 'setItem');

  dragToMaximum();

  await waitFor(() => expect(setItem.mock.lastCall[1]).toContain('"intensity":1'));
  expect(setItem).toHaveBeenCalledTimes(1);
});
