import { DEVICES } from '@/src/devices/catalog';
import { engineValue } from '@/src/devices/params';
import type { ParamOwner } from '@/src/project/targets';

import type { Command } from '../commands';

export interface MirroredNode {
  handle: number;
  owner: ParamOwner;
  values: number[];
}

function valuesOf({ spec, values }: ParamOwner): number[] {
  return Object.entries(spec.params).map(([key, param]) => engineValue(param, values[key] ?? param.default));
}

/** The engine cannot change a node's type, nor move it to another track. */
function canBecome(old: ParamOwner, next: ParamOwner): boolean {
  return old.spec === next.spec && old.holderId === next.holderId;
}

/** Keeps one engine node for each owner of parameters, by id, so that edits and reordering keep voices and tails. */
export class NodeMirror {
  private readonly nodes = new Map<string, MirroredNode>();
  private readonly ownerIds = new Map<number, string>();
  private lastHandle = 0;

  get(ownerId: string): MirroredNode | undefined {
    return this.nodes.get(ownerId);
  }

  byHandle(handle: number): MirroredNode | undefined {
    return this.nodes.get(this.ownerIds.get(handle) ?? '');
  }

  all(): MirroredNode[] {
    return [...this.nodes.values()];
  }

  update(owners: ReadonlyMap<string, ParamOwner>, commands: Command[]): void {
    for (const [id, node] of this.nodes) {
      const next = owners.get(id);
      if (next && canBecome(node.owner, next)) continue;
      commands.push({ op: 'removeNode', node: node.handle });
      this.nodes.delete(id);
      this.ownerIds.delete(node.handle);
    }
    for (const owner of owners.values()) {
      const node = this.nodes.get(owner.id);
      if (node) this.change(node, owner, commands);
      else this.create(owner, commands);
    }
  }

  private create(owner: ParamOwner, commands: Command[]): void {
    const handle = ++this.lastHandle;
    const values = valuesOf(owner);
    const type = DEVICES.findIndex((spec) => spec.type === owner.spec.type);
    commands.push({ op: 'createNode', node: handle, type, params: values, config: new Uint8Array() });
    if (owner.slot?.bypass) commands.push({ op: 'setBypass', node: handle, bypass: true });
    this.nodes.set(owner.id, { handle, owner, values });
    this.ownerIds.set(handle, owner.id);
  }

  private change(node: MirroredNode, owner: ParamOwner, commands: Command[]): void {
    if (owner.values !== node.owner.values) {
      const values = valuesOf(owner);
      values.forEach((value, index) => {
        if (value !== node.values[index]) commands.push({ op: 'setParam', node: node.handle, index, value });
      });
      node.values = values;
    }
    if (owner.slot && owner.slot.bypass !== node.owner.slot?.bypass) {
      commands.push({ op: 'setBypass', node: node.handle, bypass: owner.slot.bypass });
    }
    node.owner = owner;
  }
}
