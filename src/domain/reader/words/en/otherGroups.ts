import type { GroupLists } from '../lists';

export const otherGroups: GroupLists = {
  flower: `
    pollen=flower, florist, blossom, sakura, (cut|fresh|real) flowers=flower, posy, gajra, garland
    lei, in bloom, meadow, botanical garden, botanics, Floriade`,
  lily: `stargazer, calla`,
  perfume: `
    candle, incense, diffuser, essential oils, bath bombs, wax melts, Yankee Candle
    Bath and Body Works, Lush, air freshener
    (strong smells|strong scents|anything scented|fragranced|perfumed)=perfume, agarbatti
    joss sticks, bakhoor, attar, oud, patchouli, sandalwood, aftershave, Febreze, fabric softener
    Glasshouse, Ecoya, Sol de Janeiro, Body Shop, Sephora, (fragrance free|scent free)=perfume
    scented=perfume`,
  jewellery: `
    earrings, hoops, studs, necklace, pendant, locket, bracelet, bangle, anklet, ring, brooch`,
  wool: `
    cashmere, merino, mohair, yarn, lambswool, angora, alpaca, Fair Isle, Shetland, Pendleton
    sheepskin, pashmina, knitting, felting, Aran, knits, woolly`,
  latex: `balloons, rubber gloves`,
  plushie: `Jellycat, Squishmallow`,
  plant: `succulent, cactus, monstera, fern, bonsai, pothos`,
  animal: `zoo, farm, safari`,
  fur: `
    cat, dog, rabbit, hamster, horse, alpaca, dander=fur, guinea pig, ferret, llama, donkey
    petting zoo, animal shelter, (spca|rspca|humane society), (pet|animal) hair=fur`,
  dog: `
    corgi, shiba, dachshund, labrador, pug, poodle, husky, beagle, samoyed, greyhound, kennels
    Crufts`,
  bird: `
    owl, parrot, pigeon, birdwatching, hen, chooks, chickens, ducks, budgie, cockatiel, aviary
    falconry`,
  insect: `butterfly, moth, bee, wasp, cockroach`,
  heights: `
    high places=heights, rooftop, ferris wheel, cable car, roller coasters, hot air balloon
    observation deck, skywalk, skydiving, bungee, paragliding, ziplining, zipline, climbing, cliff
    tower, lookout, gondola, chairlift, London Eye, CN Tower, skydeck, glass floor
    suspension bridge, abseiling, high ropes, Go Ape, via ferrata, treetop, viewing platform
    Sky Tower, Skytree, Burj Khalifa, Empire State, Top of the Rock, Harbour Bridge, Capilano
    canopy walk, top floor, big wheel, helicopter, clifftop, ridge, summit
    (high up|anything high|anywhere high|sheer drops)=heights, zip lining, abseil`,
  'deep water': `
    open water=deep water, swimming, boat, deep end, kayak, jet skiing, tubing, waterhole
    swimming hole`,
  boat: `
    cruise, sailing, kayaking, paddleboarding, yacht, canoeing, rowing, whale watching
    paddle boarding, ship, catamaran, dinghy, tinny, steamer, barge, houseboat, speedboat
    sailboat, pedalo, kayak, canoe, raft, sail, rafting, charter, (on the water|out to sea)=boat
    paddleboard`,
  'car ride': `
    road trip, (winding|windy|twisty|back) roads=car ride, (long|scenic) drive=car ride, hairpins
    switchbacks, coach trip`,
  flying: `helicopter, hot air balloon, fly=flying, long haul=flying, abroad`,
  crowds: `
    concert, festival, night market, nightclub, clubbing, party, stadium, Christmas market, rave
    parade, mosh pit, state fair, (packed|busy) places=crowds, rammed, heaving, Glastonbury
    Coachella, carnival, Mardi Gras, Stampede, Black Friday, Boxing Day sales, standing tickets
    sold out, packed out, sports bar, Glasto, Ekka, Easter Show, Disneyland`,
  noise: `
    fireworks, concert, nightclub, rave, clubbing, live (music|bands), festival, drums
    (loud music|loud places)=noise, (anywhere|anything|somewhere|too|nothing|nowhere) loud=noise
    mosh pit, stadium, loud, amplified=noise
    (bass bins|subwoofer|sound system|full blast|full volume|front row|by the speakers)
    at the barrier, moshing, dj, karaoke, shooting range, Supercars, Grand Prix, drumming, IMAX
    hollering, sports bar, deafening, blaring, cranked
    (noisy|loud) (restaurants|bars|pubs|rooms)=noise`,
  darkness: `caves, haunted house`,
  beach: `snorkelling, scuba, surfing, cruise`,
  horror: `haunted house, zombie, Halloween, Conjuring, Stephen King`,
  stationery: `
    pen, pencils, markers, notebook, journal, planner, sketchbook, washi tape, stickers, post its`,
  sport: `high impact, arm exercise, hike`,
  exercise: `sport, gym, pilates, reformer, tai chi, (strenuous|exertion)=exercise`,
  'high impact': `
    running, tennis, badminton, padel, pickleball, squash, volleyball, softball, skiing
    snowboarding, skating, skateboarding, rollerblading, climbing, bouldering, trampolining
    horse riding, CrossFit, weights, zumba, surfing, golf, bowling, (jumping|impact)=high impact
    (|heavy )lifting=weights, contact sport, sprinting, skipping, burpees, F 45, Orangetheory
    Hyrox, Body Pump, lacrosse, handball, kabaddi, rounders, kickball, dodgeball, oztag, tag rugby
    parkour, cheerleading, treadmill, (pivoting|twisting)=high impact, high impact`,
  'leg exercise': `
    high impact, long walk, dancing, cycling, spin class, barre, snowshoeing, curling, rambling
    mountains, lunges, ballet class, Irish dancing, stair climb, scrambling, tramp, Grouse Grind
    Snowdon, Ben Nevis, Croagh Patrick, Tongariro, Wainwrights, gardening, scrimmage, Strava
    leg day, coastal walk`,
  'arm exercise': `
    tennis, badminton, padel, pickleball, squash, volleyball, basketball, netball, softball, golf
    bowling, climbing, bouldering, boxing, weights, CrossFit, kayaking, canoeing, rowing
    paddleboarding, swimming, archery, cycling, yoga, paddle boarding, darts
    (overhead|racket sports|racquet sports)=arm exercise, racquetball, push ups, pull ups
    bench press, lawn bowls, curling, fly fishing, chopping wood, drumming, gardening, frisbee
    batting cages, SUP, (splitting|chopping) (wood|logs)`,
  running: `parkrun, marathon`,
  dancing: `zumba, tango, clubbing`,
  'hot soak': `
    sauna, onsen, hot springs, hot tub, hot yoga, (overheating|getting too hot)=hot soak, bikram
    hammam, banya, jjimjilbang, bathhouse, spa pool, thermal spa, Nordic spa
    mineral (baths|pools), sweat lodge, (scalding|boiling|very hot) baths, Blue Lagoon, Hanmer
    the heat=hot soak`,
  'thrill ride': `
    roller coasters, theme park, bungee, skydiving, ziplining, go karting, horse riding, skiing
    diving, trampolining, motorbike, water slides, waltzers, funfair
    (jolting|jolts|jarring|bumpy)=thrill ride, off roading, four wheeling, 4 wd, jet boat, luge
    go karts, fairground rides, tubing, sledging, thrill ride, fairground, Tilt a Whirl
    snowboarding`,
  'small spaces': `caves, lifts, escape room, tunnels`,
  gambling: `
    bingo, poker, scratch card, races, bookies, lotto, blackjack, roulette, Vegas, accumulator
    acca, parlay, sportsbet, Paddy Power, keno, scratchers, scratch offs, Powerball, EuroMillions
    slot machines, fruit machines, raffle, lottery, pull tabs, DraftKings, FanDuel, racecourse
    each way`,
  sun: `
    sunbathing, beach, sunbed, (uv|direct sun|midday sun|sunburn|sunlight)=sun, sunbaking
    sun lounger, laying out, lying out, poolside, solarium, by the pool, midday, lay out
    outdoor pool`,
  smoke: `
    bonfire, campfire, incense, cigarette, woodsmoke=smoke, (wood|log|open|peat|turf|coal) fire
    (wood|log) (burner|stove), fireplace, chiminea, brazier, smoker, charcoal, agarbatti
    joss sticks, bakhoor, palo santo, smudging, sparklers, burn pile, embers, firepit, by the fire
    kindling`,
  swimming: `
    pool, lido, diving, water park, ocean pool, bodyboarding, boogie boarding, swimming hole`,
  'long walk': `
    (stairs|steps|climbing steps|climbing stairs|steep|uphill)=long walk, Camino, sightseeing
    (inclines|uneven ground|rough ground|walking far|on her feet)=long walk, hike, pilgrimage
    walking tour`,
  surprise: `turn up`,
  'contact sport': `
    football, basketball, netball, boxing, judo, karate, jiu jitsu, bjj, taekwondo, muay thai
    roller derby, five a side, 5 a side, beer league, shinny, camogie, touch footy, contact sport
    sparring`,
  handicraft: `
    knitting, crochet, pottery, sewing, embroidery, cross stitch, quilting, piano, guitar, ukulele
    violin, woodworking, needlework, whittling, calligraphy, macrame, weaving, kneading, fiddle
    cello, banjo, beading, darning`,
  'eye makeup': `mascara, eyeliner, eyeshadow, lashes, eye makeup`,
  singing: `karaoke, choir, noraebang, sings, sing=singing`,
  'flashing lights': `
    (strobe|strobe lights|lasers|laser show|light show)=flashing lights, nightclub, clubbing, rave
    edm, concert, arcade, disco, laser tag, fireworks, dj, flashing lights`,
  chlorine: `
    pool, lido, hot tub, water park, laps, aqua aerobics, chlorine, lane swimming, lane swim
    lengths, aquafit, water aerobics`,
  screens: `
    video games, gaming, screen time=screens, screens, PlayStation, Xbox, Nintendo, cinema
    Netflix, TikToks, scrolling, film, movie, tv, Call of Duty, Zelda, Mario Kart, Fortnite
    Minecraft, binge watching, FIFA`,
  shopping: `
    mall, thrifting, (no spend|impulse buys)=shopping, outlet, Shein, Temu, Vinted, TK Maxx
    TJ Maxx, Target, Sephora, Kmart, Primark, Penneys, (overspending|spending ban)=shopping`,
  nickel: `
    (costume|cheap) jewellery, earrings, hoops, Lovisa, bracelet, necklace, bangle, studs, anklet`,
  dust: `
    plushie, thrifting, attic, flea market, (secondhand|second hand|used|old) books, antiquing
    thrift, rug, charity shops, op shop`,
  fire: `
    candle, bonfire, campfire, fireworks, fire, (flames|open flame)=fire, Yankee Candle, burn pile
    tealights, diyas, incense`,
  horse: `races, rodeo, stables, mare, gelding, foal`,
  red: `
    merlot, malbec, pinot noir, rioja, shiraz, cabernet, chianti, beaujolais, zinfandel
    tempranillo, glass of red, barolo, cab sav, mulled wine, sangria`,
  white: `
    chardonnay, riesling, sauvignon, sauv blanc, sav blanc, pinot grigio, pinot gris, albarino
    sancerre, chablis, picpoul, glass of white`,
  gardening: `
    (kneeling|digging|weeding|bending)=gardening, allotment, (veg|veggie|vegetable) (patch|plot)
    flower beds, planting, pruning, compost, mowing, soil=gardening, potting, greenhouse`,
  'fall risk': `
    contact sport, horse riding, skiing, snowboarding, skating, rollerblading, skateboarding
    climbing, bouldering, trampolining, cycling, motorbike, surfing, sledging
    (fall off|fall from|fall over|slippery)=fall risk, scrambling`,
  zoo: `aquarium, SeaWorld, circus`,
  grass: `picnic, grass, hay, lawn, mowing, meadow`,
  feathers: `down (pillow|duvet|jacket), bird`,
  bee: `beekeeping, apiary, beehive`,
  'back strain': `
    gardening, camping, rowing, kayaking, canoeing, foraging, chopping wood, moving furniture
    thai massage, curling, lawn bowls`,
  'horse riding': `gallop, galloping, canter, hacking, in the saddle, horseback`,
  motorbike: `Royal Enfield, Triumph, Kawasaki, dirt bike, okada, sidecar`,
  'cold exposure': `
    (the cold|cold water|getting cold|freezing)=cold exposure, (sea|wild|open water) swimming
    (sea|cold water) (swim|dip), cold plunge, ice bath, polar dip, skiing, snowboarding
    ice skating, ice rink, ice fishing, sledging, snowshoeing, snow, unheated`,
  'hair dye': `(hair dye|ppd|hair colour|hair color)=hair dye, balayage, henna`,
  manicure: `(acrylates|gel polish|hema)=manicure, nails done, nail salon, biab`,
  'sea swimming': `
    surfing, bodyboarding, boogie boarding, snorkelling, sea swim, ocean swim, ocean swimming
    sea dip`,
  swaying: `
    (upside down|inversions|anything spinning)=swaying, hammock, swings, carousel, waltzers
    headstand, aerial silks`,
  altitude: `
    (high altitude|elevation|thin air)=altitude, altitude, summit, mountain pass, skiing
    snowboarding, mountains`,
  'close work': `
    (small print|fine work|close work|fiddly)=close work, cross stitch, embroidery, sewing
    reading, jigsaw, crossword, sudoku, word search, model kits, diamond painting, beading
    paperback`,
  fumes: `
    (chemicals|solvents|fumes)=fumes, hair dye, manicure, nail polish, resin, spray paint
    oil painting, turpentine, (aerosols|sprays)=fumes, hairspray, body spray`,
  walk: `on foot`,
  mosquito: `(mosquito|mozzies|midges)=mosquito, camping`,
  diving: `scuba, freediving`,
  'late nights': `
    (late nights|staying up|lack of sleep|all nighter)=late nights, clubbing, nightclub, rave`,
  shouting: `
    (shouting|shout|yelling|yells|screaming|screams|hollering|heckle|heckling|hoarse)=shouting
    chanting`,
  'open air': `
    (open air|smog|air pollution|bad air|air quality)=open air, walk, hike, running, cycling
    picnic`,
  blades: `
    (blades|power tools|sharp tools)=blades, carving, whittling, woodworking, chainsaw, lathe
    table saw`,
  'bare feet': `(barefoot|bare feet|bare foot)=bare feet`,
};
