import { sequence, type Control, type ControllerProfile, type Role } from './profile';

const SIDE = 8;

const button = (number: number, role: Role): Control => ({ message: 'cc', channel: 0, number, lamp: 'palette', role });

const arrows = (up: number, down: number, left: number, right: number) => [
  button(up, { kind: 'arrow', across: 0, down: -1 }),
  button(down, { kind: 'arrow', across: 0, down: 1 }),
  button(left, { kind: 'arrow', across: -1, down: 0 }),
  button(right, { kind: 'arrow', across: 1, down: 0 }),
];

/** A light's number is its row and column in decimal digits, from 11 at the bottom left. */
const GRID = sequence(SIDE, (row): Control[] => {
  const tens = 10 * (SIDE - row);
  return [
    ...sequence(SIDE, (column): Control => ({
      ...button(tens + column + 1, { kind: 'pad', column, row }),
      message: 'note',
    })),
    button(tens + 9, { kind: 'scene', row }),
  ];
}).flat();

function launchpad(model: number, buttons: Control[]) {
  const programmerMode = (on: number) => [0xf0, 0x00, 0x20, 0x29, 0x02, model, 0x0e, on, 0xf7];
  return {
    columns: SIDE,
    rows: SIDE,
    enter: [programmerMode(1)],
    leave: [programmerMode(0)],
    animationChannels: { blink: 1, pulse: 2 },
    controls: [...GRID, ...buttons],
  };
}

const TOP_ROW = [
  ...arrows(91, 92, 93, 94),
  button(95, { kind: 'mode', mode: 'session' }),
  button(96, { kind: 'mode', mode: 'note' }),
  button(97, { kind: 'mode', mode: 'mixer' }),
  button(98, { kind: 'command', command: 'play' }),
];

export const LAUNCHPAD_X: ControllerProfile = {
  id: 'launchpadX',
  name: 'Novation Launchpad X',
  portName: /LPX MI|Launchpad X MIDI 2/i,
  productName: /LPX|Launchpad X/i,
  portPosition: 1,
  ...launchpad(0x0c, TOP_ROW),
};

export const LAUNCHPAD_MINI: ControllerProfile = {
  id: 'launchpadMini',
  name: 'Novation Launchpad Mini MK3',
  portName: /LPMiniMK3 MI|Launchpad Mini MK3 MIDI 2/i,
  productName: /LPMiniMK3|Launchpad Mini MK3/i,
  portPosition: 1,
  ...launchpad(0x0d, TOP_ROW),
};

export const LAUNCHPAD_PRO: ControllerProfile = {
  id: 'launchpadPro',
  name: 'Novation Launchpad Pro MK3',
  portName: /LPProMK3 MI|Launchpad Pro MK3 MIDI 1/i,
  productName: /LPProMK3|Launchpad Pro MK3/i,
  portPosition: 0,
  ...launchpad(0x0e, [
    ...arrows(80, 70, 91, 92),
    button(90, { kind: 'shift' }),
    button(93, { kind: 'mode', mode: 'session' }),
    button(94, { kind: 'mode', mode: 'note' }),
    button(4, { kind: 'mode', mode: 'mixer' }),
    button(8, { kind: 'command', command: 'stopAll' }),
    button(10, { kind: 'command', command: 'record' }),
    button(20, { kind: 'command', command: 'play' }),
    ...sequence(SIDE, (column) => button(101 + column, { kind: 'track', button: 'select', column })),
  ]),
};
