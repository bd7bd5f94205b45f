import { type ReactElement, useState } from 'react';

import { Dialog, type DialogProps } from './Dialog';

type ConfirmationRequest = Pick<DialogProps, 'title' | 'message' | 'confirmLabel' | 'onConfirm'>;

interface Confirmation {
  askConfirmation: (request: ConfirmationRequest) => void;
  /** The caller renders this. */
  confirmationDialog: ReactElement | null;
}

/** Asks before an action that cannot be undone. */
export function useConfirmation(): Confirmation {
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);
  const confirmationDialog = request && (
    <Dialog
      {...request}
      isDestructive
      onCancel={() => setRequest(null)}
      onConfirm={() => {
        setRequest(null);
        request.onConfirm();
      }}
    />
  );
  return { askConfirmation: setRequest, confirmationDialog };
}
