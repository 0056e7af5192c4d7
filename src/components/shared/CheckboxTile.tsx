import type { FC } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from './Button';

interface CheckboxTileProps {
  label: string;
  isChecked: boolean;
  style?: StyleProp<ViewStyle>;
  onChange: (isChecked: boolean) => void;
}

export const CheckboxTile: FC<CheckboxTileProps> = ({ label, isChecked, style, onChange }) => (
  <Button
    role="checkbox"
    aria-checked={isChecked}
    label={label}
    icon={isChecked ? 'check-box' : 'check-box-outline-blank'}
    variant={isChecked ? 'primary' : 'secondary'}
    style={style}
    onPress={() => onChange(!isChecked)}
  />
);
