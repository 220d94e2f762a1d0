import { HttpError } from './HttpError';

/**
 * The content of a fake spreadsheet. It states what the server detects in it,
 * since parsing is tested in the server.
 */
export function buildSpreadsheet({
  columns = [
    {
      header: 'Valor',
      field: 'denomination',
      sampleValues: ['1 sol', '8 reales'],
    },
    { header: 'Caja', field: 'labeledNote' },
  ],
  pieces = [{ denomination: '1 sol' }, { denomination: '8 reales' }],
  report = {},
} = {}) {
  return JSON.stringify({
    columns: columns.map((fields, columnIndex) => ({
      columnIndex,
      sampleValues: ['1'],
      currency: 'EUR',
      ambiguousAmount: null,
      ambiguousDate: null,
      ...fields,
    })),
    pieces,
    report: {
      skippedRows: [],
      skippedSheetNames: [],
      warnings: [],
      investedTotals: [],
      ...report,
    },
  });
}

function parseSpreadsheet(content) {
  if (!content.startsWith('{')) {
    throw new HttpError(415, 'spreadsheet_unreadable');
  }
  return JSON.parse(content);
}

export function createSpreadsheetRoutes(server) {
  const importsById = new Map();

  function getImport(id) {
    if (!importsById.has(id)) {
      throw new HttpError(404, 'not_found');
    }
    return importsById.get(id);
  }

  function insertImport(user, { id, file, allowDuplicate }) {
    const isDuplicate = [...importsById.values()].some(
      other => other.file === file,
    );
    if (isDuplicate && allowDuplicate !== 'true') {
      throw new HttpError(409, 'duplicate_import');
    }
    const { pieces, report } = parseSpreadsheet(file);
    importsById.set(id, {
      file,
      pieces: pieces.map(fields => server.pieces.insertPiece(user, fields)),
      result: {
        id,
        fileName: 'coins.csv',
        importedCount: pieces.length,
        remainingCount: pieces.length,
        editedCount: 0,
        createdAt: new Date().toISOString(),
        ...report,
      },
    });
  }

  return {
    'POST /imports/preview': ({ body }) => {
      const { columns, pieces, report } = parseSpreadsheet(body.file);
      return {
        columns,
        rowCount: pieces.length + report.skippedRows.length,
        skippedSheetNames: report.skippedSheetNames,
      };
    },
    'POST /imports': ({ user, body }) => {
      if (!importsById.has(body.id)) {
        insertImport(user, body);
      }
      return getImport(body.id).result;
    },
    'GET /imports': () => ({
      imports: [...importsById.values()].map(({ result }) => result),
    }),
    'GET /imports/:id': ({ params }) => getImport(params.id).result,
    'DELETE /imports/:id': ({ user, params }) => {
      getImport(params.id).pieces.forEach(({ id }) =>
        server.pieces.deletePiece(user, id),
      );
      importsById.delete(params.id);
    },
    'GET /exports/:fileName': ({ user, params }) =>
      `${params.fileName} with ${server.pieces.listPieces(user).length} pieces`,
  };
}
