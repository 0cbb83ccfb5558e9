import { readFileSync } from 'node:fs';

export interface Credentials {
  account: string;
  password: string;
}

/** Returns a login from dev/accounts.json. All tests of a run share these accounts, so only read from them. */
export function getDemoAccount(name: string): Credentials {
  const accounts: Credentials[] = JSON.parse(
    readFileSync(require.resolve('../../dev/accounts.json'), 'utf8'),
  );
  const match = accounts.find(({ account }) => account === name);
  if (!match) {
    throw new Error(`dev/accounts.json has no account "${name}"`);
  }
  return { account: match.account, password: match.password };
}
