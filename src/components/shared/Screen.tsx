import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { useContext, type FC, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToneContext } from '@/contexts/ToneContext';
import { palette, toneColors, type Tone } from '@/theme/palette';
import { FocusTapGuard } from './FocusTapGuard';

interface ScreenProps extends PropsWithChildren {
  /** Drawn on navy, below the status bar. */
  header?: ReactNode;
  tone?: Tone;
}

/** Applies the background and the safe areas. Inside a tab, the tab bar covers the bottom inset. */
export const Screen: FC<ScreenProps> = ({ header, tone = 'dark', children }) => {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const isInNavigator = useContext(NavigationContext) !== undefined;
  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: toneColors[tone].background, paddingBottom: hasTabBar ? 0 : insets.bottom },
      ]}
    >
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <ToneContext value="dark">{header}</ToneContext>
      </View>
      <ToneContext value={tone}>{children}</ToneContext>
      {isInNavigator && <FocusTapGuard />}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { backgroundColor: palette.navy },
});
