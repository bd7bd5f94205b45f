import { useLocalSearchParams, usePreventRemove, useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { OUTPUT_TARGET_OPTIONS } from '@/domain/modes/defineMode';
import { areConfigsEqual, MODES } from '@/domain/modes/modes';
import type { Preset } from '@/domain/presets';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { presetDeleted } from '@/store/presetsSlice';
import { savePreset } from '@/store/savePreset';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { Card, RowCard } from '@/ui/Card';
import { ChoiceRow } from '@/ui/ChoiceRow';
import { TextField } from '@/ui/TextField';
import { useConfirmation } from '@/ui/useConfirmation';

import { StackScreen } from '../common/StackScreen';
import { FormFields } from '../form/FormFields';
import { useModeForm } from '../setup/useModeForm';

function PresetEditor({ preset }: { preset: Preset }): ReactElement {
  const dispatch = useAppDispatch();
  const router = useRouter();
  const { askConfirmation, confirmationDialog } = useConfirmation();
  const form = useModeForm(preset.config);
  const [name, setName] = useState(preset.name);
  const [nameError, setNameError] = useState<string>();
  const [isClosing, setIsClosing] = useState(false);

  const hasChanges = name !== preset.name || !areConfigsEqual(preset.config, form.config);
  const allowRemoval = usePreventRemove(hasChanges && !isClosing, () =>
    askConfirmation({
      title: 'Discard your changes?',
      confirmLabel: 'Discard',
      onConfirm: closeScreen,
    }),
  );

  function closeScreen(): void {
    setIsClosing(true);
    allowRemoval();
    router.back();
  }

  function handleSave(): void {
    if (form.config === null) return;
    const message = dispatch(savePreset(name, form.config, preset));
    setNameError(message);
    if (message === undefined) closeScreen();
  }

  function confirmDelete(): void {
    askConfirmation({
      title: `Delete “${preset.name}”?`,
      message: 'Sessions that used it stay in History.',
      confirmLabel: 'Delete preset',
      onConfirm() {
        closeScreen();
        dispatch(presetDeleted(preset.id));
      },
    });
  }

  return (
    <StackScreen
      title={`${MODES[form.mode].title} preset`}
      footer={
        <ButtonRow>
          <Button variant="danger" label="Delete" onPress={confirmDelete} />
          <Button label="Save" disabled={form.config === null} onPress={handleSave} />
        </ButtonRow>
      }
    >
      <Card>
        <TextField label="Name" value={name} error={nameError} onChangeText={setName} />
      </Card>
      <FormFields form={form.paramsForm} />
      {MODES[form.mode].canFireFlash && (
        <RowCard>
          <ChoiceRow
            label="Fires"
            options={OUTPUT_TARGET_OPTIONS}
            selection={form.outputTarget}
            onSelect={form.setOutputTarget}
          />
        </RowCard>
      )}
      {confirmationDialog}
    </StackScreen>
  );
}

export function EditPresetScreen(): ReactElement | null {
  const { id } = useLocalSearchParams<{ id: string }>();
  const preset = useAppSelector((state) =>
    state.presets.presets.find((candidate) => candidate.id === id),
  );
  return preset ? <PresetEditor preset={preset} /> : null;
}
