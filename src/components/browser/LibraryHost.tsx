import { useEffect } from 'react';

import { startLibrary } from '@/src/actions/library/start';
import { SaveDialogHost } from '@/src/components/presets/SaveDialog';
import { useApp } from '@/src/hooks/useApp';

import { TransferHost } from './TransferHost';

/** What the library shows above every screen. Files from the system are taken only once their progress can be shown. */
export function LibraryHost() {
  const app = useApp();
  useEffect(() => startLibrary(app), [app]);
  return (
    <>
      <SaveDialogHost />
      <TransferHost />
    </>
  );
}
