import type { GroupLists } from '../lists';

export const allergens: GroupLists = {
  sealife: `shellfish, fish, squid, octopus`,
  shellfish: `
    shrimp, crab, lobster, crayfish, mollusc, squid, octopus, bisque, a clambake
    a low country boil, fruits de mer, marinara mix, a fishermans basket, surf and turf, xo sauce
    crawdads, Balmain bugs, paua, kina, pipis, conch, mariscos, coquilles, thermidor, oyster sauce`,
  mollusc: `oyster, mussel, clam, scallop, cockle, abalone, winkles`,
  shrimp: `
    seafood, scampi, gambas, ebi, goong, kung, har gow, tom yum, pad thai, som tam, tempura
    paella, laksa, gumbo, jambalaya, dim sum, wonton, langoustine, summer rolls, camarones
    belacan, sambal, cheung fun, yum cha, lumpia, sinigang na hipon, ukoy, bang bang, chingri
    rojak, popiah, kimchi, a dynamite roll`,
  crab: `seafood, california roll, crabcake, crabmeat, Dungeness, alimango`,
  clam: `seafood, vongole, chowder`,
  mussel: `seafood, paella`,
  squid: `seafood, paella, octopus`,
  octopus: `takoyaki`,
  fish: `
    seafood, tuna, cod, haddock, anchovy, seabass, snapper, halibut, tilapia, catfish, swordfish
    herring, eel, unagi, roe, caviar, sushi, sashimi, poke, ceviche, fishcake, nicoise, dashi
    Worcestershire sauce, smokies, finnan haddie, rollmops, pilchards, pollock, mahi mahi, grouper
    flounder, branzino, bream, flathead, whiting, hoki, tarakihi, kingfish, pomfret, hilsa, surmai
    bacalao, bacalhau, gefilte, taramasalata, ahi, hamachi, meen curry, machher jhol, tinapa
    daing, ikan bilis, nasi lemak, Filet O Fish, Arctic char, chowder, Gentlemans Relish
    escovitch, barra, whitebait, plaice, monkfish`,
  salmon: `lox, gravlax`,
  anchovy: `caesar salad, puttanesca`,
  nut: `
    peanut, almond, cashew, walnut, pecan, pistachio, hazelnut, macadamia, chestnut, pine nut
    nougat, granola, trail mix, tree nuts`,
  peanut: `
    satay, pad thai, som tam, massaman, kung pao, dan dan, gado gado, brittle, trail mix, Snickers
    Reeses, pbj, mixed nuts, kare kare, suya, nasi lemak, poha, Nutter Butters, Butterfinger
    Oh Henry, a Picnic bar, Star Bar, Cracker Jack, Bamba, chikki, goober, sabudana khichdi
    chivda, mafe, kuli kuli, muah chee, summer rolls, goi cuon, bhel puri, dabeli, beer nuts
    monkey nuts, Baby Ruth, Mr Goodbar`,
  almond: `
    marzipan, macaron, frangipane, bakewell, amaretto, amaretti, financier, biscotti, Toblerone
    battenberg, a friand, florentines, simnel, turron, bear claw, badam, amandine, romesco, orgeat
    Daim, Christmas cake`,
  hazelnut: `
    Nutella, praline, Ferrero, Kinder Bueno, gianduja, Frangelico, Baci, Paris Brest, dukkah
    filberts`,
  walnut: `baklava, waldorf, carrot cake, banana bread, muhammara, rugelach`,
  pistachio: `baklava, Dubai chocolate, pista, kulfi, knafeh, kunafa, spumoni, mortadella`,
  cashew: `korma, kaju, butter chicken`,
  dairy: `
    cheese, cream, butter, yogurt, sundae, froyo, Magnum, bingsu, affogato, milkshake, lassi
    kefir, Yakult, buttermilk, buttercream, ghee, latte, cappuccino, macchiato, mocha, cortado
    piccolo, frappe, frappuccino, chai, Thai tea, bubble tea, green milk tea, hot chocolate, Milo
    Ovaltine, Baileys, eggnog, custard, flan, panna cotta, creme brulee, mousse, trifle, eton mess
    banoffee, fudge, cake, brownie, eclair, profiteroles, cannoli, korma, tikka masala, chowder
    tzatziki, rice pudding, pavlova, gulab jamun, mash, pancake, waffle, muffin, crumble, creamer
    halwa, Nutella, colcannon, ravioli, tortellini, pierogi, pupusas, elote, Kraft Dinner
    banana pudding, chocolate pudding, mithai, ladoo, brigadeiro, whey, skyr, labneh, quark
    bechamel, white sauce, dauphinoise, stroganoff, cullen skink, bisque, Angel Delight
    blancmange, syllabub, semifreddo, a ninety nine, Viennetta, hokey pokey, Goody Goody Gum Drops
    Kerrygold, Lurpak, hollandaise, eggs benedict, eggs benny, makhani, basundi, thandai, chaas
    malai, khoya, Nanaimo bar, caramel, toffee, Cadbury, Lindor, Galaxy, white chocolate
    pastel de nata, egg tart, white russian, breve, cafe con leche, crema, creme caramel, fish pie
    biscuits and gravy, souffle, danish, choux, canele, cinnamon (roll|bun), french toast
    bread pudding, mille feuille, crepe, blondie, key lime pie, caramel slice, cookie dough
    phirni, parfait, rocky road, ensaymada, porridge, scalloped potatoes, potato bake, Nesquik
    Muller, Maltesers, Kinder Bueno, Hersheys, KitKat, Twix, Snickers, Mars bar, Freddo, Caramilk
    Tim Tams, Twirl, Wispa, Aero, Lindt`,
  cheese: `
    cheddar, feta, halloumi, mozzarella, burrata, parmesan, gouda, gruyere, comte, manchego
    ricotta, mascarpone, paneer, cheesecake, cheeseburger, pizza, lasagne, carbonara, alfredo
    cacio e pepe, parmigiana, risotto, fondue, raclette, quesadilla, nachos, toastie, quiche
    gratin, poutine, caprese, tiramisu, (aged|mature|hard) cheese=cheese, enchilada, moussaka
    parm, pecorino, provolone, emmental, edam, havarti, Wensleydale, Red Leicester, Babybel
    Boursin, Dairylea, Velveeta, cotija, curds, pesto, caesar salad, Greek salad, pao de queijo
    khachapuri, knafeh, kunafa, arancini, cannelloni, ziti, gozleme, a croque, aligot, Cheetos
    Wotsits, Cheezies, Cheez Its`,
  butter: `croissant, shortbread, brioche, scone, pain au chocolat`,
  egg: `
    omelette, frittata, quiche, shakshuka, carbonara, mayo, aioli, hollandaise, meringue, pavlova
    macaron, custard, flan, creme brulee, souffle, mousse, tiramisu, pastel de nata, french toast
    cake, brownie, pancake, waffle, crepe, eggnog, tamago, tamagoyaki, okonomiyaki, fry up
    full english, muffin, cookie, doughnut, yorkshire pudding, eclair, profiteroles, fried rice
    brioche, eton mess, trifle, caesar salad, coleslaw, nicoise, cobb, breakfast (taco|burrito)
    kedgeree, bibimbap, nasi goreng, canele, pad thai, pad see ew, egg and cress, a McMuffin
    tortilla espanola, Spanish tortilla, menemen, chawanmushi, bhurji, tortang talong, tapsilog
    balut, kaya, bearnaise, tartare sauce, potato salad, zabaglione, advocaat, challah, clafoutis
    bread and butter pudding, bread pudding, toad in the hole, choux, cream puffs, macaroon
    nougat, baked alaska, (whisky|pisco) sour, char kway teow, a Dutch baby, pikelets, butter tart
    bakewell, blondie, key lime pie`,
  gluten: `
    pasta, pizza, noodles, biscuit, blondie, churros, waffle, pancake, crepe, crumble, tiramisu
    pretzel, cracker, dumplings, tempura, katsu, tonkatsu, schnitzel, fried chicken, couscous
    burrito, wrap, barley, rye, seitan, beer, bakery, yorkshire pudding, stuffing, fish and chips
    sticky toffee pudding, trifle, cobbler, bakewell, biscotti, samosa, quesadilla, nuggets
    onion rings, soy sauce, cornbread, KitKat, Twix, Maltesers, flapjack, banoffee, gravy, hot dog
    corn dog, bulgur, tabbouleh, Weetabix, cereal, calamari, scampi, arancini, croquettes
    bruschetta, panzanella, fattoush, afternoon tea, high tea, fajita, kebab, shawarma, gyro
    okonomiyaki, takoyaki, upma, chole bhature, canele, dorayaki, taiyaki, mooncake, jalebi
    spotted dick, roly poly, hotteok, smores, fish fingers, scotch egg, yum cha, gulab jamun
    chiko roll, malt, Ovaltine, Milo, Vegemite, Marmite, licorice, Twizzlers, Pocky, Shreddies
    Weet Bix, farro, freekeh, toad in the hole, cream puffs, Nanaimo bar, date square, fritter
    pikelets, a Dutch baby, blintzes, a wafer, wheaten, a flour tortilla, puri, poori, bhatura
    kachori, thepla, rava, maida, atta, Maggi, Indomie, kibbeh, karaage, tenders, goujons, haggis
    black pudding, white pudding, fishcake, fish cakes, mozzarella sticks, matzo, youtiao
    chin chin, puff puff, rocky road, banana pudding, summer pudding, financier, sopapillas
    koeksisters, puran poli, gujiya, malpua, sheera, ginger crunch, soan papdi, polvoron, turon
    parmigiana, eggs benedict, eggs benny, eggs (royale|florentine), welsh rarebit, ploughmans
    french onion soup, minestrone, dan dan, buldak, muesli, teriyaki, meatballs, meatloaf
    a McMuffin, sloppy joe, Triscuits, Cheerios, apple crisp, cinnamon scroll, iced fingers
    French fancies, cheese twist, stromboli, crostini, party rings, Viennese whirls`,
  bread: `
    sourdough, baguette, focaccia, ciabatta, brioche, bagel, toast, toastie, crumpet, naan, roti
    pita, bun, sandwich, panini, banh mi, burger, grilled cheese, flatbread, loaf, a bap, a barm
    a bloomer, a stottie, a farl, a blaa, (dinner|bread|morning|cheese|salad|egg and bacon) roll
    Subway, challah, pumpernickel, rewena, pandesal, kulcha, parotta, lavash, bolillo, a bialy
    a jaffle, a sausage sizzle, frybread, toutons, pav bhaji, vada pav, bunny chow, a roll`,
  pastry: `
    croissant, pain au chocolat, danish, eclair, profiteroles, choux, cannoli, baklava, strudel
    pie, tart, quiche, cinnamon roll, sausage roll, pasty, pastel de nata, a Scotch pie
    vol au vents, filo, a Pop Tart, a cruffin, empanada, spanakopita, wellington, tourtiere, hopia`,
  cake: `
    cheesecake, shortcake, cupcake, red velvet, black forest, sponge, gateau, lemon drizzle
    tres leches, madeleine`,
  pasta: `
    spaghetti, linguine, tagliatelle, fettuccine, penne, rigatoni, macaroni, mac (and|n|&) cheese
    lasagne, ravioli, tortellini, gnocchi, carbonara, bolognese, alfredo, cacio e pepe, vongole
    arrabbiata, orecchiette, fusilli, farfalle, manicotti, agnolotti, alla vodka, Hamburger Helper
    spag`,
  noodles: `
    ramen, udon, soba, chow mein, lo mein, khao soi, laksa, yakisoba, Maggi, Indomie, ramyun
    ramyeon, biang biang, tsukemen, chow fun`,
  dumplings: `
    gyoza, wonton, bao, momos, pierogi, dim sum, siomai, siopao, manti, khinkali, varenyky, jiaozi
    shumai, har gow, gow gee`,
  biscuit: `shortbread, gingerbread, Oreo, Biscoff, Tim Tams, (bikkies|biccies)=biscuit, cookie`,
  soy: `
    tofu, tempeh, miso, natto, edamame, teriyaki, shoyu, tamari, hoisin, doenjang, bean curd
    tau huay, yuba, ponzu, bulgogi, adobo, black bean sauce`,
  sesame: `
    tahini, hummus, halva, bagel, falafel, zaatar, benne, til ladoo, goma, gomashio, furikake
    dukkah, jian dui, halvah, dan dan, japchae, bibimbap, kimbap, poke bowl, shawarma, tang yuan
    moutabal`,
  mustard: `piccalilli, dijon, Colmans`,
  buckwheat: `soba`,
  'pine nut': `pesto`,
  'tree nuts': `
    almond, cashew, walnut, pecan, pistachio, hazelnut, macadamia, pine nut, brazil nut
    mixed nuts, nougat, trail mix, marzipan, praline, pesto, Nanaimo bar, fruit and nut, nut roast
    panforte`,
  'dairy free': `oat milk, oatmilk, (soy|soya) milk, almond milk`,
  pecan: `hummingbird cake, praline`,
};
