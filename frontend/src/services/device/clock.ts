export interface Clock {
  getCurrentTime(): Date;
  /** An IANA name, such as `Europe/Paris`. */
  getTimeZone(): string;
}
