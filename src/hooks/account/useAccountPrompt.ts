import { type AccountPrompt, useAccountPromptStore } from '@/stores/accountPromptStore';

export function useAccountPrompt(): AccountPrompt | null {
  return useAccountPromptStore((state) => state.prompt);
}

export function setAccountPrompt(prompt: AccountPrompt | null): void {
  useAccountPromptStore.setState({ prompt });
}
