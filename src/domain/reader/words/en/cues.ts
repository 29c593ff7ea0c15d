import type { CueLists } from '../lists';

export const cues: CueLists = {
  allergy: `
    allergy, allergic, allergen, allergist, intolerant, intolerance, anaphylaxis, epipen, epi pen
    sensitive to, sensitivity, reacts to, reaction`,
  health: `
    (messes|clashes) with (her|his|the) (statins|meds|pills|tablets)
    nurse says, nurse said, diagnosed, diagnosis, surgery, operation, post op, a&e, er, ambulance
    antihistamine, inhaler, crohns, eczema, rosacea, arthritis, migraine, headache, rash, hives
    welts, itch, itchy, itching, swell, swelled, swelling, swollen, puffy, puffs up, puffed up
    blew up, flared up, closes up, closed up, blotchy, sneeze, sneezing, sneezy, wheeze, wheezy
    wheezing, throat, (cant|couldnt|hard to) breathe, tingly
    (brings|breaks|broke|brought) (her|him) out
    (makes|made|make|gets|got|was|feels) (|her |him )(sick|ill), nausea, nauseous, queasy, vomit
    vomited, vomiting, puke, puked, (throws|threw|throwing) up, bloat, bloated, bloating, stomach
    stomachache, tummy, indigestion, diarrhoea, diarrhea, the runs, food poisoning, salmonella
    palpitations, jitters, jittery, insomnia, keeps (her|him) (up|awake), dizzy, fainted, faints
    injury, injured, sprain, sprained, torn, tore, fracture, fractured, dislocated, in a cast
    tendonitis, hurts, painful, pain, agony, (doesnt|dont) agree with, colitis, psoriasis
    dermatitis, endometriosis, pcos, thyroid, flare up, triggers, blisters, doubled over
    cramps up, flare, swole, swells up, benadryl, piriton, cough, coughing, breathless, skin prick
    patch test, biopsy, mri, x ray, stitches, interferes, interacts, clashes with
    (feel|feeling|being|been) sick, on the loo, breaks out, eyes stream, streaming, toxic
    poisonous, relapse, flashbacks, ptsd, panic attack, low blood (pressure|sugar)
    broke (her|his), rolled (it|her|his), twisted (it|her|his), ruptured
    (set|sets) (her|him|it) off, crisis, tremor, bleeds, endoscopy, infection`,
  medical: `
    (cholesterol|pressure|blood pressure|bp) (pill|tablet|meds), statins, atorvastatin, lipitor
    amlodipine, lisinopril, ramipril
    doctor, doc, dr, gp, physio, physical therapist, dietitian, dietician, nutritionist
    specialist, consultant, cardiologist, cardio, dermatologist, derm, neurologist, gastro
    surgeon, ortho, ob, obgyn, nurse, pharmacist, chiro, dentist (says|said), (in|to|at) hospital
    bloods, bloodwork, meds, medication, tablets, pill, optician, optometrist, oncologist
    rheumatologist, osteopath, endo, ent, clinic, scan, urologist, nephrologist, hearing aids`,
  bodyPart: `
    (knee|hip|ankle|foot|feet|leg|toe|hamstring|calf|shin|groin)=leg injury
    (shoulder|elbow|arm|collarbone)=arm injury, (back|spine|disc|neck)=back injury
    (wrist|thumb|hand|finger)=hand injury, (tooth|teeth|jaw)=denture, bones=osteoporosis
    (lungs|chest)=asthma, heart=cholesterol, hearing=tinnitus, voice=voice injury, ears=tinnitus
    (eyes|eyesight|vision)=low vision`,
  limit: `
    (stay|keep) out of
    avoid, avoiding, (said|says) (|to )stop, (is|are) (the|a|her|his) trigger
    (cant|cannot|can not|shouldnt|mustnt|must not) (eat|have|drink|do|wear|use|take)
    (cant|cannot) (go near|be near|be around|tolerate|manage|touch|digest|go on|get on)
    not allowed, not supposed to, off limits, forbidden, banned, ban, bawal, ruled out
    (is|are|all) out, off the (menu|table|list), (stay|keep) (away|off), steer clear, go easy on
    lay off, (cut|cutting|cuts) (out|down|back), quit, quitting
    (gave|given|giving) (|it |them )up, stopped, no more, no longer, anymore, never again
    watch (out|for)
    (dont|do not|never) (buy|get|give|bring|order|mention|suggest|book|take|offer)
    (dont|do not|never) (show|send|serve|cook|play|ever), on a diet, boycott, also cannot, no no
    (has|have) to (skip|stop|avoid|give up|stay off)
    (told|meant|supposed) to (stop|avoid|cut|stay off), (months|years|yrs|days|weeks) (dry|clean)
    off (it|them), ease off, (shes|hes|gone|went|sworn) off, (must|has to|have to) go, are off
    mustnt, stay (|well )clear, for good, not to be`,
  dislike: `
    hate, hated, hating, dislike, detest, loathe, despise, refuses
    least (fav|fave|favourite|favorite), pet (peeve|hate), ick, no go, hard (no|pass)
    (doesnt|dont|does not|do not|didnt) (like|love|enjoy|want|care for)
    (doesnt|does not|wont|will not|never) (eat|drink|wear|watch|use|do|go near)
    (doesnt|does not|wont|will not) touch, dont (eat|drink)
    (cant|cannot|can not) (stand|bear|stomach|handle|abide|face|watch|listen|hear|look)
    not a (|big |huge )fan
    (not|isnt) (|really |that )(into|keen|fond|for her|her thing|his thing), gross, disgusting
    revolting, vile, yuck, ew, eww, tacky, cringe, mortified, embarrassed, embarrassing, annoys
    annoying, gags, tastes like soap, (picks|spits|spat) (it|them|em) out, picks them off
    picks (out|off), (sick|tired|bored) of, fed up, drives her (mad|nuts|crazy), 🤮, 🤢, 👎, ❌, 🚫, ⛔
    🙅, 😡, put (her|him) off, turns her stomach, no time for, not her cup of tea`,
  fear: `
    fear, afraid, scared, scares, terrified, terrifies, frightened, frightens, petrified, phobia
    panics, dreads, nightmare, (freaks|creeps|freaked) (|her |him )out, needs me there for`,
  grief: `
    funeral, memorial, grave, ashes, died, death, dead, passed away, passed, passing, grief
    grieving, put down, put to sleep
    late (mum|mom|mother|dad|father|husband|wife|dog|cat|sister|brother), lost (him|her)
    miscarriage, ex, exs, divorce, breakup, broke up, cheated`,
  negation: `
    no, not, never, nor, neither, without, w/o, hold the, minus, zero, except, apart from
    anything but, everything but, instead of, rather than, over, than, dont, doesnt, dosent
    does not, do not, didnt, cant, cannot, couldnt, wont, wouldnt, isnt, arent, wasnt, hasnt
    havent, hardly, barely, rarely, nothing, not too, skip, skip the, without the, no added`,
  allowance: `
    fine, ok, okay, alright, safe, allowed, no problem, can have, can do, can drink, can manage
    can still eat, can still have, can still do, can still drink, can still manage, not allergic
    instead, switched to, swapped to, sticks to, is grand, no bother, no issue, doesnt bother
    sweet as`,
  doubt: `
    collects (her|him)
    used to, use to, was, were, had, did, loved, liked, once, ago, since, until, till, til
    last (time|year), old (fav|fave|favourite|favorite), thought, turns out, supposedly, claims
    pretends, polite, yeah right, as if, jk, sarcasm, too, enough, bad, worst, awful, terrible
    horrible, boring, bored, meh, so so, tolerates, puts up with, overrated, waste, weird, stinks
    smelly, slimy, soggy, bland, sickly, texture, (tastes|smells) (like|of), reminds, memories
    cries, cried, crying, tears, sick, ill, hospital, sore, ache, cramps, period, hangover
    hungover, drunk, regret, mistake, wrong, disaster, incident, accident, problem, issue, trouble
    careful, warning, danger, risk, gives (her|him), gave (her|him), (makes|made|make) (her|him)
    finds, thinks, left, broke, broken, lost, ruined, medicine, prescription, vitamins
    appointment, appt, meeting, bill, rent, password, due, name, named, snores, bites, complains
    moans, limit, only if, maybe, might, check, ?, 🙄, 🙃, 😬, 💀, 😭, 😢, 😱, ⚠, 🤧, 💔, lips, tongue
    mouth, skin, face, nose, severe, trace, off, away, stop, done, gone, bin, toilet, loo
    bathroom, calories, weight, fasting, lent, kill, hell, ugh, within, dont go near enough
    calls (it|them), is off, any more, diet
    my (mum|mom|mam|mother|dad|father|sister|brother|friend|family|parents|kids), my dog<dog, my cat<cat, mine
    i (love|like|prefer|adore|want), my (fav|fave|favourite|favorite|own|go to|order), cutting
    rip, out of the, best man`,
  nonAnswer: `
    none, nil, n/a, na, tbd, tbc, idk, dunno, unknown, unsure
    no (idea|clue|preference|favourite|favorite|allergies|known allergies)
    not (sure|yet|really|fussed|picky|that i know)
    (dont|doesnt|do not) (know|have one|have any|have a|care|mind|remember)
    (cant|cannot) (remember|decide), (hasnt|havent|didnt|never|wont) (said|say|asked|told), forgot
    (need to|to|must|will|should) (ask|check|find out), ask (her|him|again), find out, whatever
    anything really, eats (anything|everything), depends, varies, changes, nothing (yet|really)
    not allergic to anything, 🤷, nowhere, shrugged, beats me, all of them, wish i knew, nope, nah
    no known`,
  mood: `
    sad, upset, stress, stressed, stressful, angry, grumpy, cranky, moody, sulking, hangry
    anxious, nervous, worried, overwhelmed, lonely, homesick, tired, exhausted, knackered
    frazzled, (bad|rough|long|hard|tough|crap|busy) (day|week|shift), (bad|low) mood
    feeling (down|low|blue), (shes|hes) (down|low)`,
  size: `
    size, sizing, sized, measurements, waist, bust, inseam, inside leg, cm, eu, xs, xl, xxl
    petite, s, m, l`,
  like: `
    love, loves it, loving, luv, likes, (really|she) like, adore, enjoy, fond of, keen on
    (really|so|very|super|big|is|shes|hes) into, big on, fan, obsessed, addicted, hooked
    (crazy|mad|nuts|wild|daft) (about|for|over|on), sucker for, soft spot, partial to, craves
    craving, lives for, swears by, collects, happy place, sweet tooth, happy, happiest, delighted
    chuffed, thrilled, heaven, smile, grins, giggles, laughs, (lights|lit) (|her )up, squeals
    (makes|made) (her|his) (|whole )(day|week|night|morning)
    (makes|make) (her|him) (|so |really )(happy|smile|laugh), (cheers|perks) (her|him) up
    (calms|relaxes|soothes) (her|him), unwinds, relaxes, works every time, good mood, yum
    delicious, amazing, the best, 10/10, to die for, looks forward to
    always (up for|orders|gets|buys|picks|asks for|goes for|wants), could live on, on repeat
    her jam, had seconds
    never (says no|said no|fails|misses|tires of|gets tired of|gets bored of), never gets sick of
    wont say no, wouldnt miss, nothing beats, ❤, ♥, 🧡, 💛, 💚, 💙, 💜, 💕, 💖, 💗, 😍, 🥰, 😋, 🤤, 🤩, 😊, 👍, 👌
    🫶, 💯, 🔥, (cant|cannot|can never) (resist|get enough|say no|live without|go wrong|stop eating)
    (cant|cannot|can never) (stop watching|stop playing|have too many|wait|pass up|refuse), cure
    melts, raving, grinned, smiling, giddy, buzzing, stoked, nerd, worships, treasures, devours
    inhales, demolishes, begs for, would (kill|sell me) for
    (could|can) (spend|watch|eat|listen|sit), laughs until she cries, in her element, highlight
    a hit, winner, lifts her, sorts her out, clears her head, keeps (them all|every), fancies
    appreciates, means a lot, very fond, goes (crazy|nuts) for, the (scarier|colder) the better
    better than any, no contest, hands down
    (hasnt|wont|cant|never) (shut up|shuts up|stopped talking|stops talking) about
    (wont|refuses to) share, (wouldnt|never|wont) (turn|turns) (it|one|them) down
    (cant|cannot|never|wont) (walk|go|pass) (past|by), finishes the bag, so (good|pretty)
    top tier, her (happy|idea of), geeks out over, any excuse, cant have enough
    never seen her (so happy|happier), die hard, (itching|dying) to
    (cant|cannot) go a (day|week) without, little dance, like a kid, could do it all day
    knows by heart, steals mine, (goes|went) (feral|mental|gaga|weak) for, still talks about
    helps, (winds down|switches off|chills out|de-stresses) (by|with), never (bored|tired) of
    (wont|wouldnt) ever (turn down|say no), rewatches, stans, fixation, never happier, beaming
    always (down|game|grabs), keeps asking for, usually (gets|orders|goes for), gets excited
    right up (her|his) (street|alley), way to (her|his) heart, (her|his) whole personality
    gets a (|real )kick out of, cant beat it, (dangerously|criminally) good, better than anything
    never (turns down|skips|has enough|too tired for), always room for, first (pick|choice)`,
  favourite: `
    favourite, favorite, fav, fave, favorit, go to, goto, usual, regular, order, signature
    top pick, best, number (one|1), #1, comfort, all time, of choice, preferred, dream, dreams of
    bucket list, weakness, guilty pleasure, obsession, kryptonite, last meal, death row meal
    mood (booster|lifter), pick me up, stress relief, reward, treat
    (wants|wanted|dying|would love|would like) to (go|see|visit|learn), no 1, no.1`,
  want: `
    wants, wanted, wanting, needs, asks for, asked for, could do with, could use, would love
    id love, shed love, would like, (wants|wanted|dying|would love|would like) to try`,
  wish: `
    wishlist, wish list, on the wish list, gift idea, present idea
    (christmas|xmas|birthday|bday) list, eyeing, eye on, hinting, hinted, hints, saving (|up )for
    in her (cart|basket), keeps looking at, been after, wants new, wants a new, wants another
    needs new, needs a new, needs another, running (out|low)
    keeps (pointing at|sending me the link|mentioning|hinting), sent me the link
    has (her|his) eye on, (nearly|almost) (out|empty|finished)
    for (christmas|xmas|her birthday|her bday), (wants|needs) one`,
};
