import type { ReactElement } from 'react';

import type { DocumentProblem } from '@/services/storage/parseDocument';
import type { DocumentName } from '@/services/storage/storage';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { retryFailedSaves } from '@/store/launchApp';
import { loadProblemDismissed } from '@/store/storage/storageSlice';
import { Banner } from '@/ui/Banner';

const DOCUMENT_LABELS: Record<DocumentName, string> = {
  settings: 'settings',
  presets: 'presets',
  calculators: 'calculator values',
  devices: 'triggers and sessions',
  history: 'history',
};

const PROBLEM_MESSAGES: Record<DocumentProblem, string> = {
  unreadable: 'The file was damaged, so recent changes may be missing.',
  partlyInvalid: 'Damaged entries were left out, and the rest is here.',
  newerVersion: 'The file comes from a newer version of this app.',
};

export function StorageBanners(): ReactElement {
  const dispatch = useAppDispatch();
  const { unsavedNames, loadProblems } = useAppSelector((state) => state.storage);
  return (
    <>
      {unsavedNames.length > 0 && (
        <Banner
          tone="danger"
          title={`Couldn’t save your ${unsavedNames.map((name) => DOCUMENT_LABELS[name]).join(', ')}`}
          message="The phone may be full. Free some space before you close the app."
          action={{ label: 'Try again', onPress: () => void dispatch(retryFailedSaves()) }}
        />
      )}
      {loadProblems.map(({ name, problem }) => (
        <Banner
          key={name}
          title={`Couldn’t read all of your ${DOCUMENT_LABELS[name]}`}
          message={`${PROBLEM_MESSAGES[problem]} The original is kept on this phone.`}
          action={{ label: 'Dismiss', onPress: () => dispatch(loadProblemDismissed(name)) }}
        />
      ))}
    </>
  );
}
