export function createSimulatedTracking() {
  return {};
}
