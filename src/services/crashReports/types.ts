export interface CrashReporter {
  setUserId: (userId: string | null) => void;
  reportError: (error: unknown) => void;
}
