import { ContentHash } from '@/src/audio/files/contentHash';
import { openPackage, type OpenPackage } from '@/src/formats/package/package';
import { damagedPackage } from '@/src/formats/package/zipReader';
import { readWavInfo } from '@/src/formats/wav';
import { previewNoteSchema, type PreviewNote } from '@/src/library/previews/previewFiles';
import { previewPathOf } from '@/src/library/recordFiles';
import { audioOfRecord, parseRecord, type LibraryRecord } from '@/src/library/records';
import { CHUNK_BYTES } from '@/src/audio/protocol';
import { LIMITS } from '@/src/music/limits';
import { Refusal } from '@/src/music/refusal';
import type { Project } from '@/src/project/schema';
import { validateProject } from '@/src/project/validate';
import type { ByteSource } from '@/src/storage/fileStore';
import { sourceOfBytes } from '@/src/storage/wholeFiles';

import type { App } from '../app';
import { advance, type Progress } from './transfers';
import { audioOfProject } from './usage';

export interface PackageContents {
  archive: OpenPackage;
  records: LibraryRecord[];
  project?: Project;
  audio: string[];
  /** By record id. Only those that arrived whole. */
  previews: Map<string, PreviewNote>;
}

/** Gives an entry's hash, and its first piece. */
function inspect(app: App, archive: OpenPackage, name: string, onPiece: (bytes: number) => void) {
  return app.engine.withTools(async (tools) => {
    const hash = new ContentHash(tools);
    let head: Uint8Array | undefined;
    await archive.stream(name, async (piece) => {
      if (!head?.length) head = piece.slice();
      for (let at = 0; at < piece.length; at += CHUNK_BYTES) await hash.add(piece.subarray(at, at + CHUNK_BYTES));
      onPiece(piece.length);
    });
    return { hash: await hash.hex(), head: head ?? new Uint8Array() };
  });
}

/** Reads all of a package and checks it, storing nothing. Both importing and sharing rely on it. */
export async function verifyPackage(app: App, source: ByteSource, progress: Progress): Promise<PackageContents> {
  const archive = await openPackage(source);
  const { manifest } = archive;
  const records: LibraryRecord[] = [];
  for (const name of new Set(manifest.records)) records.push(parseRecord(await archive.readJson(name)));
  const project =
    manifest.project === undefined ? undefined : validateProject(await archive.readJson(manifest.project));
  if (records.length === 0 && !project) throw damagedPackage('It is empty.');

  const audio = [...new Set([...records.flatMap(audioOfRecord), ...(project ? audioOfProject(project) : [])])];
  const total = audio.reduce((sum, path) => sum + archive.sizeOf(path), 1);
  let done = 0;
  const onPiece = (bytes: number) => advance(progress, Math.min(1, (done += bytes) / total));
  for (const path of audio) {
    const size = archive.sizeOf(path);
    if (size > LIMITS.bankBytes) throw new Refusal('A file in this package is larger than 1 GB');
    const { hash, head } = await inspect(app, archive, path, onPiece);
    if (!path.includes(`/${hash}.`)) throw damagedPackage(`“${path}” has been changed.`);
    if (path.endsWith('.wav')) await readWavInfo({ ...sourceOfBytes(head), size });
  }

  const previews = new Map<string, PreviewNote>();
  for (const record of records) {
    const note = previewNoteSchema.safeParse(manifest.previews[record.id]).data;
    const path = previewPathOf(record);
    if (!note || !archive.has(path)) continue;
    if ((await inspect(app, archive, path, onPiece)).hash === note.hash) previews.set(record.id, note);
  }
  return { archive, records, project, audio, previews };
}
