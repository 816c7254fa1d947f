/** Someone who has been going or maybe, and has not left the chat since. */
export interface ChatMemberRow {
  eventId: string;
  userId: string;
  muted: boolean;
}

export interface ChatTables {
  chatMembers: ChatMemberRow;
}
