// SKELETON: the owner replaces this file and keeps these signatures working.

/** Renders nothing on a device with enough memory. */
export function LowMemoryBanner() {
  return null;
}
