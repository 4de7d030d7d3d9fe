function convertTimestamps(value) {
  if (value === null || typeof value !== 'object') return value;
  if (typeof value.toDate === 'function') return value.toDate();
  if (Array.isArray(value)) return value.map(convertTimestamps);
  if (ArrayBuffer.isView(value)) return value;
  return Object.fromEntries(Object.entries(value).map(([key, entry]) => [key, convertTimestamps(entry)]));
}

/** Returns a client or Admin SDK snapshot as plain data with `id` and Dates, or null if it does not exist. */
export function convertSnapshot(snapshot) {
  const data = snapshot.data();
  return data ? { ...convertTimestamps(data), id: snapshot.id } : null;
}
