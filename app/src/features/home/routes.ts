import type { Screens } from '@/navigation';

export const screens: Screens = {};
