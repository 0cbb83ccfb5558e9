import { useEffect, useState } from 'react';
import { toShanghaiTime } from '../../domain/dates';
import { PanelSection } from './controls';

const POLL_INTERVAL_MS = 1_500;
const MAX_SHOWN_COUNT = 5;

interface SentMessage {
  channel: 'sms' | 'mail';
  recipient: string;
  text: string;
  sentAt: string;
}

/** What the dev worker has sent in place of real SMS and mail. */
export function SentMessagesSection({ apiUrl }: { apiUrl: string }) {
  const [messages, setMessages] = useState<SentMessage[] | null>([]);

  useEffect(() => {
    const loadMessages = () =>
      fetch(`${apiUrl}/dev/messages`)
        .then(response => (response.ok ? response.json() : null))
        .then(setMessages, () => setMessages(null));
    loadMessages();
    const interval = setInterval(loadMessages, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [apiUrl]);

  return (
    <PanelSection title="SMS and mail" isOpen={Boolean(messages?.length)}>
      {messages === null && <p>The API or Redis is not running.</p>}
      {messages?.length === 0 && (
        <p>Reset codes and mail to managers appear here.</p>
      )}
      {messages?.slice(0, MAX_SHOWN_COUNT).map(message => (
        <div key={message.sentAt + message.recipient}>
          <strong>
            {toShanghaiTime(message.sentAt)} · {message.channel} to{' '}
            {message.recipient}
          </strong>
          {message.text.split('\n').map((line, index) => (
            <div key={index}>{line}</div>
          ))}
        </div>
      ))}
    </PanelSection>
  );
}
