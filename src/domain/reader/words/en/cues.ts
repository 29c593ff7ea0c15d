import type { CueLists } from '../lists';

export const cues: CueLists = {
  allergy: `
    allergy, allergic, allergen, allergist, intolerant, intolerance, anaphylaxis, epipen, epi pen
    sensitive to, sensitivity, reacts to, reaction`,
  condition: `
    (diabetes|diabetic|prediabetes|prediabetic|pre diabetic|pre diabetes|type 2|type two|t 2|a 1 c|hba 1 c|insulin|metformin|glucose|blood sugar|high sugar|sugar levels)=diabetic
    (sugar|sugars) (is|are|was|were|came back) (|too |a bit |way )(high|up)=diabetic
    (cholesterol|statins|ldl|triglycerides|fatty liver|gallbladder|gall bladder|gallstones|pancreatitis|heart attack|stent|bypass|low fat)=cholesterol
    (blood pressure|bp|hypertension|low sodium|low salt|kidneys|kidney disease|ckd|dialysis|heart failure)=hypertension
    (gout|uric acid)=gout
    (ulcer|reflux|acid reflux|gerd|gord|heartburn|gastritis|gastric|hyperacidity|acidity|hiatus hernia)=ulcer
    (pregnant|pregnancy|preggo|expecting|trimester|weeks along|weeks gone|baby due|baby comes|baby arrives|baby on the way|midwife)=pregnant
    (coeliac|celiac|is gluten free|gone gluten free)=coeliac
    (lactose|lactaid|is dairy free|gone dairy free)=lactose, (hay fever|hayfever)=hayfever
    (sober|sobriety|teetotal|alcoholic|aa|in recovery|on the wagon|dry january|dry july|off the drink|off the booze|off the grog|doesnt drink anymore)=sober
    (quit|stopped|gave up|given up|no|not) drinking=sober
    (dentures|false teeth|braces|new teeth|tmj)=denture
    (acl|meniscus|achilles|plantar fasciitis|shin splints|crutches|moon boot|hip replacement|knee replacement|new hip|new knee)=leg injury
    (rotator cuff|frozen shoulder|tennis elbow|carpal tunnel|rsi)=arm injury
    (bad back|back pain|back injury|back surgery|lower back|slipped disc|herniated disc|bulging disc|sciatica|back went|did her back|put her back out)=back injury
    (seasick|sea sick|seasickness)=seasick, (carsick|car sick)=carsick
    (motion|travel) (sick|sickness)=motion sick, (halal|haram|muslim)=halal, kosher
    (hindu|guan yin)=hindu, (pescatarian|pescetarian)=pescatarian
    (vegetarian|is veggie|went veggie|gone veggie|pure veg|jain|meat free)=vegetarian
    (vegan|plant based)=vegan, alpha gal, (keto|low carb)=keto, vertigo, asthma
    (cant|cannot) swim=nonswimmer, (claustrophobic|claustrophobia)=claustrophobic
    (warfarin|blood thinners)=warfarin`,
  health: `
    doctor, doc, dr, gp, physio, dietitian, dietician, nutritionist, specialist, consultant
    cardiologist, dermatologist, derm, surgeon, ortho, ob, obgyn, (dentist|nurse) (says|said)
    diagnosed, diagnosis, surgery, operation, post op, a&e, er, ambulance, (in|to|at) hospital
    antihistamine, inhaler, ibs, crohns, fodmap, eczema, rosacea, arthritis, osteoporosis
    migraine, headache, rash, hives, welts, itch, itchy, itching, swell, swelled, swelling
    swollen, puffy, (puffs|puffed|blew|flares|flared|closes|closed) up, blotchy, sneeze, sneezing
    sneezy, wheeze, wheezy, wheezing, throat, (cant|couldnt|hard to) breathe, tingly
    (brings|breaks|broke|brought) (her|him) out
    (makes|made|make|gets|got|was|feels) (|her |him )(sick|ill), nausea, nauseous, queasy, vomit
    vomited, vomiting, puke, puked, (throws|threw|throwing) up, bloat, bloated, bloating, stomach
    stomachache, tummy, indigestion, diarrhoea, diarrhea, the runs, food poisoning, salmonella
    palpitations, jitters, jittery, insomnia, keeps (her|him) (up|awake), dizzy, fainted, faints
    injury, injured, sprain, sprained, torn, tore, fracture, fractured, dislocated, in a cast
    tendonitis, hurts, painful, pain, agony, (doesnt|dont) agree with`,
  bodyPart: `
    (knee|hip|ankle|foot|feet|leg|toe|hamstring|calf)=leg injury
    (wrist|shoulder|elbow|thumb|arm|collarbone)=arm injury, (back|spine|disc|neck)=back injury`,
  limit: `
    avoid, avoiding
    (cant|cannot|can not|can no longer|shouldnt|mustnt|must not) (eat|have|drink|do|wear|use|take|go near|be near|be around|tolerate|manage|chew|touch)
    not allowed, not supposed to, off limits, forbidden, banned, ban, bawal, ruled out
    (is|are|all) out, off the (menu|table|list), (stay|keep) (away|off), steer clear, go easy on
    lay off, (cut|cutting|cuts) (out|down|back), cutting, quit, quitting
    (gave|given|giving) (|it |them )up, stopped, no more, no longer, anymore, any more
    never again, (shes|hes|is|gone|went|sworn) off, watch (out|for), beware
    (dont|do not|never) (buy|get|give|bring|order|mention|suggest|book|take|offer|show|send|serve|cook|play|plan)
    diet, boycott`,
  dislike: `
    hate, hated, hating, dislike, detest, loathe, despise, refuses
    least (fav|fave|favourite|favorite), pet (peeve|hate), ick, no go, hard (no|pass)
    (doesnt|dont|does not|do not|didnt|wont|will not|never) (like|love|eat|drink|enjoy|want|touch|wear|watch|use|do|care for|go near)
    (cant|cannot|can not) (stand|bear|stomach|handle|abide|face|watch|listen|hear|look)
    not a (|big |huge )fan
    (not|isnt) (|really |that )(into|keen|fond|for her|her thing|his thing), gross, disgusting
    revolting, vile, yuck, ew, eww, tacky, cringe, mortified, embarrassed, embarrassing, annoys
    annoying, gags, tastes like soap, (picks|pick|spits|spat) (it|them|em) (out|off)
    picks (out|off), (sick|tired|bored) of, fed up, drives her (mad|nuts|crazy), 🤮, 🤢, 👎, ❌, 🚫, ⛔
    🙅, 😡`,
  fear: `
    fear, afraid, scared, scares, terrified, terrifies, frightened, frightens, petrified, phobia
    panics, dreads, nightmare, (freaks|creeps|freaked) (|her |him )out, needs me there for`,
  grief: `
    funeral, memorial, grave, ashes, died, death, dead, passed away, passed, passing, grief
    grieving, rip, put down, put to sleep
    late (mum|mom|mother|dad|father|husband|wife|dog|cat|sister|brother), lost (him|her)
    miscarriage, ex, exs, divorce, breakup, broke up, cheated`,
  negation: `
    no, not, never, nor, neither, without, w/o, hold the, minus, zero, skip, except, apart from
    anything but, everything but, instead of, rather than, over, than, dont, doesnt, dosent
    does not, do not, didnt, cant, cannot, couldnt, wont, wouldnt, isnt, arent, wasnt, hasnt
    havent, hardly, barely, rarely, nothing, not too`,
  allowance: `
    fine, ok, okay, alright, grand, safe, allowed, no problem
    can (|still )(eat|have|do|drink|manage), not allergic, instead, switched to, swapped to
    sticks to`,
  doubt: `
    used to, use to, was, were, had, did, loved, liked, once, ago, since, until, till, til
    last (time|year), old (fav|fave|favourite|favorite), thought, turns out, supposedly, claims
    pretends, polite, yeah right, as if, jk, sarcasm, too, enough, bad, worst, awful, terrible
    horrible, boring, bored, meh, so so, tolerates, puts up with, overrated, waste, weird, stinks
    smelly, slimy, soggy, bland, sickly, texture, (tastes|smells) (like|of), reminds, memories
    cries, cried, crying, tears, sick, ill, hospital, sore, ache, cramps, period, hangover
    hungover, drunk, regret, mistake, wrong, disaster, incident, accident, problem, issue, trouble
    careful, warning, danger, risk, trigger, gives (her|him), gave (her|him)
    (makes|made|make) (her|him), sets (her|it) off, finds, thinks, leaves, left, broke, broken
    lost, ruined, meds, medication, medicine, pill, tablets, prescription, vitamins, appointment
    appt, meeting, bill, rent, password, due, name, named, snores, bites, complains, moans
    cigarettes, vape, limit, only if, maybe, might, check, ask, ?, 🙄, 🙃, 😬, 💀, 😭, 😢, 😱, ⚠, 🤧, 💔
    lips, tongue, mouth, skin, face, eyes, nose, chest, blood, severe, trace, off, away, stop
    done, gone, bin, toilet, loo, bathroom, calories, fasting, lent, kill, hell, ugh, nope, nah`,
  nonAnswer: `
    none, nil, n/a, na, tbd, tbc, todo, idk, dunno, unknown, unsure
    no (idea|clue|preference|favourite|favorite|allergies|known allergies)
    not (sure|yet|really|known|fussed|bothered|picky|fussy|that i know)
    (dont|doesnt|do not) (know|have one|have any|have a|care|mind|remember)
    (cant|cannot) (remember|decide), (hasnt|havent|didnt|never|wont) (said|say|asked|told), forgot
    (need to|to|must|will|should) (ask|check|find out), ask (her|him|again), find out, whatever
    anything really, eats (anything|everything), depends, varies, changes, who knows
    good question, nothing (yet|really|known|that i|i know|specific), not allergic to anything, 🤷`,
  mood: `
    sad, upset, stress, stressed, stressful, angry, grumpy, cranky, moody, sulking, hangry
    anxious, nervous, worried, overwhelmed, lonely, homesick, tired, exhausted, knackered
    frazzled, (bad|rough|long|hard|tough|crap|busy) (day|week|shift), (bad|low) mood
    feeling (down|low|blue), (shes|hes) (down|low)`,
  size: `
    size, sizing, sized, measurements, waist, bust, inseam, inside leg, cm, eu, xs, xl, xxl, s, m
    l, petite`,
  like: `
    love, loves it, loving, luv, likes, (really|would|she|they) like, adore, enjoy, fond of
    keen on, (really|so|very|super|big|is|shes|hes) into, big on, fan, obsessed, addicted, hooked
    (crazy|mad|nuts|wild|daft) (about|for|over|on), sucker for, soft spot, partial to, craves
    craving, lives for, swears by, raves, collects, happy place, sweet tooth, happy, happiest
    delighted, chuffed, thrilled, over the moon, heaven, bliss, smile, grins, beams, giggles
    laughs, (lights|lit) (|her )up, swoons, squeals
    (makes|made) (her|his) (|whole )(day|week|night|morning)
    (makes|make) (her|him) (|so |really )(happy|smile|laugh), (cheers|perks) (her|him) up
    (calms|relaxes|soothes) (her|him), calms her down, unwinds, winds down, relaxes, helps
    works every time, always works, does the trick, good mood, yum, delicious, amazing, the best
    big hit, 10/10, to die for, looks forward to
    always (up for|orders|gets|buys|picks|asks for|goes for|wants|stops)
    (could|would) (eat|live on|watch|spend), on repeat, knows every word, her (jam|thing)
    had seconds, fixes everything, cure
    never (says no|said no|fails|misses|turns down|refuses|tires of|gets tired of|gets bored of|gets sick of|gets old|enough|too many|have too many|without)
    (wont|doesnt|wouldnt) (say no|shut up about|stop talking about|miss), nothing beats, ❤, ♥, 🧡
    💛, 💚, 💙, 💜, 💕, 💖, 💗, 😍, 🥰, 😋, 🤤, 🤩, 😊, 👍, 👌, 🫶, 💯, 🔥, <3
    (cant|cannot|can never) (resist|get enough|say no|live without|go wrong|stop eating|stop watching|stop playing|have too many|wait|pass up|refuse)`,
  favourite: `
    favourite, favorite, fav, fave, favorit, go to, goto, usual, regular, order, signature
    top pick, best, number (one|1), #1, comfort, all time, of choice, preferred, dream, dreams of
    bucket list, weakness, guilty pleasure, obsession, kryptonite, last meal, death row meal
    mood (booster|lifter), pick me up, stress relief, reward, treat
    (wants|wanted|dying|would love|would like) to (go|see|visit|try|learn)`,
  want: `
    wants, wanted, wanting, needs, asks for, asked for, could do with, could use, would love
    id love, shed love`,
  wish: `
    wishlist, wish list, on the wish list, gift idea, present idea
    (christmas|xmas|birthday|bday) list, eyeing, eye on, hinting, hinted, hints, saving (|up )for
    in her (cart|basket), keeps looking at, been after, (wants|needs) (new|a new|one|another)
    running (out|low)`,
};
