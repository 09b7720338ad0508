export function createFakeLinks(launchUrl) {
  const listeners = new Set();
  return {
    subscribe(listener) {
      if (launchUrl) listener(launchUrl);
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitUrl(url) {
      for (const listener of listeners) listener(url);
    },
  };
}
