/** Repeat rules, expanded by ical.js within a bounded number of steps. */
import { DAY, HOUR } from '@debei/core/time';
import ICAL from 'ical.js';
import { ImportRefusal } from '../rows';
import { floatingTime, wallOf, type Wall } from './wall';

const STEPS_PER_RULE = 5000;
const STEPS_PER_FILE = 500_000;
const LONGEST_INTERVAL = 1000;
const PERIODS: Record<string, number> = { HOURLY: HOUR, DAILY: DAY, WEEKLY: 7 * DAY };

/** The dates from `from` to `to`, both included. The caller folds the rule's UNTIL into `to`. */
export type RuleExpander = (rule: ICAL.Recur, start: Wall, from: Wall, to: Wall) => Wall[];

/**
 * ical.js searches for ever when no date fits, as for "daily, on 30 February". Each of its loops
 * passes one of these two methods, some already in the constructor, so the count is static.
 */
class BoundedIterator extends ICAL.RecurIterator {
  static steps = 0;

  private step(): void {
    if (++BoundedIterator.steps > STEPS_PER_RULE) throw new RangeError('Too many steps');
  }

  override check_contracting_rules(): boolean {
    this.step();
    const { last, rule } = this as unknown as { last: ICAL.Time; rule: { until: ICAL.Time } };
    return wallOf(last) > wallOf(rule.until) || super.check_contracting_rules();
  }

  override increment_month(): void {
    this.step();
    super.increment_month();
  }
}

/** For the others ical.js gives wrong dates. */
function isSupported({ freq, interval, parts }: ICAL.Recur): boolean {
  const picksAmongWeekdays =
    parts.BYDAY &&
    !parts.BYMONTHDAY &&
    (freq === 'MONTHLY' || (freq === 'YEARLY' && parts.BYMONTH?.length === 1));
  return (
    Boolean(freq) &&
    interval <= LONGEST_INTERVAL &&
    !parts.BYWEEKNO &&
    (!parts.BYSETPOS || Boolean(picksAmongWeekdays))
  );
}

/** ical.js lets a yearly 29 February spill into March, where the standard leaves that year out. */
function hasSpilled({ freq, parts }: ICAL.Recur, start: ICAL.Time, date: ICAL.Time): boolean {
  if (freq !== 'YEARLY' || parts.BYDAY || parts.BYYEARDAY) return false;
  return !(parts.BYMONTHDAY ?? [start.day]).some((day) => day < 0 || day === date.day);
}

/** A series that began years ago is taken up a whole number of periods later. */
function lateStart(rule: ICAL.Recur, start: Wall, from: Wall): Wall {
  if (rule.freq === 'MONTHLY' && !rule.count && (rule.parts.BYDAY ?? rule.parts.BYMONTHDAY)) {
    const [date, wanted] = [new Date(start), new Date(from)];
    const months =
      (wanted.getUTCFullYear() - date.getUTCFullYear()) * 12 +
      wanted.getUTCMonth() -
      date.getUTCMonth();
    const skipped = (Math.floor(months / rule.interval) - 1) * rule.interval;
    // The rule names its days, so any day of an earlier month will do as the start.
    return skipped > 0 ? date.setUTCMonth(date.getUTCMonth() + skipped, 1) : start;
  }
  const period = (PERIODS[rule.freq] ?? 0) * rule.interval;
  if (rule.count || !period) return start;
  return start + Math.max(0, Math.floor((from - start) / period) - 1) * period;
}

/** One for each file, as its rules share a budget. */
export function ruleExpander(): { expand: RuleExpander; checkBudget: () => void } {
  let spent = 0;
  function checkBudget(): void {
    if (spent > STEPS_PER_FILE) throw new ImportRefusal('tooManyRules');
  }
  return {
    checkBudget,
    expand(rule, start, from, to) {
      checkBudget();
      if (to < from || to < start) return [];
      if (!isSupported(rule)) throw new ImportRefusal('badRule', rule.toString());
      const bounded = rule.clone();
      bounded.until = floatingTime(to);
      for (const part of ['BYMONTH', 'BYHOUR', 'BYMINUTE'] as const)
        bounded.parts[part]?.sort((a, b) => a - b);
      const dtstart = floatingTime(lateStart(rule, start, from));
      const walls: Wall[] = [];
      BoundedIterator.steps = 0;
      try {
        const dates = new BoundedIterator({ rule: bounded, dtstart });
        for (let date = dates.next(); date; date = dates.next()) {
          if (!hasSpilled(rule, dtstart, date)) walls.push(wallOf(date));
        }
      } catch {
        throw new ImportRefusal('badRule', rule.toString());
      } finally {
        spent += BoundedIterator.steps;
      }
      return walls.filter((wall) => wall >= from);
    },
  };
}
