/** Returns the error code that keeps `ownerId` from booking any period with `profile`, or null. */
export function checkBookable({ userId, services, availability }, ownerId) {
  if (userId === ownerId) return 'self-booking';
  return services.length > 0 && availability.length > 0 ? null : 'provider-not-bookable';
}
