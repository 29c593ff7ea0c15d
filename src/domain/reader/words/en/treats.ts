import type { TopicLists } from '../lists';

export const treats: TopicLists = {
  treat: `
    cake, chocolate cake, cheesecake, shortcake, carrot cake, red velvet, black forest, sponge
    gateau, lemon drizzle, lava cake, devils food<chocolate cake, flapjack, macaroon, meringue
    pavlova, eton mess, tiramisu, panna cotta, creme brulee, flan, custard, mousse, souffle
    trifle, crumble, cobbler, pie, banoffee, a tart, a egg tart, a croissant, a pain au chocolat
    a danish, a eclair, profiteroles, choux, cream puffs, cannoli, canele, madeleine, baklava
    strudel, a cinnamon (roll|bun), a bun, a scone, a muffin, a doughnut, a donut=doughnut
    churros, french toast, banana bread, sticky toffee pudding, (rice|bread|chocolate) pudding
    mochi, dorayaki, taiyaki, mango sticky rice, gulab jamun, mooncake
    (choc|chocolate) chip<chocolate, halva, candy floss, (cotton candy|maple taffy)<candy, jelly
    lollipop, smores, rocky road, Nutella, a acai bowl
    (Krispy Kreme|beignet|Timbits|funnel cake)<doughnut, cookie dough
    (mille feuille|knafeh|tarte tatin|galette|kunafa|rugelach)<pastry
    (turnover|bear claw|cronut)<pastry
    (babka|panettone|fairy bread|conchas|pan dulce|ensaymada)<bread, mince pies<pastry
    (falooda|rasmalai|dulce de leche|barfi|kheer|rasgulla|payasam|Mysore pak|peda)<dairy
    (soan papdi|gajar halwa|modak|polvoron)<dairy, jalebi, ladoo, kaju katli<cashew
    snickerdoodle<cookie, spotted dick, a pain (au|aux) raisin<pastry
    (battenberg|castella|welsh cakes|parkin|malt loaf|barmbrack)<cake
    (angel food cake|bibingka)<cake, (posset|cranachan)<cream, roly poly
    (knickerbocker glory|baked alaska)<ice cream
    (cendol|lod chong|bua loy|khanom krok|chendol|ondeh ondeh)<coconut, hotteok, daifuku<mochi
    honeycomb, teacake<bun, a cupcake, a brownie, a blondie, a cookie, a macaron, a waffle
    a pancake, a crepe, a pastry, a Nanaimo bar<chocolate, a (beaver tail|cruller)<doughnut
    a fritter, a date square, a (caramel slice|eccles cake)<pastry
    (Anzac biscuits|alfajores)<biscuit, a (hot cross bun|pineapple bun)<bun
    a (iced|chelsea|sticky|cardamom) bun<bun, a bakewell
    a (Victoria sponge|swiss roll|whoopie pie|fondant fancy|fairy cake|tray bake|traybake)<cake
    a (bundt cake|pound cake|sheet cake|king cake|hummingbird cake)<cake
    millionaires shortbread<shortbread, bread and butter pudding
    (key lime|pumpkin|pecan|apple|lemon meringue) pie, banana pudding, tres leches, biscotti
    a financier, taho<soy, leche flan<flan, turon<banana, kueh, ice kacang, tang yuan, halwa
    mithai, a portuguese tart<tart, (Christmas|figgy) pudding<cake, jam roly poly<gluten
    a (jelly slice|hedgehog slice|melting moment)<biscuit, sugar pie<pie
    buckeyes<peanut+chocolate, (sopapillas|koeksisters|puff puff)<fried, brigadeiro<chocolate
    stollen<marzipan+bread, puto<rice, buko pie<coconut+pie, a butter tart<tart+butter
    a (vanilla|custard) slice<pastry+custard, a pav=pavlova, Cinnabon<cinnamon roll
    a lemon (bar|slice)<cake+lemon, a lamington<cake+coconut+chocolate, a pastel de nata
    (Colin the Caterpillar|Mr Kipling|Little Debbie|Arctic roll|Jos Louis|clootie dumpling)<cake
    a (Twinkie|roulade|yule log|torte|friand)<cake, puran poli, gujiya, malpua, phirni, sheera
    basundi, ube halaya, Jello, Angel Delight, ginger crunch, lolly cake, a parfait
    Christmas cake, mud cake, summer pudding, pasteis de nata=pastel de nata
    death by chocolate<chocolate cake, (laddu|laddoo)=ladoo, burfi=barfi, kuih=kueh
    cheese cake=cheesecake, fruit cocktail<fruit`,
  sweets: `
    chocolate, (choc|choco|choccy|chocolat|choclate)=chocolate, milk chocolate
    a (chocolate bar|chocolate orange|Mars bar|Kinder egg|Flake bar|Milky Way)<chocolate
    Dubai chocolate
    (truffles|Lindt|Lindor|Cadbury|M&Ms|Galaxy|Minstrels|Twirl|Wispa|Aero)<chocolate
    (Coffee Crisp|Smarties|Caramilk|Cherry Ripe|Freddo|Whittakers)<chocolate
    (Quality Street|Milk Tray|Hersheys|Godiva)<chocolate, praline, fudge, toffee, caramel, nougat
    brittle, candy, gummy, gummy bears<gummy, jelly (beans|babies)<candy, marshmallow
    turkish delight, biscuit, shortbread, gingerbread, Oreo, a KitKat, a Kit Kat, Snickers, Reeses
    Maltesers, Ferrero, Ferrero Rocher<Ferrero, a Kinder Bueno, Haribo, Pocky, Biscoff
    a Toblerone, a Twix, Skittles, Tim Tams
    (Sour Patch Kids|Percy Pigs|Twizzlers|Swedish Fish|Werthers|wine gums|humbugs)<candy
    (allsorts|sherbet lemons|taffy|bonbons)<candy, pick (n|and) mix<candy
    (mini|creme) eggs<chocolate, (jaffa cakes|Hobnobs|digestives|custard creams|Tunnocks)<biscuit
    peanut butter cups<Reeses, stroopwafel, Dairy Milk<milk chocolate, a Bounty<chocolate+coconut
    (ginger nuts|gingernuts)<biscuit+ginger+hard food, After Eights<chocolate+mint
    (Rich Tea|Jammie Dodgers|Wagon Wheels|Iced VoVo|Scotch Fingers)<biscuit
    (Arnotts|Thin Mints|Chips Ahoy|Fig Newtons|fig rolls|graham crackers)<biscuit
    (speculoos|rusks|Toffee Pops)<biscuit
    (Hi Chews|Starburst|Jolly Ranchers|Tootsie Rolls|Milk Duds|Airheads|Mentos|Minties)<candy
    (Fantales|Pineapple Lumps|Fruit Pastilles|Jelly Tots|Tangfastics|Chewits)<candy
    (pear drops|gobstoppers)<candy
    (ganache|Curly Wurly|Revels|Rolos|Bournville|Thorntons|Ghirardelli)<chocolate
    (Milka|Ritter Sport|Violet Crumble|Butterfinger|Junior Mints|champorado)<chocolate
    dark chocolate, white chocolate, peanut M&Ms, bourbon (biscuits|creams)<biscuit`,
  iceCream: `
    ice cream, icecream=ice cream
    (gelato|soft serve|kulfi|frozen custard|Ben and Jerrys|Ben & Jerrys|Haagen Dazs)<ice cream
    (Blue Bell|mint choc chip)<ice cream, a sundae, sorbet, frozen (yogurt|yoghurt), froyo
    affogato, bingsu, kakigori, shaved ice, a Magnum
    a (McFlurry|Blizzard|Cornetto|Golden Gaytime|Mr Whippy|Frosty|cone|Paddle Pop)<ice cream
    a (Weis bar|Solero|choc ice)<ice cream, a ice lolly, a popsicle, a snow cone, halo halo<dairy
    cookies (n|and|&) cream<ice cream, a 99 (cone|flake)<ice cream
    a banana split<ice cream+banana, a icy pole, Zooper Doopers, freezies
    coconut (ice cream|gelato)<coconut+sugar`,
  snack: `
    crisps, chips, fries, (french fries|hot chips)=fries, hash browns, onion rings<onion, nachos
    popcorn, cracker, rice cakes<rice, prawn crackers, seaweed, nori<seaweed, edamame, jerky
    biltong, trail mix, (pb|bombay mix|peanut butter)<peanut, 🥜=peanut, chestnut
    (pumpkin seeds|sunflower seeds)<seeds, hummus, houmous=hummus, guacamole, guac=guacamole
    salsa, cheese, 🧀=cheese, a cheese board, brie, camembert, cheddar, feta, halloumi, mozzarella
    burrata, parmesan, gouda, gruyere, comte, manchego, stilton, gorgonzola, ricotta, mascarpone
    paneer, charcuterie, bread, sourdough, a baguette, focaccia, ciabatta, brioche, a bagel, toast
    naan, roti, pita, tortilla, a pasty, a scotch egg<egg, Pringles, Doritos, Cheetos, Takis
    (shio pan|salt bread|bannock|damper)<bread, garlic bread
    (Monster Munch|Tayto|Walkers|Lays|Hula Hoops|Quavers|Wotsits|Twisties|Cheezies)<crisps
    (Ruffles|ketchup chips|ketchup crisps|all dressed chips|all dressed crisps)<crisps
    (kettle chips|kettle crisps|scampi fries|Nik Naks|Twiglets|Mini Cheddars|Cheezels)<crisps
    arancini, croquettes, bruschetta, pork rinds, cheese straws
    (pakora|pakoda|poppadoms|murukku|bhajji|bonda|vada|medu vada|kachori|bhujia|namkeen)<fried
    (chin chin|plantain chips|hush puppies)<fried, pani puri, chaat, vada pav
    a (granola|protein|cereal) bar<granola, patatas bravas<potato, croquetas<croquettes
    padron peppers, (Cheez Its|Goldfish crackers)<cracker, a pork pie, soda bread, brown bread
    cornbread, mixed nuts, boiled peanuts, dim sims<dumplings, a charcuterie board<charcuterie
    chips and (queso|salsa|guac), mozzarella sticks, a onion bhaji, chicharron<pork rinds
    a pretzel, a samosa, a crumpet, (kosher dills|dill pickles)<pickle+fermented
    a (cheese|vegemite) scroll<bread+cheese, sundal<chickpea, dhokla, (bhel|sev) puri<chaat
    (cheese curds|pimento cheese)<cheese, Chex Mix<salt, Slim Jims<jerky, a chiko roll<fried
    potato (cakes|scallops)<potato+fried, oatcakes, garlic knots<bread+garlic
    a knish<potato+pastry, a curry puff<pastry+fried, (bak kwa|pork crackling|crackling)<pork
    a fish ball<fish, kwek kwek<egg+fried, isaw<offal, salted egg<egg+salt
    (golgappe|gol gappa|puchka)=pani puri, (aloo tikki|mirchi bajji|misal pav|dabeli)<spicy+fried
    Hot Cheetos<spicy+salt, (pork scratchings|scratchings)=pork rinds
    prawn toast<shrimp+sesame+bread, simit<bread+sesame
    (Fritos|tortilla chips|corn chips)<corn+salt, salt and vinegar (chips|crisps)<crisps+vinegar
    cheese puffs<cheese+salt, cream crackers<cracker, almond butter<almond
    coconut (yogurt|yoghurt)<coconut, rice paper rolls<rice`,
  fruit: `
    nectarine, plum, apricot, cherry, grape, berry, strawberry, strawbs=strawberry, raspberry
    blueberry, blackberry, cranberry, blackcurrant, mango, pineapple, papaya, melon, watermelon
    (cantaloupe|honeydew)<melon, (blood orange|mandarin|tangerine|clementine|satsuma)<orange
    grapefruit, pomelo, yuzu, fig, pomegranate, persimmon, passion fruit=passionfruit
    passionfruit, dragon fruit=dragonfruit, dragonfruit, guava, lychee, longan, rambutan
    mangosteen, durian, jackfruit, tamarind, custard apple=sweetsop, dates, saskatoons<berry
    gooseberry, a apple, a pear, a peach, a orange, a banana, feijoa, tamarillo, loquat, quandong
    soursop, boysenberry, mulberry, chikoo`,
  drink: `
    a tender coconut<coconut
    a espresso, a americano, a long black<americano, a latte, a cappuccino, a capuccino=cappuccino
    a (flat white|double double|London fog|pumpkin spice latte|psl|dirty chai)<latte
    a cafe au lait<latte, a macchiato, a mocha, a cortado, a piccolo, a cold brew, a pour over
    a frappe, a frappuccino, a (cup of tea|cuppa)=tea, a matcha latte<green milk tea
    a chai latte<chai, milk tea, Thai tea, bubble tea, boba=bubble tea, juice, oj<orange, lemonade
    a smoothie, a milkshake, a lassi, kombucha, soda, (soft drinks|fizzy drinks|softdrinks)=soda
    cola, Coke=cola, (Pepsi|Dr Pepper)<cola, Sprite, Fanta
    (root beer|Irn Bru|Lucozade|Mountain Dew|7 Up|Club Orange)<soda, ginger (beer|ale)<ginger
    tonic, coconut water<coconut, sparkling water, a mocktail
    a virgin (mojito|colada|mary)<mocktail, a energy drink, (Red Bull|Celsius)<energy drink
    🥛=dairy, Yakult, horchata, eggnog, cordial, iced tea<tea, a iced capp<frappe
    a babyccino<dairy, sweet tea, a Arnold Palmer<lemonade, a (Slurpee|slushie)<soda, La Croix
    seltzer, agua fresca<juice, teh tarik<milk tea, a (thickshake|shake)<milkshake
    a oat (latte|flat white|cappuccino|mocha)<coffee+oat
    a soy (latte|flat white|cappuccino)<coffee+soy
    a almond (latte|flat white|cappuccino)<coffee+almond
    a (Diet Coke|Coke Zero|Pepsi Max)<cola+sugar free
    (yerba mate|Nespresso|Nescafe|cafecito)<caffeine
    (L&P|Schweppes|Canada Dry|Jarritos|Thums Up)<soda
    (Baja Blast|Fresca|Appletiser|sarsaparilla|dandelion and burdock)<soda, fizzy pop<soda
    (Aeropress|French press|kaapi|ca phe|cafe con leche)<coffee, a (ristretto|breve)<coffee
    cream soda<soda`,
  hotDrink: `
    tea, coffee, (cofee|coffe)=coffee, green tea, hojicha, oolong, earl grey
    (english breakfast|lady grey|lapsang|Yorkshire Tea|PG Tips|Barrys|Tetley|Twinings)<tea
    jasmine tea<tea, chai, masala chai<chai, chamomile, camomile=chamomile
    chamomile tea<chamomile, (peppermint|mint) tea<mint, ginger tea<ginger, rooibos
    herbal tea<tisane, hot chocolate, (hot choc|cocoa)=hot chocolate, Milo, Ovaltine
    Horlicks<Ovaltine, darjeeling, assam, sencha, genmaicha<green tea, (filter coffee|kopi)<coffee
    teh<milk tea, matcha=green tea, (warm|hot) milk<dairy
    (Lyons|Typhoo|Dilmah|orange pekoe|pu erh|Ceylon|karak|cutting chai)<tea`,
  coffeeOrder: `(one|two|three|1|2|3) sugars<sugar, coffee (black|white|strong|milky)<coffee`,
  alcohol: `
    alcohol, (booze|liquor|spirits|grog)=alcohol, wine, prosecco, champagne, cava, bubbly, merlot
    malbec, pinot, pinot (noir|grigio), rioja, shiraz, cabernet, chardonnay, riesling, sauvignon
    (sauvignon|sauv) blanc, moscato, sangria, sherry, beer, lager, ale, IPA, stout, Guinness
    cider, gin, a gin (and|&) tonic, a g&t, vodka, rum, tequila, mezcal, whisky, whiskey=whisky
    bourbon, scotch, brandy, sake, soju, umeshu, Baileys, amaretto, limoncello, a cocktail
    a margarita, a mojito, a martini, a negroni, a spritz, Aperol, a daiquiri, a mimosa, a bellini
    a pina colada, a cosmopolitan, a bloody mary, a highball
    a (whisky|whiskey|amaretto|pisco) sour, a moscow mule, a paloma
    a dark (and|n) stormy<cocktail, Pimms, mulled wine
    a (mai tai|caipirinha|old fashioned|gimlet|french 75|kir royale)<cocktail
    a (white russian|mint julep|michelada)<cocktail, guiness=Guinness, Jager, a shandy
    a hard seltzer, White Claw, Hennessy, advocaat, ouzo, makgeolli, a hot toddy, vermouth, mead
    a (albarino|chianti|sancerre|chablis|beaujolais)<wine, a pint<beer
    (rosé wine|sav blanc|savvy b|pinot gris|zinfandel|tempranillo|picpoul|barolo|cab sav)<wine
    (grenache|lambrusco)<wine, a glass of (red|white|rose|bubbles)<wine, a (marg|margs)=margarita
    a espresso martini, vino=wine, (Jameson|single malt)<whisky
    (craft beer|Heineken|Corona|Budweiser|Molson|Coopers|Shiner)<beer, a Bundy, a Buckfast, a WKD
    a Campari, a Kahlua, a Malibu, a Tia Maria, a schnapps, a grappa, a cognac, a g and t=g&t
    a Irish coffee<whisky+coffee+cream, a bottomless brunch<alcohol
    (tinnies|pilsner|hefeweizen|real ale|home brew|Peroni|Carling|Carlsberg|Tennents)<beer
    (Coors|Bud Light|Miller Lite|Michelob|Modelo|Yuengling|Labatt)<beer
    (VB|Tooheys|Speights|Asahi|San Miguel|Red Horse|Singha)<beer
    a (cold one|stubby|schooner|six pack)<beer
    (chenin|viognier|vinho verde|syrah|claret|bordeaux)<wine
    (Moet|Veuve|Whispering Angel|Oyster Bay|tawny port)<wine, (champers|chardy)<wine
    a (glass of port|spritzer)<wine, happy hour, liqueur, Cointreau, Disaronno, Fireball, Smirnoff
    Bacardi, Captain Morgan, Jack Daniels, Crown Royal, Glenfiddich, Laphroaig, Hendricks
    Tanqueray, Bulmers, Magners, Strongbow, Kopparberg, High Noon, Twisted Tea, palm wine, toddy
    pisco, a Long Island, a dram, frose<wine, Stella Artois<beer, a Jack and Coke<whisky+cola`,
};
