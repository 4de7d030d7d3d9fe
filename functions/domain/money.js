const formatters = new Map();

function getCurrencyFormatter(currency) {
  if (!formatters.has(currency)) {
    formatters.set(currency, new Intl.NumberFormat(undefined, { style: 'currency', currency }));
  }
  return formatters.get(currency);
}

/** Returns the number of decimal places of an ISO 4217 `currency`: 2 for USD, 0 for JPY. */
export const getFractionDigits = (currency) =>
  getCurrencyFormatter(currency).resolvedOptions().maximumFractionDigits;

export const convertToMajor = (amountMinor, currency) => amountMinor / 10 ** getFractionDigits(currency);

export const formatMoney = (amountMinor, currency) =>
  getCurrencyFormatter(currency).format(convertToMajor(amountMinor, currency));
