import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { SettingTiles } from './SettingTiles';

export const DisplaySettings: FC = () => {
  const { t } = useTranslation();
  return (
    <>
      <SettingTiles
        settingKey="language"
        title={t('settings.language')}
        options={[
          { value: 'system', label: t('settings.systemLanguage') },
          { value: 'fr', label: 'Français' },
          { value: 'en', label: 'English' },
        ]}
      />
      <SettingTiles
        settingKey="coordFormat"
        title={t('settings.coordFormat')}
        options={[
          { value: 'dd', label: '45.777222', accessibilityLabel: t('settings.decimalDegrees') },
          { value: 'dms', label: '45°46′38.0″N', accessibilityLabel: t('settings.dms') },
        ]}
      />
      <SettingTiles
        settingKey="units"
        title={t('settings.units')}
        options={[
          { value: 'm', label: t('settings.metres') },
          { value: 'ft', label: t('settings.feet') },
        ]}
      />
      <SettingTiles
        settingKey="stampPosition"
        title={t('settings.stampPosition')}
        options={[
          { value: 'bottom', label: t('settings.bottom') },
          { value: 'top', label: t('settings.top') },
        ]}
      />
      <AppText variant="caption" color="caption">
        {t('settings.stampHint')}
      </AppText>
    </>
  );
};
