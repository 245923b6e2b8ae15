export type HapticEffect = 'selection' | 'success' | 'error';

export interface Haptics {
  play(effect: HapticEffect): void;
}
