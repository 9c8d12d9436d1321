import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDevice } from '../../context/ServicesContext';
import { useRemotePhoto } from '../../hooks/useRemotePhoto';
import { useTheme } from '../../hooks/useTheme';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Touchable } from '../common/Touchable';

/** An uploaded photo that fills a frame with the given `style`. `onPress` makes it a button. */
export function RemotePhoto({ photoKey, resizeMode, style, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { RemoteImage } = useDevice().components;
  const photo = useRemotePhoto(photoKey);

  if (photo.status === 'failed') {
    return (
      <Notice icon="image-outline" body={t('contact.photo.failed')}>
        <Button
          variant="secondary"
          label={t('common.retry')}
          isLoading={photo.isRefreshingToken}
          onPress={photo.reloadPhoto}
        />
      </Notice>
    );
  }

  const content = (
    <>
      <RemoteImage
        key={photo.retryCount}
        resizeMode={resizeMode}
        style={StyleSheet.absoluteFill}
        {...photo.imageProps}
      />
      {photo.status === 'loading' && (
        <ActivityIndicator aria-hidden color={colors.accent} style={StyleSheet.absoluteFill} />
      )}
    </>
  );
  return onPress ? (
    <Touchable aria-label={t('contact.photo.open')} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={t('contact.attachment.preview')} style={style}>
      {content}
    </View>
  );
}
