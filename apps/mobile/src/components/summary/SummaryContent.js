import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/layout';
import { AppText } from '../common/AppText';
import { BrandMark } from '../common/BrandMark';
import { TitledCard } from '../common/TitledCard';
import { PLACE_ICONS } from '../questionnaire/placeIcons';
import { MeanRating } from './MeanRating';
import { NothingShareCard } from './NothingShareCard';
import { RankedBars } from './RankedBars';
import { TimeOfDayChart } from './TimeOfDayChart';

const BRAND_MARK_SIZE_POINTS = 56;
const CATEGORY_ICONS = {
  food: 'restaurant-outline',
  drink: 'cafe-outline',
  body: 'body-outline',
  perfume: 'rose-outline',
  cleaning: 'sparkles-outline',
  nature: 'leaf-outline',
  animal: 'paw-outline',
  smoke: 'flame-outline',
  traffic: 'car-outline',
  waste: 'trash-outline',
  material: 'cube-outline',
  other: 'ellipsis-horizontal',
};

function SmellCards({ summary }) {
  const { t } = useTranslation();
  const categoryItems = summary.topCategories.map(({ category, count }) => ({
    label: t(`categories.${category}`),
    icon: CATEGORY_ICONS[category],
    count,
  }));

  return (
    <>
      <TitledCard title={t('summary.meansTitle')}>
        <MeanRating
          label={t('scales.pleasantness.name')}
          scale="pleasantness"
          meanRating={summary.meanPleasantness}
        />
        <MeanRating
          label={t('scales.intensity.name')}
          scale="intensity"
          meanRating={summary.meanIntensity}
        />
      </TitledCard>
      <TitledCard title={t('summary.categoriesTitle')}>
        {categoryItems.length > 0 ? (
          <RankedBars items={categoryItems} />
        ) : (
          <AppText tone="secondary">{t('summary.noCategories')}</AppText>
        )}
      </TitledCard>
      <TitledCard title={t('summary.timeOfDayTitle')}>
        <TimeOfDayChart entries={summary.pleasantnessByTimeOfDay} />
      </TitledCard>
    </>
  );
}

export function SummaryContent({ summary }) {
  const { t } = useTranslation();
  const { nothingShare, responseCount, smellCount, topPlaces } = summary;
  const placeItems = topPlaces.map(({ placeType, count }) => ({
    label: t(`places.${placeType}`),
    icon: PLACE_ICONS[placeType],
    count,
  }));

  return (
    <>
      <NothingShareCard
        nothingShare={nothingShare}
        responseCount={responseCount}
        smellCount={smellCount}
      />
      {smellCount > 0 ? (
        <SmellCards summary={summary} />
      ) : (
        <TitledCard title={t('summary.noSmells.title')}>
          <AppText tone="secondary">{t('summary.noSmells.body')}</AppText>
        </TitledCard>
      )}
      <TitledCard title={t('summary.placesTitle')}>
        <RankedBars items={placeItems} />
      </TitledCard>
      <View style={styles.footer}>
        <BrandMark size={BRAND_MARK_SIZE_POINTS} />
        <AppText tone="secondary" isCentered>
          {t('summary.thanks')}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.base },
});
