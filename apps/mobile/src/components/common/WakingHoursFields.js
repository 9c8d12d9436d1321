import { getWakingWindowMinutes, isValidWakingWindow, MINUTES_PER_HOUR } from '@nosenote/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/layout';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Card } from './Card';
import { FieldError } from './FieldError';
import { TimeField } from './TimeField';

const MIDNIGHT = '00:00';

function formatDuration(t, durationMinutes) {
  const hours = Math.floor(durationMinutes / MINUTES_PER_HOUR);
  const minutes = durationMinutes % MINUTES_PER_HOUR;
  return minutes === 0
    ? t('common.wakingHours.wholeHours', { count: hours })
    : t('common.wakingHours.duration', { hours, minutes });
}

/** Edits `value`, a window `{ wakeStart, wakeEnd }`, and shows its length and validation error. */
export function WakingHoursFields({ value, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [openFieldName, setOpenFieldName] = useState(null);
  const isOvernight = value.wakeEnd < value.wakeStart && value.wakeEnd !== MIDNIGHT;

  function getFieldProps(fieldName) {
    return {
      value: value[fieldName],
      isOpen: openFieldName === fieldName,
      onOpen: () => setOpenFieldName(fieldName),
      onClose: () => setOpenFieldName(null),
      onChange: clockTime => onChange({ ...value, [fieldName]: clockTime }),
    };
  }

  return (
    <Card>
      <TimeField
        icon="sunny"
        label={t('common.wakingHours.start')}
        {...getFieldProps('wakeStart')}
      />
      <TimeField icon="moon" label={t('common.wakingHours.end')} {...getFieldProps('wakeEnd')} />
      <View style={[styles.summary, { borderColor: colors.divider }]}>
        <AppText variant="label" tone="secondary" isBold>
          {formatDuration(t, getWakingWindowMinutes(value))}
        </AppText>
        {isOvernight && (
          <AppText variant="label" tone="secondary">
            {t('common.wakingHours.overnight')}
          </AppText>
        )}
        {!isValidWakingWindow(value) && <FieldError message={t('errors.invalid_waking_window')} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, paddingTop: spacing.md, borderTopWidth: 1 },
});
