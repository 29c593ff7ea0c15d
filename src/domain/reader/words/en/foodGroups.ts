import type { GroupLists } from '../lists';

export const foodGroups: GroupLists = {
  sealife: `shellfish, fish, squid, octopus`,
  shellfish: `shrimp, crab, lobster, crayfish, mollusc, squid, octopus, bisque`,
  mollusc: `oyster, mussel, clam, scallop, cockle, abalone`,
  shrimp: `
    seafood, scampi, gambas, ebi, goong, kung, har gow, tom yum, pad thai, som tam, tempura
    paella, laksa, gumbo, jambalaya, dim sum, wonton, langoustine, summer rolls, siu mai`,
  crab: `seafood, california roll, crabcake, crabmeat`,
  clam: `seafood, vongole, chowder`,
  mussel: `seafood, paella`,
  squid: `seafood, paella, octopus`,
  octopus: `takoyaki`,
  fish: `
    seafood, salmon, tuna, cod, haddock, mackerel, sardine, anchovy, seabass, trout, snapper
    halibut, tilapia, catfish, swordfish, herring, kipper, eel, unagi, roe, caviar, sushi, sashimi
    poke, ceviche, fishcake, nicoise, fish sauce, dashi, Worcestershire sauce`,
  salmon: `lox, gravlax`,
  anchovy: `caesar salad, puttanesca`,
  sushi: `nigiri, maki, omakase, california roll`,
  raw: `
    sushi, sashimi, poke, ceviche, tartare, carpaccio, oyster, rare, smoked salmon, lox
    steak tartare, cookie dough, (runny|dippy|soft boiled) eggs, (blue|bloody) steak, medium rare`,
  nut: `
    peanut, almond, cashew, walnut, pecan, pistachio, hazelnut, macadamia, chestnut, pine nut
    nougat, granola, trail mix, tree nuts`,
  peanut: `
    satay, pad thai, som tam, massaman, kung pao, dan dan, gado gado, brittle, trail mix, Snickers
    Reeses, pbj, mixed nuts, kare kare, suya, boiled peanuts, nasi lemak, poha`,
  almond: `
    marzipan, macaron, frangipane, bakewell, amaretto, amaretti, financier, biscotti, Toblerone`,
  hazelnut: `Nutella, praline, Ferrero, Kinder Bueno, gianduja`,
  walnut: `baklava, waldorf, carrot cake`,
  pistachio: `baklava, Dubai chocolate`,
  'pine nut': `pesto`,
  dairy: `
    cheese, cream, butter, yogurt, ice cream, sundae, froyo, Magnum, bingsu, affogato, milkshake
    shake, lassi, kefir, Yakult, buttermilk, buttercream, ghee, latte, cappuccino, macchiato
    mocha, cortado, piccolo, frappe, frappuccino, chai, Thai tea, bubble tea, green milk tea
    hot chocolate, Milo, Ovaltine, Baileys, eggnog, custard, flan, panna cotta, creme brulee
    tiramisu, mousse, trifle, eton mess, banoffee, fudge, cake, brownie, eclair, profiteroles
    cannoli, tres leches, korma, tikka masala, chowder, tzatziki, milk chocolate
    sticky toffee pudding, rice pudding, butter chicken, pavlova, gulab jamun, mash, pancake
    waffle, muffin, cupcake, crumble, flat white, creamer, alfredo, raita, halwa, Nutella
    colcannon, ravioli, tortellini, pierogi, pupusas, elote, Kraft Dinner, banana pudding
    chocolate pudding, mithai, ladoo, brigadeiro, cream tea`,
  cheese: `
    brie, camembert, cheddar, feta, halloumi, mozzarella, burrata, parmesan, gouda, gruyere, comte
    manchego, stilton, gorgonzola, ricotta, mascarpone, paneer, cheesecake, cheeseburger, pizza
    lasagne, carbonara, alfredo, cacio e pepe, parmigiana, risotto, fondue, raclette, quesadilla
    nachos, toastie, quiche, gratin, poutine, caprese, tiramisu, (aged|mature|hard) cheese=cheese
    mac (and|n|&) cheese, enchilada, moussaka`,
  butter: `croissant, shortbread, brioche, scone, pain au chocolat`,
  egg: `
    omelette, frittata, quiche, shakshuka, carbonara, mayo, aioli, hollandaise, meringue, pavlova
    macaron, custard, flan, creme brulee, souffle, mousse, tiramisu, pastel de nata
    pasteis de nata, french toast, cake, brownie, pancake, waffle, crepe, eggnog, tamago
    tamagoyaki, okonomiyaki, eggs benedict, eggs benny, fry up, full english, egg tart, muffin
    cookie, doughnut, yorkshire pudding, eclair, profiteroles, scotch egg, fried rice, brioche
    eton mess, trifle, caesar salad, coleslaw, nicoise, cobb, breakfast (taco|burrito), kedgeree
    bibimbap, nasi goreng, canele, pad thai, pad see ew`,
  gluten: `
    bread, pasta, pizza, noodles, pastry, cake, cookie, biscuit, brownie, blondie, shortbread
    gingerbread, doughnut, churros, waffle, pancake, crepe, muffin, scone, crumble, tiramisu
    pretzel, cracker, dumplings, tempura, katsu, tonkatsu, schnitzel, fried chicken, couscous
    burrito, wrap, barley, rye, seitan, beer, Oreo, bakery, pierogi, macaroni, naan, roti, pie
    tart, crumpet, yorkshire pudding, stuffing, fish and chips, sticky toffee pudding
    bread pudding, trifle, cobbler, bakewell, biscotti, samosa, empanada, quesadilla, wellington
    nuggets, onion rings, spring rolls, soy sauce, cornbread, KitKat, Twix, Maltesers, flapjack
    banoffee, sandwich, lasagne, gravy, sausage roll, hot dog, corn dog, bao, spaetzle, orzo
    bulgur, tabbouleh, Weetabix, cereal, calamari, scampi, arancini, croquettes, profiteroles
    madeleine, pani puri, bruschetta, panzanella, fattoush, afternoon tea, high tea, fajita, kebab
    shawarma, gyro, okonomiyaki, takoyaki, upma, pav bhaji, vada pav, chole bhature, canele
    dorayaki, taiyaki, mooncake, jalebi, spotted dick, roly poly, hotteok, smores, lobster roll
    fish fingers, scotch egg, yum cha, gulab jamun, chiko roll`,
  bread: `
    sourdough, baguette, focaccia, ciabatta, brioche, bagel, toast, toastie, crumpet, naan, roti
    pita, bun, sandwich, panini, banh mi, burger, grilled cheese, flatbread`,
  pastry: `
    croissant, pain au chocolat, danish, eclair, profiteroles, choux, cannoli, baklava, strudel
    pie, tart, quiche, cinnamon roll, sausage roll, pasty, pastel de nata`,
  bakery: `bread, pastry, cake, cookie, brownie, doughnut, muffin, scone`,
  cake: `cheesecake, shortcake, cupcake, red velvet, black forest, sponge, gateau, lemon drizzle`,
  pasta: `
    spaghetti, linguine, tagliatelle, fettuccine, penne, rigatoni, macaroni, mac (and|n|&) cheese
    lasagne, ravioli, tortellini, gnocchi, carbonara, bolognese, spag bol, alfredo, cacio e pepe
    vongole, arrabbiata`,
  pizza: `margherita, calzone`,
  burger: `cheeseburger, Big Mac`,
  noodles: `ramen, udon, soba, chow mein, lo mein, khao soi, laksa, yakisoba`,
  dumplings: `gyoza, wonton, bao, xiao long bao, momos, pierogi, dim sum`,
  curry: `
    massaman, panang, korma, tikka masala, vindaloo, butter chicken, rendang, jalfrezi, madras
    khao soi`,
  carbs: `gluten, rice, potato, sugar`,
  rice: `
    risotto, paella, biryani, congee, sushi, bibimbap, onigiri, donburi, dosa, idli, nasi goreng
    nasi lemak, kimbap, jollof, mochi`,
  potato: `fries, chips, crisps, mash, wedges, hash browns, gnocchi`,
  soy: `tofu, tempeh, miso, natto, edamame, teriyaki, soy sauce`,
  sesame: `tahini, hummus, halva, bagel, falafel, zaatar`,
  chickpea: `hummus, falafel, chana`,
  meat: `
    red meat, poultry, offal, bbq, kbbq, kebab, shawarma, gyro, souvlaki, satay, larb, roast
    katsu, shabu, sukiyaki, khao soi, fry up, full english, mookata, biryani, haggis, hot pot
    fajita, tagine, bun cha, tamales, cabbage rolls, sinigang, gumbo, banh mi, rad na, pad see ew`,
  'red meat': `beef, pork, lamb, goat, venison`,
  beef: `
    steak, steakhouse, ribeye, sirloin, filet mignon, brisket, wagyu, veal, oxtail, pastrami
    burger, meatballs, meatloaf, bolognese, spag bol, lasagne, chilli con carne, stroganoff
    wellington, goulash, bulgogi, yakiniku, kbbq, rendang, pho, gyudon, jerky, biltong, tartare
    carpaccio, birria, carne asada, boat noodles, donair, meat pie`,
  pork: `
    bacon, ham, gammon, prosciutto, jamon, pancetta, salami, pepperoni, chorizo, sausage
    bratwurst, charcuterie, lard, crackling, ribs, carnitas, al pastor, blt, carbonara, char siu
    tonkatsu, tonkotsu, xiao long bao, gyoza, moo ping, mookata, samgyeopsal, full english, fry up
    bangers and mash, Spam, pork pie, sausage roll, bun cha, dim sims, siu mai, boat noodles
    menudo`,
  poultry: `chicken, duck, turkey`,
  chicken: `
    wings, nuggets, karaage, yakitori, tikka, tandoori, khao man gai, tom kha gai, KFC, Nandos`,
  offal: `liver, tripe, pate, foie gras, haggis, boat noodles`,
  alcohol: `pub, vineyard, winery, brewery, happy hour, paint and sip`,
  wine: `
    prosecco, champagne, cava, bubbly, merlot, malbec, pinot, rioja, shiraz, cabernet, chardonnay
    riesling, sauvignon, sauv blanc, moscato, sangria, mimosa, bellini, spritz, vineyard, winery
    pinot noir, pinot grigio`,
  beer: `lager, ale, IPA, stout, Guinness, brewery`,
  cocktail: `
    margarita, mojito, martini, negroni, spritz, daiquiri, mimosa, bellini, pina colada
    cosmopolitan, bloody mary, moscow mule, paloma`,
  tequila: `margarita, paloma`,
  gin: `g&t, negroni, martini`,
  rum: `mojito, daiquiri, pina colada`,
  caffeine: `
    coffee, tea, cola, energy drink, Thai tea, bubble tea, milk tea, matcha latte
    espresso martini`,
  coffee: `
    espresso, americano, latte, cappuccino, macchiato, mocha, cortado, piccolo, cold brew
    pour over, frappuccino, affogato, tiramisu, Starbucks, espresso martini`,
  tea: `green tea, hojicha, oolong, earl grey, english breakfast, chai, darjeeling, assam`,
  'green tea': `green milk tea, sencha`,
  soda: `cola, Sprite, Fanta, energy drink, tonic, ginger (beer|ale)`,
  sugar: `
    soda, bubble tea, milk tea, Thai tea, milkshake, frappe, frappuccino, lemonade, syrup, honey
    jam, dessert, durian, mango, longan, lychee, jackfruit, hot chocolate, Milo, Ovaltine, mocha
    juice, smoothie, sweet tea, energy drink, lassi, horchata, eggnog, cordial, marmalade, caramel
    chocolate, candy, cake, ice cream, doughnut, cookie, biscuit, kaya toast, Baileys`,
  chocolate: `
    brownie, mocha, Nutella, Oreo, KitKat, Kit Kat, Snickers, Reeses, Maltesers, Ferrero
    Kinder Bueno, Toblerone, Twix, Milo, black forest, lava cake, ganache, fudge, smores
    rocky road, pain au chocolat, Tim Tams, eclair`,
  spicy: `
    jalapeno, sriracha, wasabi, kimchi, mala, Sichuan, vindaloo, curry, som tam, tom yum, larb
    pad (kra pao|krapow|kra pow|kaprao|kee mao), tteokbokki, buldak, mapo tofu, jerk chicken
    peri peri, buffalo wings, hot wings, Takis, jalfrezi, madras, laksa, jjigae, Nandos, kung pao
    dan dan, arrabbiata, pani puri, chaat, vada pav, pav bhaji, biryani, rendang, jambalaya, salsa
    chilli con carne, Nashville hot, Flamin Hot, ghost pepper, scotch bonnet, harissa, chorizo
    nduja, jollof, suya`,
  fried: `
    fries, chips, crisps, tempura, katsu, tonkatsu, karaage, nuggets, wings, schnitzel, doughnut
    churros, spring rolls, samosa, onion rings, KFC, fish and chips, calamari, scampi, poutine
    fritters, hash browns, arancini, onion bhaji, jalebi, latkes, turon`,
  fermented: `kimchi, sauerkraut, pickle, natto, kombucha, gherkin`,
  berry: `strawberry, raspberry, blueberry, blackberry, cranberry, blackcurrant`,
  citrus: `orange, grapefruit, pomelo, lemon, lime, yuzu`,
  lemon: `lemonade, limoncello`,
  orange: `marmalade, mimosa`,
  banana: `banoffee`,
  pineapple: `Hawaiian, pina colada`,
  coconut: `
    pina colada, macaroon, tom kha, green curry, massaman, panang, laksa, mango sticky rice`,
  melon: `watermelon`,
  avocado: `guacamole`,
  tomato: `
    ketchup, salsa, marinara, bolognese, arrabbiata, bruschetta, gazpacho, caprese, shakshuka
    margherita, pizza, lasagne, bloody mary, minestrone`,
  mushroom: `shiitake, porcini, enoki, portobello, truffle, funghi`,
  mint: `mojito, spearmint`,
  vegetable: `
    salad, broccoli, cauliflower, spinach, kale, cabbage, sprouts, asparagus, carrot, celery
    courgette, eggplant, okra`,
  corn: `popcorn, polenta, nachos, taco, tamales, arepa, grits, cornbread, Doritos`,
  biscuit: `shortbread, gingerbread, Oreo, Biscoff, Tim Tams`,
  'tree nuts': `
    almond, cashew, walnut, pecan, pistachio, hazelnut, macadamia, pine nut, brazil nut
    mixed nuts, nougat, trail mix, marzipan, praline, pesto, Nanaimo bar`,
  cashew: `korma`,
  dessert: `cake, ice cream, doughnut, cookie, candy`,
  fatty: `
    fried, pork belly, pork rinds, bacon, sausage, salami, chorizo, offal, butter, cream, cheese
    ice cream, burger, steak, ribeye, ribs, brisket, fry up, fast food, pastry, lard, crackling
    fish and chips, mookata, poutine, pizza, carbonara, lechon, crispy pata, sisig, duck confit
    pork pie, black pudding, biscuits and gravy, fried chicken, char kway teow, ghee, cheesecake
    coconut milk`,
  salt: `
    crisps, fries, chips, pretzel, cured meat, bacon, sausage, jerky, pickle, olive, kimchi
    instant noodles, ramen, soy sauce, fish sauce, anchovy, fry up, fast food, corned beef, gammon
    Marmite, Vegemite, Pringles, Doritos, Takis, poutine, smoked salmon, pork rinds, nachos
    salted egg, miso, kippers, biltong, smoked meat, hot dog, Spam, sauerkraut, popcorn, feta
    halloumi, papad, pot noodle, Cheetos, namkeen`,
  purine: `sardine, anchovy, mackerel, duck, bamboo shoots`,
  sour: `
    citrus, tomato, vinegar, pineapple, pickle, tamarind, pani puri, lemonade, Sour Patch Kids
    kombucha`,
  'soft cheese': `brie, camembert, blue cheese, cheese board`,
  'blue cheese': `stilton, gorgonzola, roquefort`,
  'cured meat': `salami, prosciutto, pepperoni, chorizo, charcuterie, ham, pastrami, jamon`,
  'hard food': `
    nut, toffee, brittle, popcorn, jerky, crackling, pork rinds, steak, caramel, nougat, gummy
    corn, ribs, apple, (crunchy|chewy|crusty)=hard food, crisps, pretzel, bagel, baguette
    biscotti, murukku, licorice, taffy, humbugs, Werthers, wine gums, Haribo, granola, biltong
    chewing gum, (hard|boiled) (candy|sweets)`,
  'stone fruit': `peach, nectarine, plum, apricot, cherry`,
  nightshades: `tomato, eggplant, bell pepper, potato`,
  legumes: `bean, lentil, chickpea, pea, dal`,
  'leafy greens': `kale, spinach, broccoli, sprouts, saag, chard, cabbage`,
  potassium: `banana, durian, starfruit, jackfruit, avocado, potato, tomato, orange, coconut water`,
  'dairy free': `oat milk, oatmilk, (soy|soya) milk, almond milk`,
  gelatin: `gummy, marshmallow, Haribo, jelly, panna cotta, wine gums, jelly babies`,
  oxalate: `spinach, rhubarb, beetroot, almond`,
  'fava bean': `broad beans, ful medames, falafel`,
  'sweet drink': `soda, bubble tea, milkshake, frappe, frappuccino, sweet tea`,
  honey: `baklava, mead`,
  garlic: `aioli, tzatziki, hummus, pesto, aglio e olio, toum`,
  onion: `salsa, onion bhaji`,
  coriander: `guacamole, salsa`,
  grapefruit: `paloma, pomelo`,
  cinnamon: `churros, snickerdoodle, chai`,
  msg: `instant noodles, Doritos`,
  apple: `cider`,
  strawberry: `eton mess`,
  'coconut milk': `
    green curry, red curry, massaman, panang, laksa, tom kha, rendang, khao soi, nasi lemak
    mango sticky rice`,
  lentil: `dal, dosa, khichdi`,
  buckwheat: `soba`,
  mustard: `piccalilli`,
  'dried fruit': `raisin, prune, dates`,
  mercury: `swordfish, tuna`,
  iodine: `seaweed`,
  tyramine: `blue cheese, cured meat, fermented, Marmite, soy sauce`,
  eggplant: `ratatouille, moussaka, parmigiana`,
};
