import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconListItem } from '../common/IconListItem';

export function DeletionDetails() {
  const { t } = useTranslation();

  return (
    <Card>
      <AppText role="heading" isBold>
        {t('settings.deletion.deletedTitle')}
      </AppText>
      <IconListItem icon="images-outline" text={t('settings.deletion.deletedAnswers')} />
      <IconListItem icon="call-outline" text={t('settings.deletion.deletedContactDetails')} />
      <AppText role="heading" isBold>
        {t('settings.deletion.keptTitle')}
      </AppText>
      <IconListItem icon="archive-outline" text={t('settings.deletion.keptRecords')} />
    </Card>
  );
}
