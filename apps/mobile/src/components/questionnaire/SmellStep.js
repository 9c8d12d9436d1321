import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/layout';
import { useDraftField } from '../../hooks/useDraftField';
import { AppText } from '../common/AppText';
import { ChoiceGroup } from './ChoiceGroup';
import { SmellIllustration } from './SmellIllustration';
import { StepPage } from './StepPage';

export function SmellStep({ stepNavigation }) {
  const { t } = useTranslation();
  const [smelledSomething, setSmelledSomething] = useDraftField('smelledSomething');
  const options = [true, false].map(hasSmell => ({
    value: hasSmell,
    label: hasSmell ? t('questionnaire.smell.yes') : t('questionnaire.smell.no'),
    illustration: <SmellIllustration hasSmell={hasSmell} />,
  }));

  return (
    <StepPage step="smell" stepNavigation={stepNavigation}>
      <View style={styles.choices}>
        <ChoiceGroup
          label={t('questionnaire.titles.smell')}
          options={options}
          selectedValue={smelledSomething}
          onSelect={setSmelledSomething}
          tileStyle={styles.tile}
        />
        <AppText tone="secondary" isCentered>
          {t('questionnaire.smell.hint')}
        </AppText>
      </View>
    </StepPage>
  );
}

const styles = StyleSheet.create({
  choices: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  tile: { gap: spacing.lg, paddingHorizontal: spacing.md, paddingVertical: spacing.xxl },
});
