import type { TopicLists } from '../lists';

export const pastimes: TopicLists = {
  music: `
    jazz, blues music, soul music, indie, kpop, k pop=kpop, jpop, city pop, hip hop, rap, r&b, rnb
    reggae, techno, edm, disco, death metal<metal, punk, country music, classical, opera, lofi
    lo fi, bossa nova, motown, ballads, showtunes, soundtrack, Beyonce, Adele, Coldplay, BTS
    Blackpink, Beatles, Ed Sheeran, Harry Styles, Bruno Mars, Billie Eilish, Fleetwood Mac
    Arctic Monkeys, Hozier, SZA, (rock|pop|folk|gospel|trad|worship) music, classic rock
    heavy metal, bluegrass, gospel, hymns, oldies, northern soul, afrobeats, reggaeton, ghazals
    Elvis, Dolly Parton, Elton John, Bee Gees, Take That, Spice Girls, George Strait, Noah Kahan
    Chappell Roan, Bad Bunny, Crowded House, Cold Chisel, Jay Chou
    (drum and bass|dnb|dubstep|trance|house music)<edm, a (brass|pipe|marching) band<noise`,
  audio: `
    a podcast, a audiobook, true crime podcasts, the Archers, Desert Island Discs, Radio (2|4)
    NPR`,
  screen: `
    anime, cdrama, horror, (slasher|gore|ghost)<horror, zombie, true crime, sci fi
    reality (tv|show), (trash|rubbish) (tv|telly), Ghibli, Marvel, Star Wars, Les Miserables
    Harry Potter, Bake Off, Gilmore Girls, Breaking Bad, Walking Dead, Love Island, Love Actually
    videos, vlogs, bloopers, crime (drama|show|series|documentary|podcast), Strictly
    (Corrie|Coronation Street), EastEnders, Call the Midwife, Gardeners World, Taskmaster
    The Traitors, The Chase, Wheel of Fortune, Survivor, MAFS, Derry Girls, Doctor Who
    Dirty Dancing, telenovelas, quiz shows, (scary|horror) (films|movies)=horror, a kdrama
    a k drama=kdrama, a romcom, a rom com=romcom, a documentary, a thriller, a comedy, a sitcom
    a cartoon, a period drama`,
  sport: `
    Arsenal, Liverpool
    the (Leafs|Habs|Oilers|Canucks|Jays|Raptors|Yankees|Red Sox|Cubs|Dodgers|Astros|Braves)
    the (Packers|Steelers|Chiefs|Lakers|Matildas), F 1, the footy=football, Wimbledon
    (rugby|cricket|hockey|hurling)<contact sport, baseball<high impact
    a (hockey|football|baseball|basketball|rugby|cricket|footy|ball) (game|match)<stadium`,
  book: `
    poetry, manga, comics, webtoon, fiction, non fiction, nonfiction, fantasy, romantasy
    murder mystery, whodunnit, memoir, biography, cookbook, paperback, hardback, magazine
    Murakami, Jane Austen, Agatha Christie, Pride and Prejudice, (cosy|cozy) crime
    crime (novels|fiction)`,
  activity: `
    a walk, walking=walk, a (stroll|wander|ramble)<walk, strolling<walk, wandering, browsing
    exploring, a hike, (hiking|trekking|bushwalking)=hike, camping, glamping<camping, a picnic
    running, jogging=running, parkrun, a marathon, cycling, biking=cycling, a bike ride=cycling
    swimming, a swim=swimming, surfing, kayaking, paddleboarding, paddle boarding, sailing, boat
    a boat (trip|ride), fishing, climbing, rock climbing=climbing, bouldering, ziplining, skating
    (ice|roller) skating, horse riding, yoga, pilates, zumba, barre, boxing, tennis, badminton
    padel, pickleball, golf, (mini|crazy) golf, football, soccer=football, basketball, volleyball
    netball, bowling, dancing, singing, karaoke, taking (photos|pictures), shopping
    window shopping, thrifting, antiquing, cafe hopping, people watching, bird watching
    birdwatching, stargazing, star gazing, sunbathing, (strawberry|apple|berry|fruit) picking
    wine tasting, feeding the ducks<bird, a drive=car ride, driving=car ride, a car ride
    a motorbike, a (motorcycle|scooter|moped|two wheeler)=motorbike, a movie night, a film night
    a game night, a quiz night, a pizza night, a taco night, a movie marathon<movie night
    a pub quiz, trivia, a spa day, a day trip, a bonfire, a campfire, party, clubbing, a manicure
    a pedicure, a mani pedi, a facial, a blanket fort, a pillow fort, a sleepover, a staycation
    (salsa dancing|line dancing|swing dancing|slow dancing|two stepping|ballroom)<dancing
    (bachata|jiving|garba|bhangra|bharatanatyam|hula|flamenco|lindy hop|polka)<dancing, archery
    go karting, axe throwing, trampolining, foraging, beachcombing, rock pooling, geocaching
    decorating, tie dye, candle making, wild swimming, a dog walk, rollerblading, skateboarding
    spin class, reformer, sightseeing, charity shopping, tufting, linocut, collage, upcycling
    tai chi, rowing, canoeing, rambling, pottering, tango, sledging, kite flying
    a (run|jog)=running, a (spin|Sunday drive)<car ride, a bushwalk=hike
    (hillwalking|hill walking|fell walking|munro bagging|munros|backpacking|tramping)<hike
    a trail<hike, trail running<running, a (sea|ocean|cold water) (swim|dip)<swimming
    (sea|ocean|open water) swimming<swimming
    (laps|aqua aerobics|cold plunge|ice bath|polar dip|front crawl|lengths|aquafit)<swimming
    (water aerobics|lane swim|water slides)<swimming
    (set|ballroom|ceilidh|square|tap) dancing<dancing, a (ceili|ceilidh)<dancing, a dance=dancing
    CrossFit, weights, (weightlifting|deadlifts|kettlebells|powerlifting|squats)<weights
    kickboxing<boxing, hot yoga, squash, lawn bowls, curling, snowshoeing
    cross country skiing<skiing, skiing, snowboarding, tobogganing<sledging, tubing, softball
    frisbee, horseback riding=horse riding, (op shopping|ukay ukay)<thrifting
    (garage|yard|estate) sales, crabbing, whale watching, a fire pit<bonfire, a book club, a quiz
    a trivia night, a (foot|fish) spa<spa, a blow dry, a paint and sip, a chat, a catch up
    a phone call, a video call, FaceTime, quality time, gambling, snorkelling
    snorkeling=snorkelling, videoke=karaoke, a date night, a long walk
    (quad biking|atv|dirt biking|snowmobiling|jet skiing)<thrill ride+high impact
    (white water rafting|rafting|mountain biking|wakeboarding)<thrill ride+high impact
    water skiing<thrill ride+high impact
    (five a side|5 a side|touch footy|beer league|shinny|ultimate frisbee|camogie)<high impact
    (hiit|boot camp|bootcamp|step class|jazzercise|aerobics|roller derby|judo)<high impact
    (karate|jiu jitsu|bjj|taekwondo|muay thai|gymnastics)<high impact
    a (5 k|10 k|half marathon|fun run|triathlon)<running, (peloton|spinning)<cycling
    (island hopping|deep sea fishing|punting|pontoon|boating|narrowboat)<boat
    a (pub|bar) crawl<pub, (beer|whisky|gin) tasting<alcohol, (ice fishing|fly fishing)<fishing
    hunting, metal detecting, mudlarking, plane spotting, train spotting, a tan<sunbathing
    tanning<sunbathing, (lash extensions|lash lift)<lashes, (gel nails|acrylics|shellac)<manicure
    (henna|mehndi), figure skating<skating, playing (rugby|hockey|footy), abseiling
    pitch and putt<golf, (box|backyard|club) cricket<high impact
    (pickup|ball|pond|rec) (hockey|basketball|soccer)<contact sport
    (Harley|Vespa|Enfield|Ducati|pillion)<motorbike, a trail ride<horse riding
    (riding lessons|dressage|show jumping|barrel racing|pony trekking|mucking out)<horse riding
    (clay|skeet|target) shooting<noise, (club nights|dj sets)<clubbing
    (aerial silks|aerial hoop|pole fitness|dragon boat)<arm exercise
    motocross<motorbike+high impact
    (hot air ballooning|zip line|zip wire|ski lift|parasailing|gliding)<heights
    aromatherapy<perfume, a ferry=boat, (whale|dolphin) spotting<boat, pumpkin picking
    (horse|pony) (trek|trekking|rides)=horse riding, riding=horse riding, tenting<camping
    a trek<hike, repotting<gardening, paddling=kayaking, (bumper cars|dodgems)<thrill ride
    (deep tissue|sports) massage=thai massage, betting=gambling, the (pokies|slots)=gambling`,
  hobby: `
    piano, guitar, ukulele, violin, painting, drawing, sketching, colouring, coloring
    watercolour painting, calligraphy, pottery, knitting, crochet, crocheting=crochet, sewing
    embroidery, cross stitch, needlepoint<embroidery, crafts, origami, scrapbooking, journaling
    journalling, writing, reading, photography, baking, cooking, gardening, flower arranging, diy
    macrame, quilting, weaving, felting, woodworking, doodling, choir, meditation, genealogy
    family history, diamond painting, paint by numbers, card making, beekeeping, volunteering
    glassblowing`,
  game: `
    VR
    board games, card games, video games, gaming, chess, Scrabble, Monopoly, Catan, Uno, mahjong
    backgammon, rummy, poker, darts, Mario Kart, Stardew, Minecraft, Overcooked, Nintendo
    claw machines, bingo, cribbage, solitaire, draughts, whist, air hockey, snooker, billiards
    table tennis, ping pong, foosball, pinball, Valorant, RoV, PlayStation, Xbox, crib=cribbage
    cards<card games, euchre, canasta, gin rummy<rummy, Rummikub, Boggle, Wingspan, checkers
    Candy Crush, ludo, carrom, dominoes`,
  puzzle: `
    a jigsaw, a puzzle, a jigsaw puzzle=jigsaw, the crossword, sudoku, Wordle, a word search
    Spelling Bee`,
  place: `
    the beach, the (sea|seaside|ocean|coast)=beach, the lake, the river, the waterfall
    the mountains, the forest, the woods=forest, the countryside, the park, the garden
    the (botanical|botanic) garden, the zoo, the aquarium, a farm, a museum, a gallery
    the planetarium, a bookshop, a bookstore=bookshop, a book (shop|store)=bookshop, the market
    the (farmers|night|flea|flower|floating) market, the mall, a thrift shop, a thrift store
    a charity store, a antique shop, a antique store, a record shop, a record store
    a vintage shop, a vintage store, the garden (centre|center), IKEA, Muji, Daiso, Target, Costco
    Sephora, a cafe, a coffee shop=cafe, the pub, a rooftop, a rooftop bar, a nightclub
    a vineyard, a winery, a brewery, the cinema, a (theme|amusement) park, a water park
    the funfair, the roller coasters, the rollercoasters=roller coasters, the ferris wheel
    a cable car, the arcade, a escape room, a haunted house, a spa, a sauna, a onsen, hot springs
    the pool, the gym, the temple, church, caves, a photo booth, a observation deck, the pier
    a (steam|heritage) railway, a stately home, a castle, a lighthouse, a cathedral, the allotment
    the harbour, the canal, a orchard, a meadow, a nature reserve, a tea room, a tearoom
    a drive in, the stadium, the ice rink, the bowling alley, the lido, a food (court|hall)
    Chinatown, a petting zoo, a animal shelter, a photobooth=photo booth, ruins, the bay
    the creek, the cottage, the cabin, the prom, the boardwalk, the dog park, the botanics
    the nursery, the op shop, the charity shops, the antique mall, the library, a cat cafe
    Bunnings, Kmart, TK Maxx, TJ Maxx, HomeGoods, HomeSense, Trader Joes, Hobby Lobby, Waterstones
    John Lewis, National Trust, Kew, a hot tub, a jacuzzi=hot tub, a steam room<sauna, a lookout
    the cliffs, the old town, a (wine|cocktail|dive|jazz|whisky) bar<pub, a hill<long walk
    the (moors|fells|trailhead|summit)<hike, the ocean baths<swimming, the hot pools<hot springs
    the gorge, the glen, a driving range<golf, the golf course<golf, the rink<skating
    the climbing (gym|wall)<climbing, the (ski hill|slopes)<skiing, a distillery<alcohol
    a cellar door<wine, a beer garden<beer
    (Alton Towers|Thorpe Park|Six Flags|Cedar Point|Wonderland|Luna Park)<theme park
    Universal Studios<theme park, mass<church, a trampoline park<trampolining
    the thermal (pools|baths)<hot springs
    (The Shard|Sky Garden|Space Needle|Eiffel Tower)<heights, (Napa|Barossa|Hunter Valley)<wine
    the casino=gambling`,
  event: `
    a concert, a gig=concert, live (music|jazz|bands), a festival, stand up comedy, the theatre
    the theater=theatre, the ballet, a musical, a exhibition, a craft fair, a fete, a matinee
    the (pantomime|panto), a open mic, a comedy (club|night|show), a car boot sale, a rodeo
    the state fair, a Christmas market, the races, fireworks, a rave, a parade, a ghost tour
    a trad session, (monster trucks|NASCAR|speedway|drag racing|air show)<noise
    the (Melbourne Cup|Grand National|Kentucky Derby)<races
    a (metal|punk|rock) (show|gig)<concert`,
  sight: `
    the sunset, the sunrise, golden hour, the moon, the full moon, stars, the sky, the night sky
    clouds, rainbows, the rain, the (smell|sound) of rain, snow, fireflies, city lights
    Christmas lights, autumn leaves, cherry blossom=sakura, sakura, waves, views, nature`,
  trip: `
    Japan, Tokyo, Kyoto, Osaka, Hokkaido, Fuji, Korea, Jeju, Taiwan, China, Hong Kong, Singapore
    Vietnam, Laos, Bali, Maldives, India, Chiang Mai, Phuket, Krabi, Hua Hin, Cappadocia, Egypt
    Tanzania, Europe, Italy, Rome, Venice, France, Paris, Spain, Portugal, Lisbon, Greece, Croatia
    Switzerland, Vienna, London, England, Iceland, Norway, Finland, Canada, New York, Machu Picchu
    Patagonia, Brazil, Australia, New Zealand, the northern lights, a safari, a cruise
    a road trip, Disneyland, a hot air balloon, scuba, diving, skydiving, bungee, paragliding
    islands, the Highlands, Wales, Lanzarote, Tenerife, Jordan, Petra, Vegas, the Camino, Seoul
    Thailand, Bangkok, Florence, Barcelona, Santorini, Amsterdam, Cornwall, Scotland, Ireland
    Hawaii, Mexico, the Lake District, the Amalfi coast`,
  gesture: `
    a hug, a (bear hug|cwtch)<hug, snuggles<hug, a kiss, a forehead kiss, a massage
    a (back|foot|head|shoulder|neck|belly) rub<massage, a backrub<massage
    (back|head) (scratches|scritches|pats), tickles, reassurance, encouragement, a pep talk
    a goodnight call, (breakfast|coffee|tea) in bed, a packed lunch, a lift home, a bedtime story
    picking (her|him) up, a (hand|leg|scalp) (rub|massage)<massage
    a (back|foot|head|shoulder|neck) massage<massage, a cuddle=hug, a lift to work
    a hot water bottle`,
  message: `
    memes, puns, (dad|bad|silly|stupid|terrible) (jokes|puns), jokes
    a good (morning|night) (text|message), a goodnight (text|message), a voice (note|message)
    a photo, a (picture|pic)=photo, compliments, reels, a love letter
    (love|little|handwritten|sticky|post it|cute|lunchbox) notes, a text
    (cat|dog|funny|animal|baby) (videos|clips|reels)<videos, TikToks
    notes in (her|the) (lunchbox|lunch)<note`,
  favour: `
    holding hands, hand holding, a (clean|tidy) (house|kitchen|flat), surprise, surprised=surprise
    (fresh|clean) sheets, (hugging|cuddling)=hug, spooning, cleaning, tidying`,
  rest: `
    alone time, time alone, me time, quiet time, quiet, peace and quiet, silence, a nap, napping
    a lie in, sleeping in, a early night, a sleep in<lie in, a lie down, sleep, sleeping
    some space, lie ins<lie in`,
  bath: `a bath, a (bubble bath|soak)<bath, a hot shower`,
  animal: `
    a (cavoodle|labradoodle|goldendoodle|kelpie|heeler|lurcher|westie|yorkie|shih tzu)<dog
    a (pomeranian|bulldog|schnauzer|dalmatian|great dane|retriever)<dog`,
};
