import { expect, test } from 'vitest';
import { describeApi } from '../support/use-server';

describeApi('an empty desk', (server) => {
  test('shows the first steps until there is an event', async () => {
    const curator = await server.curator();
    const firstSteps = async () => (await curator.get('/curation/tasks')).firstSteps;
    expect(await firstSteps()).toEqual({ placeCount: 0 });
    await server.place();
    expect(await firstSteps()).toEqual({ placeCount: 1 });
    await server.publicEvent();
    expect(await firstSteps()).toBeUndefined();
  });
});
