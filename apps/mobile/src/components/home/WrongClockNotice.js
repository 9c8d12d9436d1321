import { MAX_CLOCK_OFFSET_MINUTES, MS_PER_MINUTE } from '@nosenote/domain';
import { useTranslation } from 'react-i18next';
import { useClockOffsetMs } from '../../hooks/useClockOffsetMs';
import { Notice } from '../common/Notice';

export function WrongClockNotice() {
  const { t } = useTranslation();
  const offsetMinutes = Math.abs(useClockOffsetMs()) / MS_PER_MINUTE;

  if (offsetMinutes <= MAX_CLOCK_OFFSET_MINUTES) return null;
  return <Notice icon="time" title={t('home.wrongClock.title')} body={t('home.wrongClock.body')} />;
}
