import type { Bounds } from '@fairpace/domain';
import { isNotNil } from 'es-toolkit';
import Flatbush from 'flatbush';

import { ApiError } from '../../../errors/apiError.ts';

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
  searchItems(bounds: Bounds): Item[] {
    return (this.tree?.search(...bounds) ?? [])
      .sort((first, second) => first - second)
      .map((index) => this.items[index])
      .filter(isNotNil);
  }

  /** `searchItems` for a caller that searches once for each feature. Throws when they are stacked. */
  findItems(bounds: Bounds): Item[] {
    const items = this.searchItems(bounds);
    this.resultBudget += MAX_MEAN_RESULT_COUNT - items.length;
    if (this.resultBudget < 0)
      throw new ApiError(
        'file_too_complex',
        `file has ${items.length} holes or boundaries at one location`,
      );
    return items;
  }
}
