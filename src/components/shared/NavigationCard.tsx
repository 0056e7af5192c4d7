import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToneColors } from '@/contexts/ToneContext';
import { spacing } from '@/theme/dimensions';
import type { IconName } from '@/types/icon.types';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface NavigationCardProps extends TouchableProps {
  icon: IconName;
  caption?: string;
  /** Null hides the chevron. */
  trailingIcon?: IconName | null;
}

export const NavigationCard: FC<NavigationCardProps> = ({
  icon,
  caption,
  trailingIcon = 'chevron-right',
  ...touchableProps
}) => {
  const colors = useToneColors();
  return (
    <Touchable accessibilityHint={caption} {...touchableProps}>
      <Card style={styles.card}>
        <Icon name={icon} color={colors.accent} />
        <View style={styles.texts}>
          <AppText variant="label">{touchableProps.label}</AppText>
          {caption !== undefined && (
            <AppText variant="caption" color="caption">
              {caption}
            </AppText>
          )}
        </View>
        {trailingIcon && <Icon name={trailingIcon} />}
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', minHeight: 66, paddingVertical: spacing.md },
  texts: { flex: 1 },
});
