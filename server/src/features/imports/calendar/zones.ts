/** A calendar's time zones. The process's own zone never plays a part. */
import { TZDate } from '@date-fns/tz/date';
import {
  atLocal,
  DAY,
  MINUTE,
  REGION_ZONE,
  SECOND,
  toInstant,
  type Instant,
} from '@debei/core/time';
import ICAL from 'ical.js';
import { findIana } from 'windows-iana';
import { ImportRefusal } from '../rows';
import type { RuleExpander } from './rules';
import { wallOf, type Wall } from './wall';

export type Zone = (wall: Wall) => Instant;
export type ZoneFinder = (name: string) => Zone;

export const utcZone: Zone = toInstant;
export const regionZone: Zone = (wall) => {
  const written = toInstant(wall);
  return atLocal(written.slice(0, 10), written.slice(11, 19));
};

function ianaZone(name: string): Zone | undefined {
  let timeZone: string;
  try {
    ({ timeZone } = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions());
  } catch {
    return undefined;
  }
  if (timeZone === REGION_ZONE) return regionZone;
  return (wall) => {
    const { year, month, day, hour, minute, second } = ICAL.Time.fromJSDate(new Date(wall), true);
    return toInstant(new TZDate(year, month - 1, day, hour, minute, second, timeZone).getTime());
  };
}

function offsetZone(name: string): Zone | undefined {
  const [, sign, hours, minutes = 0] = /^(?:UTC|GMT)? ?([+-])(\d\d?):?(\d\d)?$/i.exec(name) ?? [];
  if (!sign) return undefined;
  const offset = Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)) * MINUTE;
  return (wall) => toInstant(wall - offset);
}

const DEFINED_UNTIL = Date.UTC(2100, 0);
const DEFINED_SINCE = Date.UTC(1990, 0);

/** ICAL.Timezone would expand the definition's rules without any bound. */
function definedZone(definition: ICAL.Component, expand: RuleExpander): Zone | undefined {
  const changes = definition
    .getAllSubcomponents()
    .flatMap((observance) => {
      const [start, before, after, rule] = ['dtstart', 'tzoffsetfrom', 'tzoffsetto', 'rrule'].map(
        (name) => observance.getFirstPropertyValue(name),
      );
      if (!(
        start instanceof ICAL.Time &&
        before instanceof ICAL.UtcOffset &&
        after instanceof ICAL.UtcOffset
      ))
        return [];
      const listed = observance
        .getAllProperties('rdate')
        .flatMap((property): unknown[] => property.getValues());
      const walls = [start, ...listed.filter((time) => time instanceof ICAL.Time)].map(wallOf);
      if (rule instanceof ICAL.Recur) {
        walls.push(
          ...expand(
            rule,
            wallOf(start),
            DEFINED_SINCE,
            rule.until ? wallOf(rule.until) + DAY : DEFINED_UNTIL,
          ),
        );
      }
      return walls.map((wall) => ({ wall, before: before.toSeconds(), after: after.toSeconds() }));
    })
    .sort((a, b) => a.wall - b.wall);
  const [first] = changes;
  return (
    first &&
    ((wall) =>
      toInstant(
        wall - (changes.findLast((change) => change.wall <= wall)?.after ?? first.before) * SECOND,
      ))
  );
}

/** A well-known name beats the file's own definition, which is often partial or wrong. */
export function zoneFinder(
  definitions: Map<string, ICAL.Component>,
  expand: RuleExpander,
): ZoneFinder {
  const zones = new Map<string, Zone | undefined>();
  function find(name: string): Zone | undefined {
    const definition = definitions.get(name);
    return (
      ianaZone(findIana(name, '001')[0] ?? name) ??
      (definition && definedZone(definition, expand)) ??
      offsetZone(name) ??
      // As in "/mozilla.org/20050126_1/Europe/Berlin".
      ianaZone(name.split('/').slice(-2).join('/'))
    );
  }
  return (name) => {
    if (!zones.has(name)) zones.set(name, find(name));
    const zone = zones.get(name);
    if (!zone) throw new ImportRefusal('unknownZone', name);
    return zone;
  };
}
