const u16 = (...values: number[]) => Buffer.from(Uint16Array.from(values).buffer);
const u32 = (...values: number[]) => Buffer.from(Uint32Array.from(values).buffer);
const name = (text: string) => Buffer.from(text.padEnd(20, '\0'));
const chunk = (id: string, ...parts: Buffer[]): Buffer =>
  Buffer.concat([Buffer.from(id), u32(Buffer.concat(parts).length), ...parts]);

/** One preset, 0:0, of a looped 480 Hz sine on key 60. Each zone lists generators by number. */
export function sineBank(zones: Record<number, number>[] = [{}], presetZone: Record<number, number> = {}): Buffer {
  const audio = Int16Array.from({ length: 300 }, (_, frame) => 16_384 * Math.sin((2 * Math.PI * frame) / 100));
  const rows = (zone: Record<number, number>, last: number) => [
    ...Object.entries(zone).map(([number, amount]) => u16(Number(number), amount)),
    u16(last, 0),
  ];
  const presetRows = rows(presetZone, 41);
  const zoneRows = zones.map((zone) => rows({ 54: 1, ...zone }, 53));
  const bags = [...zones, {}].map((_, index) => u16(zoneRows.slice(0, index).flat().length, 0));
  const tables = [
    chunk('phdr', name('Sine'), u16(0, 0, 0), u32(0, 0, 0), name('EOP'), u16(0, 0, 1), u32(0, 0, 0)),
    chunk('pbag', u16(0, 0, presetRows.length, 0)),
    chunk('pmod', Buffer.alloc(10)),
    chunk('pgen', ...presetRows, u16(0, 0)),
    chunk('inst', name('Sine'), u16(0), name('EOI'), u16(zones.length)),
    chunk('ibag', ...bags),
    chunk('imod', Buffer.alloc(10)),
    chunk('igen', ...zoneRows.flat(), u16(0, 0)),
    chunk('shdr', name('Sine'), u32(0, 300, 200, 300, 48_000), u16(60, 0, 1), Buffer.alloc(46)),
  ];
  const sdta = chunk('LIST', Buffer.from('sdta'), chunk('smpl', Buffer.from(audio.buffer)));
  return chunk('RIFF', Buffer.from('sfbk'), sdta, chunk('LIST', Buffer.from('pdta'), ...tables));
}
