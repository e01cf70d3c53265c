import { deviceOf } from '@/src/devices/catalog';
import type { ParamValues } from '@/src/devices/params';
import { withDefaults } from '@/src/devices/types';
import { LIMITS } from '@/src/music/limits';

import { newId, newUuid } from './ids';
import { PROJECT_VERSION, type Clip, type EffectSlot, type Layer, type Project, type Track } from './schema';

export function newLayer(device: string, params?: ParamValues, fields?: Partial<Layer>): Layer {
  const spec = deviceOf(device);
  const kind = spec.layerKind ?? 'synth';
  return { id: newId(), kind, device, params: withDefaults(spec, params), presetRef: '', ...fields };
}

export function newSlot(type: string, params?: ParamValues): EffectSlot {
  return { id: newId(), type, params: withDefaults(deviceOf(type), params), bypass: false, presetRef: '' };
}

export function newClip(track: Track, scene: number | null, fields?: Partial<Clip>): Clip {
  const name = scene === null ? 'Clip' : `Clip ${scene + 1}`;
  return { id: newId(), trackId: track.id, scene, name, lengthBars: 1, color: track.color, notes: [], ...fields };
}

export const FLAT_EQ = { low: 0, mid: 0, high: 0, midFreq: 1000 };

function newTrack(index: number): Track {
  return {
    id: newId(),
    index,
    name: `Track ${index + 1}`,
    color: index,
    volume: 0,
    pan: 0,
    mute: false,
    solo: false,
    sends: [0, 0],
    eq: { ...FLAT_EQ },
    layers: [],
    inserts: [],
    noteEffects: [],
    presetRef: '',
  };
}

function numbered<T>(count: number, make: (index: number) => T): T[] {
  return Array.from({ length: count }, (_, index) => make(index));
}

/** A project with no sounds and no effects. The library furnishes it for users. */
export function bareProject(name: string): Project {
  const now = new Date().toISOString();
  return {
    version: PROJECT_VERSION,
    id: newUuid(),
    name,
    tempo: 120,
    timeSig: '4/4',
    swing: 0,
    launchQuantize: 'bar',
    createdAt: now,
    updatedAt: now,
    crossfader: 0,
    killEq: [
      { low: 0, mid: 0, high: 0 },
      { low: 0, mid: 0, high: 0 },
    ],
    songLoop: { enabled: false, startBar: 1, lengthBars: 4 },
    tracks: numbered(LIMITS.tracks, newTrack),
    patterns: numbered(LIMITS.scenes, (scene) => ({
      id: newId(),
      scene,
      name: `Scene ${scene + 1}`,
      mfx: [],
      presetRef: '',
    })),
    buses: numbered(LIMITS.buses, (index) => ({ id: newId(), index, returnLevel: 0, slots: [], presetRef: '' })),
    clips: [],
    arrangement: [],
    patternLane: [],
    deckBLane: [],
    automation: [],
    tunings: [],
    midiMappings: [],
  };
}
