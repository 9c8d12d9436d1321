const MAX_SCORE = 100;

/** Converts a `rating` from 0 to 1 to the integer from 0 to 100 that the summary displays. */
export function getRatingScore(rating) {
  return Math.round(rating * MAX_SCORE);
}

/** Formats a mean rating, which is null when there was no smell to rate. */
export function formatMeanRating(t, meanRating) {
  if (meanRating === null) return t('summary.noRating');
  return t('summary.score', { score: getRatingScore(meanRating), maximum: MAX_SCORE });
}
