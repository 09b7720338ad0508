import { createStore } from 'zustand';

/** The number of mounted screens with unsaved edits. Signing out bypasses their navigation guard. */
export const unsavedChangesStore = createStore<number>(() => 0);
