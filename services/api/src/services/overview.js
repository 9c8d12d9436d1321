import { countDuePrompts, countParticipantsByCountryAndStatus } from '../db/overview.js';
import { countOwedParticipants } from '../db/payouts.js';
import { countUnreviewedPhotos } from '../db/photoReview.js';
import { countUnansweredThreads } from '../db/threads.js';
import { addLocalDays } from './localTime.js';

/** Lists every date from the first row's to the last row's, so that a chart shows the gaps. */
function listResponsesPerDay(rows) {
  if (rows.length === 0) return [];
  const countsByDate = new Map(rows.map(row => [row.localDate, row.answeredCount]));
  const days = [];
  for (let date = rows[0].localDate; date <= rows.at(-1).localDate; date = addLocalDays(date, 1)) {
    days.push({ date, count: countsByDate.get(date) ?? 0 });
  }
  return days;
}

function addShares(row) {
  const { dueCount, answeredCount, nothingCount } = row;
  return {
    ...row,
    compliance: answeredCount / dueCount,
    nothingShare: answeredCount > 0 ? nothingCount / answeredCount : null,
  };
}

/** The queries run in sequence, so an overview occupies one connection of the pool. */
export async function buildOverview({ db, clock }, scope) {
  const { byStudyDay, byLocalDate } = await countDuePrompts(db, scope, clock.getNow());
  return {
    participantCounts: await countParticipantsByCountryAndStatus(db, scope),
    responsesPerDay: listResponsesPerDay(byLocalDate),
    studyDays: byStudyDay.map(addShares),
    unansweredThreadCount: await countUnansweredThreads(db, scope),
    owedParticipantCount: await countOwedParticipants(db, scope),
    unreviewedPhotoCount: await countUnreviewedPhotos(db, scope),
  };
}
