import { encodeMidi } from '../messages';
import { sequence, type Control, type ControllerProfile, type Role, type TrackButton } from './profile';

const COLUMNS = 8;
const ROWS = 5;
const RING_STYLE_OFFSET = 8;
const DOT_RING = 1;

const button = (number: number, role: Role, lamp: Control['lamp'] = 'onOff', channel = 0): Control => ({
  message: 'note',
  channel,
  number,
  lamp,
  role,
});

const dial = (number: number, role: Role, lamp: Control['lamp'] = 'none', channel = 0): Control => ({
  message: 'cc',
  channel,
  number,
  lamp,
  role,
});

const trackButtons = (number: number, name: TrackButton) =>
  sequence(COLUMNS, (column) => button(number, { kind: 'track', button: name, column }, 'onOff', column));

/** The last three bytes before the end are the host's version. */
const setMode = (mode: number) => [0xf0, 0x47, 0x7f, 0x29, 0x60, 0x00, 0x04, mode, 1, 0, 0, 0xf7];

const knobs = [
  ...sequence(COLUMNS, (column) => dial(48 + column, { kind: 'trackKnob', column }, 'ring')),
  ...sequence(8, (index) => dial(16 + index, { kind: 'deviceKnob', index }, 'ring')),
];

export const APC40: ControllerProfile = {
  id: 'apc40',
  name: 'Akai APC40 mkII',
  portName: /APC40 ?mk ?(II|2)/i,
  productName: /APC40 ?mk ?(II|2)/i,
  portPosition: 0,
  columns: COLUMNS,
  rows: ROWS,
  enter: [setMode(0x41), ...knobs.map((knob) => encodeMidi('cc', 0, knob.number + RING_STYLE_OFFSET, DOT_RING))],
  leave: [setMode(0x40)],
  animationChannels: { blink: 14, pulse: 9 },
  controls: [
    ...sequence(COLUMNS * ROWS, (note) => {
      const place = { column: note % COLUMNS, row: ROWS - 1 - Math.floor(note / COLUMNS) };
      return button(note, { kind: 'pad', ...place }, 'palette');
    }),
    ...sequence(ROWS, (row) => button(82 + row, { kind: 'scene', row }, 'palette')),
    ...trackButtons(49, 'solo'),
    ...trackButtons(50, 'mute'),
    ...trackButtons(51, 'select'),
    ...trackButtons(52, 'stop'),
    ...sequence(COLUMNS, (column) => dial(7, { kind: 'fader', column }, 'none', column)),
    ...knobs,
    button(94, { kind: 'arrow', across: 0, down: -1 }, 'none'),
    button(95, { kind: 'arrow', across: 0, down: 1 }, 'none'),
    button(96, { kind: 'arrow', across: 1, down: 0 }, 'none'),
    button(97, { kind: 'arrow', across: -1, down: 0 }, 'none'),
    button(98, { kind: 'shift' }, 'none'),
    button(103, { kind: 'mode', mode: 'session' }),
    button(64, { kind: 'mode', mode: 'note' }),
    button(65, { kind: 'mode', mode: 'mixer' }),
    button(87, { kind: 'knobBank', dial: 'pan' }),
    button(88, { kind: 'knobBank', dial: 'send1' }),
    button(89, { kind: 'knobBank', dial: 'send2' }),
    button(81, { kind: 'command', command: 'stopAll' }, 'none'),
    button(90, { kind: 'command', command: 'metronome' }),
    button(91, { kind: 'command', command: 'play' }),
    button(93, { kind: 'command', command: 'record' }),
    button(99, { kind: 'command', command: 'tap' }, 'none'),
    dial(13, { kind: 'tempoKnob' }),
    dial(15, { kind: 'crossfader' }),
    dial(64, { kind: 'sustain' }),
  ],
};
