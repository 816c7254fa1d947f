import { sessionApi } from '@/api/session';
import { useChatSession } from '@/components/chat/useChatSession';
import { useDevicePosition } from '@/components/location/useDevicePosition';
import { useDeviceRegistration } from '@/components/notifications/useDeviceRegistration';
import { usePushTaps } from '@/components/notifications/usePushTaps';
import { useLocaleSync } from '@/components/profile/useLocaleSync';
import { useLiveUpdates } from './useLiveUpdates';
import { useOfflinePlans, useOfflineChats } from './useOfflinePlans';
import { useScriptPreload } from './useScriptPreload';

/** The hooks that run for as long as someone is signed in. Mounted afresh for each account. */
export function SignedInEffects() {
  sessionApi.endpoints.sessionUser.useQuerySubscription();
  useDevicePosition();
  useLiveUpdates();
  useChatSession();
  useOfflinePlans();
  useOfflineChats();
  useDeviceRegistration();
  usePushTaps();
  useLocaleSync();
  useScriptPreload();
  return null;
}
