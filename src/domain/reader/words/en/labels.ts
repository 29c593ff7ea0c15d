import type { TopicLists } from '../lists';

/** Words for a whole topic, as in a title: "snack", "song". */
export const labels: TopicLists = {
  dish: `
    dish, meal, dinner, lunch, breakfast, supper, takeaway, takeout, take out, recipe, brekky
    tiffin`,
  food: `food, cuisine, side dish, condiment, starter, appetiser, appetizer`,
  restaurant: `
    resto, eatery, place to eat, dinner spot, lunch spot, brunch spot, a restaurant, a diner
    a bistro`,
  treat: `bakes, (dessert|pudding|pud|sweet treat)=dessert, baked goods=bakery`,
  snack: `snack, nibbles, munchies`,
  fruit: `fruit=fruit`,
  drink: `beverage, brew, fizz, drink`,
  alcohol: `(tipple|nightcap)=alcohol`,
  flower: `(bloom|bouquet|flower)=flower`,
  music: `
    wedding dance, song, tune, music, album, band, singer, artist, playlist, anthem, karaoke song
    first dance, musician, rapper, composer, singalong, track, our song, lyrics, chorus`,
  screen: `
    tv, series, programme, drama, channel, youtuber, Netflix, telly, soap opera, box set, boxset
    flick, tv show, show, a film, a movie, episode`,
  book: `author, writer, poem, poet, book series, a book, a novel`,
  gift: `accessory, keepsake, souvenir, stocking (filler|stuffer|idea), pressie, a gift, a present`,
  motif: `character`,
  animal: `breed, animal, pet`,
  trip: `trip, travel, vacation, destination, getaway, honeymoon`,
  place: `hangout, date spot, a place, a spot, a shop, a store`,
  activity: `
    hobby, pastime, free time, spare time, day off, downtime, for fun, sport=sport
    exercise=exercise, a workout=exercise, a class, a workshop, a lesson`,
  game: `game`,
  sweets: `(sweets|sweeties)=dessert, lollies=candy`,
  style: `colour, color, scent, pattern, aesthetic, smell`,
  sport: `team`,
  ingredient: `(veg|veggie|vegetable|greens)=vegetable, sauce, dip`,
  mealOut: `street food`,
};
