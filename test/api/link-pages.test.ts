import { DAY } from '@debei/core/time';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { at } from '../support/clock';
import { describeApi, useServer } from '../support/use-server';

async function load(url: string, language = 'en-GB,en;q=0.9,de;q=0.8') {
  const response = await fetch(url, { headers: { 'accept-language': language } });
  const html = await response.text();
  const [head, body] = html.split('<body>');
  return { status: response.status, headers: response.headers, html, head, body };
}

describeApi('the page of a shared link', (server) => {
  async function shared(input = {}, hostName = 'Mara Klein') {
    const host = await server.member(hostName);
    const { id } = await host.post('/events', {
      title: 'Barbecue',
      startAt: at('2027-06-02 18:00'),
      freeAddress: 'Gartenweg 3, Merzig',
      description: 'The key is under the mat',
      ...input,
    });
    return { host, id, ...(await host.post(`/events/${id}/invite-link`)) };
  }

  test('holds title, time, place, first name, turnout and each way to answer', async () => {
    const { url, token } = await shared();
    const { status, body, html } = await load(url);
    expect(status).toBe(200);
    for (const text of ['Barbecue', 'Tomorrow, 18:00', 'Gartenweg 3, Merzig', 'Mara invites you'])
      expect(body).toContain(text);
    for (const answer of ['going', 'maybe', 'no'])
      expect(body).toContain(`href="/sign-in?invite=${token}&amp;answer=${answer}"`);
    expect(body).toContain('1 going');
    expect(body).toContain(`href="debei://i/${token}"`);
    expect(html).not.toMatch(/Klein|under the mat/);
  });

  test('tells messengers only the title and a time that stays true', async () => {
    const { head, headers } = await load((await shared()).url);
    expect(head).toContain('property="og:title" content="Barbecue"');
    expect(head).toContain('property="og:description" content="Wednesday, 2 June 2027, 18:00"');
    expect(head).toContain(`content="${server.url}/link-preview.png"`);
    expect(head).toContain('name="robots" content="noindex"');
    expect(head).not.toMatch(/Mara|Gartenweg/);
    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
    });
  });

  test('names who shared it beside the host, and shows a forecast without waiting for one', async () => {
    const { id, token } = await shared({ freeAddress: 'Markt 1, Homburg' });
    const jonas = await server.member('Jonas Weber');
    await jonas.post(`/invites/${token}/accept`);
    const { url } = await jonas.post(`/events/${id}/invite-link`);
    let deliver;
    const slow = new Promise((resolve) => (deliver = resolve));
    const source = vi.spyOn(server.weather, 'get').mockReturnValue(slow);
    onTestFinished(() => source.mockRestore());

    const { body } = await load(url);
    expect(body).toMatch(/Jonas invites you.*Hosted by Mara.*2 going/s);
    expect(body).not.toMatch(/Weber|°/);
    deliver({ tempC: 17.6, precipProb: 40, code: 3 });
    await expect.poll(async () => (await load(url)).body).toMatch(/18°.*Overcast\n40% rain/s);
  });

  test.each([
    [{ capacity: 1 }, /No places left.*Waiting list/s],
    [
      { dateOptions: [at('2027-06-02 18:00'), at('2027-06-04 18:00')] },
      /Date still open.*Wed 2 Jun · Fri 4 Jun.*Vote on a day/s,
    ],
  ])('promises no place or date that %j does not have', async (input, words) => {
    expect((await load((await shared(input)).url)).body).toMatch(words);
  });

  test.each(['de-DE,de;q=0.9,en;q=0.8', '*', ''])(
    'speaks German when asked for %j',
    async (language) => {
      const { html } = await load((await shared()).url, language);
      for (const text of ['<html lang="de">', 'Mara lädt dich ein', 'Morgen, 18:00'])
        expect(html).toContain(text);
    },
  );

  test('keeps what people wrote as text', async () => {
    const text = '"></title><script>$`$&</script>';
    const { html } = await load((await shared({ title: text, freeAddress: text }, text)).url);
    expect(html).not.toContain('<script>');
    const escaped = '&quot;&gt;&lt;/title&gt;&lt;script&gt;$`$&amp;&lt;/script&gt;';
    expect(html.split(escaped).length - 1).toBe(5);
  });

  test('opens with the full stop of a sentence stuck to it', async () => {
    expect((await load(`${(await shared()).url}.`)).body).toContain('Barbecue');
  });

  test.each([
    ['cancelled', ({ host, id }) => host.post(`/events/${id}/cancel`)],
    ['reset', ({ host, id }) => host.delete(`/events/${id}/invite-link`)],
    ['expired', () => server.clock.advance(2 * DAY)],
  ])('answers 410 and gives nothing away once %s', async (_how, end) => {
    const link = await shared();
    await end(link);
    const { status, html } = await load(link.url);
    expect(status).toBe(410);
    expect(html).toContain('<h1>This event is no longer available</h1>');
    expect(html).not.toMatch(/Barbecue|Mara|Gartenweg/);
  });

  test.each(['A'.repeat(22), 'cutShort', '%22%3E%00'])('answers 404 for %s', async (token) => {
    const { status, body } = await load(`${server.url}/i/${token}`);
    expect(status).toBe(404);
    expect(body).toContain('This event is no longer available');
  });

  test('offers no app links unless they are set', async () => {
    for (const file of ['apple-app-site-association', 'assetlinks.json'])
      expect((await load(`${server.url}/.well-known/${file}`)).status).toBe(404);
  });
});

describe('app links', () => {
  const fingerprint = (byte: string) => Array(32).fill(byte).join(':');
  const server = useServer({
    backend: 'memory',
    env: {
      IOS_APP_ID: 'TEAM123.app.debei',
      ANDROID_CERT_SHA256: `${fingerprint('ab')}, ${fingerprint('CD')}`,
    },
  });

  async function wellKnown(file: string) {
    const { headers, html } = await load(`${server.url}/.well-known/${file}`);
    expect(headers.get('content-type')).toContain('application/json');
    return JSON.parse(html);
  }

  test('name the iOS app and its paths', async () => {
    const [details] = (await wellKnown('apple-app-site-association')).applinks.details;
    expect(details.appIDs).toEqual(['TEAM123.app.debei']);
    expect(details.components).toContainEqual({ '/': '/i/*' });
  });

  test('name the Android app and each of its certificates', async () => {
    const [{ target }] = await wellKnown('assetlinks.json');
    expect(target).toEqual({
      namespace: 'android_app',
      package_name: 'app.debei',
      sha256_cert_fingerprints: [fingerprint('AB'), fingerprint('CD')],
    });
  });
});
