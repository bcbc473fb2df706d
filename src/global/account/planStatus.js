import { millisecondsInDay } from 'date-fns/constants';

const GRACE_PERIOD_MS = 7 * millisecondsInDay;
const ALMOST_FULL_FRACTION = 0.9;

function getPlanState(plan, timeLeftMs) {
    if (timeLeftMs > 0) {
        return plan;
    }
    return plan === 'paid' && timeLeftMs > -GRACE_PERIOD_MS ? 'grace' : 'expired';
}

function getPlanWarning({ state, daysLeft, usedFraction }) {
    if (state === 'expired') {
        return 'expired';
    }
    if (usedFraction >= 1) {
        return 'full';
    }
    if (state === 'grace') {
        return 'grace';
    }
    if (daysLeft <= 1) {
        return state === 'trial' ? 'trialEnding' : 'planEnding';
    }
    return usedFraction >= ALMOST_FULL_FRACTION ? 'almostFull' : null;
}

/**
 * Evaluates the account's plan at `now`, because the cached entity does not change when a deadline passes.
 * `state` is `trial`, `paid`, `grace` or `expired`. `warning` names the most urgent problem, or is null.
 */
export function getPlanStatus(account, now) {
    const endsAt = Date.parse(
        account.plan === 'trial' ? account.trialEndsAt : (account.planExpiresAt ?? account.trialEndsAt),
    );
    const status = {
        state: getPlanState(account.plan, endsAt - now),
        endsAt,
        // The lower bound keeps a phone clock that runs behind the server's from adding a day to a new trial.
        daysLeft: Math.ceil((endsAt - Math.max(now, Date.parse(account.createdAt) + 1000)) / millisecondsInDay),
        usedFraction: account.usedBytes / account.quotaBytes,
    };
    return { ...status, warning: getPlanWarning(status) };
}
