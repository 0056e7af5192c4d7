import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { NavigationCard } from '@/components/shared/NavigationCard';
import { Section } from '@/components/shared/Section';
import { describeOptionalGroup } from '@/services/restore/restoreMessages';
import type { OptionalGroup } from '@/types/restore.types';

interface OptionalGroupListProps {
  kind: OptionalGroup['kind'];
  groups: OptionalGroup[];
  includedKeys: string[];
  onChange: (groupKey: string, isIncluded: boolean) => void;
}

export const OptionalGroupList: FC<OptionalGroupListProps> = ({ kind, groups, includedKeys, onChange }) => {
  const { t } = useTranslation();
  if (groups.length === 0) return null;
  return (
    <>
      <Section title={t(`restore.groups.${kind}.title`)}>
        <AppText variant="caption" color="caption">
          {t(`restore.groups.${kind}.hint`)}
        </AppText>
      </Section>
      {groups.map((group) => {
        const isIncluded = includedKeys.includes(group.groupKey);
        return (
          <NavigationCard
            key={group.groupKey}
            {...describeOptionalGroup(group)}
            role="checkbox"
            aria-checked={isIncluded}
            icon={isIncluded ? 'check-box' : 'check-box-outline-blank'}
            trailingIcon={null}
            onPress={() => onChange(group.groupKey, !isIncluded)}
          />
        );
      })}
    </>
  );
};
