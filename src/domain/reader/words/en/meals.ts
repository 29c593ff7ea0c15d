import type { TopicLists } from '../lists';

export const meals: TopicLists = {
  dish: `
    pizza, margherita, pasta, spaghetti, linguine, tagliatelle, fettuccine, penne, rigatoni
    macaroni, mac (and|n|&) cheese, lasagne, lasagna=lasagne, ravioli, tortellini, gnocchi
    carbonara, bolognese, spag bol, alfredo, cacio e pepe, vongole, arrabbiata, risotto, paella
    parmigiana, eggplant parmesan, moussaka, ratatouille, a burger, a hamburger=burger
    a cheeseburger, a hot dog<sausage, a sandwich, a toastie, grilled cheese, a panini, a wrap
    a blt, a banh mi, a burrito, taco, quesadilla, enchilada, fajita, chilli con carne, a kebab
    shawarma, gyro, souvlaki, falafel, shakshuka, tagine, couscous, steak, ribeye, sirloin
    brisket, ribs, a roast, a Sunday roast, a roast dinner, roast chicken, fried chicken, wings
    nuggets, schnitzel, meatballs, meatloaf, stew, casserole, goulash, stroganoff, wellington
    (shepherds|cottage) pie<beef, (chicken|fish|pot) pie, fish (and|n|&) chips, bangers and mash
    toad in the hole<sausage, a fry up, a full english, a omelette, a omelet=omelette, frittata
    quiche, eggs benedict, eggs benny, avocado toast, avo toast, porridge, oatmeal, granola
    cereal, soup, chowder, bisque, broth, minestrone, salad, caesar salad, coleslaw, a poke bowl
    ceviche, tartare, carpaccio, mash, a jacket potato, curry, green curry, red curry, massaman
    panang, korma, tikka, tikka masala, masala, vindaloo, butter chicken, biryani, dal, dhal=dal
    daal=dal, dosa, saag, tandoori, rendang, laksa, nasi goreng, nasi lemak, satay, noodles
    instant noodles, rice noodles<rice, glass noodles=vermicelli, boat noodles=kuay teow reua
    drunken noodles, ramen, tonkotsu, udon, soba, pho, bun cha, chow mein, lo mein, dan dan
    pad thai, pad see ew, pad (kra pao|krapow|kra pow|kaprao|kee mao), khao soi, khao man gai
    tom yum, tom yam=tom yum, tom yum (goong|kung), tom kha, tom kha gai, som tam, som tum=som tam
    somtam=som tam, papaya salad=som tam, larb, moo ping, crying tiger<beef, fried rice
    chicken rice, congee, stir fry, kung pao, mapo tofu, char siu, peking duck, sushi, sashimi
    nigiri, maki, california roll, onigiri, tempura, katsu, tonkatsu, teriyaki, yakitori, karaage
    donburi, unagi, okonomiyaki, takoyaki, gyoza, dumplings, wonton, bao, xiao long bao, momos
    pierogi, spring rolls, summer rolls, bibimbap, bulgogi, tteokbokki, japchae, kimbap, jjigae
    jollof, jerk chicken, gumbo, jambalaya, empanada, arepa, poutine, scampi, calamari=squid
    a lobster roll, crab cakes<crab, fish cakes<fish, moules<mussel, eggs (royale|florentine)
    a reuben<beef, a croque (monsieur|madame)<toastie, a cubano<pork, a cheesesteak<beef
    a sloppy joe<beef, tamales, chilaquiles, pozole<pork, elote<corn, huevos rancheros<egg
    adobo<meat, sinigang, lumpia<spring rolls, char kway teow<shrimp, mee goreng<noodles, idli
    chole<chickpea, thali, pav bhaji, rogan josh<lamb, kofta<meat, spanakopita<cheese, dolma
    borscht<beetroot, latkes<potato, rosti<potato, coq au vin<chicken, bourguignon<beef
    bouillabaisse<seafood, ragu<beef, amatriciana<pork, aglio e olio<pasta
    (pappardelle|orzo|bucatini)<pasta, kedgeree<fish, bubble and squeak, welsh rarebit<cheese
    pigs in blankets<sausage, mushy peas<pea, stinky tofu<tofu, dirty fries<fries
    (devilled|deviled) eggs<egg, bang bang chicken, omurice<egg, oyakodon<chicken
    jajangmyeon<noodles, mandu<dumplings, khao kha moo<pork, kai jeow<egg, gai yang<chicken
    sai (ua|oua)<pork, nam tok<meat, khanom jeen, rad na, yen ta fo<seafood, a caesar<caesar salad
    a (cobb|nicoise|panzanella|fattoush|tabbouleh)<salad, perogies=pierogi, pyrohy=pierogi
    cabbage rolls, tourtiere<pork, a donair<kebab, peameal bacon<bacon, smoked meat<beef
    Kraft Dinner<macaroni, a parma<schnitzel, a parmi<schnitzel, a parmo<schnitzel
    chicken parm<schnitzel, a meat pie, a sausage sizzle<sausage, snags<sausage
    smashed avo<avocado toast, a (bacon|chip|sausage|fish finger) (butty|bap|sarnie|roll)
    a butty<sandwich, a sarnie<sandwich, a sanga<sandwich, a sambo<sandwich, a hoagie<sandwich
    beans on toast, cheese on toast, a ploughmans<cheese
    a (full irish|full scottish|ulster fry|cooked breakfast|big breakfast)<fry up, coddle<pork
    colcannon<potato, boxty<potato, bacon and cabbage, a spice bag<fried chicken
    cullen skink<fish, haggis, stovies<beef, mince and tatties<beef, hotpot=hot pot
    liver and onions, steak and kidney<steak, pie and mash, gammon, a pork chop, lamb chops
    a lamb shank, pot roast<beef, prime rib<beef, corned beef, pulled pork, burnt ends<brisket
    chicken fried steak<steak, biscuits and gravy<gluten, chicken and waffles, shrimp and grits
    a (crawfish|seafood|crab|shrimp) boil<shellfish, etouffee<shellfish, chili dog<sausage
    a corn dog<sausage, chicken (tenders|strips|fingers)<fried chicken, Chickenjoy<fried chicken
    buffalo wings, hot wings, tater tots<fries, a breakfast (taco|burrito), birria, barbacoa<beef
    carnitas, carne asada, al pastor, menudo<offal, pupusas, queso<cheese, kolaches<pastry
    a calzone, cannelloni<pasta, ziti<pasta, puttanesca, osso buco<beef, jalfrezi, madras
    balti<curry, bhuna<curry, dhansak<curry, (palak|saag|matar) paneer<paneer
    chana masala<chickpea, rajma<bean, aloo gobi<potato, paratha<roti, chapati<roti, nihari<beef
    haleem<meat, karahi<curry, pulao<rice, khichdi<rice, poha<rice, upma, kare kare, sisig<pork
    lechon<pork, pancit<noodles, tapsilog<beef, bulalo<beef, crispy pata<pork, chilli crab
    prawn mee, hokkien mee<shrimp, bak kut teh<pork, bak chor mee<pork, roti (prata|canai)<roti
    prata<roti, mee<noodles, kaya toast, yong tau foo<tofu, ban mian<noodles, har gow
    siu mai<dim sum, cheung fun, a banh xeo<shrimp, bun bo hue<beef, gyudon, yakisoba, samgyeopsal
    buldak, sundubu<tofu, oxtail, curry goat, ackee and saltfish<fish, rice and peas<rice
    a patty<pastry, suya<beef, egusi, injera, bobotie<beef, boerewors<sausage, shish<kebab
    a doner<kebab, gozleme<bread, manakish<bread, matzo ball soup<soup, pastrami, lox
    kippers<fish, a prawn cocktail<shrimp, a shrimp cocktail<shrimp, a crab sandwich
    fish fingers<fish, (scrambled|poached|boiled|fried|dippy) eggs<egg, smoked salmon
    grilled fish, overnight oats<oat, muesli<granola, a roast (lamb|beef|pork) dinner<roast
    roast (lamb|beef|pork|potatoes), roasties<potato, a baked potato<potato
    a (burrito|rice|buddha|grain) bowl<rice, pot noodle<noodles, a Chinese takeaway
    a chippy tea<fish and chips, oysters, mussels, lobster, crab legs<crab, scallops
    (veggie|vegan|vegetarian|bean|black bean|plant based) (burger|sausage|sausage roll|lasagne|chilli|curry|ramen|dumplings|pizza|tacos)<meat free
    a nut roast<nut, cauliflower (wings|steak)<cauliflower, a (tuna|salmon|swordfish) steak<fish
    a (chicken|turkey) burger<poultry+bread, a fish burger<fish+bread, turkey bacon<turkey
    rasam<spicy, sambar<lentil, pongal<rice, appam<coconut, uttapam<rice, curd rice<yogurt+rice
    (fish|prawn) molee<sealife+coconut, keema<lamb, seekh kebab<kebab
    chole bhature<chickpea+fried, dal makhani<dal+butter, malai kofta<cream, phaal<curry
    moules frites<mussel+fries, steak frites<steak+fries, duck confit<duck, cassoulet<pork+bean
    french onion soup<onion+cheese+soup, escargot<mollusc, tartiflette<cheese+bacon
    spaetzle<gluten, bratwurst
    (kielbasa|brats|andouille|boudin|white pudding|lorne sausage|square sausage|chipolatas|saveloy|longganisa|lap cheong)<sausage
    rashers<bacon, black pudding<offal+pork, a breakfast roll<bacon+bread
    a chicken fillet roll<chicken+bread, a jambon<ham+pastry, curry chips<fries
    cheesy chips<fries+cheese, a steak bake<beef+gluten, a steak pie<beef+gluten
    a beef pie<beef+gluten, a (cheese and onion|cornish) pasty<pasty, Lancashire hotpot<lamb
    Irish stew<lamb+stew, cawl<lamb, scouse<beef, jellied eels<eel, potted shrimps<shrimp
    whelks<mollusc, cauliflower cheese<cheese, coronation chicken<chicken
    chicken kiev<chicken+butter, a fish supper<fish and chips
    a (halal snack pack|hsp)<kebab+fries, Moreton Bay bugs<shellfish
    salt and pepper squid<squid+fried, rissoles<beef, a lamb roast<lamb+roast
    cioppino<shellfish+fish, crab rangoon<crab+fried, fried clams<clam+fried
    a po boy<shrimp+bread, a muffuletta<cured meat+bread
    a (French dip|Italian beef|patty melt|Philly cheesesteak)<beef+bread
    a tuna melt<tuna+cheese+bread, a club sandwich<sandwich+bacon, sliders<burger, tri tip<beef
    a (t bone|porterhouse|filet mignon|tomahawk)<steak, collard greens<vegetable
    red beans and rice<bean+sausage, frito pie<beef, chile relleno<cheese+fried, green chile<spicy
    flautas<fried, tostadas<corn, migas<egg, a torta<bread, a chimichanga<burrito+fried
    aguachile<shrimp+raw+spicy, ropa vieja<beef, pernil<pork, mofongo<pork+fried
    lomo saltado<beef, feijoada<pork+bean, churrasco<beef, picanha<steak, loco moco<beef+egg
    spam musubi<pork+rice, (orange|sesame|lemon|General Tsos) chicken<chicken+fried
    sweet and sour pork<pork, egg rolls<spring rolls, potstickers<dumplings, a hotdish<casserole
    perch<fish, Jiggs dinner<corned beef, pea soup<pea+soup, dinuguan<offal+pork, tocino<pork
    tinola<chicken, palabok<shrimp+noodles, kinilaw<fish+raw, bangus<fish, tuyo<fish+salt
    inasal<chicken, kaldereta<beef, (fish head curry|otah|sambal stingray)<fish+spicy
    rojak<peanut, popiah<peanut, oyster omelette<oyster+egg, cai fan<rice, gado gado, bakso<beef
    com tam<pork+rice, goi cuon<shrimp, galbi<beef, budae jjigae<sausage+spicy, naengmyeon<noodles
    gejang<crab+raw, chirashi<sashimi, (ghormeh sabzi|koobideh|mansaf|kibbeh)<lamb
    fesenjan<walnut, tahdig<rice, baba ganoush<eggplant+sesame, borek<pastry+cheese, pide<bread
    pastitsio<pasta+beef, saganaki<cheese, (golabki|bigos)<pork, pelmeni<dumplings+meat, fufu
    waakye<rice, pepper soup<spicy, doro wat<chicken+spicy, saltfish<fish+salt
    steak and chips<steak+fries`,
  ingredient: `
    seafood=sealife, sea food=sealife, shellfish, crustacean=shellfish, shrimp, prawn=shrimp
    🦐=shrimp, crab, 🦀=crab, crayfish, clam, cockle, squid, octopus, fish, salmon, tuna, cod
    haddock, mackerel, sardine, anchovy, sea bass=seabass, trout, eel, roe, caviar, meat, red meat
    beef, wagyu, veal, pork, pork belly, bacon, ham, prosciutto, pancetta, salami, pepperoni
    chorizo, sausage, lard, gelatin, mutton=lamb, goat, venison, chicken, duck, turkey, poultry
    offal, liver, tripe, pate, foie gras, egg, 🥚=egg, yolk<egg, dairy, cream, whipped cream
    butter, yogurt, yoghurt=yogurt, gluten, wheat=gluten, flour=gluten, barley, rye, oat, carbs
    carbohydrates=carbs, rice, sticky rice, quinoa, soy, soya=soy, tofu, tempeh, miso, natto
    sesame, tahini, mustard, mayo, mayonnaise=mayo, aioli, ketchup, vinegar, gravy, pesto
    sriracha, hot sauce<spicy, wasabi, kimchi, sauerkraut, msg, salt, sugar, syrup, honey, jam
    marmalade, Marmite, vanilla, cinnamon, mint, peppermint=mint, basil, coriander
    cilantro=coriander, parsley, dill, rosemary, cumin, fennel, aniseed, ginger, galangal
    lemongrass, turmeric, cardamom, pandan, garlic, onion, shallot<onion, spring onion
    scallion=spring onion, leek, chilli=spicy, chili=spicy, chillies=spicy, jalapeno, pepper
    bell pepper, capsicum=bell pepper, tomato, potato, sweet potato=yam, taro, carrot, beetroot
    beet=beetroot, radish, turnip, parsnip, pumpkin, butternut, courgette, zucchini=courgette
    eggplant, aubergine=eggplant, cucumber, celery, lettuce, spinach, kale, cabbage, broccoli
    cauliflower, sprouts, bean sprouts=beansprouts, asparagus, artichoke, okra, pea, bean, lentil
    chickpea, corn, sweetcorn=corn, mushroom, shrooms=mushroom, oyster mushroom<mushroom, shiitake
    porcini, enoki, bitter (melon|gourd)=karela, bamboo shoots, capers, morning glory, rhubarb
    quince, damson, elderflower, sherbet, treacle, butterscotch, maple, malt, nutmeg, clove
    saffron, paprika, oregano, thyme, chives, horseradish, chutney, watercress, marrow, plantain
    cassava, ube, kumquat, plaice, monkfish, whitebait, pheasant, butter beans<bean
    yorkshire pudding, stuffing, polenta, grits, buckwheat, sea salt<salt, nduja<pork
    raita<yogurt, croutons<bread, crawfish=crayfish, yabbies<crayfish, langoustine
    barramundi<fish, pickerel<fish, walleye<fish, snapper, halibut, catfish, swordfish, hake<fish
    abalone, mince<beef, kidney beans<bean, deli meat=cured meat, cold cuts=cured meat, cured meat
    processed meat=cured meat, soft cheese, blue cheese, (goat|goats) cheese<soft cheese
    cream cheese<cheese, sour cream<cream, ghee, caffeine, sodium=salt, soy sauce, fish sauce
    oyster sauce, shrimp paste<shrimp, nightshades, legumes, stone fruit, sulphites=wine
    sulfites=wine, sweetener, ampalaya=karela, brussels sprouts=sprouts, Vegemite, ranch<dairy
    maple syrup<syrup, nut, tree nuts, peanut, groundnut=peanut, mani=peanut, almond, cashew
    walnut, pecan, pistachio, hazelnut, macadamia, pine nut, brazil nut, olive, pickle
    gherkin=pickle, milk=dairy, (oat milk|oatmilk)<oat, (soy|soya) milk<soy, almond milk<almond
    coconut (milk|cream)=coconut, lemon, lime, avocado, avo=avocado, raisin, sultana=raisin
    citrus, kiwi, (kiwi fruit|kiwifruit)=kiwi, coconut, licorice, liquorice=licorice, marzipan
    whip<cream, foam<cream, icing<sugar, frosting<sugar, sprinkles<sugar, dressing, truffle, lamb
    jaggery<sugar, condensed milk<dairy+sugar, curd<yogurt, (tinned|canned) food=salt, potassium
    starfruit, (fava|broad) beans<bean, sambal<spicy, gochujang<spicy, habanero<spicy
    tabasco<spicy, bagoong<shrimp, achar<pickle, Spam, moose meat<venison, bison<red meat
    elk<venison, semolina<gluten, spelt<gluten, stock`,
  mealOut: `
    bbq, barbecue=bbq, kbbq, Korean bbq, hot pot, shabu, shabu shabu=shabu, sukiyaki, mookata
    moo kata=mookata, yakiniku, omakase, dim sum, yum cha, tapas, mezze, fondue, raclette
    a buffet, brunch, afternoon tea, high tea, a tasting menu, mala, fast food, junk food
    a carvery<meat, teppanyaki
    (Thai|Indian|Chinese|Italian|Mexican|Japanese|Korean|Vietnamese|Greek|Turkish|Lebanese|Ethiopian) food
    Tex Mex, soul food, a pub (lunch|meal|dinner), a counter meal, a fish fry<fish
    a cream tea<scone, a sushi train<sushi, a (seafood|breakfast|hotel) buffet
    all you can eat<buffet, steamboat<hot pot, zi char, a braai<bbq, a meal out, dinner out
    (lunch|breakfast) out`,
  restaurant: `
    McDonalds<fast food, Maccas<fast food, KFC, Nandos, Wagamama, Chipotle, Greggs<pastry, Pret
    Costa<coffee, Starbucks, Dunkin<coffee, (Tims|Timmies|Tim Hortons), Chick fil A<fried chicken
    Popeyes<fried chicken, Jollibee<fried chicken
    (In N Out|Whataburger|Five Guys|Shake Shack|Wendys|Burger King|Culvers)<burger, Taco Bell<taco
    (Dominos|Pizza Hut|Pizza Express)<pizza, Olive Garden<pasta, Cracker Barrel, Waffle House
    IHOP, Panera, Cheesecake Factory, Red Lobster<shellfish, Texas Roadhouse<steak
    Dairy Queen<ice cream, Swiss Chalet<chicken, Din Tai Fung<dumplings, Haidilao<hot pot
    Sushiro<sushi, Dishoom, Toby Carvery<roast, Wetherspoons<pub, a steakhouse, a tapas bar
    the chippy<fish and chips, the chipper<fish and chips, a trattoria, a pizzeria<pizza, the deli
    the bakery, a food truck, the hawker centre, a izakaya
    the (ramen|sushi|pizza|noodle|taco|burger|curry|dumpling|pho|thai|italian|indian) (place|spot|bar|shop|joint|truck|house)
    (Gong Cha|Chatime|Koi)<bubble tea`,
};
