import type { ComponentProps, FC } from 'react';
import { TextField } from './TextField';

export const SearchField: FC<ComponentProps<typeof TextField>> = (fieldProps) => (
  <TextField
    icon="search"
    placeholder={fieldProps.label}
    autoCapitalize="none"
    autoCorrect={false}
    returnKeyType="search"
    {...fieldProps}
  />
);
