import type { chatMergeStores } from '@debei/server/features/chat/merge-stores';
import type { MemoryDb } from './memory-db';

export function memoryChatMergeStores(db: MemoryDb): ReturnType<typeof chatMergeStores> {
  const [chats, messages, members] = [
    db.table('chats'),
    db.table('chatMessages'),
    db.table('chatMembers'),
  ];
  function append(eventId: string, goneId: string): void {
    const [[kept], [gone]] = [chats.find({ eventId }), chats.find({ eventId: goneId })];
    const offset = kept?.lastSeq ?? 0;
    for (const { id, seq } of messages.find({ eventId: goneId }))
      messages.update({ id }, { eventId, seq: seq + offset });
    for (const member of members.remove({ eventId: goneId }))
      members.insertUnique({ ...member, eventId, readSeq: member.readSeq + offset }, [
        'eventId',
        'userId',
      ]);
    if (!gone) return;
    const lastSeq = offset + gone.lastSeq;
    chats.put(
      [{ ...gone, ...kept, eventId, lastSeq, revision: (kept?.revision ?? 0) + 1 }],
      'eventId',
    );
    db.table('pushMarks').put([{ eventId, seenSeq: lastSeq }], 'eventId');
  }
  return {
    chatMerges: {
      append: async (eventId, goneIds) => goneIds.forEach((id) => append(eventId, id)),
    },
  };
}
