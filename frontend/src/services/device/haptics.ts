export type HapticEffect = 'selection' | 'impact' | 'success' | 'warning';

export interface Haptics {
  play(effect: HapticEffect): void;
}
