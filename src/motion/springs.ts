/** Reanimated skips these springs when the system's reduced-motion setting is on. */
export const springs = {
  press: { stiffness: 600, damping: 32, mass: 0.7 },
  settle: { stiffness: 320, damping: 32, mass: 0.9 },
} as const;
