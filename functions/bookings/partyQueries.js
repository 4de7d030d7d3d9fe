/** Returns, for each party role, the query of the bookings in `statuses` in which `userId` has that role. */
export const createPartyQueries = (db, { userId, statuses }) => ({
  owner: db.collection('bookings').where('ownerId', '==', userId).where('status', 'in', statuses),
  provider: db.collection('bookings').where('providerId', '==', userId).where('status', 'in', statuses),
});
