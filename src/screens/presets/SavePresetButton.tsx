import { type ReactElement, useState } from 'react';

import type { ModeConfig } from '@/domain/modes/modes';
import { useAppDispatch } from '@/store/hooks';
import { savePreset } from '@/store/savePreset';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { TextField } from '@/ui/TextField';

function SavePresetDialog({
  config,
  onClose,
}: {
  config: ModeConfig;
  onClose: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const [name, setName] = useState('');
  const [error, setError] = useState<string>();

  function handleSave(): void {
    const message = dispatch(savePreset(name, config));
    if (message === undefined) onClose();
    setError(message);
  }

  return (
    <Dialog title="New preset" confirmLabel="Save" onConfirm={handleSave} onCancel={onClose}>
      <TextField
        autoFocus
        label="Name"
        value={name}
        error={error}
        onChangeText={setName}
        onSubmitEditing={handleSave}
      />
    </Dialog>
  );
}

export function SavePresetButton({ config }: { config: ModeConfig | null }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        label="Save as preset"
        disabled={config === null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && config && <SavePresetDialog config={config} onClose={() => setIsOpen(false)} />}
    </>
  );
}
