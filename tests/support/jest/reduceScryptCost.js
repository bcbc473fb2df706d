import { crypto } from '../../../dev/fakes/crypto';

// A run signs up hundreds of accounts, and each full-cost derivation takes 128 MiB.
const { deriveScrypt } = crypto;
crypto.deriveScrypt = parameters => deriveScrypt({ ...parameters, N: 1024 });

/** Makes the calling test file derive keys at the production cost. */
export function restoreScryptCost() {
    crypto.deriveScrypt = deriveScrypt;
}
