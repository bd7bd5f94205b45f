import type { ReactElement } from 'react';

import { ChipGroup, type ChipGroupProps } from './ChipGroup';
import { Row } from './Row';

interface ChoiceRowProps<Value extends string> extends ChipGroupProps<Value> {
  error?: string;
}

export function ChoiceRow<Value extends string>({
  error,
  ...props
}: ChoiceRowProps<Value>): ReactElement {
  return (
    <Row label={props.label} error={error}>
      <ChipGroup {...props} />
    </Row>
  );
}
