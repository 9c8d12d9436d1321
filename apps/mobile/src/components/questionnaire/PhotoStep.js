import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDraftField } from '../../hooks/useDraftField';
import { Button } from '../common/Button';
import { CameraPage } from './CameraPage';
import { DraftPhoto } from './DraftPhoto';
import { PhotoFrame } from './PhotoFrame';
import { StepPage } from './StepPage';

export function PhotoStep({ stepNavigation }) {
  const { t } = useTranslation();
  const [photoFileName] = useDraftField('photoFileName');
  const [isRetaking, setIsRetaking] = useState(false);
  const hasPhoto = photoFileName !== null;
  const isCameraOpen = !hasPhoto || isRetaking;
  const hint = t('questionnaire.photo.check');
  useAnnouncement(isCameraOpen ? null : hint);

  if (isCameraOpen) {
    return (
      <CameraPage
        stepNavigation={stepNavigation}
        hasPhoto={hasPhoto}
        onClose={() => setIsRetaking(false)}
      />
    );
  }
  return (
    <StepPage step="photo" stepNavigation={stepNavigation} hint={hint}>
      <PhotoFrame>
        <DraftPhoto fileName={photoFileName} resizeMode="contain" style={styles.photo} />
      </PhotoFrame>
      <Button
        variant="text"
        icon="refresh"
        label={t('questionnaire.photo.retake')}
        onPress={() => setIsRetaking(true)}
      />
    </StepPage>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
});
