import { useState, type FC } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { CardList } from '@/components/shared/CardList';
import { ModalView } from '@/components/shared/ModalView';
import { NavigationCard } from '@/components/shared/NavigationCard';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { spacing } from '@/theme/dimensions';
import type { IconName } from '@/types/icon.types';
import { truncateText } from '@/utils/text';

const MAX_CAPTION_LENGTH = 56;

interface ChangeItem {
  name: string;
  /** Also shown beside the name on the card. */
  summary?: string;
  details?: string[];
}

interface ChangeGroupCardProps {
  icon: IconName;
  title: string;
  explanation?: string;
  items: ChangeItem[];
}

/** Counts one kind of change, and opens the list of its points. */
export const ChangeGroupCard: FC<ChangeGroupCardProps> = ({ icon, title, explanation, items }) => {
  const [isOpen, setIsOpen] = useState(false);
  if (items.length === 0) return null;
  const closeList = (): void => setIsOpen(false);
  const formatName = ({ name, summary }: ChangeItem): string => (summary ? `${name} (${summary})` : name);
  const caption = truncateText(items.slice(0, MAX_CAPTION_LENGTH).map(formatName).join(', '), MAX_CAPTION_LENGTH);

  return (
    <>
      <NavigationCard icon={icon} label={title} caption={caption} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ModalView onClose={closeList}>
          <Screen header={<ScreenHeader title={title} onBack={closeList} />}>
            <CardList
              items={[...items.entries()]}
              getKey={([index]) => String(index)}
              header={explanation && <AppText color="caption">{explanation}</AppText>}
              renderCard={([, item]) => (
                <Card accessible style={styles.item}>
                  <AppText variant="label">{formatName(item)}</AppText>
                  {item.details && (
                    <AppText variant="caption" color="accent">
                      {item.details.join('\n')}
                    </AppText>
                  )}
                </Card>
              )}
            />
          </Screen>
        </ModalView>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  item: { gap: spacing.xs, paddingVertical: spacing.md },
});
