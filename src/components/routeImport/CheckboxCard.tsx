import type { FC } from 'react';
import { NavigationCard } from '@/components/shared/NavigationCard';

interface CheckboxCardProps {
  label: string;
  caption: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export const CheckboxCard: FC<CheckboxCardProps> = ({ isChecked, onChange, ...cardProps }) => (
  <NavigationCard
    {...cardProps}
    role="checkbox"
    aria-checked={isChecked}
    icon={isChecked ? 'check-box' : 'check-box-outline-blank'}
    trailingIcon={null}
    onPress={() => onChange(!isChecked)}
  />
);
