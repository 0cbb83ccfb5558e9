import type { FakePushService } from '../push/fakePushService';

export function MessagingSections(_props: {
  push: FakePushService;
  apiUrl: string;
}) {
  return null;
}
