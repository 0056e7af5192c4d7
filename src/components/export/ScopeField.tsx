import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { DateRangeField } from '@/components/dates/DateRangeField';
import { OptionTiles } from '@/components/shared/OptionTiles';
import { Section } from '@/components/shared/Section';
import type { ExportScope, ExportSource } from '@/types/export.types';
import { resolveDatePreset } from '@/utils/dateRange';

interface ScopeFieldProps {
  source: Exclude<ExportSource, { kind: 'selection' }>;
  scope: ExportScope;
  onChange: (scope: ExportScope) => void;
}

/** Narrows `source` to what is new, or to dates. A mission's date range is always today. */
export const ScopeField: FC<ScopeFieldProps> = ({ source, scope, onChange }) => {
  const { t } = useTranslation();
  const missionId = source.kind === 'mission' ? source.missionId : undefined;

  const handleKindChange = (kind: ExportScope['kind']): void => {
    if (kind === scope.kind) return;
    if (kind === 'dateRange') onChange({ kind, missionId, range: resolveDatePreset('today') });
    else onChange(kind === 'notExported' ? { kind, missionId } : source);
  };

  return (
    <>
      <Section title={t('exporting.scope')}>
        <OptionTiles<ExportScope['kind']>
          label={t('exporting.scope')}
          options={[
            { value: source.kind, label: t('exporting.scopes.everything') },
            { value: 'notExported', label: t('exporting.scopes.notExported') },
            { value: 'dateRange', label: t(missionId ? 'common.today' : 'exporting.scopes.dateRange') },
          ]}
          value={scope.kind}
          onChange={handleKindChange}
        />
      </Section>
      {scope.kind === 'dateRange' && !missionId && (
        <Section title={t('exporting.dates')}>
          <DateRangeField range={scope.range} onChange={(range) => onChange({ kind: 'dateRange', range })} />
        </Section>
      )}
    </>
  );
};
