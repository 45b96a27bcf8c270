import type { TestClient } from '@dev/testing/clients';
import { readSignInCode } from '@dev/testing/mailbox';

import type { AppPage } from './AppPage';

/** Signs in through the screens to an account that has a key, which leads to the Unlock screen. */
export async function signInLocked(app: AppPage, { backend, email }: TestClient): Promise<void> {
  await app.getField('Email').fill(email);
  await app.getButton('Email me a code').click();
  await app.getField('Code').waitFor();
  await app.getField('Code').fill(await readSignInCode(backend, email));
  await app.getHeading('Unlock this phone').waitFor();
}
