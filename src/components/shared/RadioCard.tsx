import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { radii } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import { NavigationCard } from './NavigationCard';

interface RadioCardProps {
  label: string;
  caption?: string;
  isSelected: boolean;
  onPress: () => void;
}

export const RadioCard: FC<RadioCardProps> = ({ isSelected, ...cardProps }) => (
  <NavigationCard
    {...cardProps}
    role="radio"
    aria-checked={isSelected}
    icon={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
    trailingIcon={null}
    style={[styles.card, isSelected && styles.selected]}
  />
);

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.card, borderColor: 'transparent' },
  selected: { borderColor: palette.accent },
});
