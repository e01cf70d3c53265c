import type { CommandTable } from './fields';

/** What the document's differences turn into. Handles are positive numbers that TypeScript chooses. */
export const GRAPH_COMMANDS = {
  createNode: { node: 'i32', type: 'i32', params: 'f32[]', config: 'bytes' },
  removeNode: { node: 'i32' },
  setParam: { node: 'i32', index: 'i32', value: 'f32' },
  setBypass: { node: 'i32', bypass: 'bool' },
  /** An asset handle of 0 leaves an empty place, for audio that is missing. */
  setNodeData: { node: 'i32', assets: 'i32[]', table: 'f64[]' },
  /** Reserves memory, which later commands fill before any node is given the asset. */
  createAsset: { asset: 'i32', channels: 'i32', frames: 'i32', sampleRate: 'f32' },
  writeAssetFloats: { asset: 'i32', channel: 'i32', startFrame: 'i32', samples: 'f32[]' },
  removeAsset: { asset: 'i32' },
  setStrip: { track: 'i32', controls: 'i32', noteEffects: 'i32[]', layers: 'i32[]', effects: 'i32[]' },
  /** 128 fractional pitches, or none for equal temperament. */
  setTuning: { track: 'i32', pitches: 'f32[]' },
  setBus: { bus: 'i32', controls: 'i32', effects: 'i32[]' },
  setPattern: { scene: 'i32', effects: 'i32[]' },
  setMaster: { controls: 'i32', killEqs: 'i32[]' },
  buildDeckB: {},
  /** Notes are runs of start, length, pitch and velocity. `gridTrack` is -1 for a clip in no cell. */
  setClip: { clip: 'i32', gridTrack: 'i32', lengthTicks: 'i32', notes: 'i32[]' },
  removeClip: { clip: 'i32' },
  /** Runs of clip, start, end, offset and whether notes end with it. */
  setPlacements: { deck: 'i32', track: 'i32', placements: 'i32[]' },
  /** Runs of tick and scene, where scene -1 empties the deck. */
  setPatternLane: { deck: 'i32', changes: 'i32[]' },
  /** `curve` gives the parameter's value at evenly spaced positions. */
  setLane: {
    lane: 'i32',
    node: 'i32',
    index: 'i32',
    playsInGrid: 'bool',
    stepped: 'bool',
    curve: 'f32[]',
    ticks: 'i32[]',
    positions: 'f32[]',
  },
  removeLane: { lane: 'i32' },
  setTiming: { tempo: 'f64', swing: 'f64', beatTicks: 'i32', barTicks: 'i32', quantumTicks: 'i32' },
  /** An end of 0 turns the loop off. */
  setSongLoop: { startTick: 'i32', endTick: 'i32' },
} as const satisfies CommandTable;
