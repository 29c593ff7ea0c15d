import type { GroupLists } from '../lists';

export const foodGroups: GroupLists = {
  sushi: `nigiri, maki, omakase, california roll`,
  raw: `
    sushi, sashimi, poke, ceviche, tartare, carpaccio, oyster, rare, smoked salmon, lox
    steak tartare, cookie dough, (runny|dippy|soft boiled) eggs, (blue|bloody) steak, medium rare
    crudo, tataki, tiradito, yukhoe, kitfo, gravlax, on the half shell, natural oysters
    runny yolk, over easy, sunny side up, poached eggs, eggs benedict, eggs benny, hollandaise
    tiramisu, mousse, alfalfa`,
  bakery: `bread, pastry, cake, cookie, brownie, doughnut, muffin, scone`,
  pizza: `margherita, calzone, deep dish, thin crust, stuffed crust`,
  burger: `cheeseburger, Big Mac`,
  curry: `
    massaman, panang, korma, tikka masala, vindaloo, butter chicken, rendang, jalfrezi, madras
    khao soi`,
  carbs: `gluten, rice, potato, sugar`,
  rice: `
    risotto, paella, biryani, congee, sushi, bibimbap, onigiri, donburi, dosa, idli, nasi goreng
    nasi lemak, kimbap, jollof, mochi`,
  potato: `
    fries, chips, crisps, mash, wedges, hash browns, gnocchi, poutine, bubble and squeak, pierogi
    tatties`,
  chickpea: `hummus, falafel, chana`,
  meat: `
    red meat, poultry, offal, bbq, kbbq, kebab, shawarma, gyro, souvlaki, satay, larb, roast
    katsu, shabu, sukiyaki, khao soi, fry up, full english, mookata, biryani, haggis, hot pot
    fajita, tagine, bun cha, tamales, cabbage rolls, sinigang, gumbo, banh mi, rad na, pad see ew
    a hangi, a mixed grill, a parrilla, rotisserie, nyama choma, asun, kilishi, gravy, bone broth
    a Sunday lunch, chops, nyama, wors, stew, vindaloo, madras, bhuna, karahi, massaman, taco
    enchilada, pad (kra pao|krapow|kra pow|kaprao), korma, balti, jalfrezi, teriyaki, kung pao`,
  'red meat': `beef, pork, lamb, goat, venison`,
  beef: `
    steak, steakhouse, ribeye, sirloin, brisket, wagyu, veal, oxtail, pastrami, burger, meatballs
    meatloaf, bolognese, spag bol, lasagne, stroganoff, wellington, goulash, bulgogi, yakiniku
    kbbq, rendang, pho, gyudon, jerky, biltong, tartare, carpaccio, birria, boat noodles, donair
    meat pie, rump, scotch fillet, eye fillet, silverside, short ribs, carne, asado, a Whopper
    a Quarter Pounder, cottage pie, Bovril, Swiss steak, salisbury, kare kare, pares, kalbi
    sukiyaki, moussaka, filet, tenderloin, pasty`,
  pork: `
    bacon, ham, gammon, prosciutto, jamon, pancetta, salami, pepperoni, chorizo, sausage
    bratwurst, charcuterie, lard, ribs, carnitas, al pastor, blt, carbonara, char siu, tonkatsu
    tonkotsu, xiao long bao, gyoza, moo ping, mookata, samgyeopsal, full english, fry up, Spam
    bun cha, dim sims, boat noodles, menudo, guanciale, porchetta, lardons, hog roast, hock
    trotters, chitlins, scrapple, faggots, cretons, mortadella, saucisson, frankfurters, wieners
    weisswurst, currywurst, schweinshaxe, liempo, lumpia, siomai, siopao, bagnet, Bicol express
    chashu, katsudon, bossam, siu yuk, lu rou fan, kway chap, sorpotel, cochinita, kalua, boil up
    scotch egg, quiche lorraine, eggs benedict, croque monsieur, Hawaiian, banh mi, wonton
    dim sum, biscuits and gravy`,
  poultry: `chicken, duck, turkey`,
  chicken: `
    wings, nuggets, karaage, yakitori, tikka, tandoori, khao man gai, tom kha gai, KFC, Nandos
    chook, pollo, murgh, ayam, manok, drumsticks, tenders, goujons, a Zinger, cock a leekie
    shish tawook, adobo, McNuggets`,
  offal: `
    liver, tripe, pate, foie gras, haggis, boat noodles, sweetbreads, gizzards, chitlins, faggots
    giblets, liverwurst, steak and kidney, devilled kidneys, bone marrow, lengua, kway chap, sisig
    bopis, paya, kaleji, shaki, nkwobi, lambs fry, a terrine`,
  alcohol: `pub, paint and sip, tiramisu, coq au vin, on tap, tipsy, abv`,
  wine: `
    prosecco, champagne, cava, bubbly, merlot, malbec, pinot, rioja, shiraz, cabernet, chardonnay
    riesling, sauvignon, sauv blanc, moscato, sangria, mimosa, bellini, spritz, vineyard, winery
    sherry, vermouth, kir royale, sav, Marlborough`,
  beer: `
    lager, ale, IPA, stout, Guinness, brewery, shandy, michelada, a taproom, Blue Moon, frothies`,
  cocktail: `
    margarita, mojito, martini, negroni, spritz, daiquiri, mimosa, bellini, pina colada
    cosmopolitan, bloody mary, moscow mule, paloma`,
  tequila: `margarita, paloma`,
  gin: `g&t, negroni, martini`,
  rum: `mojito, daiquiri, pina colada`,
  caffeine: `
    coffee, tea, cola, energy drink, Thai tea, Monster energy, pre workout, Mountain Dew, Irn Bru
    guarana, dark chocolate, Dutch Bros, yerba, cafe cubano`,
  coffee: `
    espresso, americano, latte, cappuccino, macchiato, mocha, cortado, piccolo, cold brew
    pour over, frappuccino, affogato, tiramisu, Starbucks, frappe, Kahlua`,
  tea: `
    hojicha, oolong, earl grey, chai, darjeeling, assam, London fog, Arnold Palmer, doodh patti`,
  'green tea': `green milk tea, sencha`,
  soda: `cola, Sprite, Fanta, energy drink, tonic, ginger (beer|ale)`,
  sugar: `
    milk tea, Thai tea, lemonade, syrup, honey, jam, dessert, durian, mango, longan, lychee
    jackfruit, Ovaltine, juice, smoothie, lassi, horchata, eggnog, cordial, marmalade, caramel
    chocolate, biscuit, kaya toast, Baileys, treacle, butterscotch, molasses, agave, gur, Ribena
    Vimto, Kool Aid, Gatorade, Snapple, bandung, sago gulaman, a refresher, pumpkin spice latte
    psl, double double, Froot Loops, Lucky Charms, Coco Pops, a Pop Tart, dates, chikoo, sitaphal
    sweetsop, rambutan, sugarcane, aamras, pina colada, Scottish tablet, oj, mocktail
    Frosted Flakes, fairy floss, kettle corn, vanilla latte, apple crisp, cinnamon scroll
    iced fingers, French fancies, party rings`,
  chocolate: `
    brownie, mocha, Nutella, Oreo, KitKat, Kit Kat, Snickers, Reeses, Maltesers, Ferrero
    Kinder Bueno, Toblerone, Twix, Milo, black forest, lava cake, fudge, smores, rocky road
    Tim Tams, eclair, Milk Duds, jaffa cakes, Tunnocks, millionaires shortbread, profiteroles
    tiramisu, mud cake, mud pie, cacao, Pocky`,
  spicy: `
    jalapeno, sriracha, wasabi, kimchi, mala, Sichuan, curry, som tam, tom yum, larb
    pad (kra pao|krapow|kra pow|kaprao|kee mao), tteokbokki, buldak, mapo tofu, jerk chicken
    peri peri, buffalo wings, hot wings, Takis, laksa, jjigae, Nandos, kung pao, dan dan
    arrabbiata, pani puri, chaat, vada pav, pav bhaji, biryani, jambalaya, salsa, Nashville hot
    Flamin Hot, ghost pepper, scotch bonnet, harissa, chorizo, nduja, jollof, suya, cayenne
    gochugaru, Tajin, birds eye, Carolina reaper, naga, piri piri, diavola, chilli crisp
    Lao Gan Ma, Hunan, Chettinad, Andhra, Kolhapuri, misal, mirchi, thecha, laal maas, achar
    Bicol express, asun, shito, yaji, ayam penyet, jjamppong, sundubu, dakgalbi, birria, nam tok
    chilaquiles, horseradish, peppery=spicy, gol gappay`,
  fried: `
    fries, chips, crisps, tempura, katsu, tonkatsu, karaage, nuggets, wings, schnitzel, doughnut
    churros, spring rolls, samosa, onion rings, KFC, calamari, scampi, poutine, fritters
    hash browns, arancini, jalebi, latkes, turon, a Zinger, a blooming onion, corn dog, empanada
    croquettes, mozzarella sticks, scotch egg, prawn toast, prawn crackers, puri, poori, bhatura
    bhaji, chakli, farsan, sev, chivda, youtiao, akara, tostones, korokke, bagnet, crispy pata
    pork rinds, tenders, goujons, wedges, Pringles, (the|hot|deep) (oil|fryer), vetkoek, amagwinya
    sopaipillas`,
  fermented: `kimchi, sauerkraut, pickle, natto, kombucha`,
  berry: `
    strawberry, raspberry, blueberry, blackberry, cranberry, blackcurrant, gooseberry, boysenberry
    mulberry, elderberry, lingonberry, huckleberry, bakeapple, brambles, summer pudding`,
  citrus: `
    orange, grapefruit, lemon, lime, yuzu, calamansi, kumquat, mosambi, nimbu pani, margarita`,
  lemon: `lemonade, limoncello`,
  orange: `marmalade, mimosa`,
  banana: `banoffee`,
  pineapple: `Hawaiian, pina colada`,
  coconut: `
    pina colada, macaroon, Anzac biscuits, Nanaimo bar, Cherry Ripe, Almond Joy, Raffaello, Malibu
    kaya, buko, bibingka, ginataan, laing, Bicol express, avial, modak, kueh, coquito`,
  melon: `watermelon`,
  avocado: `guacamole`,
  tomato: `
    ketchup, salsa, marinara, bolognese, arrabbiata, bruschetta, gazpacho, caprese, shakshuka
    pizza, lasagne, bloody mary, minestrone, passata, pomodoro, amatriciana, puttanesca, ragu
    spag bol, ratatouille, pico de gallo, blt, baked beans, beans on toast, tikka masala
    butter chicken, jollof, rasam, Clamato, parmigiana, beef tomatoes<tomato, Sunday (gravy|sauce)
    red sauce, San Marzano, ziti`,
  mushroom: `
    shiitake, porcini, enoki, portobello, truffle, funghi, chanterelles, morels, stroganoff
    wellington`,
  mint: `mojito, spearmint`,
  vegetable: `salad, cauliflower, asparagus, carrot, celery, courgette, eggplant, okra`,
  corn: `popcorn, polenta, nachos, taco, tamales, arepa, grits, cornbread, Doritos`,
  dessert: `cake, ice cream, doughnut, candy`,
  fatty: `
    fried, pork belly, bacon, sausage, salami, chorizo, offal, butter, cream, cheese, burger
    steak, ribeye, ribs, brisket, fast food, pastry, lard, crackling, mookata, lechon
    biscuits and gravy, fried chicken, char kway teow, ghee, coconut milk, dripping, suet, mayo
    korma, lamb chops, prime rib, wagyu, duck, biryani, halwa, milkshake, a hog roast, kebab
    marbled, fat cap, manteca, fat left on`,
  salt: `
    crisps, fries, chips, pretzel, cured meat, bacon, sausage, jerky, olive, instant noodles
    ramen, soy sauce, fish sauce, anchovy, fast food, gammon, Marmite, Vegemite, Pringles, Doritos
    Takis, poutine, smoked salmon, pork rinds, nachos, miso, kippers, biltong, Spam, popcorn, feta
    halloumi, papad, pot noodle, Cheetos, namkeen, Bovril, stock cubes, canned soup, tinned soup
    Cup a Soup, tv dinners, Maggi, Indomie, chow mein, Chinese takeaway, capers, roe, fermented
    shrimp paste, daing, tinapa, poppadoms, bhujia, farsan, chivda, bombay mix, Funyuns, saltines
    Ritz, Spitz, a deli sandwich, black pudding, smoked haddock, pork pie, Campbells, Cheez Its
    lox`,
  purine: `
    sardine, anchovy, mackerel, duck, bamboo shoots, herring, kippers, whitebait, roe, Marmite
    Vegemite, bak kut teh, bulalo, monggo`,
  sour: `
    citrus, tomato, vinegar, pineapple, pickle, tamarind, pani puri, Sour Patch Kids, kombucha
    ceviche, sinigang, tom yum, som tam, sauerkraut, kimchi, vinaigrette, Warheads, Tangfastics
    kiwi, passionfruit, rhubarb, khatta`,
  'soft cheese': `
    brie, camembert, blue cheese, cheese board, chevre, Brillat Savarin, queso fresco, Saint Agur
    Stinking Bishop, vacherin`,
  'blue cheese': `stilton, gorgonzola, roquefort`,
  'cured meat': `
    salami, prosciutto, pepperoni, chorizo, charcuterie, ham, pastrami, jamon, mortadella, bologna
    baloney, bresaola, capicola, saucisson, soppressata, cabanossi, kabana, luncheon meat
    lunch meat, Parma ham, serrano, corned beef, smoked meat, nduja, antipasto
    (nitrates|nitrites)=cured meat, polony`,
  'hard food': `
    nut, toffee, jerky, crackling, pork rinds, steak, gummy, corn, ribs, apple
    (crunchy|chewy|crusty)=hard food, crisps, pretzel, bagel, baguette, murukku, licorice, taffy
    humbugs, Werthers, wine gums, Haribo, biltong, chewing gum, (hard|boiled) (candy|sweets)
    Hi Chews, Starburst, Jolly Ranchers, Tootsie Rolls, Milk Duds, Minties, Fantales, Curly Wurly
    Chewits, Skittles, Twizzlers, Swedish Fish, Sour Patch Kids, Percy Pigs, jelly beans
    pear drops, sherbet lemons, gobstoppers, a stick of rock, gum, bubblegum, honeycomb, flapjack
    Anzac biscuits, chikki, chakli, sugarcane, mochi, turkish delight, sourdough, bubble tea
    rusks, pork chop, bak kwa, chin chin, Ryvita, cracker`,
  'stone fruit': `
    peach, nectarine, plum, apricot, cherry, damson, greengage, prune, pluots, bellini
    black forest`,
  nightshades: `tomato, eggplant, bell pepper, potato`,
  legumes: `
    bean, lentil, chickpea, pea, edamame, refried, chilli con carne, moi moi, akara, besan, dhokla
    monggo`,
  'leafy greens': `
    kale, spinach, broccoli, sprouts, chard, cabbage, silverbeet, bok choy, palak, methi, callaloo
    efo riro, kangkong, laing, watercress, colcannon, a green (smoothie|juice)`,
  potassium: `
    banana, durian, starfruit, jackfruit, avocado, potato, tomato, orange, coconut water, melon
    kiwi, apricot, dried fruit, spinach, yam, plantain`,
  gelatin: `
    gummy, marshmallow, Haribo, jelly, panna cotta, wine gums, jelly babies, Jello, Percy Pigs
    Jelly Tots, aspic, smores, rocky road, trifle`,
  oxalate: `spinach, rhubarb, beetroot, almond`,
  'fava bean': `ful medames, falafel`,
  'sweet drink': `soda, bubble tea, milkshake, frappe, frappuccino, sweet tea`,
  honey: `baklava, mead`,
  garlic: `
    aioli, tzatziki, hummus, pesto, aglio e olio, toum, chicken kiev, gambas, chimichurri
    escargot, bruschetta, adobo, kimchi`,
  onion: `salsa, leek, bhaji, pico de gallo`,
  coriander: `guacamole, salsa`,
  grapefruit: `paloma, pomelo, Ting, Fresca, ruby red, Seville (oranges|marmalade)`,
  cinnamon: `churros, snickerdoodle, chai`,
  msg: `instant noodles, Doritos`,
  apple: `
    cider, Honeycrisp, Granny Smith, Pink Lady, Bramley, tarte tatin, strudel, waldorf, Appletiser
    applesauce`,
  strawberry: `eton mess`,
  'coconut milk': `
    green curry, red curry, massaman, panang, laksa, tom kha, rendang, khao soi, nasi lemak
    mango sticky rice`,
  lentil: `dal, dosa, khichdi`,
  'dried fruit': `raisin, prune, dates, mince pies, Christmas cake, fruit cake`,
  mercury: `swordfish, tuna`,
  iodine: `seaweed, kelp, sushi, kombu, wakame`,
  tyramine: `
    blue cheese, cured meat, fermented, Marmite, soy sauce, (aged|mature) (cheese|cheddar|gouda)
    parmesan, miso, chianti`,
  eggplant: `ratatouille, moussaka, parmigiana`,
  lamb: `hogget, a Scotch pie, moussaka, shepherds pie, doner, gosht, laal maas, kleftiko`,
  candy: `lollipop, marshmallow, toffee, fudge`,
  mango: `Alphonso, aamras, aam panna`,
  kiwi: `Zespri, pavlova`,
  seeds: `sesame, chia, poppyseed, poppy seed, linseed, flaxseed, seeded, granary, Spitz, pepitas`,
  iced: `
    ice cream, sorbet, ice lolly, popsicle, shaved ice, bingsu, slushie, frappe, milkshake
    Zooper Doopers, freezies`,
  spinach: `spanakopita, saag, palak, eggs florentine, callaloo`,
  fibre: `(fibre|fiber|roughage)=fibre, nut, seeds, legumes, dried fruit, corn`,
  yeast: `bread, beer, Marmite, Vegemite, kombucha, yeast`,
  sweetener: `(aspartame|sucralose|sorbitol)=sweetener, Diet Coke, Coke Zero, Pepsi Max, gum`,
  'oily fish': `salmon, mackerel, sardine, kippers, herring, trout`,
  licorice: `allsorts, Pontefract cakes, Black Jacks, Good and Plenty`,
  ginger: `gingerbread, parkin, moscow mule`,
};
