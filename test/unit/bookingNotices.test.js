import { getPaymentStatus, getStatusNotice, needsPaymentUpdate } from '../../src/utils/bookingNotices.js';

const NOW = new Date('2027-03-02T10:00Z');
const BOOKING = {
  kind: 'walk',
  ownerName: 'Alex',
  providerName: 'Sam',
  timeZone: 'UTC',
  createdAt: new Date('2027-03-01T10:00Z'),
  end: new Date('2027-03-05T10:00Z'),
};

test.each([
  ['requested', null, null, 'owner', 'This request expired without an answer'],
  ['declined', 'request_expired', null, 'provider', 'This request expired without an answer'],
  ['declined', 'provider_declined', null, 'provider', 'You declined this request'],
  ['cancelled', null, 'provider', 'owner', 'Sam canceled this booking'],
  ['cancelled', null, 'owner', 'owner', 'You canceled this booking'],
  ['cancelled', 'never_started', 'system', 'owner', 'never started'],
  ['cancelled', 'provider_revoked', 'system', 'owner', 'Sam’s ID check was withdrawn'],
  ['cancelled', 'provider_revoked', 'system', 'provider', 'your ID check was withdrawn'],
  ['cancelled', 'account_deleted', 'system', 'provider', 'account was deleted'],
])(
  'status=%s, statusReason=%s, cancelledBy=%s tells the %s "%s"',
  (status, statusReason, cancelledBy, role, expectedText) => {
    expect(getStatusNotice({ ...BOOKING, status, statusReason, cancelledBy }, role, NOW).title).toContain(
      expectedText,
    );
  },
);

test.each([
  ['accepted', 'authorized', 'On hold', false],
  ['accepted', 'failed', 'Payment failed', true],
  ['completed', 'failed', 'Payment failed', true],
  ['completed', 'refunded', 'Refunded', false],
  ['cancelled', 'authorized', 'Releasing hold', false],
  ['declined', 'refunded', 'Hold released', false],
  ['cancelled', 'failed', 'Not charged', false],
])(
  'status=%s, paymentState=%s shows "%s" with needsUpdate=%s',
  (status, paymentState, expectedLabel, needsUpdate) => {
    expect(getPaymentStatus({ status, paymentState }, 'owner').label).toBe(expectedLabel);
    expect(needsPaymentUpdate({ status, paymentState })).toBe(needsUpdate);
  },
);
