/** Delivers an item at once after an idle `intervalMs`, and otherwise in one batch per interval. */
export class ThrottledQueue<Item> {
  private readonly items: Item[] = [];
  private timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly intervalMs: number,
    private readonly deliverItems: (items: Item[]) => void,
  ) {}

  addItem(item: Item): void {
    this.items.push(item);
    if (!this.timer) this.flushItems();
  }

  flushItems(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    if (this.items.length === 0) return;
    this.timer = setTimeout(() => this.flushItems(), this.intervalMs).unref();
    this.deliverItems(this.items.splice(0));
  }
}
