import { MAX_DESCRIPTION_LENGTH, SMELL_CATEGORIES } from '@nosenote/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/layout';
import { useDraftField } from '../../hooks/useDraftField';
import { TextField } from '../common/TextField';
import { CategoryChip } from './CategoryChip';
import { Question } from './Question';
import { StepPage } from './StepPage';

const LOW_REMAINING_LENGTH = 100;

export function DescriptionStep({ stepNavigation }) {
  const { t } = useTranslation();
  const [description, setDescription] = useDraftField('description');
  const [categories, setCategories] = useDraftField('categories');
  const remainingLength = MAX_DESCRIPTION_LENGTH - description.length;
  const lengthHint = t('questionnaire.description.charactersLeft', { count: remainingLength });

  function toggleCategory(category) {
    const otherCategories = categories.filter(selected => selected !== category);
    setCategories(categories.includes(category) ? otherCategories : [...categories, category]);
  }

  return (
    <StepPage step="description" stepNavigation={stepNavigation}>
      <TextField
        label={t('questionnaire.titles.description')}
        isLabelHidden
        placeholder={t('questionnaire.description.placeholder')}
        hint={remainingLength <= LOW_REMAINING_LENGTH ? lengthHint : undefined}
        value={description}
        onChangeText={setDescription}
        maxLength={MAX_DESCRIPTION_LENGTH}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        containerStyle={styles.field}
      />
      <Question
        text={t('questionnaire.description.categoriesQuestion')}
        hint={t('questionnaire.description.categoriesHint')}
      />
      <View style={styles.chips}>
        {SMELL_CATEGORIES.map(category => (
          <CategoryChip
            key={category}
            label={t(`categories.${category}`)}
            isSelected={categories.includes(category)}
            onPress={() => toggleCategory(category)}
          />
        ))}
      </View>
    </StepPage>
  );
}

const styles = StyleSheet.create({
  field: { marginBottom: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
