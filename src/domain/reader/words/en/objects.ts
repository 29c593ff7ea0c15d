import type { TopicLists } from '../lists';

export const objects: TopicLists = {
  flower: `
    a sunflower, a tulip, a peony, a lily, a daisy, a orchid, a hydrangea, a daffodil, a carnation
    a chrysanthemum, a dahlia, a freesia, a gardenia, a gerbera, a iris, a lotus, a magnolia
    a marigold, a poppy, a anemone, a camellia, a hyacinth, a bluebell, a snowdrop, a snapdragon
    a violet, a pansy, a wildflower, a forget me not, a protea, a plumeria=frangipani, a hibiscus
    a cornflower, a buttercup, a zinnia, a delphinium, a calla, a stargazer, a amaryllis
    a bird of paradise<strelitzia, a foxglove, a aster, a geranium, a begonia, a petunia
    a primrose, a crocus, a fuchsia, a azalea, a rhododendron, a lupin, a hollyhock, a cyclamen
    a poinsettia, a allium, a nasturtium, a black eyed susan, a tuberose, a gladiolus=gladioli
    lavender, jasmine, lilac, wisteria, babys breath=gypsophila, gypsophila, eucalyptus, heather
    honeysuckle, lily of the valley, ranunculus, lisianthus, frangipani, cosmos, gladioli, irises
    lillies=lily, bougainvillea, wattle, a banksia, a waratah, a bluebonnet
    (sampaguita|malli poo|mogra)<jasmine, daffs=daffodil, a rose, sweet pea<sweetpea
    sweet william, stocks`,
  plant: `
    a plant, a (houseplant|house plant|pot plant)=plant, a succulent, a cactus, cacti=cactus
    a monstera, a fern, a bonsai, a pothos, a (snake|spider|air) plant<plant, a terrarium, herbs
    a (hoya|philodendron|calathea|fiddle leaf|African violet|aloe)<plant`,
  gift: `
    (Jo Malone|Diptyque|Chanel|Le Labo|Byredo|potpourri)<perfume, Scentsy<perfume, a candle
    incense, a diffuser, essential oils, perfume, (fragrance|cologne)=perfume, bath bombs
    bath salts<bath bombs, (hand|face|body|eye) cream<lotion, (shea|body|cocoa) butter<lotion
    lotion, moisturiser, serum, sunscreen, skincare, sheet masks, hair masks, a eye mask, makeup
    make up=makeup, a lipstick, a lip gloss, a lip tint, a lip oil, mascara, eyeliner
    nail (polish|varnish), earrings, hoops, studs, a anklet, a brooch, crystals, a scarf
    scarves=scarf, socks, a beanie, a tote, a pouch, (hair|claw) clips, hair ties, ribbons
    a headband, a blanket, a pillowcase, a mug, teacups, a teapot, a vase, ceramics, coasters
    fairy lights, magnets, a keyring, a keychain=keyring, badges, stamps, coins, a card, a letter
    post its, stationery, stationary=stationery, a notebook, a journal, a planner, a sketchbook
    a pen, pencils, markers, washi tape, watercolours, yarn, posters, polaroids
    a photo (album|book|frame), vinyl, a plushie, a (plush|teddy|teddy bear)=plushie
    a (soft|cuddly) toy=plushie, a stuffed (animal|toy)=plushie, dolls, toys, figurines
    miniatures, a blind box, snow globes<ornaments, ornaments, seashells, sea glass<seashells
    balloons, glitter, Lego, Jellycat, Squishmallow, Labubu, Sonny Angel, Pop Mart, Funko
    (photo|photobooth|photo booth) strips, Aesop, Lush, Pandora, a coffee table book
    a colouring book, wax melts, a tea towel, a apron, trinkets, a fountain pen, a music box
    wind chimes, a suncatcher, a picture frame, a calendar, a shawl, trading cards, model kits
    Gunpla, seeds, bulbs, talc, handkerchiefs, a reed diffuser<diffuser
    a (room|pillow|body) (spray|mist)<perfume, a trinket dish, maps, fossils, beads, a lantern
    a beret, ink, a charm, a pin badge, enamel pins, fridge magnets=magnets, vinyl records<vinyl
    lip balm<lipstick, a scratch card, scratchies<scratch card, a lottery ticket, a puzzle book
    a face mask, a sticker, a postcard, a bookmark, a scrunchie, soap, a balloon arch`,
  goods: `
    jewellery, jewelry=jewellery, a necklace, a pendant, a locket, a bracelet, a bangle, a ring
    pearls, diamonds, nickel, latex, wool, cashmere, silk, linen, leather, suede<leather, fur
    feathers, slippers, pyjamas, pjs=pyjamas, a robe, a hoodie, a jumper, a sweater=jumper
    a cardigan, a dress, a t shirt, clothes, gloves, (mitts|mittens)=gloves, shoes, trainers
    (sneakers|runners)=trainers, boots, (wellies|Uggs)<boots, Crocs<shoes, Birkenstocks<sandals
    sandals, sunglasses, glasses, a bag, a handbag, a purse, a wallet, a umbrella
    a weighted blanket, a electric blanket, a pillow, a cushion, a lamp, a camera, a film camera
    Instax, headphones, AirPods, a Kindle, a Kobo, a laptop, a Fitbit, a Garmin, a Apple Watch
    a charger, a power bank, gadgets, a record player, a turntable, a speaker, tickets, a radio
    a jersey, a shirt, a blouse, a jacket, a coat, a raincoat, a skirt, jeans, trousers, pants
    shorts, a bra, tops, a swimsuit, leggings, a yoga mat, a air fryer, a kettle, a toaster
    a mixer, KitchenAid, a dutch oven, Le Creuset, a frying pan, a knife
    a (rice|slow) cooker<utensil, a (coffee|espresso|sewing) machine<utensil
    a (pasta maker|coffee grinder|milk frother|moka pot|bird bath)<utensil, Dyson, straighteners
    a dressing gown, curtains, a rug, a mirror, a bike, a tent, binoculars, secateurs, a kneeler
    a bird feeder, a torch, a flask, a thermos, a water bottle, a tumbler, a clock, towels
    a phone case, a hat, heels, a watch, tweed<wool, a Aran (jumper|sweater)<wool`,
  motif: `
    Sanrio, Hello Kitty, Kuromi, Cinnamoroll, My Melody, Snoopy, Miffy, Moomin, Totoro, Pokemon
    Pikachu, Disney, Pooh, Chiikawa, Doraemon, dinosaurs, dragons, astrology`,
  animal: `
    a cat, a (kitten|kitty)=cat, a dog, a (puppy|pup|doggo)=dog, a corgi, a shiba, a dachshund
    a sausage dog=dachshund, a golden retriever, a labrador, a pug, a poodle, a husky, a beagle
    a samoyed, a greyhound, a rabbit, a bunny=rabbit, a hamster, a guinea pig, a capybara, a otter
    a panda, a red panda, a koala, a sloth, a fox, a hedgehog, a raccoon, a squirrel, a bear
    a elephant, a giraffe, a hippo, a monkey, a alpaca, a llama, a cow, a pig=pork, a horse
    a pony=horse, a donkey, a bird, a owl, a parrot, a penguin, a puffin, a flamingo, a duckling
    a dolphin, a whale, a seal, a turtle, a axolotl, a butterfly, a wombat, a quokka, a kangaroo
    a moose, a manatee, a highland cow, a goose, a robin, a hummingbird, a cardinal, a loon
    a kookaburra
    a (spaniel|collie|whippet|cockapoo|staffy|frenchie|lab|alsatian|German shepherd)<dog
    a (rottweiler|terrier|chihuahua|pit bull)<dog, sheep, deer, lambs, ducks, chickens
    a (Maine coon|ragdoll|tabby|siamese)<cat`,
  style: `
    sandalwood, cedar, bergamot, musk, oud, patchouli, neroli, vetiver, polka dots, gingham
    leopard print`,
  phobia: `
    a snake, a lizard, a gecko=lizard, a spider, a huntsman=spider, a insect, a bug=insect, a moth
    a bee, a wasp, a cockroach, (roach|ipis)=cockroach, a centipede, a worm, a slug, a leech
    a scorpion, a tick, a rat, a mouse, mice=mouse, a bat, a pigeon, a seagull, a magpie, geese
    a frog, a toad, a shark, jellyfish, clowns, needles, (injections|jabs|blood tests)=needles
    the dentist, thunder, (thunderstorms|storms|lightning|tornado)=thunder, heights
    ladders=heights, (of|in) the dark=darkness, darkness, crowds, crowded=crowds
    (loud noises|noise|noisy|bangs)=noise, (small|tight|enclosed|confined) spaces=small spaces
    lifts, elevators=lifts, escalators, tunnels, deep water, flying
    (planes|flights|turbulence)=flying, public speaking, pollen=flower, dust, mould, mold=mould
    smoke, penicillin, ibuprofen, aspirin, the sun`,
  vice: `
    a cigarette, a (ciggy|cig|smoke break)=cigarette, smoking=cigarette, vaping=vape, weed
    sleeping pills, hookah=shisha, (tobacco|nicotine)=cigarette, a (cigar|vape|rollie)<cigarette
    shisha<cigarette`,
};
