import { StyleSheet, View } from 'react-native';
import { iconSizes, spacing } from '../../../styles/layout';
import { useCardStyle } from '../../hooks/useCardStyle';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';

export function ListRow({ icon, title, value, ...touchableProps }) {
  const { colors } = useTheme();
  const cardStyle = useCardStyle();
  const isLargeText = useIsLargeText();

  return (
    <Touchable style={[cardStyle, styles.row]} {...touchableProps}>
      {!isLargeText && <IconCircle name={icon} />}
      <View style={styles.texts}>
        <AppText isBold>{title}</AppText>
        {Boolean(value) && (
          <AppText variant="label" tone="secondary">
            {value}
          </AppText>
        )}
      </View>
      <Icon
        name="chevron-forward"
        size={iconSizes.small}
        color={colors.textSecondary}
        isDirectional
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
