import type { ReactElement } from 'react';

import {
  CAMERA_PROFILE_FIELDS,
  cameraProfileSchema,
  DEFAULT_CAMERA_PROFILE,
} from '@/domain/cameraProfile';
import { useAppDispatch, useInitialSelection } from '@/store/hooks';
import { settingsChanged } from '@/store/settingsSlice';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';

import { StackScreen } from '../common/StackScreen';
import { FormFields } from '../form/FormFields';
import { useFieldsForm } from '../form/useFieldsForm';
import { useOnValidValues } from '../form/useOnValidValues';

export function CameraProfileScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const profile = useInitialSelection((state) => state.settings.cameraProfile);
  const form = useFieldsForm(CAMERA_PROFILE_FIELDS, cameraProfileSchema, profile);
  useOnValidValues(form.values, (cameraProfile) => dispatch(settingsChanged({ cameraProfile })));
  return (
    <StackScreen title="Camera profile" helpPage="cameraProfile">
      <Text variant="caption" color="textMuted">
        Before you start, each plan is checked against what your camera can do.
      </Text>
      <FormFields form={form} />
      <Button
        variant="secondary"
        label="Restore defaults"
        onPress={() => form.loadValues(DEFAULT_CAMERA_PROFILE)}
      />
    </StackScreen>
  );
}
