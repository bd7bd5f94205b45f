import { useMemo, useState } from 'react';

import type { FieldValues } from '@/domain/forms/fields';
import type { OutputTarget } from '@/domain/modes/defineMode';
import { createConfig, type Mode, type ModeConfig, MODES } from '@/domain/modes/modes';
import { useAppDispatch, useInitialSelection } from '@/store/hooks';
import { selectLastConfig } from '@/store/presetSelectors';
import { lastConfigChanged } from '@/store/presetsSlice';

import { type FieldsForm, useFieldsForm } from '../form/useFieldsForm';
import { useOnValidValues } from '../form/useOnValidValues';

export interface ModeForm {
  mode: Mode;
  paramsForm: FieldsForm<FieldValues>;
  outputTarget: OutputTarget;
  setOutputTarget: (outputTarget: OutputTarget) => void;
  /** Null while the form is invalid. */
  config: ModeConfig | null;
  loadConfig: (config: ModeConfig) => void;
}

/** The mode is fixed for the life of the component. */
export function useModeForm(initialConfig: ModeConfig): ModeForm {
  const { mode } = initialConfig;
  const paramsForm = useFieldsForm<FieldValues>(
    MODES[mode].fields,
    MODES[mode].paramsSchema,
    initialConfig.params,
  );
  const [outputTarget, setOutputTarget] = useState(initialConfig.outputTarget);
  const params = paramsForm.values;
  const config = useMemo(
    () => params && createConfig(mode, params, outputTarget),
    [mode, params, outputTarget],
  );

  function loadConfig(newConfig: ModeConfig): void {
    paramsForm.loadValues(newConfig.params);
    setOutputTarget(newConfig.outputTarget);
  }

  return { mode, paramsForm, outputTarget, setOutputTarget, config, loadConfig };
}

/** A form that opens with the mode's last valid values, and remembers each valid change. */
export function useRememberedModeForm(mode: Mode): ModeForm {
  const dispatch = useAppDispatch();
  const form = useModeForm(useInitialSelection((state) => selectLastConfig(state, mode)));
  useOnValidValues(form.config, (config) => dispatch(lastConfigChanged(config)));
  return form;
}
