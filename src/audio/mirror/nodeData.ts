import { Cancelled } from '@/src/music/refusal';
import { memoized } from '@/src/project/lookup';
import type { Layer } from '@/src/project/schema';
import type { FileStore } from '@/src/storage/fileStore';

import type { CommandSender } from '../commandSender';
import { SAMPLER_RECIPES } from '../deviceData/samplers';
import { SYNTH_RECIPES } from '../deviceData/synths';
import type { DataRecipe } from '../deviceData/types';
import { AssetPool, type PooledAsset } from './assetPool';
import type { MirroredNode } from './nodes';

const RECIPES = { ...SAMPLER_RECIPES, ...SYNTH_RECIPES };
const recipeOf = memoized((layer: Layer) => RECIPES[layer.device]?.(layer));

interface Wish {
  key: string;
  /** What the node is playing, and what its latest recipe is still loading. */
  playing: PooledAsset[];
  loading: PooledAsset[];
}

/** Loads each instrument's samples and tables in the background, and swaps them in when they are whole. */
export class NodeDataMirror {
  private readonly wishes = new Map<number, Wish>();
  private readonly running = new Set<Promise<void>>();
  private readonly pool: AssetPool;

  constructor(
    private readonly sender: CommandSender,
    private readonly files: FileStore,
    private readonly onProblem: (error: Error) => void,
  ) {
    this.pool = new AssetPool(sender, files);
  }

  update(nodes: MirroredNode[]): void {
    const removed = new Map(this.wishes);
    for (const { handle, owner } of nodes) {
      const recipe = owner.layer && recipeOf(owner.layer);
      if (!recipe) continue;
      removed.delete(handle);
      const old = this.wishes.get(handle);
      if (old?.key === recipe.key) continue;
      const wish = { key: recipe.key, playing: [...(old?.playing ?? []), ...(old?.loading ?? [])], loading: [] };
      this.wishes.set(handle, wish);
      const work = this.load(handle, wish, recipe)
        .catch((error) => this.report(error))
        .finally(() => this.running.delete(work));
      this.running.add(work);
    }
    for (const [handle, wish] of removed) {
      this.wishes.delete(handle);
      this.release([...wish.playing, ...wish.loading]);
    }
  }

  async settled(): Promise<void> {
    while (this.running.size > 0) await Promise.all(this.running);
  }

  private async load(node: number, wish: Wish, recipe: DataRecipe): Promise<void> {
    const isCurrent = () => this.wishes.get(node) === wish;
    const swapIn = (assets: number[], table: ArrayLike<number>) => {
      this.sender.send([{ op: 'setNodeData', node, assets, table }]);
      this.release(wish.playing);
      wish.playing = wish.loading.splice(0);
    };

    const { table, assets: requests } = await recipe.prepare(this.files).catch((error) => {
      this.report(error);
      return { table: [], assets: [] };
    });
    if (!isCurrent()) return;
    // The old sound plays on while the new one loads, unless both together would be over the limit.
    if (!this.pool.hasRoomFor(requests)) swapIn([], []);
    wish.loading = requests.map((request) => this.pool.acquire(request));
    const results = await Promise.allSettled(wish.loading.map((asset) => asset.loaded));
    if (!isCurrent()) return;
    const handles = results.map((result) => (result.status === 'fulfilled' ? result.value : 0));
    swapIn(handles, table);
    for (const result of results) if (result.status === 'rejected') this.report(result.reason);
  }

  private release(assets: PooledAsset[]): void {
    for (const asset of assets) this.pool.release(asset);
  }

  private report(error: Error): void {
    if (!(error instanceof Cancelled)) this.onProblem(error);
  }
}
