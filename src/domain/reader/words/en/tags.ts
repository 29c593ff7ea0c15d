import type { TagLists } from '../lists';

export const tags: TagLists = {
  sized: `
    ring, shoes, trainers, boots, heels, sandals, slippers, dress, shirt, t shirt, blouse, tops
    jumper, cardigan, hoodie, jacket, coat, skirt, jeans, trousers, pants, shorts, leggings, bra
    clothes, gloves, hat, pyjamas, swimsuit, wrist`,
  omissible: `
    sugar, sweet, syrup, honey, ice, milk, cream, whipped cream, whip, foam, topping, pearls, boba
    cinnamon, spicy, spice, chilli, chili, hot, strong, salt, pepper, msg, onion, spring onion
    garlic, ginger, coriander, cilantro, parsley, mint, celery, cucumber, tomato, lettuce, pickle
    gherkin, olive, capers, anchovy, mushroom, pineapple, raisin, bean, bean sprouts, veg, cheese
    butter, mayo, ketchup, mustard, sauce, gravy, wasabi, jalapeno, lemon, lime, egg, rice, crust
    dressing, icing, frosting, sweetener`,
  taste: `
    raw, fried, spicy, sweet, sugary, sweetened, candied, frosted, syrupy, sugared, salty, salted
    brined, sour, fatty, fermented, creamy, milky, cheesy, buttery, buttered, nutty, garlicky
    fizzy, carbonated, cured, crunchy, chewy, caffeinated, boozy`,
  fillable: `
    burger, sausage, steak, ribs, meatballs, satay, bacon, wings, nuggets, lasagne, bolognese
    kebab, katsu, larb, gyoza, jerky, mince, pho, rendang, biryani, fajita, sausage roll, hot dog
    stew, vindaloo, madras, korma, balti, jalfrezi, teriyaki, massaman, taco, enchilada, tikka
    roast, gravy, pie, tart, bun, pancake, fritter, scone, pudding, cake, muffin, crepe, souffle
    wellington, wonton, bao, boat noodles`,
  filling: `
    chicken, turkey, duck, beef, pork, lamb, venison, fish, salmon, tuna, swordfish, shrimp, tofu
    halloumi, paneer, mushroom, cauliflower, bean, lentil, vegetable, falafel, steak, bacon, ham
    crab, cheese, onion, potato, corn, spinach`,
  spectating: `
    watching, watch, watches, to watch, telly, tv, radio, fan, supports, follows, season ticket
    final`,
  depiction: `Lego, plushie, memes, videos, sticker, print, fake, artificial, origami`,
  topping: `on, in, with`,
  'about her': `she, shes, says, said, told, warned, her (cat|dog)`,
  divisive: `
    carnation, chrysanthemum, balloons, glitter, tequila, oysters, mussels, haggis, black pudding
    kippers, mushy peas, coleslaw, porridge, turkish delight, rice pudding, liver and onions
    grapefruit, horror, party, surprise, phone call, voice note, roller coasters, potpourri, sleep
    sleeping, dog, bird, monkey, warm milk, eggnog, root beer, energy drink, sparkling water
    kombucha, alcohol, vodka, whisky, jelly, custard, trifle, mince pies, Christmas (cake|pudding)
    melon, papaya, banana, tickles, driving, gym, rain, gambling, clubbing, motorbike, fireworks
    perfume, incense`,
};
