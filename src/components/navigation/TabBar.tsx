import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { radii, spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { IconName } from '@/types/icon.types';
import type { TabParamList } from '@/types/navigation.types';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Capture: 'photo-camera',
  Library: 'photo-library',
  Map: 'map',
  Missions: 'flag',
  Settings: 'settings',
};

export const TabBar: FC<BottomTabBarProps> = ({ state, navigation, insets }) => {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const tabName = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const handlePress = (): void => {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(tabName);
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={t(`tabs.${tabName}`)}
            aria-selected={isSelected}
            style={styles.tab}
            onPress={handlePress}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={TAB_ICONS[tabName]} color={isSelected ? palette.white : palette.caption} />
            </View>
            <AppText
              variant="small"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={isSelected ? styles.selectedLabel : styles.label}
            >
              {t(`tabs.${tabName}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: palette.divider, backgroundColor: palette.offWhite },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  indicator: { paddingHorizontal: spacing.lg, paddingVertical: 3, borderRadius: radii.card, overflow: 'hidden' },
  selectedIndicator: { backgroundColor: palette.navy },
  label: { color: palette.caption },
  selectedLabel: { color: palette.navy },
});
