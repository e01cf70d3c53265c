import AsyncStorage from '@react-native-async-storage/async-storage';
import { getDocumentAsync } from 'expo-document-picker';

import type { Platform } from '@/src/actions/platform';
import { createDeviceHost } from '@/src/audio/hosts/deviceHost.web';
import { createSystemMidiPort } from '@/src/midi/systemMidiPort';
import { Refusal } from '@/src/music/refusal';
import { createBrowserFileStore, sourceOfBlob, storedFile } from '@/src/storage/browserFileStore';
import type { IncomingFile } from '@/src/storage/fileStore';

import { lockForThisTab } from './tabLock';

/** Chromium drops downloads beyond ten a second. */
const DOWNLOAD_GAP_MS = 120;
const DOWNLOAD_URL_LIFE_MS = 60_000;

const incoming = (file: File): IncomingFile => ({ name: file.name, open: async () => sourceOfBlob(file) });

async function download(paths: string[]): Promise<void> {
  for (const path of paths) {
    const file = await storedFile(path);
    if (!file) throw new Refusal('The file is no longer there', path);
    const href = URL.createObjectURL(file);
    Object.assign(document.createElement('a'), { href, download: file.name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_URL_LIFE_MS);
    await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_GAP_MS));
  }
}

function onLeave(listener: () => void): () => void {
  const subscription = new AbortController();
  document.addEventListener('visibilitychange', () => document.hidden && listener(), { signal: subscription.signal });
  window.addEventListener('pagehide', () => listener(), { signal: subscription.signal });
  return () => subscription.abort();
}

/** Dropping files on the window is the browser's way of opening them with the app. */
function onIncomingFiles(listener: (files: IncomingFile[]) => void): () => void {
  const subscription = new AbortController();
  const accept = (event: DragEvent) => {
    if (!event.dataTransfer?.types.includes('Files')) return;
    event.preventDefault();
    if (event.type === 'drop') listener([...event.dataTransfer.files].map(incoming));
  };
  window.addEventListener('dragover', accept, { signal: subscription.signal });
  window.addEventListener('drop', accept, { signal: subscription.signal });
  return () => subscription.abort();
}

export function createPlatform(): Platform {
  if (!window.isSecureContext) {
    throw new Refusal('Groovebox cannot run at this address', 'Browsers allow its audio only on https or localhost.');
  }
  return {
    files: createBrowserFileStore(lockForThisTab),
    engineHost: createDeviceHost(),
    settingsStorage: AsyncStorage,
    createMidiPort: createSystemMidiPort,
    async openBundled(name) {
      const response = await fetch(`/sounds/${encodeURIComponent(name)}`);
      return response.ok ? sourceOfBlob(await response.blob()) : null;
    },
    async pickFiles({ multiple }) {
      const { assets } = await getDocumentAsync({ multiple, base64: false });
      return (assets ?? []).map((asset) => incoming(asset.file!));
    },
    share: download,
    onLeave,
    onIncomingFiles,
    lock: lockForThisTab,
  };
}
