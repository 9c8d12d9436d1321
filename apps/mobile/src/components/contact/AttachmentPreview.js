import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { radii, spacing } from '../../../styles/layout';
import { useDevice } from '../../context/ServicesContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';

const THUMBNAIL_SIZE_POINTS = 56;

export function AttachmentPreview({ fileName, isDisabled, onRemove }) {
  const { t } = useTranslation();
  const { photoFiles } = useDevice();
  const isLargeText = useIsLargeText();

  return (
    <Card style={styles.card}>
      <Image
        alt={t('contact.attachment.preview')}
        source={{ uri: photoFiles.getUri(fileName) }}
        style={styles.thumbnail}
      />
      {!isLargeText && (
        <AppText aria-hidden style={styles.label}>
          {t('contact.attachment.preview')}
        </AppText>
      )}
      <IconButton
        icon="close"
        accessibilityLabel={t('contact.attachment.remove')}
        isDisabled={isDisabled}
        onPress={onRemove}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.sm,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE_POINTS,
    height: THUMBNAIL_SIZE_POINTS,
    borderRadius: radii.control,
  },
  label: { flex: 1 },
});
