import {
  useNoticeBanner,
  useNotificationResponses,
} from '@/src/hooks/activity/useNotificationRouting';
import { useSocialEvents } from '@/src/hooks/feed/useSocialEvents';

/** Keeps friends' content current and responds to notifications, on every screen. */
export function SocialEventsHost(): null {
  useSocialEvents();
  useNoticeBanner();
  useNotificationResponses();
  return null;
}
