import { useEffect, useState, type ReactNode } from 'react';

import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { SectionTitle } from '@/components/shared/SectionTitle';
import type { Backend } from '@dev/fakes/network';
import { readMailbox, type MailMessage } from '@dev/testing/mailbox';

const POLL_INTERVAL_MS = 2_000;
const MAX_MESSAGE_COUNT = 3;

export function Mailbox({ backend }: { backend: Backend }): ReactNode {
  const [messages, setMessages] = useState<MailMessage[]>([]);

  useEffect(() => {
    const interval = setInterval(
      () => void readMailbox(backend).then(setMessages, () => setMessages([])),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [backend]);

  return (
    <>
      <SectionTitle title="Mailbox" />
      <ListGroup>
        {messages.length === 0 && (
          <ListRow title="No email yet" subtitle="Sign-in codes and invites appear here." />
        )}
        {messages.slice(0, MAX_MESSAGE_COUNT).map(({ recipient, body }, index) => (
          <ListRow key={index} title={recipient} subtitle={body.split('\n')[0]} />
        ))}
      </ListGroup>
    </>
  );
}
