import { useState } from 'react';
import type { RequestRead } from '../../services/api/generated';
import type { FakePushService } from '../push/fakePushService';
import { Choice, PanelSection } from './controls';

const STATUSES = ['reviewing', 'accepted', 'rejected', 'converted'] as const;

async function fetchNewestRequest(apiUrl: string, token: string) {
  const response = await fetch(`${apiUrl}/requests?limit=1`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  const page: { items?: RequestRead[] } = await response.json();
  return page.items?.[0];
}

export function PushSection({
  push,
  apiUrl,
}: {
  push: FakePushService;
  apiUrl: string;
}) {
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('accepted');
  const [result, setResult] = useState(
    'Announces a status without changing the request on the server.',
  );

  async function emitChange() {
    const token = push.getRegisteredToken();
    const request = token && (await fetchNewestRequest(apiUrl, token));
    if (!request) {
      return setResult('Sign in, online, as a grower who has a request.');
    }
    const { id: requestId, number } = request;
    push.emitRequestChange({ requestId, number, status });
    setResult(`Emitted ${number}: ${status}.`);
  }

  return (
    <PanelSection title="Push">
      <Choice
        label="Status"
        value={status}
        options={STATUSES}
        onChange={value => setStatus(value)}
      />
      <button onClick={emitChange}>Emit for the newest request</button>
      <p>{result}</p>
    </PanelSection>
  );
}
