import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionTiles } from '@/components/shared/OptionTiles';
import { QueryView } from '@/components/shared/QueryView';
import { Section } from '@/components/shared/Section';
import { formatGroupLabel } from '@/services/library/libraryLabels';
import { useListNamedGroupsQuery } from '@/store/libraryEndpoints';
import type { NamedGrouping } from '@/types/library.types';

const ANY_GROUP_OPTION = 'any';

interface NamedGroupFilterProps {
  grouping: NamedGrouping;
  /** Null matches every group. */
  selectedKey: string | null;
  onChange: (groupKey: string | null) => void;
}

/** Offers the missions or templates that have photos, including deleted ones. */
export const NamedGroupFilter: FC<NamedGroupFilterProps> = ({ grouping, selectedKey, onChange }) => {
  const { t } = useTranslation();
  const query = useListNamedGroupsQuery(grouping);
  const title = t(`library.grouping.${grouping}`);
  return (
    <Section title={title}>
      <QueryView query={query}>
        {(groups) => (
          <OptionTiles
            label={title}
            options={[
              { value: ANY_GROUP_OPTION, label: t(`library.anyGroup.${grouping}`) },
              ...groups.map(({ groupKey }) => ({
                value: groupKey,
                label: formatGroupLabel(grouping, groupKey, groups),
              })),
            ]}
            value={selectedKey ?? ANY_GROUP_OPTION}
            onChange={(option) => onChange(option === ANY_GROUP_OPTION ? null : option)}
          />
        )}
      </QueryView>
    </Section>
  );
};
