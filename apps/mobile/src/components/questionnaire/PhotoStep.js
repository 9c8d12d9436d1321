import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../styles/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDraftField } from '../../hooks/useDraftField';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Button } from '../common/Button';
import { CameraPage } from './CameraPage';
import { DraftPhoto } from './DraftPhoto';
import { PhotoFrame } from './PhotoFrame';
import { StepPage } from './StepPage';

export function PhotoStep({ stepNavigation }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [photoFileName] = useDraftField('photoFileName');
  const [isRetaking, setIsRetaking] = useState(false);
  const hasPhoto = photoFileName !== null;
  const isCameraOpen = !hasPhoto || isRetaking;
  const hint = t('questionnaire.photo.check');
  const retakeButton = {
    variant: 'secondary',
    icon: 'refresh',
    label: t('questionnaire.photo.retake'),
    onPress: () => setIsRetaking(true),
  };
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
        {!isLargeText && <Button style={styles.overlayButton} {...retakeButton} />}
      </PhotoFrame>
      {isLargeText && <Button {...retakeButton} />}
    </StepPage>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
  overlayButton: { position: 'absolute', bottom: spacing.xl, alignSelf: 'center' },
});
