import { getPlanStatus } from '../planStatus';

const TRIAL_ACCOUNT = {
    plan: 'trial',
    createdAt: '2027-01-01T12:00:00Z',
    trialEndsAt: '2027-01-04T12:00:00Z',
    planExpiresAt: null,
    quotaBytes: 1000,
    usedBytes: 0,
};
const PAID_ACCOUNT = { ...TRIAL_ACCOUNT, plan: 'paid', planExpiresAt: '2027-02-01T12:00:00Z' };

test('a new trial has 3 days left on a phone whose clock is behind', () => {
    const status = getPlanStatus(TRIAL_ACCOUNT, Date.parse('2027-01-01T11:58:00Z'));

    expect(status.daysLeft).toBe(3);
});

test.each([
    ['2027-01-02T12:00:00Z', 'trial', null],
    ['2027-01-03T12:00:00Z', 'trial', 'trialEnding'],
    ['2027-01-04T12:00:00Z', 'expired', 'expired'],
])('at %s a trial has the state %s and the warning %s', (now, state, warning) => {
    expect(getPlanStatus(TRIAL_ACCOUNT, Date.parse(now))).toMatchObject({ state, warning });
});

test.each([
    ['2027-01-20T12:00:00Z', 'paid', null],
    ['2027-02-01T00:00:00Z', 'paid', 'planEnding'],
    ['2027-02-08T11:59:00Z', 'grace', 'grace'],
    ['2027-02-08T12:00:00Z', 'expired', 'expired'],
])('at %s a paid plan has the state %s and the warning %s', (now, state, warning) => {
    expect(getPlanStatus(PAID_ACCOUNT, Date.parse(now))).toMatchObject({ state, warning });
});

test.each([
    [899, null],
    [900, 'almostFull'],
    [1000, 'full'],
])('%d of 1000 bytes used gives the warning %s', (usedBytes, expected) => {
    const status = getPlanStatus({ ...PAID_ACCOUNT, usedBytes }, Date.parse('2027-01-20T12:00:00Z'));

    expect(status.warning).toBe(expected);
});
