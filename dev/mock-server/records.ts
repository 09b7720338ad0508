const resetFunctions: (() => void)[] = [];

/** Declares one resource's records. Handlers and tests read and assign the object's properties. */
export function defineRecords<Records extends object>(
  createInitialRecords: () => Records,
): Records {
  const records = createInitialRecords();
  resetFunctions.push(() => Object.assign(records, createInitialRecords()));
  return records;
}

export function resetRecords(): void {
  for (const reset of resetFunctions) reset();
}
