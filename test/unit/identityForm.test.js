import { createIdentityDatesSchema } from '../../functions/domain/schemas/verification.js';
import { REJECT_REASONS, REVOKE_REASONS } from '../../functions/domain/verification.js';
import { REASON_LABELS } from '../../src/utils/verificationLabels.js';
import { planIdentityForm } from '../../src/validation/identityForm.js';

test.each([
  ['2027-01-07', { birthDate: '2009-01-07' }, []],
  ['2027-01-07', { birthDate: '2009-01-08' }, ['You must be 18 or over to offer pet care.']],
  ['2026-02-28', { birthDate: '2008-02-29' }, ['You must be 18 or over to offer pet care.']],
  ['2026-03-01', { birthDate: '2008-02-29' }, []],
  ['2027-01-07', { birthDate: '1990-02-29' }, ['That month doesn’t have that day.']],
  ['2027-01-07', { birthDate: '1990--04' }, ['Choose a month, day and year.']],
  ['2027-01-07', { idExpiryDate: '' }, ['Choose a month, day and year.']],
  ['2027-01-07', { idExpiryDate: '2027-01-07' }, []],
  ['2027-01-07', { idExpiryDate: '2027-01-06' }, ['This ID has expired. Use one that is still valid.']],
])('on %s, %j gives %j', (todayKey, dates, expectedMessages) => {
  const input = { birthDate: '1990-05-01', idExpiryDate: '2040-01-01', ...dates };
  const issues = createIdentityDatesSchema(todayKey).safeParse(input).error?.issues ?? [];
  expect(issues.map(({ message }) => message)).toEqual(expectedMessages);
});

describe('planIdentityForm', () => {
  const now = new Date('2027-01-07');
  const ALL_PARTS = ['details', 'idImage', 'selfie', 'publicPhoto'];
  const REJECTED = {
    status: 'rejected',
    idImageUrl: 'identity/1',
    selfieUrl: 'identity/2',
    photoUrl: 'photos/3',
    qualityFlags: { idImage: [], selfie: [], publicPhoto: [] },
    imagesExpireAt: new Date('2027-01-08'),
  };
  const APPROVED = { ...REJECTED, status: 'approved' };

  test.each([
    ['a first submission', null, ['consent', ...ALL_PARTS], []],
    [
      'an unclear selfie',
      { ...REJECTED, rejectReason: 'selfie_unclear' },
      ['selfie'],
      ['idImage', 'publicPhoto'],
    ],
    ['wrong details', { ...REJECTED, rejectReason: 'details_mismatch' }, ['details'], ALL_PARTS.slice(1)],
    [
      'a rejection past retention',
      { ...REJECTED, rejectReason: 'selfie_unclear', imagesExpireAt: now },
      ALL_PARTS,
      [],
    ],
    ['a revocation', { ...REJECTED, status: 'revoked', rejectReason: 'safety_report' }, ALL_PARTS, []],
    ['a change after approval', APPROVED, ['publicPhoto'], ALL_PARTS.slice(1)],
    ['a change past retention', { ...APPROVED, imagesExpireAt: null }, ALL_PARTS, ['publicPhoto']],
  ])('%s', (_, previous, expectedSteps, expectedKeptPhotos) => {
    const { stepNames, defaultValues } = planIdentityForm({ previous, displayName: 'Sam', now });
    expect(stepNames).toEqual([...expectedSteps, 'review']);
    expect(ALL_PARTS.filter((name) => defaultValues[name])).toEqual(expectedKeptPhotos);
  });
});

test('every reason is worded', () => {
  expect(new Set(Object.keys(REASON_LABELS))).toEqual(new Set([...REJECT_REASONS, ...REVOKE_REASONS]));
});
