import {
  createCriteriaParams,
  getRepeatCriteria,
  parseCriteriaParams,
  selectPetIds,
} from '../../src/validation/bookingCriteria.js';

test('the criteria of a past walk survive conversion to route params', () => {
  const criteria = getRepeatCriteria({
    kind: 'walk',
    petIds: ['dog', 'cat'],
    timeZone: 'Europe/Berlin',
    start: new Date('2027-07-01T07:30Z'),
    end: new Date('2027-07-01T08:15Z'),
  });
  expect(parseCriteriaParams(createCriteriaParams(criteria))).toEqual({
    kind: 'walk',
    petIds: ['dog', 'cat'],
    startTime: '09:30',
    durationMinutes: 45,
  });
});

test('empty criteria are left out of the params', () => {
  expect(createCriteriaParams({ kind: 'walk', startDate: null, petIds: [] })).toStrictEqual({ kind: 'walk' });
});

test('invalid params in a link are ignored', () => {
  const params = {
    kind: 'grooming',
    startDate: '2027-02-30',
    endDate: '2027-03-02',
    startTime: '25:00',
    durationMinutes: '9000',
    petIds: 'dog',
  };
  expect(parseCriteriaParams(params)).toStrictEqual({ petIds: ['dog'] });
});

test.each([
  [{ kind: 'walk' }, ['dog']],
  [{ kind: 'boarding' }, ['dog', 'cat']],
  [{ kind: 'walk', petIds: ['cat', 'deleted'] }, ['cat']],
  [{ kind: 'walk', petIds: ['deleted'] }, ['dog']],
])('criteria %j select petIds=%j', (criteria, expectedPetIds) => {
  const pets = ['dog', 'cat'].map((species) => ({ id: species, species }));
  expect(selectPetIds(pets, criteria)).toEqual(expectedPetIds);
});
