/**
 * Runs at most one load per key at a time. Requests that arrive during a load share the next one,
 * so that no result is older than its request.
 */
export class SharedLoader<Value> {
  private readonly runningLoads = new Map<string, Promise<Value>>();
  private readonly queuedLoads = new Map<string, Promise<Value>>();

  constructor(private readonly fetchValue: (key: string) => Promise<Value>) {}

  loadValue(key: string): Promise<Value> {
    const queuedLoad = this.queuedLoads.get(key);
    if (queuedLoad) return queuedLoad;
    const runningLoad = this.runningLoads.get(key);
    if (!runningLoad) return this.startLoad(key);

    const nextLoad = Promise.allSettled([runningLoad]).then(() => this.startLoad(key));
    this.queuedLoads.set(key, nextLoad);
    return nextLoad;
  }

  private startLoad(key: string): Promise<Value> {
    const load = this.fetchValue(key).finally(() => this.runningLoads.delete(key));
    this.queuedLoads.delete(key);
    this.runningLoads.set(key, load);
    return load;
  }
}
