import { barsOf, drumNotes, playedNotes, type DrumLines } from './notation';
import type { FactoryPattern, FactoryPatternRow } from './types';

function drums(kit: string, lines: DrumLines): FactoryPatternRow {
  return { track: 0, name: 'Drums', preset: `drums-${kit}`, lengthBars: 1, notes: drumNotes(lines) };
}

const part =
  (track: number, name: string, sends: [number, number]) =>
  (preset: string, text: string): FactoryPatternRow => {
    const notes = playedNotes(text);
    return { track, name, preset, lengthBars: barsOf(notes), notes, sends };
  };
const bass = part(1, 'Bass', [0, 0]);
const keys = part(2, 'Keys', [0.2, 0.08]);
const lead = part(3, 'Lead', [0.2, 0.2]);

function pattern(
  name: string,
  category: string,
  tempo: number,
  swing: number,
  ...rows: FactoryPatternRow[]
): FactoryPattern {
  return { id: `pattern-${name.toLowerCase().replaceAll(' ', '-')}`, name, category, tempo, swing, rows };
}

const FOUR = 'X...X...X...X...';
const BACKBEAT = '....X.......X...';
const OFFBEATS = '..x...x...x...x.';
const EIGHTHS = 'x.o.x.o.x.o.x.o.';
const SIXTEENTHS = 'xoxoxoxoxoxoxoxo';

// prettier-ignore
export const FACTORY_PATTERNS: FactoryPattern[] = [
  pattern('Front Room', 'House', 124, 18, drums('club', { Kick: FOUR, Clap: BACKBEAT, 'Open hat': OFFBEATS, 'Closed hat': 'o..oo..oo..oo..o' }),
    bass('synth-organ-bass', '0:36:2 3:36 6:43:2 10:39:2 14:34:2 16:32:2 19:32 22:39:2 26:34:2 30:38:2'), keys('synth-house-stab', '0:60m:2 3:60m:2 10:60m:2 16:56M:2 19:56M:2 26:58d:2')),
  pattern('Low Lights', 'House', 118, 30, drums('dusty', { Kick: FOUR, Rim: '....x..o....x...', Shaker: SIXTEENTHS, 'Pedal hat': OFFBEATS }),
    bass('synth-round-bass', '2:41:2 7:41:2 11:36:3 18:39:2 23:39:2 27:43:3'), keys('synth-velvet-keys', '0:53m:10 16:51M:12')),
  pattern('Mirror Ball', 'House', 116, 0, drums('studio', { Kick: FOUR, Snare: BACKBEAT, 'Open hat': OFFBEATS, 'Closed hat': 'xo.oxo.oxo.oxo.o' }),
    bass('synth-picked-bass', '0:33:2 2:45 4:33:2 6:45 8:38:2 10:50 12:40:2 14:52'), keys('synth-string-machine', '0:57m:15 16:62m:8 24:64m:7')),
  pattern('Tunnel', 'Techno', 132, 0, drums('iron', { Kick: FOUR, 'Closed hat': 'ooxoooxoooxoooxo', 'Low tom': '...o......o..o..', Ride: OFFBEATS }),
    bass('synth-rubber-bass', '2:33 3:33 6:33 7:33 10:33 11:33 14:34 15:33')),
  pattern('Silver Box', 'Techno', 128, 8, drums('club', { Kick: FOUR, Clap: BACKBEAT, 'Closed hat': SIXTEENTHS }),
    bass('acid-acid-line', '0:36 1:36 3:48:2 5:36 6:39:2 8:36 10:46 11:48 13:36 14:37:2')),
  pattern('Fog Signal', 'Techno', 120, 12, drums('micro', { Kick: FOUR, Rim: '...x..o....x....', 'Closed hat': OFFBEATS }),
    bass('synth-deep-sub', '2:31:3 10:31:2 13:34:2'), lead('synth-dub-chord', '2:55m 9:55m 22:55m')),
  pattern('Stoop', 'Hip hop', 90, 40, drums('dusty', { Kick: 'X......o.xX.....', Snare: BACKBEAT, 'Closed hat': 'x.x.x.xox.x.x.x.' }),
    bass('synth-round-bass', '0:38:5 9:38 10:41:4 16:43:5 25:43 26:33:4'), keys('synth-tape-keys', '0:62m:14 16:55m:9 26:57m:5')),
  pattern('Rainy Desk', 'Hip hop', 76, 50, drums('dusty', { Kick: 'X.....o...x.....', Rim: BACKBEAT, Shaker: 'x.oox.oox.oox.oo' }),
    keys('synth-reed-keys', '0:53M:14 16:52m:14'), lead('synth-cool-vibes', '2:76:2 4:72:2 7:69:5 18:74:2 20:71:2 23:67:6')),
  pattern('Cold Chain', 'Hip hop', 140, 0, drums('boom', { Kick: 'X.....x....x....', Clap: '........X.......', 'Closed hat': 'x.x.x.xox.x.xoxo' }),
    bass('synth-long-boom', '0:30:6 6:30:4 11:33:5 16:26:10 27:25:5'), lead('synth-music-box', '0:78:3 3:81:3 6:85:2 8:86:6 16:78:3 19:81:3 22:80:2 24:77:6')),
  pattern('Overpass', 'Breaks', 172, 0, drums('studio', { Kick: 'X.........X.....', 'Snare 2': '....X..o.o..X..o', 'Closed hat': EIGHTHS }),
    bass('synth-reese', '0:29:12 16:32:8 26:27:6'), keys('synth-glass-halo', '0:65m:15 16:61M:15')),
  pattern('Night Bus', 'Breaks', 134, 45, drums('club', { Kick: 'X.........x..o..', Rim: BACKBEAT, 'Closed hat': '..xo..x..ox...xo' }),
    bass('fm-garage-organ', '0:43:2 3:43:2 7:46:2 10:50:2 13:41:2'), keys('synth-choir', '0:55m:15 16:51M:15')),
  pattern('Robot Walk', 'Breaks', 126, 0, drums('boom', { Kick: 'X.....x...x.....', Snare: BACKBEAT, 'Closed hat': 'x.xox.xox.xoxoxo', Cowbell: '..o....o......o.' }),
    bass('synth-chip-bass', '0:40 3:40 6:52 8:40 10:43 12:41 14:53'), lead('synth-talk-box', '0:64:4 6:67:2 8:71:6 22:65:2 24:64:6')),
  pattern('Coast Road', 'Pop', 104, 0, drums('club', { Kick: 'X.......X.o.....', Snare: BACKBEAT, 'Closed hat': EIGHTHS }),
    bass('synth-night-drive', '0:33:2 2:33:2 4:33:2 6:33:2 8:33:2 10:33:2 12:33:2 14:31:2 16:29:2 18:29:2 20:29:2 22:29:2 24:29:2 26:29:2 28:31:2 30:31:2'),
    keys('synth-warm-blanket', '0:57m:16 16:53M:16'), lead('synth-silver-lead', '0:76:6 6:74:2 8:72:6 16:69:6 22:72:2 24:74:7')),
  pattern('Pocket', 'Pop', 100, 20, drums('studio', { Kick: 'X..o..x...x..o..', Snare: '....X..o.o..X...', 'Closed hat': 'xoxoxoxoxoxoxo..', 'Open hat': '..............x.' }),
    bass('fm-slap-digit', '0:40:2 3:52 6:40 7:43 10:45:2 13:50 14:52'), keys('synth-funk-clav', '2:64m 5:64m 8:64m 11:57d:2')),
  pattern('Harbour', 'Pop', 96, 0, drums('boom', { Kick: FOUR, 'Snare 2': '...x..x....x..x.', Shaker: EIGHTHS, Perc: '.......o......o.' }),
    bass('synth-deep-sub', '0:38:6 8:38:6 16:34:6 24:36:6'), lead('synth-island-pan', '0:74:2 3:77:2 6:81:2 11:79:2 14:77:2 16:74:2 19:77:2 22:70:2 27:72:2 30:76:2')),
  pattern('First Light', 'Ambient', 84, 0, drums('micro', { Kick: 'x.........o.....', Perc: '......o......o..', Shaker: '..o...o...o...o.' }),
    keys('synth-slow-sweep', '0:48M:16 16:45m:16'), lead('synth-thumb-piano', '0:72:2 3:79:2 6:76:2 10:83:4 16:72:2 19:76:2 22:81:2 26:79:4')),
];
