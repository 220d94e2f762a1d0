import { screen } from '@testing-library/react-native';
import {
  buildSpreadsheet,
  createSpreadsheetRoutes,
} from '../../../test/fakeServer/spreadsheetRoutes';
import {
  advanceFrames,
  launchApp,
  pressButton,
  selectOption,
} from '../../../test/renderApp';
import { createScenario } from '../../../test/scenario';

const IMPORT_BUTTON = /^Import \d+ rows/;
const DENOMINATION_COLUMN = { header: 'Valor', field: 'denomination' };
const PRICE_COLUMN = { header: 'Precio', field: 'pricePaid' };

async function openImport() {
  const scenario = await createScenario();
  scenario.server.addRoutes(createSpreadsheetRoutes(scenario.server));
  await launchApp(scenario.phone);
  await pressButton('Import a spreadsheet');
  return scenario;
}

function chooseFile(phone, content, buttonName = 'Choose a file') {
  phone.documentPicker.pickSpreadsheet.mockResolvedValueOnce({
    path: phone.createTemporaryFile(content),
    name: 'coins.csv',
    mimeType: 'text/csv',
  });
  return pressButton(buttonName);
}

async function openMapping(spreadsheet) {
  const scenario = await openImport();
  await chooseFile(scenario.phone, buildSpreadsheet(spreadsheet));
  return scenario;
}

async function openReport(report) {
  const scenario = await openMapping({ report });
  await pressButton(IMPORT_BUTTON);
  return scenario;
}

async function repeatImport() {
  const scenario = await openReport();
  await pressButton('Back');
  await chooseFile(scenario.phone, buildSpreadsheet());
  await pressButton(IMPORT_BUTTON);
  return scenario;
}

function getSentMapping(server) {
  return JSON.parse(
    server.listRequests('POST /imports').at(-1).body.columnMapping,
  );
}

function buildSkippedRow(rowNumber) {
  return { sheetName: null, rowNumber, reason: 'not_owned', excerpt: 'Perú' };
}

describe('choosing a file', () => {
  it('needs a connection', async () => {
    const { phone } = await openImport();

    await advanceFrames(() => phone.setOnline(false));

    expect(
      screen.getByRole('heading', { name: "You're offline" }),
    ).toBeOnTheScreen();
  });

  it('sends nothing when the picker is cancelled', async () => {
    const { server } = await openImport();

    await pressButton('Choose a file');

    expect(server.listRequests('POST /imports')).toEqual([]);
  });

  it('says why a file is rejected', async () => {
    const { phone } = await openImport();

    await chooseFile(phone, 'jpeg');

    expect(screen.getByText(/is not a CSV or XLSX/)).toBeOnTheScreen();
  });

  it('accepts another file after a rejection', async () => {
    const { phone } = await openImport();
    await chooseFile(phone, 'jpeg');

    await chooseFile(phone, buildSpreadsheet(), 'Choose another file');

    expect(screen.getByRole('button', { name: IMPORT_BUTTON })).toBeEnabled();
  });
});

describe('mapping', () => {
  it('shows each column with its field and sample values', async () => {
    await openMapping();

    expect(
      screen.getByRole('button', {
        name: 'Valor: Denomination. 1 sol · 8 reales',
      }),
    ).toBeOnTheScreen();
  });

  it('sends a corrected field', async () => {
    const { server } = await openMapping();

    await pressButton(/^Caja/);
    await selectOption('Quantity');
    await pressButton(IMPORT_BUTTON);

    expect(getSentMapping(server)[1]).toMatchObject({ field: 'quantity' });
  });

  it('sends a corrected currency', async () => {
    const { server } = await openMapping({
      columns: [DENOMINATION_COLUMN, PRICE_COLUMN],
    });

    await pressButton(/^Currency: EUR/);
    await selectOption(/^US dollar/i);
    await pressButton(IMPORT_BUTTON);

    expect(getSentMapping(server)[1]).toMatchObject({ currency: 'USD' });
  });

  it('moves a column to the notes when another takes its field', async () => {
    await openMapping();

    await pressButton(/^Caja/);
    await selectOption('Denomination');

    expect(
      screen.getByRole('button', { name: /^Valor: Add to notes/ }),
    ).toBeOnTheScreen();
  });

  it('cannot import without a denomination or a title', async () => {
    await openMapping();

    await pressButton(/^Valor/);
    await selectOption("Don't import");

    expect(screen.getByRole('button', { name: IMPORT_BUTTON })).toBeDisabled();
  });

  it('asks about an ambiguous price before importing', async () => {
    const { server } = await openMapping({
      columns: [
        DENOMINATION_COLUMN,
        { ...PRICE_COLUMN, ambiguousAmount: '1.250' },
      ],
    });

    await pressButton(IMPORT_BUTTON);
    await selectOption(/^1250/);
    await pressButton(IMPORT_BUTTON);

    expect(getSentMapping(server)[1]).toMatchObject({
      decimalSeparator: 'comma',
    });
  });

  it('asks about an ambiguous date once its column holds dates', async () => {
    await openMapping({
      columns: [
        DENOMINATION_COLUMN,
        { header: 'Cuándo', field: 'labeledNote', ambiguousDate: '03/02/2025' },
      ],
    });

    await pressButton(/^Cuándo/);
    await selectOption('Acquired on');
    await pressButton(IMPORT_BUTTON);

    expect(screen.getByText('Which day is “03/02/2025”?')).toBeOnTheScreen();
  });

  it('asks before corrections are discarded', async () => {
    await openMapping();
    await pressButton(/^Caja/);
    await selectOption('Quantity');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('importing', () => {
  it('shows progress until the server responds', async () => {
    const { phone } = await openMapping();
    phone.holdRequests('POST /imports');

    await pressButton(IMPORT_BUTTON);

    expect(
      screen.getByRole('progressbar', { name: 'Sending the file…' }),
    ).toBeOnTheScreen();
  });

  it('adds the pieces to the collection', async () => {
    await openReport();

    await pressButton('View collection');

    expect(screen.getByRole('button', { name: /8 reales/ })).toBeOnTheScreen();
  });

  it('imports once when a lost response is retried', async () => {
    const { phone, listServerPieces } = await openMapping();
    const restoreResponses = phone.dropResponses('POST /imports');
    await pressButton(IMPORT_BUTTON);
    restoreResponses();

    await pressButton('Retry');

    expect(screen.getByText('2 pieces imported')).toBeOnTheScreen();
    expect(listServerPieces()).toHaveLength(2);
  });

  it('reports a failure that arrives after the screen was left', async () => {
    const { phone, server } = await openMapping();
    const request = phone.holdRequests('POST /imports');
    await pressButton(IMPORT_BUTTON);
    await pressButton('Back');
    server.addRoutes({ 'POST /imports': () => 'a proxy error page' });

    await advanceFrames(request.releaseRequests);

    expect(screen.getByText(/^Couldn't reach the server/)).toBeOnTheScreen();
  });

  it('asks before importing the same file again', async () => {
    const { listServerPieces } = await repeatImport();

    expect(screen.getByText('Import this file again?')).toBeOnTheScreen();
    expect(listServerPieces()).toHaveLength(2);
  });

  it('imports the same file again after the confirmation', async () => {
    const { listServerPieces } = await repeatImport();

    await pressButton('Import again');

    expect(listServerPieces()).toHaveLength(4);
  });
});

describe('report', () => {
  it('names a skipped row and the reason', async () => {
    await openReport({ skippedRows: [buildSkippedRow(10)] });

    expect(screen.getByText('Row 10')).toBeOnTheScreen();
    expect(screen.getByText('Sold or not owned')).toBeOnTheScreen();
  });

  it('shows further skipped rows on request', async () => {
    await openReport({ skippedRows: [2, 3, 4, 5, 6, 7].map(buildSkippedRow) });

    await pressButton('Show 1 more');

    expect(screen.getByText('Row 7')).toBeOnTheScreen();
  });

  it('says where a value that fits no field went', async () => {
    await openReport({
      warnings: [
        {
          code: 'invalid_amount',
          sheetName: null,
          columnIndex: 1,
          header: 'Precio',
          sampleValue: 'regalo',
          rowNumbers: [3],
        },
      ],
    });

    expect(
      screen.getByText("“regalo” isn't a price. It's kept in the notes."),
    ).toBeOnTheScreen();
  });
});

describe('undo', () => {
  it('is reachable from the previous imports', async () => {
    const { listServerPieces } = await openReport();
    await pressButton('Back');

    await pressButton(/^coins\.csv/);
    await pressButton('Undo');
    await pressButton('Delete 2 pieces');

    expect(listServerPieces()).toEqual([]);
  });

  it('removes the pieces from the phone', async () => {
    await openReport();

    await pressButton('Undo');
    await pressButton('Delete 2 pieces');
    await pressButton('Back');

    expect(screen.getByText('No pieces yet')).toBeOnTheScreen();
  });

  it('warns that later edits are lost', async () => {
    await openReport({ editedCount: 1 });

    await pressButton('Undo');

    expect(screen.getByText(/photos you added to 1 piece/)).toBeOnTheScreen();
  });

  it('shows a failure in the confirmation', async () => {
    const { phone } = await openReport();
    phone.failRequests('DELETE /imports');

    await pressButton('Undo');
    await pressButton('Delete 2 pieces');

    expect(screen.getByRole('alert')).toHaveTextContent(/server had a problem/);
  });
});
