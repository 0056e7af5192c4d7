import { useEffect, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/shared/AppText';
import { IconButton } from '@/components/shared/IconButton';
import { Touchable } from '@/components/shared/Touchable';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { ToneContext } from '@/contexts/ToneContext';
import { radii, spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { MenuAction, MenuRequest } from '@/types/feedback.types';
import { MenuRow } from './MenuRow';

interface MenuSheetProps {
  menu: MenuRequest;
  onClose: () => void;
}

export const MenuSheet: FC<MenuSheetProps> = ({ menu: { title, actions }, onClose }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { interceptBackButton } = useServices();
  const { runAction } = useFeedback();

  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => interceptBackButton(onClose), [interceptBackButton, onClose]);

  const handleSelect = (action: MenuAction): void => {
    onClose();
    runAction(action.onPress);
  };

  return (
    <View role="dialog" aria-modal aria-label={title} style={[styles.backdrop, { paddingTop: insets.top }]}>
      <Touchable label={t('common.cancel')} style={styles.fill} onPress={onClose} />
      <ToneContext value="light">
        <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.sm }]}>
          <View style={styles.header}>
            <AppText role="heading" variant="heading" numberOfLines={2} style={styles.fill}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView>
            {actions.map((action) => (
              <MenuRow key={action.label} action={action} onSelect={() => handleSelect(action)} />
            ))}
          </ScrollView>
        </View>
      </ToneContext>
    </View>
  );
};

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: palette.backdrop },
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    backgroundColor: palette.offWhite,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg },
});
