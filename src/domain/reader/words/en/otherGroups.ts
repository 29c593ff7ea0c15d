import type { GroupLists } from '../lists';

export const otherGroups: GroupLists = {
  flower: `pollen=flower, florist, blossom, sakura, (cut|fresh|real) flowers=flower`,
  lily: `stargazer, calla`,
  perfume: `
    candle, incense, diffuser, essential oils, bath bombs, wax melts, Yankee Candle
    Bath and Body Works, Lush, air freshener
    (strong smells|strong scents|anything scented|fragranced|perfumed)=perfume`,
  jewellery: `
    earrings, hoops, studs, necklace, pendant, locket, bracelet, bangle, anklet, ring, brooch`,
  wool: `cashmere, merino, mohair, yarn`,
  latex: `balloons, balloon arch, rubber gloves`,
  plushie: `Jellycat, Squishmallow`,
  plant: `succulent, cactus, monstera, fern, bonsai, pothos`,
  animal: `zoo, farm, safari`,
  fur: `cat, dog, rabbit, hamster, horse, alpaca, dander=fur`,
  dog: `
    corgi, shiba, dachshund, golden retriever, labrador, pug, poodle, husky, beagle, samoyed
    greyhound`,
  bird: `owl, parrot, pigeon, birdwatching`,
  insect: `butterfly, moth, bee, wasp, cockroach`,
  heights: `
    high places=heights, rooftop, ferris wheel, cable car, roller coasters, hot air balloon
    observation deck, skywalk, skydiving, bungee, paragliding, ziplining, zipline, climbing, cliff
    tower, lookout, gondola, chairlift, London Eye, CN Tower, skydeck, glass floor
    suspension bridge, abseiling, high ropes, Go Ape, via ferrata, treetop`,
  'deep water': `open water=deep water, swimming, diving, scuba, snorkelling, surfing, boat, pool`,
  boat: `
    cruise, ferry, sailing, kayaking, paddleboarding, yacht, canoeing, rowing, whale watching
    paddle boarding`,
  'car ride': `road trip`,
  flying: `helicopter, hot air balloon`,
  crowds: `
    concert, festival, night market, nightclub, clubbing, party, stadium, Christmas market, rave
    parade, mosh pit, state fair`,
  noise: `
    fireworks, concert, nightclub, rave, clubbing, live (music|bands), festival, drums, speedway
    (loud music|loud places)=noise, (anywhere|anything|somewhere|too|nothing|nowhere) loud=noise
    mosh pit, stadium, loud`,
  darkness: `caves, haunted house`,
  beach: `snorkelling, scuba, surfing, cruise`,
  horror: `haunted house, zombie, Halloween, Conjuring, Stephen King, slasher, ghost tour`,
  stationery: `
    pen, pencils, markers, notebook, journal, planner, sketchbook, washi tape, stickers, post its`,
  sized: `
    ring, shoes, trainers, boots, heels, sandals, slippers, dress, shirt, t shirt, blouse, tops
    jumper, cardigan, hoodie, jacket, coat, skirt, jeans, trousers, pants, shorts, leggings, bra
    clothes, gloves, hat, pyjamas, swimsuit, wrist`,
  omissible: `
    sugar, sweet, syrup, honey, ice, milk, cream, whipped cream, whip, foam, topping, pearls, boba
    cinnamon, spicy, spice, chilli, chili, hot, strong, salt, pepper, msg, onion, spring onion
    garlic, ginger, coriander, cilantro, parsley, mint, celery, cucumber, tomato, lettuce, pickle
    gherkin, olive, capers, anchovy, mushroom, pineapple, raisin, bean, bean sprouts, veg, cheese
    butter, mayo, ketchup, mustard, sauce, gravy, wasabi, jalapeno, lemon, lime, egg, rice, crust
    dressing, icing, frosting, sweetener`,
  taste: `
    raw, uncooked, fried, deep fried, greasy, oily, battered, spicy, spice, sweet, sugary
    sweetened, salty, salted, sour, acidic, fatty, pickled, fermented, creamy, milky, cheesy
    buttery, nutty, garlicky, fizzy, scented, cured, crunchy, chewy, fiery, teekha, tangy
    carbonated, caffeinated, boozy`,
  sport: `high impact, swimming, arm exercise, cycling, hike`,
  exercise: `sport, gym, yoga, pilates`,
  'high impact': `
    running, tennis, badminton, padel, pickleball, squash, football, basketball, volleyball
    netball, softball, skiing, snowboarding, skating, skateboarding, rollerblading, climbing
    bouldering, trampolining, horse riding, CrossFit, weights, boxing, zumba, surfing, golf
    bowling, (jumping|impact)=high impact, (|heavy )lifting=weights, contact sport`,
  'leg exercise': `
    high impact, hike, long walk, dancing, cycling, spin class, barre, snowshoeing, curling
    rambling, mountains`,
  'arm exercise': `
    tennis, badminton, padel, pickleball, squash, table tennis, volleyball, basketball, netball
    softball, golf, bowling, climbing, bouldering, boxing, weights, CrossFit, kayaking, canoeing
    rowing, paddleboarding, surfing, swimming, archery, cycling, yoga, axe throwing
    paddle boarding, darts`,
  running: `parkrun, marathon`,
  dancing: `zumba, tango, clubbing`,
  'hot soak': `sauna, onsen, hot springs, hot tub, hot yoga`,
  'thrill ride': `
    roller coasters, theme park, bungee, skydiving, ziplining, go karting, horse riding, skiing
    scuba, diving, trampolining, motorbike, water slides, waltzers, funfair`,
  'small spaces': `caves, lifts, escape room, tunnels`,
  gambling: `
    bingo, poker, scratch card, lottery ticket, races, betting, bookies, lotto, blackjack
    roulette, Vegas`,
  sun: `sunbathing, beach, tanning, sunbed`,
  smoke: `bonfire, campfire, incense, cigarette, shisha, cigar`,
  swimming: `pool, lido, diving, scuba, snorkelling, surfing, water park`,
  'long walk': `
    (stairs|steps|climbing steps|climbing stairs|steep|uphill)=long walk, Camino, sightseeing`,
  surprise: `turn up`,
  'contact sport': `
    football, basketball, netball, boxing, judo, karate, jiu jitsu, bjj, taekwondo, muay thai
    roller derby, five a side, 5 a side, beer league, shinny, camogie, touch footy
    playing (rugby|hockey|footy), contact sport`,
  handicraft: `
    knitting, crochet, pottery, sewing, embroidery, cross stitch, quilting, piano, guitar, ukulele
    violin, woodworking`,
  'eye makeup': `mascara, eyeliner, eyeshadow, lashes`,
  singing: `karaoke, choir`,
  'flashing lights': `
    (strobe|strobe lights|lasers|laser show|light show)=flashing lights, nightclub, clubbing, rave
    edm, concert, arcade`,
  chlorine: `pool, lido, hot tub, water park, laps, aqua aerobics, chlorine`,
  screens: `video games, gaming, screen time=screens, screens`,
  shopping: `mall, thrifting, window shopping`,
  nickel: `(costume|cheap) jewellery, earrings, hoops`,
  dust: `plushie, thrifting`,
  fire: `candle, bonfire, campfire, fireworks, fire, (flames|open flame)=fire`,
  horse: `horse riding, races, rodeo`,
  red: `
    merlot, malbec, pinot noir, rioja, shiraz, cabernet, chianti, beaujolais, zinfandel
    tempranillo, glass of red, barolo, cab sav, mulled wine, sangria`,
  white: `
    chardonnay, riesling, sauvignon, sauvignon blanc, sauv blanc, sav blanc, pinot grigio
    pinot gris, albarino, sancerre, chablis, picpoul, glass of white`,
  gardening: `(kneeling|digging|weeding|bending)=gardening, allotment`,
  spectating: `
    watching, watch, watches, to watch, telly, tv, radio, fan, supports, follows, season ticket
    final`,
  'fall risk': `
    contact sport, horse riding, skiing, snowboarding, skating, rollerblading, skateboarding
    climbing, bouldering, trampolining, cycling, motorbike, surfing, sledging`,
  zoo: `aquarium, petting zoo, SeaWorld, circus`,
  grass: `picnic, grass`,
  feathers: `down (pillow|duvet|jacket)`,
  cut: `
    burger, sausage, steak, ribs, meatballs, satay, bacon, wings, nuggets, lasagne, bolognese
    kebab, katsu, larb, gyoza, jerky, mince, pho, rendang, biryani, fajita, sausage roll, hot dog`,
  protein: `
    chicken, turkey, duck, beef, pork, lamb, venison, fish, salmon, tuna, swordfish, shrimp, tofu
    halloumi, paneer, mushroom, cauliflower, bean, lentil, vegetable, falafel`,
  depiction: `Lego, plushie, memes, videos, sticker, print, fake, artificial, origami`,
  topping: `on, in, with`,
  'about her': `she, shes, says, said, told, warned, her (cat|dog)`,
  bee: `beekeeping`,
};
