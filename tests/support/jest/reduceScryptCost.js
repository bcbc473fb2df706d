import { crypto } from '../../../dev/fakes/crypto';

// Integration tests sign up hundreds of accounts. The protocol vectors and the acceptance checks use the real cost.
const { deriveScrypt } = crypto;
crypto.deriveScrypt = parameters => deriveScrypt({ ...parameters, N: 1024 });
