const CARD_LABELS = { succeeds: /^Succeeds/, declined: /^Declined/, threeDSecure: /^3-D Secure/ };

/**
 * Selects a test card on a screen with a CardSection. After the main button, `threeDSecure` opens a dialog
 * with the buttons Approve, Fail the check and Cancel.
 */
export const chooseTestCard = (page, cardName) =>
  page.getByRole('radio', { name: CARD_LABELS[cardName] }).click();
