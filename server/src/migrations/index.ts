import { accounts } from './001-accounts';
import { processes } from './002-processes';
import { friends } from './003-friends';
import { events } from './004-events';
import { catalogue } from './005-catalogue';
import { chat } from './006-chat';
import { availability } from './007-availability';
import { notices } from './008-notices';
import { weather } from './009-weather';
import { imports } from './010-imports';
import { safety } from './011-safety';
import { curation } from './012-curation';
import { plainReads } from './013-plain-reads';
import { plans } from './014-plans';
import { openMeetups } from './015-open-meetups';
import { people } from './015b-people';
import { news } from './016-news';
import { approvalLines } from './016b-approval-lines';
import { webPush } from './017-web-push';
import { calendarFeeds } from './017b-calendar-feeds';
import { discovery } from './018-discovery';
import { pictures } from './019-pictures';
import { wayIn } from './020-way-in';
import { sources } from './021-sources';
import { knownCallers } from './022-known-callers';

/** Run in the order of their names. A released migration never changes: add another. */
export const migrations: Record<string, string> = {
  '001-accounts': accounts,
  '002-processes': processes,
  '003-friends': friends,
  '004-events': events,
  '005-catalogue': catalogue,
  '006-chat': chat,
  '007-availability': availability,
  '008-notices': notices,
  '009-weather': weather,
  '010-imports': imports,
  '011-safety': safety,
  '012-curation': curation,
  '013-plain-reads': plainReads,
  '014-plans': plans,
  '015-open-meetups': openMeetups,
  '015b-people': people,
  '016-news': news,
  '016b-approval-lines': approvalLines,
  '017-web-push': webPush,
  '017b-calendar-feeds': calendarFeeds,
  '018-discovery': discovery,
  '019-pictures': pictures,
  '020-way-in': wayIn,
  '021-sources': sources,
  '022-known-callers': knownCallers,
};
