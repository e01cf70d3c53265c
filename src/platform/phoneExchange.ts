// Files on their way into and out of the phone app. Their copies lie in the cache until the next start.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { clearSharedPayloads, getSharedPayloads, shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import Share from 'react-native-share';

import { Refusal } from '@/src/music/refusal';
import type { IncomingFile } from '@/src/storage/fileStore';
import { reportingFullDisk, sourceOfFile, storedUri } from '@/src/storage/phoneFileStore';

import { isFileUrl, isShareUrl } from './systemUrls';

const EXCHANGE_FOLDER = 'exchange';
const PICKER_FOLDER = 'DocumentPicker';

let copyCount = 0;

export function clearExchangeCopies(): void {
  for (const name of [EXCHANGE_FOLDER, PICKER_FOLDER]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

/** Copying into a folder keeps the file's own name, which a content URI does not show. */
function copyToCache(uri: string): Promise<File> {
  return reportingFullDisk(async () => {
    const folder = new Directory(Paths.cache, EXCHANGE_FOLDER, String(copyCount++));
    folder.create({ intermediates: true });
    await new File(uri).copy(folder);
    return folder.list()[0] as File;
  });
}

const incoming = (name: string, file: File): IncomingFile => ({ name, open: async () => sourceOfFile(file) });

/** Other apps' files may be streams, and are lent only briefly. */
async function receive(uri: string): Promise<IncomingFile> {
  try {
    const copy = await copyToCache(uri);
    // iOS has made a copy of its own, which is ours to remove.
    if (uri.includes('/Documents/Inbox/') && uri.includes('/Containers/')) new File(uri).delete();
    return incoming(copy.name, copy);
  } catch (error) {
    const refusal = new Refusal('The file could not be read', (error as Error).message);
    return { name: Paths.basename(uri), open: () => Promise.reject(refusal) };
  }
}

function fileUrisBehind(url: string): string[] {
  if (!isShareUrl(url)) return [url].filter(isFileUrl);
  const uris = getSharedPayloads().map((payload) => payload.value);
  clearSharedPayloads();
  return uris.filter(isFileUrl);
}

export function onIncomingFiles(listener: (files: IncomingFile[]) => void): () => void {
  async function open(url: string | null) {
    const uris = url ? fileUrisBehind(url) : [];
    if (uris.length > 0) listener(await Promise.all(uris.map(receive)));
  }
  void Linking.getInitialURL().then(open);
  const subscription = Linking.addEventListener('url', ({ url }) => void open(url));
  return () => subscription.remove();
}

/** Any type may be picked, since Android knows none for banks, tunings or packages. Import goes by content. */
export async function pickFiles({ multiple }: { multiple: boolean }): Promise<IncomingFile[]> {
  const { assets } = await reportingFullDisk(() => getDocumentAsync({ multiple, copyToCacheDirectory: true }));
  return (assets ?? []).map(({ name, uri }) => incoming(name, new File(uri)));
}

export async function share(paths: string[]): Promise<void> {
  const uris = paths.map(storedUri);
  if (uris.length === 1) return shareAsync(uris[0]!);
  // expo-sharing takes one file. react-native-share takes several, but on Android only from the cache.
  const copies = await Promise.all(uris.map(copyToCache));
  await Share.open({ urls: copies.map((copy) => copy.uri), failOnCancel: false });
}
