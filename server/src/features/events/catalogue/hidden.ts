import type { Context, Viewer } from '../../../platform/context';
import { isHiddenFrom } from '../../accounts/hidden';

/** The ids of the meetups that a block hides from the viewer. */
export function hiddenMeetups({ catalogue }: Context, viewer: Viewer): string[] {
  if (!viewer.blocks) return [];
  return [...catalogue.meetups.values()]
    .filter(({ hostId }) => isHiddenFrom(viewer, hostId))
    .map(({ id }) => id);
}
