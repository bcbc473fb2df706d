import { createNodeServices } from '../../../fakes/createNodeServices';
import { CHECKS, runCheck } from '../checks';

test.each(CHECKS)('"$name" passes on the Node services', async check => {
    const { errorMessage } = await runCheck(check, createNodeServices());

    expect(errorMessage).toBeNull();
});

test('a primitive that returns a wrong result fails its check', async () => {
    const services = createNodeServices();
    const crypto = { ...services.crypto, deriveHkdfSha256: () => new Uint8Array(32) };
    const check = CHECKS.find(({ name }) => name === 'Key vectors');

    const { errorMessage } = await runCheck(check, { ...services, crypto });

    expect(errorMessage).toMatch(/publicKey is .+, expected /);
});
