export type Haptic = 'match' | 'repeat' | 'unknown' | 'press';
