/** Resolves when `task` has settled or after `timeoutMs`. It does not cancel `task`. */
export function waitAtMost(task: Promise<void>, timeoutMs: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, timeoutMs);
    void task.finally(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}
