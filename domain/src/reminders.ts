export interface Reminder {
  /** Stable for one reminder, so that scheduling it again replaces it. */
  id: string;
  title: string;
  body: string;
  fireAt: Date;
}
