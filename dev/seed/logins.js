const createLogin = (id, displayName, description) => ({
  id,
  displayName,
  description,
  email: `${id}@example.com`,
});

/** The sample accounts that the account chooser offers. */
export const LOGINS = {
  owner: createLogin('olivia', 'Olivia Bennett', 'Owner with two pets'),
  walker: createLogin('marcus', 'Marcus Reed', 'Provider with a walk that can start now'),
  sitter: createLogin('priya', 'Priya Nair', 'Provider of boarding and daycare'),
  pendingProvider: createLogin('theo', 'Theo Lindqvist', 'Provider awaiting an ID check'),
  verifier: createLogin('vera', 'Vera Okafor', 'Verifier'),
};
