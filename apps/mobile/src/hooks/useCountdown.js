import { MS_PER_SECOND } from '@nosenote/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { useFormatters } from './useFormatters';

const SECONDS_PER_MINUTE = 60;

function useRemainingMs(deadlineMs) {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(clock.getNowMs);

  useEffect(() => {
    let timeoutId;
    // Each timeout ends on a whole second before the deadline, so timer drift skips no value.
    function updateNow() {
      const currentMs = clock.getNowMs();
      const fractionMs = Math.max(deadlineMs - currentMs, 0) % MS_PER_SECOND;
      setNowMs(currentMs);
      timeoutId = setTimeout(updateNow, fractionMs || MS_PER_SECOND);
    }
    updateNow();
    return () => clearTimeout(timeoutId);
  }, [clock, deadlineMs]);

  return Math.max(deadlineMs - nowMs, 0);
}

/**
 * Returns the time until `deadlineMs` as "mm:ss" and as a label for screen readers, which would read
 * "mm:ss" as a time of day. The caller renders each second, so it should be a leaf component.
 */
export function useCountdown(deadlineMs) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const totalSeconds = Math.ceil(useRemainingMs(deadlineMs) / MS_PER_SECOND);
  const totalMinutes = totalSeconds / SECONDS_PER_MINUTE;
  const parts = [Math.floor(totalMinutes), totalSeconds % SECONDS_PER_MINUTE];

  return {
    text: parts.map(part => formatNumber(part, { minimumIntegerDigits: 2 })).join(':'),
    accessibilityLabel: t('questionnaire.minutesLeft', {
      count: Math.max(Math.ceil(totalMinutes), 1),
    }),
    isLastMinute: totalMinutes <= 1,
  };
}
