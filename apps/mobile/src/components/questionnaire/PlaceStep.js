import { PLACE_TYPES } from '@nosenote/domain';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraftField } from '../../hooks/useDraftField';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { IconCircle } from '../common/IconCircle';
import { ChoiceGroup } from './ChoiceGroup';
import { PLACE_ICONS } from './placeIcons';
import { Question } from './Question';
import { StepPage } from './StepPage';

function createOption(value, label, icon) {
  return { value, label, illustration: <IconCircle name={icon} /> };
}

export function PlaceStep({ stepNavigation }) {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const [placeType, setPlaceType] = useDraftField('placeType');
  const [indoor, setIndoor] = useDraftField('indoor');

  // On a small screen the second question, which Next waits for, is below the visible area.
  function selectPlaceType(type) {
    setPlaceType(type);
    if (indoor === null) scrollRef.current.scrollToEnd({ animated: !isMotionReduced });
  }

  return (
    <StepPage step="place" stepNavigation={stepNavigation} scrollProps={{ ref: scrollRef }}>
      <ChoiceGroup
        label={t('questionnaire.titles.place')}
        options={PLACE_TYPES.map(type =>
          createOption(type, t(`places.${type}`), PLACE_ICONS[type])
        )}
        selectedValue={placeType}
        onSelect={selectPlaceType}
      />
      <Question text={t('questionnaire.place.indoorQuestion')} />
      <ChoiceGroup
        label={t('questionnaire.place.indoorQuestion')}
        options={[
          createOption(true, t('questionnaire.place.indoors'), 'business-outline'),
          createOption(false, t('questionnaire.place.outdoors'), 'partly-sunny-outline'),
        ]}
        selectedValue={indoor}
        onSelect={setIndoor}
      />
    </StepPage>
  );
}
