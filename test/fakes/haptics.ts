import type { HapticEffect, Haptics } from '@/lib/device/haptics';

export function createFakeHaptics(): Haptics & { effects: HapticEffect[] } {
  const effects: HapticEffect[] = [];
  return { effects, playEffect: (effect) => effects.push(effect) };
}
