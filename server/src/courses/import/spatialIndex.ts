import Flatbush from 'flatbush';

import { ApiError } from '../../errors/apiError.ts';
import type { Bounds } from './planarGeometry.ts';

/** Far above any real density. It keeps the time linear when a file stacks features at one location. */
const MAX_MEAN_RESULT_COUNT = 150;
const INITIAL_RESULT_BUDGET = 20_000;

export class SpatialIndex<Item> {
  private readonly tree: Flatbush | undefined;
  private resultBudget = INITIAL_RESULT_BUDGET;

  constructor(
    private readonly items: readonly Item[],
    getBounds: (item: Item) => Bounds,
  ) {
    if (items.length === 0) return;
    this.tree = new Flatbush(items.length);
    for (const item of items) this.tree.add(...getBounds(item));
    this.tree.finish();
  }

  /** The items whose bounds intersect `bounds`, in their original order. */
  findItems(bounds: Bounds): Item[] {
    const indexes = this.tree?.search(...bounds) ?? [];
    this.resultBudget += MAX_MEAN_RESULT_COUNT - indexes.length;
    if (this.resultBudget < 0)
      throw new ApiError(
        'file_too_complex',
        `file has ${indexes.length} holes or boundaries at one location`,
      );
    return indexes
      .sort((first, second) => first - second)
      .flatMap((index) => this.items[index] ?? []);
  }
}
