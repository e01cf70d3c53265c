import { decodeMidi } from '@/src/formats/midi/decodeMidi';
import type { DecodedScore } from '@/src/formats/score';
import { decodeStepPattern, MAX_STEP_PATTERN_BYTES } from '@/src/formats/stepPattern';
import { LIMITS } from '@/src/music/limits';
import { Refusal } from '@/src/music/refusal';
import type { IncomingFile } from '@/src/storage/fileStore';
import { withSource } from '@/src/storage/wholeFiles';

const SCORE_FORMATS = {
  midi: { noun: 'A MIDI file', maxBytes: LIMITS.midiFileBytes, decode: decodeMidi },
  legacy: { noun: 'A pattern file', maxBytes: MAX_STEP_PATTERN_BYTES, decode: decodeStepPattern },
};

export async function readScore(file: IncomingFile, format: keyof typeof SCORE_FORMATS): Promise<DecodedScore> {
  const { noun, maxBytes, decode } = SCORE_FORMATS[format];
  return withSource(await file.open(), async (source) => {
    if (source.size > maxBytes) throw new Refusal(`${noun} can be at most ${maxBytes / 1024 / 1024} MB`);
    return decode(await source.read(0, source.size), file.name.replace(/\.[^.]*$/, ''));
  });
}
