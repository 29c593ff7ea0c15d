import type { GrammarLists } from '../lists';

export const grammar: GrammarLists = {
  contrast: `but, though, tho, although, however, yet, unless, whereas, unfortunately, sadly`,
  person: `
    (her|his|their) (mum|mom|mam|mother|dad|father|gran|granny|grandma|nan|nana|grandad|grandpa)
    (her|his|their) (sister|brother|aunt|uncle|husband|wife|friend|best friend|parents|son)
    (her|his|their) (daughter|kids|family|mate|cousin|boyfriend|girlfriend), niece, nephew
    (her|his|their) dog<dog, (her|his|their) cat<cat
    boss, colleague, coworker, roommate, flatmate, housemate, neighbour, neighbor, in law
    someone else, everyone else, (little|big|younger|older|twin) (brother|sister)
    (stepdad|stepmum|stepmom)`,
  self: `(when|if|whenever) (i|we), me to, us to, it when (i|we), that i`,
  when: `
    when, whenever, if, after, before, during, while, every, each time, any time, anytime, post
    pre`,
  time: `
    monday, tuesday, wednesday, thursday, friday, saturday, mon, tue, wed, thu, thur, fri, sat
    weekend, weekday, afternoon, midnight, noon, tonight, today, day, week, month, year, yr, yrs
    hour, minute, min, daily, weekly, monthly, nightly, am, pm, oclock, summer, winter, autumn
    in the fall, season, january, february, march, april, june, july, august, september, october
    november, december, birthday, bday, anniversary, xmas, valentines, nite, arvo, wknd, lunchtime
    teatime, christmas, easter, payday, (|at) bedtime, first thing
    (most|some) (days|nights|mornings), all day, all year, sunday, night, morning, evening`,
  article: `a, an, the, those, these, some, any, our, that, this, your`,
  preposition: `
    to, of, for, from, with, w, w/, in, on, at, by, near, about, around, round, along, through
    thru, into, behind, opposite, across, under, out to, down by, down the, wi`,
  conjunction: `and, n, &, +, or, plus`,
  verb: `
    watching, listening to, visiting, seeing, feeding, looking at, sitting (in|on|by|out), playing
    going (to|for|out), picking, making, doing, eating out, eating outside, collecting, learning
    spotting, lying (in|on)`,
  favourVerb: `
    fetch, fill (up|her), gas up, warm (up|her), scrape, iron, tidy, clean (the|her)
    wash (the|her), do (the|her), run her, rub, brush, braid, stroke, scratch, hold, carry
    pick her up, drop her, drive her, walk her, meet her, call her, text her, tell her, let her
    leave her, give her space, make her a, read to, cook for, babysit, listen, to listen
    just listen, sit with, being (|left), to be (|left), having her, to vent, to rant, to talk
    talk it, take the kids, take over, help (with|her)
    (picking|dropping|driving|walking|meeting|calling|ringing|texting|telling|letting) her
    (holding|rubbing|brushing|braiding|stroking|scratching|warming|filling|washing|doing) her
    (painting|drying|packing|charging|carrying|playing with) her
    doing the (dishes|washing up|laundry|chores|school run|bins|ironing)
    me (cooking|doing|making|reading|playing|singing|bringing|taking|driving), ring her`,
  lightVerb: ``,
  filler: `
    she, shes, shed, he, hes, they, theyre, her, him, his, their, them, em, herself, himself, we
    us, you, it, its, there, here, who, what, which, where, how, why, is, are, be, been, has, have
    do, does, can, as, also, so, just, only, even, still, always, usually
    often, sometimes, mostly, mainly, especially, esp, particularly, preferably, ideally
    absolutely, totally, literally, honestly, seriously, secretly, definitely, def, obviously
    apparently, basically, actually, probably, quite, much, most, a lot, loads, so much, ever
    forever, again, now, rn, atm, at the moment, instantly, anything, on it, on them, something
    everything, all, both, kind of, (any|all|every) (kind|sort|type), eg, lol, lmao, haha
    tbh, btw, please, yes, yeah, oh, well, i think, i guess, her words, dont forget, for no reason
    just because, without (asking|being asked|her asking), eating, drinking, buying, get her
    bringing, take her, give her, send her, visit, see, wears, wearing, mom, u, lowkey, v
    big time, of course, by far, as well, at all, every (|single) time, for hours, one day, dad
    father, mother, amma, mama, granny, grandma, nan, bro, soon, above all, on top, papa, mummy
    daddy, generally, very much, go, going, trying, own, heaps, pretty much
    (shed|hed|would) (pick|choose|go for), has to be, nana, then, eats, buys, listens to, plays
    to play, to eat, to go to, to go, to see, to have, having, getting, a trip to, trip to, a good
    a cup of, cup of, mum, (she|he) (gets|says|said|has|picks|wears), going to watch
    to watch, anything (by|with|from|about), to drinks, watches, being given`,
  particle: `very, really, rly, (a bit|loads|a splash|a dash) of, etc`,
  variety: `
    red, pink, blue, green, yellow, purple, white, black, brown, dark, gold, silver, raw
    (rare|uncooked)=raw, fried, (deep fried|greasy|oily|battered)=fried, spicy
    (spice|fiery|teekha)=spicy, (sweet|sugary|sweetened)=sugar, (salty|salted)=salt, sour
    (acidic|tangy)=sour, fatty, pickled=fermented, fermented, smoked, (creamy|milky)=dairy
    cheesy=cheese, buttery=butter, nutty=nut, garlicky=garlic, (fizzy|carbonated)=soda, instant
    Thai, Japanese, Korean, Chinese, Indian, Italian, French, Mexican, Vietnamese, Greek, Spanish
    Turkish, Lebanese, Sichuan, Ethiopian, cured=cured meat, (crunchy|chewy)=hard food
    caffeinated=caffeine, boozy=alcohol, (candied|frosted|syrupy|sugared)=sugar, buttered=butter
    (breaded|crumbed)=fried, brined=salt, citrusy=sour, beer battered=fried`,
  quality: `
    grey, navy, maroon, sage, coral, pastel, golden, rose gold=gold, light, pale, bright
    colourful, colorful, matte, floral, striped, big, large, huge, giant, small, little, tiny
    mini, medium, long, short, thin, thick, tall, single, half, extra, less, more, full, simple
    classic, cute, pretty, nice, good, real, cheap, funny, cosy, cozy, soft, fluffy, chunky
    minimalist, vintage, retro, antique, secondhand, second hand, old, new, handmade, homemade
    home made, home cooked, fresh, local, live, outdoor, slow, lazy, hot, warm, (half|less) sweet
    savoury, savory, bitter, strong, weak, rich, fruity, crispy, gooey, runny, sticky, smooth
    juicy, ripe, dry, well done, stir fried, grilled, roasted, baked, boiled, poached, scrambled
    toasted, glazed, stuffed, dipped, mixed, loaded, skinny, shot, splash, scoop, flavour, flavor
    flavoured, topping, style, English, xtra, glass of, bottle of, slice of, bowl of, box of
    bunch of, bag of, tub of, pair of, Scottish, Irish, German, Dutch, Malaysian, Filipino
    Jamaican, Basque, Brazilian, cryptic, wooden, knitted, velvet, cotton, brass, indigo, spiced
    seared, braised, filled, pocket, wide, square, dotted, unscented, splash of, whipped
    (iced|ice|cold|frozen|blended|chilled)=iced, steeped, skim, oven, pan fried, slow cooked
    thin crust, deep dish, sweet and salty, proper, fat, burnt, silly, country, early morning
    sunny, baby, folding, electric, wireless, heated, printed, framed, paper, glass, decent, spare
    second, sheepskin, street, (gluten free|gf|wheat free|flourless)=gluten free
    (dairy free|lactose free|non dairy|df)=dairy free, (meat free|meatless|mock|Quorn)=meat free
    (sugar free|sugarless|unsweetened|unsweet|no added sugar|zero sugar)=sugar free
    (alcohol free|non alcoholic|non alc|virgin|0.0|zero alcohol)=alcohol free
    (decaf|caffeine free)=decaf, sparkling, wedding, matching, hanging, spring, string, king
    double, (dark|light|medium) roast, steamed`,
  heading: `
    thing, stuff, note, idea, type, pick, habit, routine, ritual, tradition, secret, fix, fuel
    important, remember, fyi, level, preference, health, sweetness, date idea, outing
    little thing, small thing, checkup, check up, results, lately, currently, these days`,
  plain: `
    fact, list, kind, sort, way, part, special, first, last, next, same, many, few, two, three
    four, five, ten, twice, time, moment, life, mood, reason, word, people, person, someone
    anyone, everyone, friend, family, sister, child, childhood, guy, man, woman, lady, home, house
    flat, room, bed, sofa, couch, kitchen, balcony, desk, table, door, floor, wall, shelf, fridge
    freezer, cupboard, drawer, car, bus, station, office, work, job, school, college, town, city
    village, road, corner, downstairs, nearby, outside, inside, between, up, down, out, middle
    end, together, alone, head, hair, nail, body, taste, sound, look, sight, touch, sip, cup
    bottle, can of, box, jar, tin, tube, pack, packet, bowl, plate, pot, bunch, pair, stall, stand
    van, truck, counter, keep, know, let, taking, sitting, looking, sit, talk, open, close, early
    late, high, low, hard, easy, free, right, sure, great, perfect, slightly, completely, amount
    label, water, air, phone, online, money, price, else, anywhere, everywhere, somewhere
    including, made with, made of, activity, beat, miss, cut, world, rest, brother, uncle, aunt
    auntie, grandchildren, son, daughter, edition, page, line, menu, rainy, terrace, porch, yard
    talking, biggest, total, absolute, major, massive, different, certain, particular, specific
    anyway, quick, quickly, fast, extremely, several, each, another, such, case, story, means
    known, seen, taken, coming, start, pull, throw, catch, wait, move, sell, cooked, young, older
    younger, gets, got, goes, makes, made, takes, took, keeps, puts, says, said, comes, came, use
    try, drop, mix, cream of, windows, loud, lane, point, shop bought, top, share, add, added
    served, minimum, max, half an, big one, ones, sets, pieces, has one, stays, brings, pop, rock
    main, read, club, course, company, fair, ride, would, will, could, feel, fun, lovely
    beautiful, best of, six, seven, eight, nine, couple, teaspoon, tsp, pump, dash, spoon, i, im
    ive, my, me, myself, bar, date, leave, turn, better, finish, cheer, sends, sent, showed
    tagged, mile, front, ages, whole, supermarket, petrol, servo, aisle, lot, wherever, far
    straight, stash, kids, grandkids, girls, boys, cousins, others, sides, edge, crusts, bits
    strip, cubes, wedge, sticks, slices, layers, range, collection, version, shaped, print
    stripes, sleeve, neckline, impossible, uni, space, shades, deep, kept, asks, cloudy, key, dyed
    stripy, glittery, sunshine, bench, chair
    (came|come|comes|go|goes|went|get|got|way|out|the|a) back
    back (home|garden|yard|seat|row|door), (school|coffee|food|grocery) run
    (touch|touching|move|moving|borrow|borrowing|rearrange|rearranging|tidying|opening) (her|his)
    (messing with|mess with) (her|his), by heart, on foot`,
};
