export interface FeedbackService {
  /** Confirms a tap that records something, such as a score. */
  confirmSelection: () => void;
  /** Draws attention to a new message. */
  announceMessage: () => void;
}
