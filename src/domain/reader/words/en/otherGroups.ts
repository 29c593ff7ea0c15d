import type { GroupLists } from '../lists';

export const otherGroups: GroupLists = {
  flower: `pollen=flower, florist, blossom, sakura`,
  lily: `stargazer, calla`,
  perfume: `candle, incense, diffuser, essential oils, bath bombs, wax melts`,
  jewellery: `
    earrings, hoops, studs, necklace, pendant, locket, bracelet, bangle, anklet, ring, brooch`,
  wool: `cashmere, merino, mohair, yarn`,
  latex: `balloons`,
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
    tower, lookout`,
  'deep water': `open water=deep water, swimming, diving, scuba, snorkelling, surfing, boat, pool`,
  boat: `cruise, ferry, sailing, kayaking, paddleboarding, yacht, canoeing, rowing, whale watching`,
  'car ride': `road trip`,
  flying: `helicopter, hot air balloon`,
  crowds: `concert, festival, night market, nightclub, clubbing, party, stadium, Christmas market`,
  noise: `fireworks, concert, nightclub`,
  darkness: `caves, haunted house`,
  beach: `snorkelling, scuba, surfing, cruise`,
  horror: `haunted house, zombie, Halloween, Conjuring`,
  stationery: `
    pen, pencils, markers, notebook, journal, planner, sketchbook, washi tape, stickers, post its`,
  sized: `
    ring, shoes, trainers, boots, heels, sandals, slippers, dress, shirt, t shirt, blouse, tops
    jumper, cardigan, hoodie, jacket, coat, skirt, jeans, trousers, pants, shorts, leggings, bra
    clothes, gloves, hat, pyjamas, swimsuit, wrist`,
  sport: `high impact, leg exercise, arm exercise, swimming`,
  exercise: `sport, gym, yoga, pilates`,
  'high impact': `
    running, tennis, badminton, padel, pickleball, squash, football, basketball, volleyball
    netball, softball, skiing, snowboarding, skating, skateboarding, rollerblading, climbing
    bouldering, trampolining, horse riding, CrossFit, weights, boxing, zumba, surfing, golf
    bowling`,
  'leg exercise': `
    high impact, hike, long walk, dancing, cycling, spin class, barre, snowshoeing, curling
    rambling, mountains`,
  'arm exercise': `
    tennis, badminton, padel, pickleball, squash, table tennis, volleyball, basketball, netball
    softball, golf, bowling, climbing, bouldering, boxing, weights, CrossFit, kayaking, canoeing
    rowing, paddleboarding, surfing, swimming, archery, cycling, yoga, knitting, crochet, pottery`,
  running: `parkrun, marathon`,
  dancing: `zumba, tango, clubbing`,
  'hot soak': `sauna, onsen, hot springs, hot tub, hot yoga`,
  'thrill ride': `
    roller coasters, theme park, bungee, skydiving, ziplining, go karting, horse riding, skiing
    scuba, diving, trampolining`,
  'small spaces': `caves, lifts, escape room, tunnels`,
  gambling: `bingo, poker, scratch card, lottery ticket, races`,
  sun: `sunbathing, beach`,
  smoke: `bonfire, campfire, incense`,
  swimming: `pool, lido`,
};
