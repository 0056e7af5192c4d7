import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState, type FC } from 'react';
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import { getCurrentLanguage, i18n } from '@/i18n/i18n';
import { opacities, radii, sizes } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import { textVariants } from '@/theme/typography';
import type { DatePickerProps } from '@/types/datePicker.types';
import { formatLocalDate } from '@/utils/dateRange';

/** Uses the imperative API, because the library's component reopens the dialog whenever a callback prop changes. */
const AndroidDatePicker: FC<DatePickerProps> = ({ date, onSelect, onCancel }) => {
  const handleSelect = useEffectEvent(onSelect);
  const handleCancel = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(date),
      onValueChange: (_event, selectedDate) => handleSelect(formatLocalDate(selectedDate)),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [date]);

  return null;
};

/** The inline calendar emits a change for its month wheel and none for the selected day, so it needs an OK button. */
const IosDatePicker: FC<DatePickerProps> = ({ date, onSelect, onCancel }) => {
  const [selectedDate, setSelectedDate] = useState(() => parseISO(date));
  const actions = [
    { label: i18n.t('common.cancel'), onPress: onCancel },
    { label: i18n.t('dates.confirm'), onPress: () => onSelect(formatLocalDate(selectedDate)) },
  ];

  return (
    <View style={styles.calendar}>
      <DateTimePicker
        mode="date"
        display="inline"
        themeVariant="light"
        accentColor={palette.primary}
        locale={getCurrentLanguage()}
        value={selectedDate}
        onValueChange={(_event, changedDate) => setSelectedDate(changedDate)}
      />
      <View style={styles.actions}>
        {actions.map(({ label, onPress }) => (
          <Pressable
            key={label}
            role="button"
            style={({ pressed }) => [styles.action, pressed && styles.pressed]}
            onPress={onPress}
          >
            <Text style={styles.actionLabel}>{label}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
};

export const DeviceDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  calendar: { alignItems: 'center', borderRadius: radii.card, backgroundColor: palette.white },
  actions: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: sizes.touchTarget },
  pressed: { opacity: opacities.pressed },
  actionLabel: { ...textVariants.label, color: palette.primary },
});
