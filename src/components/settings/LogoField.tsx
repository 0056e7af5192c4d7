import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { Card } from '@/components/shared/Card';
import { Section } from '@/components/shared/Section';

interface LogoFieldProps {
  /** Empty if there is no logo. */
  logoUri: string;
  onChoose: () => void;
  onRemove: () => void;
}

export const LogoField: FC<LogoFieldProps> = ({ logoUri, onChoose, onRemove }) => {
  const { t } = useTranslation();
  const label = t('settings.surveyor.logo');

  return (
    <Section title={label}>
      {logoUri === '' ? (
        <>
          <Button label={t('settings.surveyor.chooseLogo')} icon="image" variant="secondary" onPress={onChoose} />
          <AppText variant="caption" color="caption">
            {t('settings.surveyor.logoHint')}
          </AppText>
        </>
      ) : (
        <>
          <Card>
            <Image accessible aria-label={label} source={{ uri: logoUri }} resizeMode="contain" style={styles.logo} />
          </Card>
          <ButtonRow
            buttons={[
              { variant: 'secondary', label: t('settings.surveyor.replaceLogo'), onPress: onChoose },
              { variant: 'danger', label: t('settings.surveyor.removeLogo'), onPress: onRemove },
            ]}
          />
        </>
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  logo: { width: '100%', height: 72 },
});
