import type { ReactNode } from 'react';
import { OptionTiles } from '@/components/shared/OptionTiles';
import { Section } from '@/components/shared/Section';
import { useUpdateSetting } from '@/hooks/settings/useUpdateSetting';
import { useAppSettings } from '@/store/storeHooks';
import type { AppSettings } from '@/types/appSettings.types';

type ScalarSettingKey = {
  [Key in keyof AppSettings]: AppSettings[Key] extends string | number ? Key : never;
}[keyof AppSettings];

interface SettingTilesProps<Key extends ScalarSettingKey> {
  settingKey: Key;
  title: string;
  options: { value: AppSettings[Key]; label: string; accessibilityLabel?: string }[];
}

export const SettingTiles = <Key extends ScalarSettingKey>({
  settingKey,
  title,
  options,
}: SettingTilesProps<Key>): ReactNode => {
  const value = useAppSettings()[settingKey];
  const updateSetting = useUpdateSetting();
  return (
    <Section title={title}>
      <OptionTiles
        label={title}
        options={options}
        value={value}
        onChange={(newValue) => updateSetting(settingKey, newValue)}
      />
    </Section>
  );
};
