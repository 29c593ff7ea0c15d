import type { TopicLists } from '../lists';

export const meals: TopicLists = {
  dish: `
    pizza, margherita, pasta, spaghetti, linguine, tagliatelle, fettuccine, penne, rigatoni
    macaroni, mac (and|n|&) cheese, lasagne, lasagna=lasagne, ravioli, tortellini, gnocchi
    carbonara, bolognese, spag bol, alfredo, cacio e pepe, vongole, arrabbiata, risotto, paella
    parmigiana, eggplant parmesan, moussaka, ratatouille, a burger, a hamburger=burger
    a cheeseburger, a (hot dog|sausage sizzle|corn dog)<sausage, a sandwich, a toastie
    grilled cheese, a panini, a wrap, a blt, a banh mi, a burrito, taco, quesadilla, enchilada
    fajita, chilli con carne, a kebab, shawarma, gyro, souvlaki, falafel, shakshuka, tagine
    couscous, steak, ribeye, sirloin, brisket, ribs, a roast, a Sunday roast, a roast dinner
    roast chicken, fried chicken, wings, nuggets, schnitzel, meatballs, meatloaf, stew, casserole
    goulash, stroganoff, wellington, (chicken|fish|pot) pie, fish (and|n|&) chips
    bangers and mash
    (toad in the hole|pigs in blankets|snags|chili dog|boerewors|kielbasa|brats)<sausage
    (white pudding|lorne sausage|square sausage|chipolatas)<sausage, bangers<sausage, a fry up
    a full english, a omelette, a omelet=omelette, frittata, quiche, eggs benedict, eggs benny
    avocado toast, avo toast, porridge, oatmeal, granola, cereal, soup, chowder, bisque, broth
    minestrone, salad, caesar salad, coleslaw, a poke bowl, ceviche, tartare, carpaccio, mash
    a jacket potato, curry, green curry, red curry, massaman, panang, korma, tikka, tikka masala
    masala, vindaloo, butter chicken, biryani, dal, (dhal|daal)=dal, dosa, saag, tandoori, rendang
    laksa, nasi goreng, nasi lemak, satay, noodles, instant noodles
    (rice noodles|pulao|khichdi|poha|rice and peas)<rice, glass noodles=vermicelli
    boat noodles=kuay teow reua, drunken noodles, ramen, tonkotsu, udon, soba, pho, bun cha
    chow mein, lo mein, dan dan, pad thai, pad see ew, pad (kra pao|krapow|kra pow|kaprao|kee mao)
    khao soi, khao man gai, tom yum, tom yam=tom yum, tom yum (goong|kung), tom kha, tom kha gai
    som tam, (som tum|somtam|papaya salad)=som tam, larb, moo ping
    (crying tiger|bourguignon|ragu|smoked meat|mince and tatties|pot roast)<beef
    (prime rib|barbacoa|osso buco|nihari|tapsilog|bulalo|bun bo hue|suya)<beef
    (rissoles|tri tip|ropa vieja|lomo saltado|churrasco|galbi)<beef, fried rice, chicken rice
    congee, stir fry, kung pao, mapo tofu, char siu, peking duck, sushi, sashimi, nigiri, maki
    california roll, onigiri, tempura, katsu, tonkatsu, teriyaki, yakitori, karaage, donburi
    unagi, okonomiyaki, takoyaki, gyoza, dumplings, wonton, bao, xiao long bao, momos, pierogi
    spring rolls, summer rolls, bibimbap, bulgogi, tteokbokki, japchae, kimbap, jjigae, jollof
    jerk chicken, gumbo, jambalaya, empanada, arepa, poutine, scampi, calamari=squid
    a lobster roll, (crab cakes|crab legs)<crab
    (fish cakes|kedgeree|cullen skink|ackee and saltfish|kippers|fish fingers|perch|bangus)<fish
    moules<mussel, eggs (royale|florentine), a croque (monsieur|madame)<toastie, a cubano<pork
    a sloppy joe<beef, tamales, chilaquiles
    (pozole|amatriciana|khao kha moo|tourtiere|coddle|sisig|lechon|crispy pata|bak kut teh)<pork
    (bak chor mee|sweet and sour pork|tocino)<pork, (elote|tostadas)<corn
    (huevos rancheros|omurice|kai jeow|scrambled eggs|poached eggs|boiled eggs|dippy eggs)<egg
    (adobo|kofta|nam tok|haleem)<meat, sinigang, (lumpia|egg rolls)<spring rolls
    (char kway teow|hokkien mee|potted shrimps|goi cuon)<shrimp
    (mee goreng|jajangmyeon|pancit|mee|pot noodle)<noodles, idli, (chole|chana masala)<chickpea
    thali, pav bhaji, (rogan josh|keema|Lancashire hotpot|ghormeh sabzi|kibbeh)<lamb
    (spanakopita|welsh rarebit|queso|cauliflower cheese)<cheese, borscht<beetroot
    (latkes|rosti|colcannon|aloo gobi|roasties|roast potatoes)<potato
    (coq au vin|oyakodon|gai yang|coronation chicken)<chicken, (bouillabaisse|yen ta fo)<seafood
    (aglio e olio|pappardelle|orzo|bucatini|cannelloni|ziti)<pasta, bubble and squeak
    mushy peas<pea, (dirty fries|tater tots|curry chips)<fries, (devilled|deviled) eggs<egg
    (mandu|potstickers)<dumplings, sai (ua|oua)<pork, khanom jeen, rad na, a caesar<caesar salad
    a (cobb|nicoise|panzanella|fattoush|tabbouleh)<salad, perogies=pierogi, a (donair|doner)<kebab
    (peameal bacon|rashers)<bacon, Kraft Dinner<macaroni, a meat pie, smashed avo<avocado toast
    a sausage roll, a (butty|sarnie|sanga|sambo|hoagie)<sandwich, beans on toast, cheese on toast
    a ploughmans<cheese
    a (full irish|full scottish|ulster fry|cooked breakfast|big breakfast)<fry up
    bacon and cabbage, haggis, hotpot=hot pot, liver and onions, steak and kidney<steak
    pie and mash, gammon, a pork chop, lamb chops, a lamb shank, corned beef, pulled pork
    burnt ends<brisket, (biscuits and gravy|spaetzle)<gluten, chicken and waffles
    shrimp and grits, a seafood boil<shellfish, (etouffee|Moreton Bay bugs)<shellfish
    chicken (tenders|strips|fingers)<fried chicken, Chickenjoy<fried chicken, buffalo wings
    hot wings, a breakfast (taco|burrito), birria, carnitas, carne asada, al pastor, menudo<offal
    pupusas, a calzone, puttanesca, jalfrezi, madras, (balti|bhuna|dhansak|karahi|phaal)<curry
    matar paneer<paneer, rajma<bean, (paratha|chapati|prata)<roti, upma, kare kare, chilli crab
    prawn mee, roti (prata|canai)<roti, kaya toast, (yong tau foo|sundubu|inari)<tofu, har gow
    siu mai<dim sum, cheung fun, a (banh xeo|prawn cocktail|shrimp cocktail)<shrimp, gyudon
    yakisoba, samgyeopsal, buldak, oxtail, curry goat, a patty<pastry, (shish|seekh kebab)<kebab
    gozleme<bread, matzo ball soup<soup, pastrami, lox, a crab sandwich, smoked salmon
    grilled fish, overnight oats<oat, muesli<granola, roast lamb, roast beef, roast pork
    a baked potato<potato, a (burrito|rice|buddha|grain) bowl<rice, a Chinese takeaway
    a (chippy tea|fish supper)<fish and chips, oysters, mussels, lobster, scallops
    a nut roast<nut, (rasam|green chile|pepper soup)<spicy, sambar<lentil, appam<coconut
    curd rice<yogurt+rice, chole bhature<chickpea+fried, dal makhani<dal+butter, malai kofta<cream
    moules frites<mussel+fries, (steak frites|steak and chips)<steak+fries, duck confit<duck
    (cassoulet|feijoada)<pork+bean, french onion soup<onion+cheese+soup, (escargot|whelks)<mollusc
    bratwurst, (black pudding|dinuguan)<offal+pork, a breakfast roll<bacon+bread
    a chicken fillet roll<chicken+bread, cheesy chips<fries+cheese, a steak bake<beef+gluten
    a cornish pasty<pasty, Irish stew<lamb+stew, chicken kiev<chicken+butter
    a (halal snack pack|hsp)<kebab+fries, salt and pepper squid<squid+fried
    a lamb roast<lamb+roast, crab rangoon<crab+fried, fried clams<clam+fried
    a po boy<shrimp+bread, a (French dip|Italian beef|patty melt)<beef+bread
    a tuna melt<tuna+cheese+bread, a club sandwich<sandwich+bacon, sliders<burger
    a (t bone|porterhouse|filet mignon|tomahawk)<steak, red beans and rice<bean+sausage
    chile relleno<cheese+fried, a chimichanga<burrito+fried, aguachile<shrimp+raw+spicy
    (spam musubi|com tam)<pork+rice
    (orange chicken|lemon chicken|General Tsos chicken)<chicken+fried
    (Jiggs dinner|salt beef)<corned beef, pea soup<pea+soup, kinilaw<fish+raw
    (tuyo|saltfish)<fish+salt, fish head curry<fish+spicy, (rojak|popiah)<peanut
    oyster omelette<oyster+egg, gado gado, chirashi<sashimi, fesenjan<walnut
    baba ganoush<eggplant+sesame, borek<pastry+cheese
    (turnip|collard|mustard|spring) greens<leafy greens, collards<leafy greens
    (shepherds|cottage) pie<red meat+potato, a spice bag<fried chicken+fries+spicy
    chicken fried steak<steak+fried+gluten, chicken parm<schnitzel+chicken+cheese
    a (parma|parmi|parmo)<schnitzel+chicken+cheese, sesame chicken<chicken+sesame+fried
    a (Philly cheesesteak|cheesesteak)<beef+cheese+bread, a reuben<corned beef+cheese+bread
    a bacon (butty|bap|sarnie|roll)<bacon+bread, (palak|saag) paneer<paneer+spinach
    Yorkshire puds=yorkshire pudding, baba ghanoush=baba ganoush, chili con carne=chilli con carne
    huevos=egg, skewers, a (sushi|tuna|salmon|dragon|rainbow|hand) roll<sushi, a parmy=parma
    pierogies=pierogi, a schnitty=schnitzel, eggy bread=french toast, cabbage rolls<cabbage
    lettuce wraps<lettuce`,
  ingredient: `
    (seafood|sea food)=sealife, shellfish, crustacean=shellfish, shrimp, (prawn|🦐)=shrimp, crab
    🦀=crab, crayfish, clam, cockle, squid, octopus, fish, salmon, tuna, cod, haddock, mackerel
    sardine, anchovy, sea bass=seabass, trout, eel, roe, caviar, meat, red meat, beef, wagyu, veal
    pork, pork belly, bacon, ham, prosciutto, pancetta, salami, pepperoni, chorizo, sausage, lard
    gelatin, mutton=lamb, goat, venison, chicken, duck, turkey, poultry, offal, liver, tripe, pate
    foie gras, egg, 🥚=egg, yolk<egg, dairy, cream, whipped cream, butter, yogurt, yoghurt=yogurt
    gluten, (wheat|flour)=gluten, barley, rye, oat, carbs, carbohydrates=carbs, rice, sticky rice
    quinoa, soy, soya=soy, tofu, tempeh, miso, natto, sesame, tahini, mustard, mayo
    mayonnaise=mayo, aioli, ketchup, vinegar, gravy, pesto, sriracha
    (hot sauce|sambal|gochujang|habanero|tabasco)<spicy, wasabi, kimchi, sauerkraut, msg, salt
    sugar, syrup, honey, jam, marmalade, Marmite, vanilla, cinnamon, mint, peppermint=mint, basil
    coriander, cilantro=coriander, parsley, dill, rosemary, cumin, fennel, aniseed, ginger
    galangal, lemongrass, turmeric, cardamom, pandan, garlic, onion, shallot<onion, spring onion
    scallion=spring onion, leek, (chilli|chili|chillies)=spicy, jalapeno, pepper, bell pepper
    capsicum=bell pepper, tomato, potato, sweet potato=yam, taro, carrot, beetroot, beet=beetroot
    radish, turnip, parsnip, pumpkin, butternut, courgette, zucchini=courgette, eggplant
    aubergine=eggplant, cucumber, celery, lettuce, spinach, kale, cabbage, broccoli, cauliflower
    sprouts, bean sprouts=beansprouts, asparagus, artichoke, okra, pea, bean, lentil, chickpea
    corn, sweetcorn=corn, mushroom, shrooms=mushroom, oyster mushroom<mushroom, shiitake, porcini
    enoki, bitter (melon|gourd)=karela, bamboo shoots, capers, morning glory, rhubarb, damson
    elderflower, sherbet, treacle, butterscotch, maple, malt, nutmeg, paprika, thyme, chives
    horseradish, chutney, watercress, plantain, ube, kumquat, whitebait
    (butter beans|kidney beans)<bean, stuffing, polenta, grits, buckwheat, sea salt<salt
    nduja<pork, (raita|curd)<yogurt, croutons<bread, crawfish=crayfish, yabbies<crayfish
    langoustine, (barramundi|pickerel|walleye|hake)<fish, snapper, halibut, catfish, swordfish
    abalone, mince<beef, (deli meat|cold cuts|processed meat)=cured meat, cured meat, soft cheese
    blue cheese, (goat|goats) cheese<soft cheese, cream cheese<cheese
    (sour cream|whip|foam)<cream, ghee, caffeine, sodium=salt, soy sauce, fish sauce, oyster sauce
    (shrimp paste|bagoong)<shrimp, nightshades, legumes, stone fruit, (sulphites|sulfites)=wine
    sweetener, ampalaya=karela, brussels sprouts=sprouts, Vegemite, ranch<dairy, maple syrup<syrup
    nut, tree nuts, peanut, (groundnut|mani)=peanut, almond, cashew, walnut, pecan, pistachio
    hazelnut, macadamia, pine nut, brazil nut, olive, pickle, gherkin=pickle, milk=dairy
    (oat milk|oatmilk)<oat, (soya milk|soy milk)<soy, almond milk<almond, lemon, lime, avocado
    avo=avocado, raisin, sultana=raisin, citrus, kiwi, (kiwi fruit|kiwifruit)=kiwi, coconut
    licorice, liquorice=licorice, marzipan, (icing|frosting|sprinkles|jaggery)<sugar, dressing
    truffle, condensed milk<dairy+sugar, (tinned|canned) food=salt, potassium, starfruit
    achar<pickle, Spam, (semolina|spelt)<gluten, stock, coconut cream=coconut milk
    (dark greens|leafy veg|green leafy veg|vitamin k)=leafy greens, leafy greens
    coconut milk<coconut, (fava|broad) beans=fava bean, lamb, spud=potato
    (unpasteurised|unpasteurized)=soft cheese, belly pork=pork belly, lemon curd<lemon+egg+sugar
    dried fruit, mollusc, oxalate, purine, saturated fat=fatty, iodine, mercury, tyramine
    caramel (sauce|syrup|drizzle)<sugar, batter<gluten+fried, (breadcrumbs|panko)<gluten
    onion family=onion, organ meat=offal, (pips|kernels)=seeds, animal products=meat
    (sugary|sweet) drinks=sweet drink, white rice=rice, white bread=bread, white pasta=pasta
    (starch|starchy)=carbs, oily fish<fish, crays=crayfish, (with|w|in) a shell=shellfish
    hot peppers=spicy, cows milk=dairy, yorkshire pudding<gluten, water chestnuts<vegetable
    bean curd=tofu, scotch fillet<steak, sugar snap=pea, sweet peppers=bell pepper
    sweet chilli<sauce`,
  mealOut: `
    bbq, barbecue=bbq, kbbq, Korean bbq, hot pot, shabu, shabu shabu=shabu, sukiyaki, mookata
    moo kata=mookata, yakiniku, omakase, dim sum, yum cha, tapas, mezze, fondue, raclette
    a buffet, brunch, afternoon tea, high tea, a tasting menu, mala, fast food, junk food
    a carvery<meat, teppanyaki
    (Thai|Indian|Chinese|Italian|Mexican|Japanese|Korean|Vietnamese|Greek|Turkish|Lebanese) food
    Ethiopian food, Tex Mex, soul food, a pub (lunch|meal|dinner), a counter meal, a fish fry<fish
    a (cream tea|Devonshire tea)<scone, a sushi train<sushi, a (seafood|breakfast|hotel) buffet
    all you can eat<buffet, steamboat<hot pot, zi char, a braai<bbq, a meal out, dinner out
    (lunch|breakfast) out`,
  restaurant: `
    (McDonalds|Maccas)<fast food, KFC, Nandos, Chipotle, Greggs<pastry, (Costa|Dunkin)<coffee
    Starbucks, Tims, (Chick fil A|Popeyes|Jollibee)<fried chicken
    (In N Out|Whataburger|Five Guys|Shake Shack|Wendys|Burger King|Culvers)<burger, Taco Bell<taco
    (Pizza Hut|Pizza Express)<pizza, Olive Garden<pasta, Cracker Barrel, Red Lobster<shellfish
    Texas Roadhouse<steak, Dairy Queen<ice cream, Swiss Chalet<chicken, Din Tai Fung<dumplings
    Haidilao<hot pot, Sushiro<sushi, Toby Carvery<roast, Wetherspoons<pub, a steakhouse
    a tapas bar, the (chippy|chipper)<fish and chips, a pizzeria<pizza, the deli, the bakery
    a food truck, the hawker centre, a izakaya
    the (ramen|sushi|pizza|noodle|taco|burger|curry) (place|spot|bar|shop|joint|truck|house)
    the (dumpling|pho|thai|italian|indian) (place|spot|bar|shop|joint|truck|house)
    (Gong Cha|Chatime|Koi)<bubble tea`,
};
