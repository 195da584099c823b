import type { NotificationResponse } from '@/src/device/notifications';
import type { ReactElement } from 'react';

import type { PhoneState } from '@/dev/fakes/phoneState';

interface NotificationListProps {
  state: PhoneState;
  onTap(response: NotificationResponse): void;
}

export function NotificationList({ state, onTap }: NotificationListProps): ReactElement {
  const { weeklyReminder, postedNotifications } = state;
  if (!weeklyReminder && postedNotifications.length === 0) return <p>None posted or scheduled.</p>;

  return (
    <>
      {weeklyReminder && (
        <button onClick={() => onTap({ kind: 'reminder' })}>Weekly: {weeklyReminder.body}</button>
      )}
      {postedNotifications.map(({ id, title, body, clipId }) => (
        <button key={id} onClick={() => onTap({ kind: 'reaction', clipId })}>
          {title}: {body}
        </button>
      ))}
    </>
  );
}
