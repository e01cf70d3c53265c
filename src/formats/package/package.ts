import { strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';

import { Refusal } from '@/src/music/refusal';
import { NewerVersion } from '@/src/project/validate';
import type { ByteSource } from '@/src/storage/fileStore';
import { sourceOfBytes } from '@/src/storage/wholeFiles';

import { damagedPackage, listZip, unpack, unpackWhole, type Sink } from './zipReader';
import type { ZipItem } from './zipWriter';

export const PACKAGE_EXTENSION = '.groovebox';

const FORMAT = 'groovebox-package';
const VERSION = 1;
const MANIFEST = 'manifest.json';
const LARGEST_JSON = 64 * 1024 * 1024;

const headSchema = z.object({ format: z.literal(FORMAT), version: z.int() });

const manifestSchema = z.object({
  /** The files that hold a library record each. */
  records: z.array(z.string()),
  /** The file that holds a project. */
  project: z.string().optional(),
  /** By record id: what its preview was rendered from. */
  previews: z.record(z.string(), z.unknown()),
});
export type Manifest = z.infer<typeof manifestSchema>;

export function jsonItem(name: string, content: unknown): ZipItem {
  const bytes = strToU8(JSON.stringify(content));
  return { name, size: bytes.length, compress: true, open: async () => sourceOfBytes(bytes) };
}

export function manifestItem(manifest: Manifest): ZipItem {
  return jsonItem(MANIFEST, { format: FORMAT, version: VERSION, ...manifest });
}

/** A package whose paths, sizes and version have been checked. Asking for a file that it lacks is refused. */
export interface OpenPackage {
  manifest: Manifest;
  has(name: string): boolean;
  sizeOf(name: string): number;
  readJson(name: string): Promise<unknown>;
  stream(name: string, sink: Sink): Promise<void>;
}

export async function openPackage(source: ByteSource): Promise<OpenPackage> {
  const listed = await listZip(source);
  const foreign = () => new Refusal('This is not a Groovebox package', 'Unzip it, and import the files inside.');

  // A package that was unpacked and zipped again often sits in a folder, or has Windows separators.
  const entries = new Map(listed.map((entry) => [entry.name.replaceAll('\\', '/'), entry]));
  const manifestName = [...entries.keys()].find((name) => /^([^/]+\/)?manifest\.json$/.test(name));
  if (!manifestName) throw foreign();
  const folder = manifestName.slice(0, -MANIFEST.length);

  const entryOf = (name: string) => {
    const entry = entries.get(folder + name);
    if (!entry) throw damagedPackage(`“${name}” is missing.`);
    return entry;
  };

  async function readJson(name: string): Promise<unknown> {
    const entry = entryOf(name);
    if (entry.size > LARGEST_JSON) throw damagedPackage(`“${name}” is too large.`);
    const text = strFromU8(await unpackWhole(source, entry));
    try {
      return JSON.parse(text);
    } catch {
      throw damagedPackage(`“${name}” cannot be read.`);
    }
  }

  const stated = await readJson(MANIFEST);
  const head = headSchema.safeParse(stated).data;
  if (!head) throw foreign();
  if (head.version > VERSION) throw new NewerVersion();
  const manifest = manifestSchema.safeParse(stated).data;
  if (!manifest) throw damagedPackage('Its manifest cannot be read.');

  return {
    manifest,
    readJson,
    has: (name) => entries.has(folder + name),
    sizeOf: (name) => entryOf(name).size,
    stream: async (name, sink) => unpack(source, entryOf(name), sink),
  };
}
