import { releaseBlockedOverrides } from '../../../src/domain/ideas/override';
import { everyIdea } from './cases';
import { preview, written } from './notes';

test.each([
  ['food | แพ้กุ้ง', 'food | loves | garlic prawns'],
  ['allergies | Allergies | shrimp', 'food | ของโปรด | ต้มยำกุ้ง'],
  ['food | allergic to peanuts', 'food | loves | chicken satay'],
  ['food | allergic to crab', 'food | ชอบ | ยำทะเล'],
  ['food | no dairy', 'food | ชอบ | ชานมไข่มุก'],
  ['food | gluten | no bread', 'food | loves | brownies'],
  ['food | vegetarian', 'food | loves | pepperoni pizza'],
  ['food | งดคาเฟอีน', 'coffee_sweetness | Coffee order | flat white'],
  ['food | allergic | strawberies', 'food | loves | strawberry milk'],
  ['food | allergic | apple', 'food | loves | applesauce'],
  ['food | แพ้ลูกเนียง', 'food | ชอบ | แกงลูกเนียงใต้'],
  ['food | oysters | we left the party early', 'food | loves | grilled oysters'],
  ['small | แพ้ดอกไม้', 'small | ชอบ | ดอกพิกุล'],
  ['sizes | earrings | allergic to silver', 'small | loves | silver rings'],
  ['fears | heights', 'dream_trip | Dream trip | hot air balloon'],
  ['small | Someone Like You | played at the funeral', 'favourite_song | song | Someone Like You'],
])('"%s" blocks "%s"', (warning, liking) => {
  const blockedBy = written(warning);
  expect(preview(written(liking), [blockedBy])).toEqual({
    reason: 'blocked',
    blockedBy: { ...blockedBy, personName: 'Nim' },
  });
});

test.each([
  ['allergies | Allergies | egg', 'food | loves | grilled eggplant'],
  ['allergies | Allergies | shellfish', 'food | loves | grilled salmon'],
  ['food | lactose intolerant', 'food | loves | peanut butter'],
  ['food | no sugar', 'coffee_sweetness | Coffee order | americano, no sugar'],
  ['food | no sugar', 'favourite_song | song | Watermelon Sugar'],
  ['small | flowers | hates lilies', 'favourite_flower | flower | tulips'],
  ['food | seafood | likes salmon but allergic to crab', 'food | loves | grilled salmon'],
  ['allergies | Allergies | corn', 'food | loves | vanilla cornets'],
  ['fears | ลิง', 'food | ชอบพาสต้าลิงกวินี'],
  ['fears | dogs', 'food | loves | hot dogs'],
  ['food | แพ้ไข่', 'food | ชอบ | ชานมไข่มุก'],
  ['food | แพ้อาหารทะเล', 'habits | ชอบไปทะเล'],
])('"%s" leaves "%s" alone', (warning, liking) => {
  expect(preview(written(liking), [written(warning)])).toHaveProperty('text');
});

test('the app’s own words obey a warning', () => {
  const surprises = (ideas: string[]) => ideas.filter((text) => /surprise|เซอร์ไพรส์/i.test(text));
  const liking = written('food | loves | crab');
  const ideas = everyIdea(liking, written('habits | hates surprises'));
  expect(surprises(everyIdea(liking))).toHaveLength(2);
  expect(surprises(ideas)).toEqual([]);
  expect(ideas).toHaveLength(6);
});

test('a draft is not blocked by its own stored copy', () => {
  const stored = written('food | durian | hates it');
  expect(preview({ ...readStored, value: 'loves it' }, [stored])).toHaveProperty('text');
});

describe('his last word', () => {
  const allergy = written('allergies | Allergies | peanuts');
  const forced = written('food | satay', { ideaUse: 'always' });

  test('overrides the reading either way', () => {
    expect(preview(forced, [allergy])).toEqual({
      text: 'Save Nim from deciding what to eat: turn up with satay',
    });
    expect(preview(written('habits | naps | never enough time', { ideaUse: 'never' }))).toEqual({
      reason: 'switched_off',
    });
    expect(preview(written('habits | gym | no excuses', { ideaUse: 'always' }))).toEqual({
      text: 'Do one small thing for Nim with this in mind: “gym: no excuses”',
    });
  });

  test('gives way to a warning that is added or edited', () => {
    expect(releaseBlockedOverrides([forced], [forced, allergy])).toEqual([forced.id]);
    expect(
      releaseBlockedOverrides([forced, { ...allergy, value: 'kiwi' }], [forced, allergy]),
    ).toEqual([forced.id]);
  });

  test('stands against a warning that he already knew, or that is about something else', () => {
    const before = [forced, allergy];
    expect(releaseBlockedOverrides([allergy], before)).toEqual([]);
    expect(releaseBlockedOverrides(before, [forced, { ...allergy, certainty: 'certain' }])).toEqual(
      [],
    );
    expect(releaseBlockedOverrides(before, [...before, written('food | hates kiwi')])).toEqual([]);
  });
});
