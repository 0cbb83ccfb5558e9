import type { FakePushService } from '../push/fakePushService';
import { PushSection } from './PushSection';
import { SentMessagesSection } from './SentMessagesSection';

export function MessagingSections({
  push,
  apiUrl,
}: {
  push: FakePushService;
  apiUrl: string;
}) {
  return (
    <>
      <SentMessagesSection apiUrl={apiUrl} />
      <PushSection push={push} apiUrl={apiUrl} />
    </>
  );
}
