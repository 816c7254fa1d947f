const APPROVAL_LINE = {
  de: 'Dieses Event ist jetzt öffentlich. Wer neu dazukommt, liest ab hier mit.',
  en: 'This event is now public. Newcomers read from here on.',
};

/** Fills the number that merging an event with its public copy left free between their chats. */
export const approvalLines = /* sql */ `
  insert into "chatMessages" (id, "eventId", seq, "clientId", text, line, "sentAt", removed)
  select gen_random_uuid(), "eventId", "openAfter" + 1, gen_random_uuid(), line ->> 'de', line,
    coalesce(
      (select min("sentAt") from "chatMessages" where "eventId" = chats."eventId" and seq > "openAfter"),
      "lastSentAt"),
    false
  from chats, cast('${JSON.stringify(APPROVAL_LINE)}' as jsonb) line
  where "eventId" in (select "eventId" from "formerIds");
`;
