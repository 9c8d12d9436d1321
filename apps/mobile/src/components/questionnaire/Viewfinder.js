import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/layout';
import { useDevice } from '../../context/ServicesContext';
import { useTheme } from '../../hooks/useTheme';
import { IconButton } from '../common/IconButton';
import { LoadingView } from '../common/LoadingView';
import { PhotoFrame } from './PhotoFrame';

/** `camera` is the result of useCamera. */
export function Viewfinder({ camera }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { Camera } = useDevice().components;
  const { status, cameraProps, switchLens } = camera;
  const switchLabel =
    cameraProps.facing === 'back'
      ? t('questionnaire.photo.useFrontCamera')
      : t('questionnaire.photo.useBackCamera');

  return (
    <PhotoFrame>
      {status !== 'requesting' && <Camera style={styles.camera} {...cameraProps} />}
      {(status === 'requesting' || status === 'starting') && (
        <View style={StyleSheet.absoluteFill}>
          <LoadingView />
        </View>
      )}
      <IconButton
        icon="sync"
        color={colors.onScrim}
        accessibilityLabel={switchLabel}
        isDisabled={status !== 'ready'}
        onPress={switchLens}
        style={[styles.switchButton, { backgroundColor: colors.scrim }]}
      />
    </PhotoFrame>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1 },
  switchButton: { position: 'absolute', top: spacing.sm, end: spacing.sm },
});
