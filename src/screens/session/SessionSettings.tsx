import type { ReactElement } from 'react';

import { describeConfig } from '@/domain/modes/describeConfig';
import type { ModeConfig } from '@/domain/modes/modes';
import { useAppSelector } from '@/store/hooks';
import { RowCard } from '@/ui/Card';
import { Section } from '@/ui/Section';
import { ValueRow } from '@/ui/ValueRow';

export function SessionSettings({ config }: { config: ModeConfig }): ReactElement | null {
  const rows = describeConfig(
    config,
    useAppSelector((state) => state.settings.units),
  );
  if (rows.length === 0) return null;
  return (
    <Section title="Settings used">
      <RowCard>
        {rows.map((row) => (
          <ValueRow key={row.label} {...row} />
        ))}
      </RowCard>
    </Section>
  );
}
