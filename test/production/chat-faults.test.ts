import { followChat } from '@debei/core/chat/follow';
import { Outbox, statusOf } from '@debei/core/chat/outbox';
import { transcriptOf } from '@debei/core/chat/transcript';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createSocket } from '../../mobile/services/socket';
import type { Member } from '../support/arrange';
import { chatAmong, textsOf } from '../support/chat';
import { createClient } from '../support/client';
import { startDatabaseProxy } from '../support/database-proxy';
import { deviceStorage } from '../support/device-storage';
import { startLoadBalancer } from '../support/load-balancer';
import { startProduction } from '../support/production';
import { useServer } from '../support/use-server';

const CLIENTS = 20;
const MESSAGES_EACH = 100;
const TOTAL = CLIENTS * MESSAGES_EACH;
const STALL_MS = 70_000;

/** Only sets the scene; the clients never talk to it. */
const backstage = useServer();

const times = <Item>(length: number, make: (index: number) => Item) =>
  Array.from({ length }, (_, index) => make(index));

/** The app's own socket, outbox and catching up, without the screens. */
async function startPhone(member: Member, chat, servers, firstServer: number) {
  const network = await startLoadBalancer(servers, firstServer);
  const fetchPage = (query) =>
    createClient(network.url, member.token).get(
      `${chat.path}/messages?${new URLSearchParams(query)}`,
    );
  let transcript = transcriptOf(await fetchPage({}));
  /** In the order in which they appeared on the screen. */
  const appeared = new Set<string>();

  const socket = createSocket(network.url);
  const outbox = new Outbox(deviceStorage(), socket);
  const stops = [
    outbox.open(member.id),
    followChat(socket, chat.channelId, {
      fetchPage,
      read: () => transcript,
      write(changed) {
        transcript = changed;
        for (const { id } of changed.items.slice(appeared.size)) appeared.add(id);
      },
    }),
    socket.open(member.token),
    network.close,
  ];
  onTestFinished(() => stops.forEach((stop) => stop()));
  const texts = times(MESSAGES_EACH, (index) => `${member.username} ${index}`);
  return { member, texts, network, outbox, appeared, items: () => transcript.items };
}

function describeStall(phones, servers) {
  const sent = phones.map(({ outbox }) => outbox.messages().filter(({ seq }) => seq).length);
  return [
    `Stalled. Sent: ${sent}. Shown: ${phones.map(({ items }) => items().length)}.`,
    ...servers.map(({ child, output }) => `Exit code ${child.exitCode}: ${output().slice(-3000)}`),
  ].join('\n');
}

test(
  '2,000 messages reach 20 clients once and in one order, through every kind of failure',
  { timeout: 3 * STALL_MS },
  async () => {
    const members = await Promise.all(times(CLIENTS, () => backstage.member()));
    const chat = await chatAmong(backstage, members[0], members.slice(1));
    const database = await startDatabaseProxy(backstage.database.url);
    onTestFinished(database.shut);
    async function startOne() {
      const server = await startProduction(database.url);
      onTestFinished(async () => void (await server.stop('SIGKILL')));
      return server;
    }
    const servers = await Promise.all(times(2, startOne));
    const phones = await Promise.all(
      members.map((member, index) => startPhone(member, chat, servers, index)),
    );
    const statuses = () => phones.flatMap(({ outbox }) => outbox.messages().map(statusOf));
    const until = (isReached: () => boolean) =>
      vi.waitUntil(isReached, { timeout: STALL_MS }).catch(() => {
        throw new Error(describeStall(phones, servers));
      });
    const untilAnswered = (count: number) =>
      until(() => statuses().filter((status) => status !== 'queued').length >= count);

    async function write({ outbox, texts }) {
      for (const text of texts)
        await outbox.add({ eventId: chat.id, channelId: chat.channelId, clientId: text, text });
    }
    async function dropSockets() {
      for (let turn = 1; turn < 2 * CLIENTS; turn++) {
        await untilAnswered((turn * TOTAL) / (2 * CLIENTS));
        phones[turn % CLIENTS].network.cut();
      }
    }
    async function cutDatabase() {
      // The last cut loses the last broadcasts, after which no gap shows.
      for (const share of [0.2, 0.7, 0.98]) {
        await untilAnswered(share * TOTAL);
        database.cut();
      }
    }
    async function killOneServer() {
      await untilAnswered(0.4 * TOTAL);
      await servers[0].stop('SIGKILL');
      servers[0] = await startOne();
    }
    await Promise.all([...phones.map(write), dropSockets(), cutDatabase(), killOneServer()]);
    await untilAnswered(TOTAL);
    expect(new Set(statuses())).toEqual(new Set(['sent']));
    await until(() => phones.every(({ items }) => items().length >= TOTAL));

    const stored = await backstage.database.query('select * from "chatMessages" order by seq');
    const ids = stored.map(({ id }) => id);
    expect(stored.map(({ seq }) => seq)).toEqual(times(TOTAL, (index) => index + 1));
    for (const { member, texts, items, appeared, outbox } of phones) {
      const own = stored.filter(({ authorId }) => authorId === member.id);
      expect(textsOf(own)).toEqual(texts);
      expect(outbox.messages().map(({ seq }) => seq)).toEqual(own.map(({ seq }) => seq));
      expect(items().map(({ id }) => id)).toEqual(ids);
      expect([...appeared]).toEqual(ids);
    }
    for (const { child, output } of servers) {
      expect(child.exitCode).toBeNull();
      expect(output()).not.toContain('Request failed');
    }
  },
);
