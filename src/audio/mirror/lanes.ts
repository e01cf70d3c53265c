import { engineValue, valueAt, type ParamSpec } from '@/src/devices/params';
import { memoized } from '@/src/project/lookup';
import type { AutomationLane } from '@/src/project/schema';

import type { Command } from '../commands';

export interface ParamAddress {
  node: number;
  index: number;
  spec: ParamSpec;
}

const CURVE_STEPS = 512;

/** The engine gets a parameter's curve as a table, so that the curves themselves are written only in the catalog. */
const curveOf = memoized((spec: ParamSpec) =>
  Float32Array.from({ length: CURVE_STEPS + 1 }, (_, step) => engineValue(spec, valueAt(spec, step / CURVE_STEPS))),
);

export class LaneMirror {
  private readonly lanes = new Map<string, { handle: number; lane: AutomationLane; node: number }>();
  private lastHandle = 0;

  update(lanes: AutomationLane[], addressOf: (target: string) => ParamAddress | undefined, commands: Command[]): void {
    const removed = new Map(this.lanes);
    for (const lane of lanes) {
      const address = addressOf(lane.target);
      if (!address || address.spec.fixed || lane.points.length === 0) continue;
      removed.delete(lane.id);
      const { node, index, spec } = address;
      const old = this.lanes.get(lane.id);
      if (old?.lane === lane && old.node === node) continue;
      const handle = old?.handle ?? ++this.lastHandle;
      this.lanes.set(lane.id, { handle, lane, node });
      commands.push({
        op: 'setLane',
        lane: handle,
        node,
        index,
        playsInGrid: lane.playsInGrid,
        stepped: spec.kind !== 'number' || spec.step !== undefined,
        curve: curveOf(spec),
        ticks: lane.points.map((point) => point.tick),
        positions: lane.points.map((point) => point.value),
      });
    }
    for (const [id, { handle }] of removed) {
      this.lanes.delete(id);
      commands.push({ op: 'removeLane', lane: handle });
    }
  }
}
