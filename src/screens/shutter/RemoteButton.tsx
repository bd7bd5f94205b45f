import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@/ui/Button';
import { ErrorText } from '@/ui/ErrorText';
import { ShutterButton } from '@/ui/ShutterButton';
import { Text } from '@/ui/Text';

const BUTTON_SHARE_OF_HEIGHT = 0.22;

interface RemoteButtonProps extends Omit<ComponentProps<typeof ShutterButton>, 'size'> {
  /** What the running session has done, if there is one. */
  status?: string;
  error?: string;
}

/** The remote's button under its status. It shrinks while the keyboard needs the room. */
export function RemoteButton({ status, error, ...props }: RemoteButtonProps): ReactElement {
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <>
      <ErrorText message={error} />
      <Text variant="title" isCentered>
        {status ?? (props.disabled ? 'Not ready' : 'Ready')}
      </Text>
      {isKeyboardVisible ? (
        <Button {...props} />
      ) : (
        <ShutterButton {...props} size={height * BUTTON_SHARE_OF_HEIGHT} />
      )}
    </>
  );
}
