import { PLACE_TYPES, SMELL_CATEGORIES, TIMES_OF_DAY } from '@nosenote/domain';

const START_TIMES = { morning: '05:00', afternoon: '12:00', evening: '17:00', night: '22:00' };

function getTimeOfDay({ scheduledLocalTime }) {
  return TIMES_OF_DAY.findLast(name => scheduledLocalTime >= START_TIMES[name]) ?? 'night';
}

function computeMeanRating(smellReports, scale) {
  if (smellReports.length === 0) return null;
  return smellReports.reduce((sum, report) => sum + report[scale], 0) / smellReports.length;
}

/** Drops zero counts and sorts the rest in descending order. Ties keep their input order. */
function rankCounts(counts) {
  return counts
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
}

/** Summarizes a non-empty list of responses, each with its prompt's `scheduledLocalTime`. */
export function buildSummary(responses) {
  const smellReports = responses.filter(response => response.smelledSomething);
  const categoryCounts = SMELL_CATEGORIES.map(category => ({
    category,
    count: smellReports.filter(report => report.categories.includes(category)).length,
  }));
  const placeCounts = PLACE_TYPES.map(placeType => ({
    placeType,
    count: responses.filter(response => response.placeType === placeType).length,
  }));
  const pleasantnessByTimeOfDay = TIMES_OF_DAY.map(timeOfDay => {
    const reports = smellReports.filter(report => getTimeOfDay(report) === timeOfDay);
    const meanPleasantness = computeMeanRating(reports, 'pleasantness');
    return { timeOfDay, meanPleasantness, count: reports.length };
  });
  return {
    responseCount: responses.length,
    smellCount: smellReports.length,
    nothingShare: (responses.length - smellReports.length) / responses.length,
    meanPleasantness: computeMeanRating(smellReports, 'pleasantness'),
    meanIntensity: computeMeanRating(smellReports, 'intensity'),
    topCategories: rankCounts(categoryCounts),
    topPlaces: rankCounts(placeCounts),
    pleasantnessByTimeOfDay,
  };
}
