import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OptionTiles } from '@/components/shared/OptionTiles';
import { useViewAdapters } from '@/contexts/ViewAdaptersContext';
import { spacing } from '@/theme/dimensions';
import type { DateRange } from '@/types/datePicker.types';
import { DATE_PRESETS, findDatePreset, formatLocalDate, resolveDatePreset, setRangeBound } from '@/utils/dateRange';
import { DateButton } from './DateButton';

const BOUNDS = ['startDate', 'endDate'] as const;

interface DateRangeFieldProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

/** Presets, and a date picker for each bound. Wrap it in a `Section` for a visible label. */
export const DateRangeField: FC<DateRangeFieldProps> = ({ range, onChange }) => {
  const { t } = useTranslation();
  const { DatePicker } = useViewAdapters();
  const [editedBound, setEditedBound] = useState<keyof DateRange | null>(null);

  const handleDateSelect = (bound: keyof DateRange, date: string): void => {
    setEditedBound(null);
    onChange(setRangeBound(range, bound, date));
  };

  return (
    <View style={styles.field}>
      <OptionTiles
        label={t('dates.title')}
        options={DATE_PRESETS.map((preset) => ({ value: preset, label: t(`dates.presets.${preset}`) }))}
        value={findDatePreset(range)}
        onChange={(preset) => {
          setEditedBound(null);
          onChange(resolveDatePreset(preset));
        }}
      />
      <View style={styles.bounds}>
        {BOUNDS.map((bound) => (
          <DateButton
            key={bound}
            label={t(`dates.${bound}`)}
            date={range[bound]}
            isPickerOpen={bound === editedBound}
            onPress={() => setEditedBound(bound)}
          />
        ))}
      </View>
      {editedBound && (
        <DatePicker
          key={editedBound}
          date={range[editedBound] ?? formatLocalDate(new Date())}
          onSelect={(date) => handleDateSelect(editedBound, date)}
          onCancel={() => setEditedBound(null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  bounds: { flexDirection: 'row', gap: spacing.sm },
});
