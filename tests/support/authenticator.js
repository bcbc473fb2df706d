import { URI } from 'otpauth';

import { enableTotp, startTotpSetup } from '~/global/security/accountSecurity';

import { queryServerDatabase } from './server';

/** Turns TOTP on for the account of `device` and returns its code generator. */
export async function setUpAuthenticator(device) {
    const { uri, authVerifier } = await startTotpSetup(device.session, device.password);
    const authenticator = URI.parse(uri);
    await enableTotp(device.session, { authVerifier, totpCode: authenticator.generate() });
    // As if the setup was long ago: otherwise the current step would count as used.
    await queryServerDatabase('UPDATE accounts SET totp_last_step = 0 WHERE id = $1', [device.accountId]);
    return authenticator;
}

export function generateExpiredCode(authenticator) {
    return authenticator.generate({ timestamp: Date.now() - 2 * 60 * 1000 });
}
