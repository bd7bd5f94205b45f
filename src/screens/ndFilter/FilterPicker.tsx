import Delete from 'lucide-react-native/icons/delete';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ND_FILTERS, type NdFilter } from '@/domain/calculators/ndFilter';
import { RowCard } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { SwitchRow } from '@/ui/SwitchRow';
import { SPACING } from '@/ui/theme';

import { FilterTile } from './FilterTile';

interface FilterPickerProps {
  stack: NdFilter[];
  onChange: (stack: NdFilter[]) => void;
}

/** A tap on a filter replaces the stack, or adds to it while "Stack filters" is on. */
export const FilterPicker = memo(function FilterPicker({
  stack,
  onChange,
}: FilterPickerProps): ReactElement {
  const [isStacking, setIsStacking] = useState(stack.length > 1);

  function handleStackingChange(isOn: boolean): void {
    setIsStacking(isOn);
    if (!isOn && stack.length > 1) onChange(stack.slice(0, 1));
  }

  return (
    <Section title="Filters">
      <RowCard>
        <SwitchRow label="Stack filters" isOn={isStacking} onChange={handleStackingChange} />
        {isStacking && (
          <Row label={stack.map(({ marking }) => marking).join(' + ') || 'Tap each filter below'}>
            <IconButton
              isFilled
              icon={Delete}
              label="Remove the last filter"
              disabled={stack.length === 0}
              onPress={() => onChange(stack.slice(0, -1))}
            />
          </Row>
        )}
      </RowCard>
      <View style={styles.grid}>
        {ND_FILTERS.map((filter) => (
          <FilterTile
            key={filter.marking}
            filter={filter}
            stackedCount={stack.filter((other) => other === filter).length}
            onPress={() => onChange(isStacking ? [...stack, filter] : [filter])}
          />
        ))}
      </View>
    </Section>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
