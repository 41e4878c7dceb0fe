import type { HapticEffect, Haptics } from '@/lib/haptics';

export function createFakeHaptics(): Haptics & { effects: HapticEffect[] } {
  const effects: HapticEffect[] = [];
  return { effects, playEffect: (effect) => effects.push(effect) };
}
