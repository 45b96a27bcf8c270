import { createHttpClient } from '@/api/httpClient';
import type { Backend } from '@dev/fakes/network';

export interface MailMessage {
  recipient: string;
  subject: string;
  body: string;
}

/** Returns the fake mailer's messages, newest first. */
export function readMailbox(backend: Backend, recipient?: string): Promise<MailMessage[]> {
  const query = recipient ? `?recipient=${encodeURIComponent(recipient)}` : '';
  return createHttpClient({ adapters: backend, apiUrl: backend.apiUrl }).request(
    'GET',
    `/dev/mailbox${query}`,
  );
}

export async function readSignInCode(backend: Backend, email: string): Promise<string> {
  const messages = await readMailbox(backend, email);
  const code = messages.map(({ body }) => /code is (\d{6})/.exec(body)?.[1]).find(Boolean);
  if (!code) throw new Error(`The mailbox has no sign-in code for ${email}`);
  return code;
}
