import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { NavigationCard } from '@/components/shared/NavigationCard';
import { radii } from '@/theme/dimensions';
import { palette } from '@/theme/palette';

interface TemplateOptionProps {
  label: string;
  caption: string;
  isSelected: boolean;
  onPress: () => void;
}

export const TemplateOption: FC<TemplateOptionProps> = ({ isSelected, ...cardProps }) => (
  <NavigationCard
    {...cardProps}
    role="radio"
    aria-checked={isSelected}
    icon={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
    trailingIcon={null}
    style={[styles.option, isSelected && styles.selected]}
  />
);

const styles = StyleSheet.create({
  option: { borderWidth: 1, borderRadius: radii.card, borderColor: 'transparent' },
  selected: { borderColor: palette.accent },
});
