import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { DateRangeField } from '@/components/dates/DateRangeField';
import { OptionTiles } from '@/components/shared/OptionTiles';
import { Section } from '@/components/shared/Section';
import type { ExportScope } from '@/types/export.types';
import { resolveDatePreset } from '@/utils/dateRange';

const SCOPE_KINDS = ['library', 'notExported', 'dateRange'] as const;

type ScopeKind = (typeof SCOPE_KINDS)[number];

interface LibraryScopeFieldProps {
  scope: ExportScope;
  onChange: (scope: ExportScope) => void;
}

export const LibraryScopeField: FC<LibraryScopeFieldProps> = ({ scope, onChange }) => {
  const { t } = useTranslation();

  const handleKindChange = (kind: ScopeKind): void => {
    if (kind === scope.kind) return;
    onChange(kind === 'dateRange' ? { kind, range: resolveDatePreset('today') } : { kind });
  };

  return (
    <>
      <Section title={t('exporting.scope')}>
        <OptionTiles
          label={t('exporting.scope')}
          options={SCOPE_KINDS.map((kind) => ({ value: kind, label: t(`exporting.scopes.${kind}`) }))}
          value={SCOPE_KINDS.find((kind) => kind === scope.kind) ?? null}
          onChange={handleKindChange}
        />
      </Section>
      {scope.kind === 'dateRange' && (
        <Section title={t('exporting.dates')}>
          <DateRangeField range={scope.range} onChange={(range) => onChange({ kind: 'dateRange', range })} />
        </Section>
      )}
    </>
  );
};
