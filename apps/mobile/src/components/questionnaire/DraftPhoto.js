import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { useDevice } from '../../context/ServicesContext';

export function DraftPhoto({ fileName, ...imageProps }) {
  const { t } = useTranslation();
  const { photoFiles } = useDevice();

  return (
    <Image
      accessible
      accessibilityRole="image"
      accessibilityLabel={t('questionnaire.photo.label')}
      accessibilityIgnoresInvertColors
      source={{ uri: photoFiles.getUri(fileName) }}
      {...imageProps}
    />
  );
}
