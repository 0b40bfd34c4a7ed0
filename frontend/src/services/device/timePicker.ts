/** The picker presents itself over the app while it is mounted. */
export interface TimePickerProps {
  title: string;
  /** Minutes after midnight, 0–1439. */
  initialMinute: number;
  /** Receives `initialMinute` after a cancel. */
  onClose: (minute: number) => void;
}
