import { expect, test } from 'vitest';
import { at } from '../support/clock';
import { describeApi } from '../support/use-server';

describeApi('the calendar file', (server) => {
  test('goes to those who see the event, and to nobody else', async () => {
    const [host, stranger] = [await server.member(), await server.member()];
    const { id: placeId } = await server.place();
    const startAt = at('2027-06-05 18:00');
    const { id } = await host.post('/events', { title: 'Barbecue', startAt, placeId });
    const path = `/events/${id}/calendar.ics`;

    const { headers, body } = await host.request('GET', path);
    expect(headers.get('content-type')).toBe('text/calendar; charset=utf-8');
    expect(body).toContain('DTSTART;TZID=Europe/Berlin:20270605T180000');
    expect(body).toContain('DTEND;TZID=Europe/Berlin:20270605T210000\r\nSUMMARY:Barbecue');
    expect(body).toContain('LOCATION:Alte Werft');
    await expect(stranger.get(path)).rejects.toMatchObject({ status: 404 });
    await expect(server.anonymous.get(path)).rejects.toMatchObject({ status: 404 });

    await host.post(`/events/${id}/cancel`);
    expect(await host.get(path)).toContain('STATUS:CANCELLED');
  });
});
