import type { ReactElement } from 'react';

import { RowCard } from '@/ui/Card';
import { Section } from '@/ui/Section';
import { ValueRow } from '@/ui/ValueRow';

interface SessionSettingsProps {
  rows: { label: string; value: string }[];
}

export function SessionSettings({ rows }: SessionSettingsProps): ReactElement | null {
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
