import {
  MIN_PROMPT_GAP_MINUTES,
  MS_PER_MINUTE,
  MS_PER_SECOND,
  PROMPTS_PER_DAY,
} from '@nosenote/domain';
import { addSeconds } from 'date-fns/addSeconds';

export const MIN_PROMPT_GAP_MS = MIN_PROMPT_GAP_MINUTES * MS_PER_MINUTE;

function hasShortGap(times) {
  return times.some((time, index) => index > 0 && time - times[index - 1] < MIN_PROMPT_GAP_MS);
}

/**
 * Draws one uniform time, in whole seconds, from each equal segment of the window. A short gap
 * redraws the whole day, because clamping or redrawing one prompt would bias the times late.
 */
export function drawPromptTimes({ startsAt, endsAt }, getRandom) {
  const segmentSeconds = (endsAt - startsAt) / MS_PER_SECOND / PROMPTS_PER_DAY;
  let times;
  do {
    times = Array.from({ length: PROMPTS_PER_DAY }, (_, segmentIndex) =>
      addSeconds(startsAt, segmentIndex * segmentSeconds + Math.floor(getRandom() * segmentSeconds))
    );
  } while (hasShortGap(times));
  return times;
}
