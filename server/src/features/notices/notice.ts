import type { NotificationSwitches } from '@debei/core/schemas/user';
import type { Locale } from '@debei/core/vocabulary';
import type { Context } from '../../platform/context';
import type { MailContent } from '../../platform/mail/compose';
import type { Push } from '../../platform/push/push-sender';

/** Something that people hear about outside the app. Its kind decides what else it holds. */
export interface Notice {
  kind: string;
  /** Who caused it. Those who blocked them hear nothing. */
  actorId?: string;
}

export interface Description {
  /** Those whom it still concerns. */
  userIds: string[];
  pushIn(locale: Locale): Push | null;
  /** For those whom no push reached, if it is too urgent to wait. */
  mailIn?(locale: Locale): Omit<MailContent, 'to' | 'locale'>;
}

export interface NoticeKind {
  /** The member's switch for it, if it can be switched off. */
  switch: keyof NotificationSwitches | null;
  /** Words it when it goes out, unless it is no longer true. */
  describe(ctx: Context, notice: Notice, userIds: string[]): Promise<Description | null>;
}

declare module '../../platform/feature' {
  interface Feature {
    /** The kinds of notice that it sends, by name. */
    notices?: Record<string, NoticeKind>;
  }
}

export function kindOf({ features }: Context, { kind }: Notice): NoticeKind {
  const [found] = features.flatMap(({ notices }) => notices?.[kind] ?? []);
  if (!found) throw new Error(`No feature lists the notice ${kind}`);
  return found;
}
