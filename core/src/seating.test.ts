import fc from 'fast-check';
import { expect, test } from 'vitest';
import { rowsOn } from './answers';
import { hasPlace, seat } from './seating';

const DAYS = ['2027-06-03', '2027-06-10', '2027-06-17'];
/** Nobody answers this one singly. */
const FAR_DAY = '2027-08-05';
const PEOPLE = [...'abcdef'];

/** Each date with a list of its own, kept as a host with a notebook would. */
class Notebook {
  wishes = new Map();
  pages = new Map([...DAYS, FAR_DAY].map((day) => [day, { seated: new Map(), line: [] }]));

  constructor(public capacity) {}

  /** Gives who moved up, or null and changes nothing if someone's companions do not fit. */
  update(wishes) {
    const pages = structuredClone(this.pages);
    const movedUp = new Set();
    for (const [day, page] of pages) {
      const sizeOf = (id) => wishes.get(id + day) ?? wishes.get(id + null) ?? 0;
      const taken = () => [...page.seated.values()].reduce((sum, size) => sum + size, 0);
      const grows = [...page.seated].some(([id, size]) => sizeOf(id) > size);
      page.seated = new Map([...page.seated.keys()].filter(sizeOf).map((id) => [id, sizeOf(id)]));
      if (grows && taken() > this.capacity) return null;

      const newcomers = PEOPLE.filter((id) => !page.seated.has(id) && !page.line.includes(id));
      page.line = [...page.line, ...newcomers].filter(sizeOf).filter((id) => {
        if (taken() + sizeOf(id) > this.capacity) return true;
        page.seated.set(id, sizeOf(id));
        if (!newcomers.includes(id)) movedUp.add(id);
        return false;
      });
    }
    Object.assign(this, { wishes, pages });
    return movedUp;
  }
}

const userId = fc.constantFrom(...PEOPLE);
const occurrenceDate = fc.constantFrom(null, null, ...DAYS);
const anyCapacity = fc.oneof(
  { weight: 5, arbitrary: fc.integer({ min: 1, max: 6 }) },
  fc.constant(Infinity),
);
const anyStep = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({ userId, occurrenceDate, size: fc.constantFrom(1, 1, 1, 2, 3, 0, 0) }),
  },
  fc.record({ userId, occurrenceDate }),
  fc.record({ capacity: anyCapacity }),
);

test('places and the waiting order are those of a notebook with a page for each date', () => {
  fc.assert(
    fc.property(
      anyCapacity,
      fc.array(anyStep, { minLength: 10, maxLength: 40 }),
      (capacity, steps) => {
        const notebook = new Notebook(capacity);
        let rows = [];
        for (const step of steps) {
          const { userId, occurrenceDate, size } = step;
          const wishes = new Map(notebook.wishes);
          const wanted = rows.filter(
            (row) => row.userId !== userId || row.occurrenceDate !== occurrenceDate,
          );
          wishes.delete(userId + occurrenceDate);
          if (size !== undefined) {
            wishes.set(userId + occurrenceDate, size);
            const answer = size
              ? { answer: 'going', companions: size - 1 }
              : { answer: 'no', companions: 0 };
            wanted.push({
              userId,
              occurrenceDate,
              ...answer,
              queued: null,
              inherited: false,
              updatedAt: '2027-06-01',
            });
          }
          notebook.capacity = step.capacity ?? notebook.capacity;

          const movedUp = notebook.update(wishes);
          const seating = seat(
            rows,
            wanted,
            { capacity: notebook.capacity, hostId: 'a' },
            () => true,
          );
          expect(seating.isOverbooked).toBe(movedUp === null);
          if (!movedUp) continue;
          rows = seating.rows;
          expect(new Set(seating.movedUp.map((row) => row.userId))).toEqual(movedUp);
          for (const [day, page] of notebook.pages) {
            const given = [...rowsOn(rows, day).values()];
            expect({
              seated: new Map(
                given.filter(hasPlace).map((row) => [row.userId, 1 + row.companions]),
              ),
              line: given
                .filter((row) => row.queued)
                .sort((a, b) => a.queued - b.queued)
                .map((row) => row.userId),
            }).toEqual(page);
          }
        }
      },
    ),
  );
});
