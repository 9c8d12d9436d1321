import { randomUUID } from 'node:crypto';
import { PROMPTS_PER_DAY } from '@nosenote/domain';
import { addSeconds } from 'date-fns/addSeconds';
import { addLocalDays, convertToLocalTime } from '../../src/services/localTime.js';
import { drawDayPrompts } from '../../src/services/planner.js';
import { SCENES } from './scenes.js';

const NOTHING_PROBABILITY = 0.25;

function drawInteger(limit) {
  return Math.floor(Math.random() * limit);
}

function drawRating(mean) {
  const rating = mean + (Math.random() - Math.random()) * 0.3;
  return Number(Math.min(1, Math.max(0, rating)).toFixed(3));
}

function buildResponse({ language, pleasantnessOffset }, prompt, scene) {
  const startedAt = addSeconds(prompt.scheduledAt, 10 + drawInteger(600));
  const submittedAt = addSeconds(startedAt, 25 + drawInteger(90));
  const smellAnswers = {
    smelledSomething: true,
    description: scene.descriptions[language],
    pleasantness: drawRating(scene.meanPleasantness + pleasantnessOffset),
    intensity: drawRating(0.5),
    familiarity: drawRating(0.75),
  };
  const nothingAnswers = { smelledSomething: false, categories: [] };
  return {
    id: randomUUID(),
    promptId: prompt.id,
    participantId: prompt.participantId,
    ...scene.answers,
    ...(Math.random() < NOTHING_PROBABILITY ? nothingAnswers : smellAnswers),
    photoKey: randomUUID(),
    photoOrientation: 1,
    language,
    startedAt,
    submittedAt,
    receivedAt: submittedAt,
  };
}

/**
 * Builds `responseCount` answered prompts and `missedCount` missed ones, whose last date is
 * `idleDayCount` days before yesterday. Returns `{ prompts, answers: [{ response, scene }] }`.
 */
export function buildStudyHistory(participant, { responseCount, missedCount, idleDayCount, now }) {
  const promptCount = responseCount + missedCount;
  const dayCount = Math.ceil(promptCount / PROMPTS_PER_DAY);
  const { localDate: today } = convertToLocalTime(now, participant.timeZone);
  const firstDate = addLocalDays(today, -dayCount - idleDayCount);
  const prompts = Array.from({ length: dayCount }, (_, dayIndex) =>
    addLocalDays(firstDate, dayIndex)
  )
    .flatMap(localDate => drawDayPrompts(participant, localDate, Math.random))
    .slice(-promptCount)
    .map(prompt => ({ ...prompt, id: randomUUID(), fetchedAt: prompt.scheduledAt }));

  const answeredPrompts = [...prompts];
  while (answeredPrompts.length > responseCount) {
    answeredPrompts.splice(drawInteger(answeredPrompts.length - 1), 1);
  }
  const rater = { language: participant.language, pleasantnessOffset: (Math.random() - 0.5) * 0.3 };
  const answers = answeredPrompts.map(prompt => {
    const scene = SCENES[drawInteger(SCENES.length)];
    return { scene, response: buildResponse(rater, prompt, scene) };
  });
  return { prompts, answers };
}
