import { create } from 'zustand';

export type AccountPrompt = 'password_cleared' | 'password_reset' | 'account_deleted';

/** What to show after a change of user, which remounts every screen. */
export const useAccountPromptStore = create<{ prompt: AccountPrompt | null }>(() => ({
  prompt: null,
}));
