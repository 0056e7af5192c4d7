import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { useContext, type FC, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastOutlet } from '@/components/feedback/ToastOutlet';
import { ToneContext } from '@/contexts/ToneContext';
import { palette, toneColors, type Tone } from '@/theme/palette';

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
        styles.fill,
        { backgroundColor: toneColors[tone].background, paddingBottom: hasTabBar ? 0 : insets.bottom },
      ]}
    >
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <ToneContext value="dark">{header}</ToneContext>
      </View>
      <View style={styles.body}>
        {isInNavigator && <ToastOutlet />}
        <View style={styles.fill}>
          <ToneContext value={tone}>{children}</ToneContext>
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Reversed, so that the outlet at the bottom mounts first and a footer's outlet takes precedence.
  body: { flex: 1, flexDirection: 'column-reverse' },
  header: { backgroundColor: palette.navy },
});
