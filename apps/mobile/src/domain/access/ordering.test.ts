import fc from 'fast-check';
import { orderStories } from './ordering';

const story = fc.record({
  ageLayer: fc.constantFrom('little', 'reader'),
  isFree: fc.boolean(),
  refusal: fc.constantFrom(null, 'offline', 'premium'),
});

test('playable stories come before padlocked ones, own layer first, and none is lost', () => {
  const property = fc.property(
    fc.array(story),
    fc.constantFrom('little', 'reader'),
    (stories, layer) => {
      const ordered = orderStories(stories, layer, ({ refusal }) => refusal);
      const ranks = ordered.map(
        ({ refusal, ageLayer }) =>
          2 * [null, 'offline', 'premium'].indexOf(refusal) + Number(ageLayer !== layer),
      );
      expect(ranks).toEqual([...ranks].sort());
      expect(new Set(ordered)).toEqual(new Set(stories));
    },
  );
  fc.assert(property, { seed: 3 });
});
