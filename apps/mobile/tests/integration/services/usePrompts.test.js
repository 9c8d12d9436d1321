import { MS_PER_SECOND } from '@nosenote/domain';
import { act, renderHook } from '@testing-library/react-native';
import { ServicesProvider } from '../../../src/context/ServicesContext';
import { usePrompts } from '../../../src/hooks/usePrompts';
import { startActiveParticipant } from '../../support/participants';
import { enableFakeAppTimers } from '../../support/serviceState';

test('usePrompts renders again only when a prompt changes state', async () => {
  enableFakeAppTimers();
  const { services, device, prompts } = await startActiveParticipant();
  const renderedStates = [];
  renderHook(() => renderedStates.push(usePrompts().todayPrompts.map(({ state }) => state)), {
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });

  for (const secondsAfterPrompt of [-120, -60, 0, 1, 2, 600, 900, 901]) {
    device.controls.setNow(Date.parse(prompts[0].scheduledAt) + secondsAfterPrompt * MS_PER_SECOND);
    act(() => jest.advanceTimersByTime(MS_PER_SECOND));
  }

  expect(renderedStates).toEqual([[], ['open'], ['expired']]);
});
