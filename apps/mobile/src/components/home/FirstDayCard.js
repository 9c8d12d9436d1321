import { OPEN_WINDOW_MINUTES, PROMPTS_PER_DAY } from '@nosenote/domain';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconListItem } from '../common/IconListItem';

export function FirstDayCard() {
  const { t } = useTranslation();

  return (
    <Card>
      <AppText role="heading" variant="subheading">
        {t('home.firstDay.title')}
      </AppText>
      <IconListItem
        icon="notifications-outline"
        text={t('home.firstDay.prompts', { count: PROMPTS_PER_DAY })}
      />
      <IconListItem
        icon="time-outline"
        text={t('home.firstDay.openWindow', { count: OPEN_WINDOW_MINUTES })}
      />
      <IconListItem icon="checkmark-circle-outline" text={t('home.firstDay.nothing')} />
      <IconListItem icon="camera-outline" text={t('home.firstDay.photos')} />
      <IconListItem icon="car-outline" text={t('home.firstDay.driving')} />
    </Card>
  );
}
