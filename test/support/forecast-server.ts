import { DAY, HOUR, msOf } from '@debei/core/time';
import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

export type Hourly = Record<string, unknown[]>;
export type Answer = (response: ServerResponse, hourly: Hourly) => unknown;

export const sendForecast: Answer = (response, hourly) =>
  response.setHeader('content-type', 'application/json').end(JSON.stringify({ hourly }));

export const hang: Answer = () => {};

/** Each slot tells its UTC hour: 18:00Z has 18.4 °C and 18 %. */
function madeUpHours(now: string, days: number): Hourly {
  const midnight = Math.floor(msOf(now) / DAY) * DAY;
  const series = (value: (hour: number) => number) =>
    Array.from({ length: days * 24 }, (_, hour) => value(hour));
  return {
    time: series((hour) => (midnight + hour * HOUR) / 1000),
    temperature_2m: series((hour) => (hour % 24) + 0.4),
    precipitation_probability: series((hour) => hour % 24),
    weather_code: series(() => 2),
  };
}

/** A loopback server that speaks the forecast protocol. Set `answer` to make it misbehave. */
export async function startForecastServer(clock: { now(): string }) {
  const http = createServer((request, response) => {
    const url = new URL(request.url!, upstream.url);
    upstream.requests.push(url);
    const days = Number(url.searchParams.get('forecast_days') ?? 7);
    upstream.answer(response, madeUpHours(clock.now(), days));
  });
  const listen = (port: number) => once(http.listen(port, '127.0.0.1'), 'listening');
  await listen(0);
  const { port } = http.address() as AddressInfo;

  const upstream = {
    url: `http://127.0.0.1:${port}`,
    requests: [] as URL[],
    answer: sendForecast,
    async close() {
      const closed = once(http.close(), 'close');
      http.closeAllConnections();
      await closed;
    },
    reopen: () => listen(port),
  };
  return upstream;
}
