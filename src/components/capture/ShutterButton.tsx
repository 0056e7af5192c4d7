import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/shared/Touchable';
import { palette } from '@/theme/palette';

const DIAMETER = 80;

interface ShutterButtonProps {
  disabled: boolean;
  onPress: () => void;
}

export const ShutterButton: FC<ShutterButtonProps> = ({ disabled, onPress }) => {
  const { t } = useTranslation();
  return (
    <Touchable label={t('capture.takePhoto')} disabled={disabled} style={styles.ring} onPress={onPress}>
      <View style={styles.disc} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  ring: {
    width: DIAMETER,
    height: DIAMETER,
    padding: 4,
    borderWidth: 4,
    borderRadius: DIAMETER / 2,
    borderColor: palette.navy,
  },
  disc: { flex: 1, borderRadius: DIAMETER / 2, backgroundColor: palette.orange },
});
