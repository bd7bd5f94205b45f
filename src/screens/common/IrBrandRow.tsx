import type { ReactElement } from 'react';

import { IR_BRAND_OPTIONS } from '@/domain/device';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { settingsChanged } from '@/store/settingsSlice';
import { ChoiceRow } from '@/ui/ChoiceRow';

export function IrBrandRow(): ReactElement {
  const dispatch = useAppDispatch();
  const selection = useAppSelector((state) => state.settings.irBrand);
  return (
    <ChoiceRow
      label="Camera brand for infrared"
      options={IR_BRAND_OPTIONS}
      selection={selection}
      onSelect={(irBrand) => dispatch(settingsChanged({ irBrand }))}
    />
  );
}
