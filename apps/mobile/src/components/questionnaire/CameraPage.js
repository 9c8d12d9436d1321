import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCamera } from '../../hooks/useCamera';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { StepPage } from './StepPage';
import { Viewfinder } from './Viewfinder';

const PHOTO_MISSING_REASONS_BY_STATUS = {
  denied: 'permission_denied',
  failed: 'camera_unavailable',
};

/** The photo step while the camera is in use. `onClose` returns to the draft's photo. */
export function CameraPage({ stepNavigation, hasPhoto, onClose }) {
  const { t } = useTranslation();
  const { device, questionnaire } = useServices();
  const camera = useCamera(async sourceUri => {
    await questionnaire.attachPhoto(sourceUri);
    onClose();
  });
  const missingReason = PHOTO_MISSING_REASONS_BY_STATUS[camera.status];
  const problemTitle = missingReason && t(`questionnaire.photo.problemTitles.${missingReason}`);
  useAnnouncement(problemTitle);

  function getPrimaryButton() {
    if (camera.status === 'denied') {
      return {
        label: t('settings.openPhoneSettings'),
        onPress: device.systemSettings.openAppSettings,
      };
    }
    if (camera.status === 'failed') {
      return { label: t('common.retry'), onPress: camera.restartCamera };
    }
    return {
      label: t('questionnaire.photo.take'),
      icon: 'camera',
      isDisabled: camera.status === 'requesting' || camera.status === 'starting',
      isLoading: camera.status === 'capturing',
      onPress: camera.capturePhoto,
    };
  }

  function skipPhoto() {
    questionnaire.skipPhoto(missingReason);
    stepNavigation.goToStep('review');
  }

  return (
    <StepPage
      step="photo"
      stepNavigation={stepNavigation}
      hint={missingReason ? null : t('questionnaire.photo.reminder')}
      primaryButton={getPrimaryButton()}
    >
      {missingReason ? (
        <Notice
          icon="camera"
          title={problemTitle}
          body={t(`questionnaire.photo.problemExplanations.${missingReason}`)}
          actionLabel={t('questionnaire.photo.skip')}
          onAction={skipPhoto}
        />
      ) : (
        <Viewfinder camera={camera} />
      )}
      {hasPhoto && (
        <Button variant="text" label={t('questionnaire.photo.keepPrevious')} onPress={onClose} />
      )}
    </StepPage>
  );
}
