import type { TopicLists } from '../lists';

export const treats: TopicLists = {
  treat: `
    cake, chocolate cake, cheesecake, shortcake, carrot cake, red velvet, black forest, sponge
    gateau, lemon drizzle, lava cake, devils food<chocolate cake, death by chocolate, flapjack
    macaroon, meringue, pavlova, eton mess, tiramisu, panna cotta, creme brulee, flan, custard
    mousse, souffle, trifle, crumble, cobbler, pie, banoffee, a tart, a egg tart, pastel de nata
    pasteis de nata, a croissant, a pain au chocolat, a danish, a eclair, profiteroles, choux
    cream puffs, cannoli, canele, madeleine, baklava, strudel, a cinnamon (roll|bun), a bun
    a scone, a muffin, a doughnut, a donut=doughnut, churros, french toast, banana bread
    sticky toffee pudding, (rice|bread|chocolate) pudding, mochi, dorayaki, taiyaki
    mango sticky rice, gulab jamun, mooncake, (choc|chocolate) chip<chocolate, halva, candy floss
    cotton candy<candy, jelly, lollipop, smores, rocky road, Nutella, a acai bowl
    Krispy Kreme<doughnut, cookie dough, mille feuille<pastry, babka<bread, panettone<bread
    mince pies, knafeh<pastry, falooda<dairy, jalebi, ladoo, rasmalai<dairy, kaju katli<cashew
    snickerdoodle<cookie, spotted dick, a pain (au|aux) raisin<pastry, tarte tatin<pastry
    battenberg<cake, posset<cream, roly poly, knickerbocker glory<ice cream
    baked alaska<ice cream, galette<pastry, beignet<doughnut, dulce de leche<dairy, kunafa<pastry
    barfi<dairy, kheer<dairy, cendol<coconut, lod chong<coconut, bua loy<coconut
    khanom krok<coconut, hotteok, castella<cake, daifuku<mochi, honeycomb, teacake<bun, a cupcake
    a brownie, a blondie, a cookie, a macaron, a waffle, a pancake, a crepe, a pastry
    a butter tart<tart, a Nanaimo bar<chocolate, a beaver tail<doughnut, Timbits<doughnut
    a cruller<doughnut, a fritter, a date square, a lamington<cake, a vanilla slice<pastry
    a (caramel|custard) slice<pastry, Anzac biscuits<biscuit, fairy bread<bread
    a hot cross bun<bun, a (iced|chelsea|sticky|cardamom) bun<bun, a bakewell
    a Victoria sponge<cake, a swiss roll<cake, a eccles cake<pastry, welsh cakes<cake, parkin<cake
    malt loaf<cake, (barmbrack|tea brack|bara brith)<cake, millionaires shortbread<shortbread
    bread and butter pudding, (key lime|pumpkin|pecan|apple|lemon meringue) pie, banana pudding
    tres leches, funnel cake<doughnut, angel food cake<cake, a whoopie pie<cake, a lemon bar<cake
    conchas<bread, pan dulce<bread, rugelach<pastry, biscotti, a financier, taho<soy
    leche flan<flan, ensaymada<bread, bibingka<cake, turon<banana, kueh, ice kacang
    chendol<coconut, ondeh ondeh<coconut, tang yuan, rasgulla<dairy, halwa, mithai, payasam<dairy
    a pineapple bun<bun, (vegan|dairy free) (cake|brownie|cheesecake|cookies|doughnut)<gluten
    (Mysore pak|peda|soan papdi|shrikhand|gajar halwa|kesari|rabri|sandesh|mishti doi|modak)<dairy
    kouign amann<pastry, palmier<pastry, turnover<pastry, bear claw<pastry, cronut<pastry
    sfogliatelle<pastry, a (custard|treacle|jam|lemon|portuguese) tart<tart, a fondant fancy<cake
    a fairy cake<cake, a (tray bake|traybake)<cake, fifteens<biscuit, cranachan<cream
    (Christmas|figgy) pudding<cake, jam roly poly<gluten, a (jelly|hedgehog|lemon) slice<biscuit
    a neenish tart<tart, a melting moment<biscuit, sugar pie<pie, pouding chomeur<cake
    maple taffy<candy, a (bundt|pound|sheet|coffee|king|hummingbird) cake<cake
    buckeyes<peanut+chocolate, sopapillas<fried, alfajores<biscuit, brigadeiro<chocolate
    (basbousa|maamoul)<gluten, loukoumades<doughnut, paczki<doughnut, stollen<marzipan+bread
    sachertorte<chocolate cake, (puto|suman|biko|kutsinta)<rice, polvoron<dairy
    buko pie<coconut+pie, pandan cake<cake, malva pudding<cake, koeksisters<fried, puff puff<fried`,
  sweets: `
    chocolate, (choc|choco|choccy|chocolat|choclate)=chocolate, milk chocolate
    a chocolate bar<chocolate, a chocolate orange<chocolate, Dubai chocolate, truffles<chocolate
    praline, fudge, toffee, caramel, nougat, brittle, candy, gummy, gummy bears<gummy
    jelly (beans|babies)<candy, marshmallow, turkish delight, biscuit, shortbread, gingerbread
    Oreo, a KitKat, a Kit Kat, Snickers, Reeses, Maltesers, Ferrero, Ferrero Rocher<Ferrero
    a Kinder Bueno, Haribo, Pocky, Biscoff, a Toblerone, a Twix, Skittles, Tim Tams
    Sour Patch Kids<candy, pick (n|and) mix<candy, (mini|creme) eggs<chocolate
    jaffa cakes<biscuit, Percy Pigs<candy, Lindt<chocolate, Lindor<chocolate, Cadbury<chocolate
    M&Ms<chocolate, Dairy Milk<chocolate, Galaxy<chocolate, Minstrels<chocolate, Twirl<chocolate
    Wispa<chocolate, Aero<chocolate, Coffee Crisp<chocolate, Smarties<chocolate
    Caramilk<chocolate, Cherry Ripe<chocolate, Freddo<chocolate, Whittakers<chocolate
    Tonys<chocolate, Quality Street<chocolate, After Eights<chocolate, Milk Tray<chocolate
    Hersheys<chocolate, Godiva<chocolate, Purdys<chocolate, Haighs<chocolate
    peanut butter cups<Reeses
    (Twizzlers|Swedish Fish|Werthers|wine gums|humbugs|allsorts|sherbet lemons|taffy|bonbons)<candy
    (Hobnobs|digestives|custard creams|ginger nuts|Tunnocks)<biscuit, stroopwafel`,
  iceCream: `
    ice cream, icecream=ice cream, gelato<ice cream, soft serve<ice cream, kulfi<ice cream
    frozen custard<ice cream, a sundae, sorbet, frozen (yogurt|yoghurt), froyo, affogato, bingsu
    kakigori, shaved ice, a Magnum
    a (McFlurry|Blizzard|Cornetto|Golden Gaytime|Mr Whippy|Frosty)<ice cream
    (Ben and Jerrys|Ben & Jerrys|Haagen Dazs|Blue Bell)<ice cream, a ice lolly, a popsicle
    a snow cone, halo halo<dairy, cookies (n|and|&) cream<ice cream, mint choc chip<ice cream
    a 99 (cone|flake)<ice cream, a cone<ice cream, a banana split<ice cream+banana
    a Paddle Pop<ice cream, a Weis bar<ice cream, a Solero<ice cream, a choc ice<ice cream`,
  snack: `
    crisps, chips, fries, french fries=fries, hash browns, onion rings<onion, nachos, popcorn
    cracker, rice (cakes|crackers)<rice, prawn crackers, seaweed, nori<seaweed, edamame, jerky
    biltong, trail mix, pb<peanut, 🥜=peanut, chestnut, pumpkin seeds<seeds, hummus, houmous=hummus
    guacamole, guac=guacamole, salsa, cheese, 🧀=cheese, a cheese board, brie, camembert, cheddar
    feta, halloumi, mozzarella, burrata, parmesan, gouda, gruyere, comte, manchego, stilton
    gorgonzola, ricotta, mascarpone, paneer, charcuterie, bread, sourdough, a baguette, focaccia
    ciabatta, brioche, a bagel, toast, naan, roti, pita, tortilla, a pasty, a scotch egg<egg
    Pringles, Doritos, Cheetos, Takis, shio pan<bread, salt bread<bread, garlic bread
    Monster Munch<crisps, arancini, croquettes, bruschetta, scratchings<pork, pork rinds
    cheese straws, (pakora|pakoda)<fried, pani puri, chaat, vada pav
    a (granola|protein|cereal) bar<granola, patatas bravas<potato, croquetas<croquettes
    padron peppers
    (Tayto|Walkers|Lays|Hula Hoops|Quavers|Wotsits|Twisties|Cheezies|Ruffles)<crisps
    (ketchup|all dressed|salt and vinegar|kettle) (chips|crisps)<crisps, hot chips=fries
    Cheez Its<cracker, Goldfish crackers<cracker, a pork pie, soda bread, brown bread, cornbread
    mixed nuts, bombay mix<peanut, boiled peanuts, a cheese scone<cheese, dim sims<dumplings
    a charcuterie board<charcuterie, chips and (queso|salsa|guac), mozzarella sticks
    a onion bhaji, poppadoms<fried, chicharron<pork rinds, a pretzel, a samosa, a crumpet
    (kosher dills|dill pickles|pickled onions)<pickle+fermented, peanut butter<peanut
    a (cheese|vegemite) scroll<bread+cheese, sundal<chickpea, murukku<fried
    (bhajji|bonda|vada|medu vada|kachori|bhujia|namkeen)<fried, dhokla, (bhel|sev) puri<chaat
    chin chin<fried, plantain chips<fried, cheese curds<cheese, pimento cheese<cheese
    hush puppies<fried, Chex Mix<salt, Slim Jims<jerky, sunflower seeds<seeds, scampi fries<crisps
    Nik Naks<crisps, Twiglets<crisps, Mini Cheddars<crisps, Cheezels<crisps, a chiko roll<fried
    potato (cakes|scallops)<potato+fried, oatcakes, rice paper rolls, bannock<bread, damper<bread
    garlic knots<bread+garlic, a knish<potato+pastry, a curry puff<pastry+fried, bak kwa<pork
    a fish ball<fish, kwek kwek<egg+fried, isaw<offal, salted egg<egg+salt
    (golgappe|gol gappa|puchka)=pani puri, (aloo tikki|mirchi bajji|misal pav|dabeli)<spicy+fried
    Hot Cheetos<spicy+salt, (pork crackling|crackling)<pork`,
  fruit: `
    nectarine, plum, apricot, cherry, grape, berry, strawberry, strawbs=strawberry, raspberry
    blueberry, blackberry, cranberry, blackcurrant, mango, pineapple, papaya, melon, watermelon
    cantaloupe<melon, honeydew<melon, blood orange<orange, mandarin<orange, tangerine<orange
    clementine<orange, satsuma<orange, grapefruit, pomelo, yuzu, fig, pomegranate, persimmon
    passion fruit=passionfruit, passionfruit, dragon fruit=dragonfruit, dragonfruit, guava, lychee
    longan, rambutan, mangosteen, durian, jackfruit, tamarind, custard apple=sweetsop, dates
    saskatoons<berry, gooseberry, a apple, a pear, a peach, a orange, a banana`,
  drink: `
    a espresso, a americano, a long black<americano, a latte, a cappuccino, a capuccino=cappuccino
    a flat white<latte, a macchiato, a mocha, a cortado, a piccolo, a cold brew, a pour over
    a frappe, a frappuccino, a cup of tea=tea, a cuppa=tea, a matcha latte<green milk tea
    a chai latte<chai, milk tea, Thai tea, bubble tea, boba=bubble tea, juice, oj<orange, lemonade
    a smoothie, a milkshake, a lassi, kombucha, soda, soft drinks=soda, fizzy drinks=soda, cola
    Coke=cola, Pepsi<cola, Dr Pepper<cola, Sprite, Fanta, root beer<soda, ginger (beer|ale)<ginger
    tonic, coconut water<coconut, sparkling water, a mocktail
    a virgin (mojito|colada|mary)<mocktail, a energy drink, Red Bull<energy drink, 🥛=dairy, Yakult
    horchata, eggnog, cordial, presse, iced tea<tea, a double double<latte, a iced capp<frappe
    a London fog<latte, a (pumpkin spice latte|psl)<latte, a dirty chai<latte
    a cafe au lait<latte, a babyccino<dairy, sweet tea, a Arnold Palmer<lemonade, a Slurpee<soda
    a slushie<soda, Irn Bru<soda, Lucozade<soda, Mountain Dew<soda, 7 Up<soda, softdrinks=soda
    Club Orange<soda, La Croix, seltzer, Celsius<energy drink, agua fresca<juice
    teh tarik<milk tea, a thickshake<milkshake, a shake<milkshake
    a (oat|soy|almond|coconut)(| milk) (latte|flat white|cappuccino|mocha|cortado)<coffee
    a Diet Coke<cola+sugar free, a (Coke Zero|Pepsi Max)<cola+sugar free`,
  hotDrink: `
    tea, coffee, (cofee|coffe)=coffee, green tea, hojicha, oolong, earl grey
    english breakfast<tea, chai, masala chai<chai, chamomile, camomile=chamomile
    chamomile tea<chamomile, (peppermint|mint) tea<mint, ginger tea<ginger, rooibos
    herbal tea<tisane, hot chocolate, hot choc=hot chocolate, cocoa=hot chocolate, Milo, Ovaltine
    Horlicks<Ovaltine, (lady grey|lapsang|Yorkshire Tea|PG Tips|Barrys|Tetley|Twinings)<tea
    darjeeling, assam, sencha, genmaicha<green tea, jasmine tea<tea, filter coffee<coffee
    kopi<coffee, teh<milk tea, matcha=green tea, (warm|hot) milk<dairy`,
  coffeeOrder: `(one|two|three|1|2|3) sugars<sugar`,
  alcohol: `
    alcohol, booze=alcohol, liquor=alcohol, spirits=alcohol, wine, prosecco, champagne, cava
    bubbly, merlot, malbec, pinot, pinot (noir|grigio), rioja, shiraz, cabernet, chardonnay
    riesling, sauvignon, (sauvignon|sauv) blanc, moscato, sangria, sherry, beer, lager, ale, IPA
    stout, Guinness, cider, gin, a gin (and|&) tonic, a g&t, vodka, rum, tequila, mezcal, whisky
    whiskey=whisky, bourbon, scotch, brandy, sake, soju, umeshu, Baileys, amaretto, limoncello
    a cocktail, a margarita, a mojito, a martini, a negroni, a spritz, Aperol, a daiquiri
    a mimosa, a bellini, a pina colada, a cosmopolitan, a bloody mary, a highball
    a (whisky|whiskey|amaretto|pisco) sour, a moscow mule, a paloma, a painkiller<cocktail
    a dark (and|n) stormy<cocktail, Pimms, mulled wine, a mai tai<cocktail, a caipirinha<cocktail
    guiness=Guinness, Jager, a shandy, a hard seltzer, White Claw, Hennessy, advocaat, ouzo
    makgeolli, a hot toddy, a old fashioned<cocktail
    a (corpse reviver|sex on the beach|gimlet|sidecar|french 75|kir royale|white russian|sazerac)<cocktail
    vermouth, mead, a (albarino|chianti|sancerre|chablis|beaujolais)<wine, a pint<beer
    rosé wine<wine, a glass of (red|white|rose|bubbles)<wine, a (marg|margs)=margarita
    a espresso martini, a caesar cocktail<cocktail, sav blanc<wine, savvy b<wine, pinot gris<wine
    zinfandel<wine, tempranillo<wine, picpoul<wine, vino=wine, (Jameson|single malt)<whisky
    a mint julep<cocktail, a ranch water<cocktail, a michelada<cocktail, craft beer<beer
    grog=alcohol, a Bundy, a Buckfast, a WKD, a Babycham, a Dubonnet, a Campari, a Kahlua
    a Malibu, a Tia Maria, a Drambuie, a schnapps, a grappa, a cognac, barolo<wine, cab sav<wine
    gamay<wine, grenache<wine, lambrusco<wine
    (Beamish|Murphys|Heineken|Corona|Budweiser|Molson|Coopers|Shiner)<beer`,
};
