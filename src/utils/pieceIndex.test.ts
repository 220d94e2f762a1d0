import fc from 'fast-check';
import { buildPiece } from '../../test/factories';
import { EMPTY_INDEX, listTotals, updateIndex } from './pieceIndex';

const stepArbitrary = fc.record({
  id: fc.nat(9).map(String),
  price: fc.option(fc.nat(1000)),
});

/** Applies upserts, and removals where `price` is null, to an index and a Map. */
function assertForSteps(predicate) {
  const property = fc.property(
    fc.array(stepArbitrary, { minLength: 10 }),
    steps => {
      const piecesById = new Map();
      let index = EMPTY_INDEX;
      for (const { id, price } of steps) {
        const piece = buildPiece({ id, pricePaid: `${price}.00` });
        index =
          price === null
            ? updateIndex(index, [], [id])
            : updateIndex(index, [piece], []);
        piecesById.delete(id);
        if (price !== null) {
          piecesById.set(id, piece);
        }
      }
      predicate(index, [...piecesById.values()]);
    },
  );
  fc.assert(property, { seed: 1 });
}

it('keeps the pieces newest first through any changes', () => {
  assertForSteps((index, oldestFirst) =>
    expect(index.newestFirst).toEqual(oldestFirst.reverse()),
  );
});

it('keeps the total equal to the sum through any changes', () => {
  assertForSteps((index, pieces) => {
    const sum = pieces.reduce(
      (total, piece) => total + Number(piece.pricePaid),
      0,
    );
    expect(listTotals(index.investedTotals, 'EUR')).toEqual([
      { currency: 'EUR', cents: BigInt(sum * 100) },
    ]);
  });
});
