import { fireEvent, screen } from '@testing-library/react-native';
import { documents } from '@/services/documents';
import { renderApp } from '../support/renderApp';
import { page } from '../support/server';
import { pass } from '../support/time';
import { aUser } from '../support/users';

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({
    assets: [{ name: 'Programm (2).csv', size: 2048, uri: 'file:///cache/programm.csv' }],
  }),
}));
jest.mock('expo-file-system', () => ({
  File: class {
    arrayBuffer = async () => new ArrayBuffer(2048);
  },
}));

const report = {
  counts: { created: 2, updated: 0, unchanged: 0, cancelled: 0, skipped: 0, refused: 1, left: 0 },
  remarks: [],
  lines: [
    {
      row: 4,
      outcome: 'refused',
      title: 'Markt',
      reasons: [{ code: 'badDate', value: '{{bald}}' }],
    },
  ],
};

async function previewWith(routes) {
  const app = await renderApp('/curator/import', {
    user: aUser({ role: 'curator' }),
    services: { documents },
    routes: {
      'GET /sources': page([{ id: 'merzig', name: 'Stadt Merzig', address: null }]),
      ...routes,
    },
  });
  fireEvent.press(await screen.findByText('Choose a file'));
  expect(await screen.findByText('Programm (2).csv')).toBeOnTheScreen();
  fireEvent.press(await screen.findByText('Stadt Merzig'));
  fireEvent.press(screen.getByText('Concert'));
  fireEvent.press(screen.getByText('Show preview'));
  return app;
}

test('a curator previews a file, confirms it and follows its progress', async () => {
  let run = { id: 'run', state: 'previewed', percent: 0, report };
  const { server } = await previewWith({
    'POST /imports': () => run,
    'GET /imports/run': () => run,
    'POST /imports/run/confirm': () => (run = { ...run, state: 'running', percent: 40 }),
  });
  expect(await screen.findByText(/“{{bald}}” is not a date/)).toBeOnTheScreen();
  expect(server.requestsTo('POST /imports')[0].query).toEqual({
    kind: 'events',
    source: 'Stadt Merzig',
    fileName: 'Programm (2).csv',
    category: 'concert',
  });

  fireEvent.press(screen.getByText('Import 2 changes'));
  await pass(1000);
  expect(await screen.findByRole('progressbar', { value: { now: 40 } })).toBeOnTheScreen();
  run = { ...run, state: 'done' };
  await pass(1000);
  expect(await screen.findByText('The import is complete.')).toBeOnTheScreen();
});

test('a workbook gets advice beside the file, and the form keeps its values', async () => {
  const refused = JSON.stringify({ code: 'unreadable_file', reason: { code: 'workbook' } });
  await previewWith({ 'POST /imports': () => new Response(refused, { status: 400 }) });
  expect(await screen.findByText(/Save As, CSV/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Stadt Merzig')).toBeOnTheScreen();
});
