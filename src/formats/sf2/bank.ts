import { strFromU8 } from 'fflate';

import { LIMITS } from '@/src/music/limits';
import { Refusal } from '@/src/music/refusal';
import type { ByteSource } from '@/src/storage/fileStore';

import { chunkAfter, chunkAt, fitsIn, FORM_HEADER_BYTES, idAt, riffFormOf, viewOf, type Chunk } from '../riff';

/** The tables of a bank, with the size of a row. Each ends with a row that only marks the end. */
const ROW_BYTES = { phdr: 38, pbag: 4, pmod: 10, pgen: 4, inst: 22, ibag: 4, imod: 10, igen: 4, shdr: 46 };
export type TableId = keyof typeof ROW_BYTES;

const NAME_BYTES = 20;
/** Rows are numbered with 16 bits, so no more can be reached. */
const MAX_ROWS = 2 ** 16 + 1;
const MAX_CHUNKS = 64;
const COMPRESSED_SAMPLE = 0x10;
const ROM_SAMPLE = 0x8000;

export const PERCUSSION_BANK = 128;

export interface BankPreset {
  bank: number;
  program: number;
  name: string;
}

/** Frames count from the start of the bank's audio, and ends are exclusive. */
export interface BankSample {
  start: number;
  end: number;
  loopStart: number;
  loopEnd: number;
  sampleRate: number;
  rootKey: number;
  correctionCents: number;
}

export function unreadableBank(cause: string): Refusal {
  return new Refusal('This bank cannot be used', cause);
}

export class Table {
  /** Without the row that marks the end. */
  readonly length: number;

  constructor(
    private readonly bytes: Uint8Array,
    private readonly rowBytes: number,
  ) {
    this.length = Math.max(0, Math.floor(bytes.length / rowBytes) - 1);
  }

  row(index: number): DataView {
    const bytes = this.bytes.subarray(index * this.rowBytes, (index + 1) * this.rowBytes);
    if (bytes.length < this.rowBytes) throw unreadableBank('Its preset tables are damaged.');
    return viewOf(bytes);
  }

  name(index: number): string {
    const bytes = this.bytes.subarray(index * this.rowBytes, index * this.rowBytes + NAME_BYTES);
    return strFromU8(bytes, true).split('\0')[0]!.trim();
  }
}

export interface Bank {
  tables: Record<TableId, Table>;
  /** Where the 16-bit audio is, and the extra low bytes of a 24-bit bank. */
  audio: { offset: number; frames: number; lowBytesOffset: number | null };
}

async function listChunks(source: ByteSource, from: number, to: number): Promise<Map<string, Chunk>> {
  const chunks = new Map<string, Chunk>();
  let chunk = await chunkAt(source, from);
  for (let count = 0; chunk && chunk.offset <= to && count < MAX_CHUNKS; count++) {
    if (!fitsIn(source, chunk)) throw unreadableBank('The file is cut short.');
    chunks.set(chunk.id === 'LIST' ? idAt(await source.read(chunk.offset, 4), 0) : chunk.id, chunk);
    chunk = await chunkAfter(source, chunk);
    // Whatever follows the tables is not part of the bank.
    if (chunks.has('pdta') && chunks.has('sdta')) break;
  }
  return chunks;
}

/** Reads the tables and none of the audio. Throws a `Refusal` whose detail names the cause. */
export async function readBank(source: ByteSource): Promise<Bank> {
  if ((await riffFormOf(source)) !== 'sfbk') throw unreadableBank('It is not an SF2 file.');
  if (source.size > LIMITS.bankBytes) throw unreadableBank(`A bank is at most ${LIMITS.bankBytes / 2 ** 30} GB.`);

  const lists = await listChunks(source, FORM_HEADER_BYTES, source.size);
  const chunks = new Map<string, Chunk>();
  for (const id of ['sdta', 'pdta']) {
    const list = lists.get(id);
    if (!list) throw unreadableBank('The file is cut short.');
    const inList = await listChunks(source, list.offset + 4, list.offset + list.size);
    inList.forEach((chunk) => chunks.set(chunk.id, chunk));
  }

  const tables = {} as Bank['tables'];
  for (const [id, rowBytes] of Object.entries(ROW_BYTES)) {
    const chunk = chunks.get(id);
    if (!chunk) throw unreadableBank('Its preset tables are incomplete.');
    tables[id as TableId] = new Table(
      await source.read(chunk.offset, Math.min(chunk.size, MAX_ROWS * rowBytes)),
      rowBytes,
    );
  }
  for (let index = 0; index < tables.shdr.length; index++) {
    if (tables.shdr.row(index).getUint16(44, true) & COMPRESSED_SAMPLE) {
      throw unreadableBank('Its samples are compressed (SF3). Convert it to SF2.');
    }
  }

  const words = chunks.get('smpl');
  if (!words?.size) throw unreadableBank('It holds no audio.');
  const frames = Math.floor(words.size / 2);
  const lowBytes = chunks.get('sm24');
  const lowBytesOffset = lowBytes && lowBytes.size >= frames ? lowBytes.offset : null;
  return { tables, audio: { offset: words.offset, frames, lowBytesOffset } };
}

/** In the order of the table. */
export function presetRows({ tables: { phdr } }: Bank): BankPreset[] {
  return Array.from({ length: phdr.length }, (_, index) => {
    const program = phdr.row(index).getUint16(20, true);
    return { bank: phdr.row(index).getUint16(22, true), program, name: phdr.name(index) || `Preset ${program}` };
  });
}

/** By bank and then program. Of two with the same numbers only the first can be played, so only it is listed. */
export function bankPresets(bank: Bank): BankPreset[] {
  const order = (a: BankPreset, b: BankPreset) => a.bank - b.bank || a.program - b.program;
  return presetRows(bank)
    .sort(order)
    .filter((preset, index, sorted) => index === 0 || order(sorted[index - 1]!, preset) !== 0);
}

/** Null for one that is in a sound card's memory, or that lies outside the audio. */
export function bankSample({ tables: { shdr }, audio }: Bank, index: number): BankSample | null {
  if (index >= shdr.length) return null;
  const row = shdr.row(index);
  const start = row.getUint32(20, true);
  const end = Math.min(row.getUint32(24, true), audio.frames);
  const sampleRate = row.getUint32(36, true);
  if (row.getUint16(44, true) & ROM_SAMPLE || start >= end || sampleRate === 0) return null;
  const rootKey = row.getUint8(40);
  return {
    start,
    end,
    loopStart: row.getUint32(28, true),
    loopEnd: row.getUint32(32, true),
    sampleRate,
    rootKey: rootKey > 127 ? 60 : rootKey,
    correctionCents: row.getInt8(41),
  };
}

/** Mono audio as a WAV file would hold it: 24-bit if the bank is, and otherwise 16-bit. */
export async function readBankAudio(source: ByteSource, audio: Bank['audio'], start: number, frames: number) {
  const words = await source.read(audio.offset + 2 * start, 2 * frames);
  if (words.length < 2 * frames) throw unreadableBank('The file is cut short.');
  if (audio.lowBytesOffset === null) return { bitDepth: 16, pcm: words };
  const lowBytes = await source.read(audio.lowBytesOffset + start, frames);
  const pcm = new Uint8Array(3 * frames);
  lowBytes.forEach((lowByte, frame) => {
    pcm[3 * frame] = lowByte;
    pcm[3 * frame + 1] = words[2 * frame]!;
    pcm[3 * frame + 2] = words[2 * frame + 1]!;
  });
  return { bitDepth: 24, pcm };
}
