// Bundled into a bare page, where the browser's store, locks and engine host are tested without the app.
import { encodeCommands } from '@/src/audio/protocol';
import { createDeviceHost } from '@/src/audio/hosts/deviceHost.web';
import { lockForThisTab } from '@/src/platform/tabLock';
import { createBrowserFileStore } from '@/src/storage/browserFileStore';
import * as wholeFiles from '@/src/storage/wholeFiles';
import { FILE_STORE_RULES } from '@/testing/fileStoreRules';

Object.assign(window, {
  ...wholeFiles,
  FILE_STORE_RULES,
  encodeCommands,
  lockForThisTab,
  files: createBrowserFileStore(lockForThisTab),
  host: createDeviceHost(),
});
