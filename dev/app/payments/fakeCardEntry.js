export const fakeCardEntry = {};
