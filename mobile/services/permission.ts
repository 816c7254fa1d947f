import type { PermissionResponse } from 'expo';
import type { Permission } from './types';

export function toPermission({ granted, status, canAskAgain }: PermissionResponse): Permission {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}
