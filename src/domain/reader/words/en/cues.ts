import type { CueLists } from '../lists';

export const cues: CueLists = {
  allergy: `
    allergy, allergic, allergen, allergist, intolerant, intolerance, anaphylaxis, epipen, epi pen
    sensitive to, sensitivity, reacts to, reaction`,
  health: `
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
    dermatitis, endometriosis, pcos, thyroid, flare up, triggers, blisters`,
  medical: `
    doctor, doc, dr, gp, physio, physical therapist, dietitian, dietician, nutritionist
    specialist, consultant, cardiologist, cardio, dermatologist, derm, neurologist, gastro
    surgeon, ortho, ob, obgyn, nurse, pharmacist, chiro, dentist (says|said), (in|to|at) hospital
    bloods, bloodwork, meds, medication, tablets, pill`,
  bodyPart: `
    (knee|hip|ankle|foot|feet|leg|toe|hamstring|calf|shin|groin)=leg injury
    (shoulder|elbow|arm|collarbone)=arm injury, (back|spine|disc|neck)=back injury
    (wrist|thumb|hand|finger)=hand injury, (tooth|teeth|jaw)=denture, bones=osteoporosis
    (lungs|chest)=asthma, heart=cholesterol, hearing=tinnitus, voice=voice injury`,
  limit: `
    avoid, avoiding, cant eat, cant have, cant drink, cant do, cant wear, cant use, cant take
    cant go near, cant be near, cant be around, cant tolerate, cant manage, cant touch, cannot eat
    cannot have, cannot drink, cannot do, cannot wear, cannot use, cannot take, cannot go near
    cannot be near, cannot be around, cannot tolerate, cannot manage, cannot chew, cannot touch
    can not eat, can not have, can not drink, can not do, can not wear, can not use, can not take
    can not go near, can not be near, can not be around, can not tolerate, can not manage
    can not chew, can not touch, can no longer eat, can no longer have, can no longer drink
    can no longer do, can no longer wear, can no longer use, can no longer take
    can no longer go near, can no longer be near, can no longer be around, can no longer tolerate
    can no longer manage, can no longer chew, can no longer touch, shouldnt eat, shouldnt have
    shouldnt drink, shouldnt do, shouldnt wear, shouldnt use, shouldnt take, shouldnt go near
    shouldnt be near, shouldnt be around, shouldnt tolerate, shouldnt manage, shouldnt chew
    shouldnt touch, mustnt eat, mustnt have, mustnt drink, mustnt do, mustnt wear, mustnt use
    mustnt take, mustnt go near, mustnt be near, mustnt be around, mustnt tolerate, mustnt manage
    mustnt chew, mustnt touch, must not eat, must not have, must not drink, must not do
    must not wear, must not use, must not take, must not go near, must not be near
    must not be around, must not tolerate, must not manage, must not chew, must not touch
    not allowed, not supposed to, off limits, forbidden, banned, ban, bawal, ruled out
    (is|are|all) out, off the (menu|table|list), (stay|keep) (away|off), steer clear, go easy on
    lay off, (cut|cutting|cuts) (out|down|back), cutting, quit, quitting
    (gave|given|giving) (|it |them )up, stopped, no more, no longer, anymore, any more
    never again, watch (out|for), beware
    (dont|do not|never) (buy|get|give|bring|order|mention|suggest|book|take|offer|show|send)
    (dont|do not|never) (serve|cook|play|plan), diet, boycott, (cant|cannot) (go|get) on
    also cannot, no no, (has|have) to (skip|stop|avoid|give up|stay off)
    (told|meant|supposed) to (stop|avoid|cut|stay off), (months|years|yrs|days|weeks) (dry|clean)
    off (it|them), keep it away, (dont|do not|never) (ever|even), ease off
    (shes|hes|gone|went|sworn) off`,
  dislike: `
    hate, hated, hating, dislike, detest, loathe, despise, refuses
    least (fav|fave|favourite|favorite), pet (peeve|hate), ick, no go, hard (no|pass), doesnt like
    doesnt love, doesnt eat, doesnt drink, doesnt enjoy, doesnt want, doesnt touch, doesnt wear
    doesnt watch, doesnt use, doesnt do, doesnt care for, dont like, dont love, dont eat
    dont drink, dont enjoy, dont want, dont touch, dont wear, dont watch, dont use, dont do
    dont care for, dont go near, does not like, does not love, does not eat, does not drink
    does not enjoy, does not want, does not touch, does not wear, does not watch, does not use
    does not do, does not care for, does not go near, do not like, do not love, do not eat
    do not drink, do not enjoy, do not want, do not touch, do not wear, do not watch, do not use
    do not do, do not care for, do not go near, didnt like, didnt love, didnt eat, didnt drink
    didnt enjoy, didnt want, didnt touch, didnt wear, didnt watch, didnt use, didnt do
    didnt care for, didnt go near, wont like, wont love, wont eat, wont drink, wont enjoy
    wont want, wont touch, wont wear, wont watch, wont use, wont do, wont care for, will not like
    will not love, will not eat, will not drink, will not enjoy, will not want, will not touch
    will not wear, will not watch, will not use, will not do, will not care for, will not go near
    never like, never love, never eat, never drink, never enjoy, never want, never touch
    never wear, never watch, never use, never do, never care for, never go near
    (cant|cannot|can not) (stand|bear|stomach|handle|abide|face|watch|listen|hear|look)
    not a (|big |huge )fan
    (not|isnt) (|really |that )(into|keen|fond|for her|her thing|his thing), gross, disgusting
    revolting, vile, yuck, ew, eww, tacky, cringe, mortified, embarrassed, embarrassing, annoys
    annoying, gags, tastes like soap, (picks|pick|spits|spat) (it|them|em) (out|off)
    picks (out|off), (sick|tired|bored) of, fed up, drives her (mad|nuts|crazy), 🤮, 🤢, 👎, ❌, 🚫, ⛔
    🙅, 😡, (doesnt|wont) go near, (cant|cannot) be doing with, put (her|him) off, turns her stomach
    no time for, not her cup of tea`,
  fear: `
    fear, afraid, scared, scares, terrified, terrifies, frightened, frightens, petrified, phobia
    panics, dreads, nightmare, (freaks|creeps|freaked) (|her |him )out, needs me there for`,
  grief: `
    funeral, memorial, grave, ashes, died, death, dead, passed away, passed, passing, grief
    grieving, rip, put down, put to sleep
    late (mum|mom|mother|dad|father|husband|wife|dog|cat|sister|brother), lost (him|her)
    miscarriage, ex, exs, divorce, breakup, broke up, cheated`,
  negation: `
    no, not, never, nor, neither, without, w/o, hold the, minus, zero, except, apart from
    anything but, everything but, instead of, rather than, over, than, dont, doesnt, dosent
    does not, do not, didnt, cant, cannot, couldnt, wont, wouldnt, isnt, arent, wasnt, hasnt
    havent, hardly, barely, rarely, nothing, not too, skip, skip the, without the, no added`,
  allowance: `
    fine, ok, okay, alright, grand, safe, allowed, no problem, can have, can do, can drink
    can manage, can still eat, can still have, can still do, can still drink, can still manage
    not allergic, instead, switched to, swapped to, sticks to`,
  doubt: `
    used to, use to, was, were, had, did, loved, liked, once, ago, since, until, till, til
    last (time|year), old (fav|fave|favourite|favorite), thought, turns out, supposedly, claims
    pretends, polite, yeah right, as if, jk, sarcasm, too, enough, bad, worst, awful, terrible
    horrible, boring, bored, meh, so so, tolerates, puts up with, overrated, waste, weird, stinks
    smelly, slimy, soggy, bland, sickly, texture, (tastes|smells) (like|of), reminds, memories
    cries, cried, crying, tears, sick, ill, hospital, sore, ache, cramps, period, hangover
    hungover, drunk, regret, mistake, wrong, disaster, incident, accident, problem, issue, trouble
    careful, warning, danger, risk, gives (her|him), gave (her|him), (makes|made|make) (her|him)
    sets (her|it) off, finds, thinks, left, broke, broken, lost, ruined, medicine, prescription
    vitamins, appointment, appt, meeting, bill, rent, password, due, name, named, snores, bites
    complains, moans, limit, only if, maybe, might, check, ?, 🙄, 🙃, 😬, 💀, 😭, 😢, 😱, ⚠, 🤧, 💔, lips
    tongue, mouth, skin, face, eyes, nose, severe, trace, off, away, stop, done, gone, bin, toilet
    loo, bathroom, calories, weight, fasting, lent, kill, hell, ugh, within, dont go near enough
    calls (it|them), is off`,
  nonAnswer: `
    none, nil, n/a, na, tbd, tbc, todo, idk, dunno, unknown, unsure
    no (idea|clue|preference|favourite|favorite|allergies|known allergies)
    not (sure|yet|really|known|fussed|bothered|picky|fussy|that i know)
    (dont|doesnt|do not) (know|have one|have any|have a|care|mind|remember)
    (cant|cannot) (remember|decide), (hasnt|havent|didnt|never|wont) (said|say|asked|told), forgot
    (need to|to|must|will|should) (ask|check|find out), ask (her|him|again), find out, whatever
    anything really, eats (anything|everything), depends, varies, changes, who knows
    good question, nothing (yet|really|known|that i|i know|specific), not allergic to anything, 🤷
    nowhere, shrugged, shrug, (she|he) wont tell, to be confirmed, fill in later, or something
    beats me, no comment, all of them, (likes|loves) (everything|them all), any really
    wish i knew, nope, nah, no known, nothing that`,
  mood: `
    sad, upset, stress, stressed, stressful, angry, grumpy, cranky, moody, sulking, hangry
    anxious, nervous, worried, overwhelmed, lonely, homesick, tired, exhausted, knackered
    frazzled, (bad|rough|long|hard|tough|crap|busy) (day|week|shift), (bad|low) mood
    feeling (down|low|blue), (shes|hes) (down|low)`,
  size: `
    size, sizing, sized, measurements, waist, bust, inseam, inside leg, cm, eu, xs, xl, xxl
    petite, s, m, l`,
  like: `
    love, loves it, loving, luv, likes, (really|would|she|they) like, adore, enjoy, fond of
    keen on, (really|so|very|super|big|is|shes|hes) into, big on, fan, obsessed, addicted, hooked
    (crazy|mad|nuts|wild|daft) (about|for|over|on), sucker for, soft spot, partial to, craves
    craving, lives for, swears by, collects, happy place, sweet tooth, happy, happiest, delighted
    chuffed, thrilled, over the moon, heaven, bliss, smile, grins, beams, giggles, laughs
    (lights|lit) (|her )up, swoons, squeals
    (makes|made) (her|his) (|whole )(day|week|night|morning)
    (makes|make) (her|him) (|so |really )(happy|smile|laugh), (cheers|perks) (her|him) up
    (calms|relaxes|soothes) (her|him), calms her down, unwinds, winds down, relaxes
    works every time, always works, does the trick, good mood, yum, delicious, amazing, the best
    big hit, 10/10, to die for, looks forward to
    always (up for|orders|gets|buys|picks|asks for|goes for|wants|stops), could live on, would eat
    would live on, would watch, would spend, on repeat, knows every word, her (jam|thing)
    had seconds, fixes everything
    never (says no|said no|fails|misses|turns down|refuses|tires of|gets tired of|gets bored of)
    never (gets sick of|gets old|enough|too many|have too many|without), wont say no, wont miss
    doesnt say no, doesnt shut up about, doesnt stop talking about, doesnt miss, wouldnt say no
    wouldnt shut up about, wouldnt stop talking about, wouldnt miss, nothing beats, ❤, ♥, 🧡, 💛, 💚
    💙, 💜, 💕, 💖, 💗, 😍, 🥰, 😋, 🤤, 🤩, 😊, 👍, 👌, 🫶, 💯, 🔥
    (cant|cannot|can never) (resist|get enough|say no|live without|go wrong|stop eating)
    (cant|cannot|can never) (stop watching|stop playing|have too many|wait|pass up|refuse), cure
    melts, raving, grinned, beamed, smiling, laughing, giddy, buzzing, stoked, obsessing over
    nerd, junkie, fiend, geek, fanatic, worships, treasures, devours, inhales, demolishes
    polishes off, (goes|went) back for, (asks|asked) for seconds, begs for
    would (kill|die|sell me|do anything) for, (could|can) (spend|watch|eat|listen|sit)
    (cries|cried) laughing, laughs (until|till) she cries, in her element, highlight, a hit
    winner, safe bet, always a (yes|win|hit), instant yes, heart eyes, eyes light up, lifts her
    sorts her out, clears her head, keeps (them all|every), saves every, stops (for|at) every
    sings along, hums, dances to, binges, rereads, knows all the words, fancies, gushes
    appreciates, means (a lot|the world), love language, very fond, into it, mad into, froths
    rapt, goes (wild|mad|crazy|nuts) for
    the (hotter|spicier|bigger|darker|stronger|cheesier|scarier|sillier|colder) the better
    better than (anything|any), more than (anything|life|me), no contest, hands down, without fail
    (hasnt|wont|cant|never) (shut up|shuts up|stopped talking|stops talking) about
    (wont|refuses to|doesnt) share, (wouldnt|never|wont) (turn|turns) (it|one|them) down
    (cant|cannot|never|wont) (walk|go|pass) (past|by), (cant|couldnt) put (it|them) down
    never (skips|disappoints|lasts), finishes the (bag|box|whole|lot), so (cute|good|pretty)
    top tier, her (happy|idea of), geeks out over, (swoons|gushes|drools|obsesses) over
    any excuse, (cant|cannot) have enough, never seen her (so happy|happier), die hard
    (itching|dying) to, asks for it, (cant|cannot) go a (day|week) without, little dance
    like a kid, could do it all day, knows by heart, steals mine
    (goes|went) (feral|mental|gaga|weak) for, still talks about, helps`,
  favourite: `
    favourite, favorite, fav, fave, favorit, go to, goto, usual, regular, order, signature
    top pick, best, number (one|1), #1, comfort, all time, of choice, preferred, dream, dreams of
    bucket list, weakness, guilty pleasure, obsession, kryptonite, last meal, death row meal
    mood (booster|lifter), pick me up, stress relief, reward, treat
    (wants|wanted|dying|would love|would like) to (go|see|visit|try|learn), no 1, no.1`,
  want: `
    wants, wanted, wanting, needs, asks for, asked for, could do with, could use, would love
    id love, shed love, (wants|needs) one`,
  wish: `
    wishlist, wish list, on the wish list, gift idea, present idea
    (christmas|xmas|birthday|bday) list, eyeing, eye on, hinting, hinted, hints, saving (|up )for
    in her (cart|basket), keeps looking at, been after, wants new, wants a new, wants another
    needs new, needs a new, needs another, running (out|low)
    keeps (pointing at|sending me the link|mentioning|hinting), sent me the link
    has (her|his) eye on, (nearly|almost) (out|empty|finished)
    for (christmas|xmas|her birthday|her bday)`,
};
