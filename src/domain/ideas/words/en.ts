import type { WordLists } from './lists';

const CANNOT = '(cant|cannot|can not|couldnt|can never)';
const DOES_NOT = '(doesnt|dont|does not|do not|didnt|wont|will not|never)';
const RELATIVE =
  '(mum|mom|mother|dad|father|gran|granny|grandma|grandmother|nan|nana|grandad|grandpa|grandfather|sister|brother|aunt|uncle|husband|wife|friend|best friend|parents|dog|cat)';

export const en: WordLists = {
  stems: {
    harm: /^al+[eu]r?[gj][eiy]|^al+re?g|^intol|^anaph|tarian$|^pharm|^arthr|^osteo|phobi|^diar+h?o?e|^nause|^pre+g|itis$|osis$|emia$|(?:head|belly|tummy|tooth|back|ear)ache|^vom|^migr[ae]i?n|^diabet|^hospit|^a[ns]+th?ma|cillin$|ectomy$|ologist$|^traum|^poison|^over(?:power|whelming|ly)|^painful|^horrib|^hazard|^digesti[ob]|^parasit/i,
    like: /^(?:happ[iy]|enjoy|ador[aei]|admir|delight|obs+es+|fascinat|enchant|cherish|relish|thrill(?!er)|excit|cheer(?!io)|fav(?!a)|yumm)/i,
  },
  loanword: /...(?:[aiu]|[ao]s|tte|lle)$|[à-ÿ]/i,

  roles: {
    harm: `
      allergy, allergic, allergen, intolerant, intolerance, sensitive, sensitivity, reaction, react
      anaphylaxis, epipen, epi pen, antihistamine, inhaler, benadryl, piriton, zyrtec
      claritin, lactaid=dairy, lactose=dairy, coeliac=gluten, celiac=gluten, hay fever=flower
      hayfever=flower, asthma, eczema, bumps, lips (blow|puff)
      (mouth|tongue|face|lips|eyes|ears|skin) (goes|go|went|gets|feels), (feels|go|goes) funny
      streaming, sniffles, congested, phlegm, farts, burps, windy, spew, hurl, chunder
      poorly, rough (next|the next|for), next day, for days, out of action, doubled over, bathroom
      does a number, bad news, not pretty, never ends well, ends badly, red face, face goes red

      rash, hives, welts, itch, itchy, swell, swollen, puffy
      (puffs|puffed|blows|blew|flares|flared|closes|closed|seizes) up, flare, blotchy, blotches
      blister, sneeze, sneezy, wheeze, wheezy, cough, choke
      throat, airway, breathe, tingle, tingly, numb, sting, stung
      burns, eyes (water|stream|run), watery eyes, runny nose, sinuses
      (break|broke|breaking) (|her|him) out, breakout, acne, pimples, gives (her|him)
      gave (her|him) (spots|wind|the), (goes|turns|went) (|bright) red, flushes
      skin (green|red|peels), (ears|finger) green, irritate, irritation, infection
      infected, inflamed, bleed, bruise, repeats on, g 6 pd, deficiency, lump
      (comes|came) (up|out) in, brings (her|him) out, goes straight through, runs for the
      keeps her in the, pays the price, laid up, bedridden, chest, lungs
      liver (count|results|function), hip, her joints, bones, hearing aid, consultant, ward
      pacemaker, stent, dialysis, a stroke, had a fall, fell off, thrown off, concussion, unsteady
      walking (stick|frame), wheelchair, up to it, (cant|cannot) (manage|chew|swallow|digest|climb)
      (hasnt|has not|not) been able, the fall, not safe

      sick, sickness, seasick=boat, carsick=car ride, car sick=car ride, sea sick=boat
      motion sickness, ill, illness, unwell, nausea, queasy, vomit, puke, barf
      (throw|threw|throwing|thrown) (|it) up, gag, retch, heave, bloat
      gassy, gas, cramps, stomach, stomachache, tummy, gut, bowel, ibs, crohns, fodmap
      reflux, gerd=reflux, heartburn=reflux, indigestion, digest, ulcer, constipated, the runs
      toilet, loo, bathroom floor, food poisoning, (agree|disagrees) with, sit well, pays for it
      paid for it, regret, suffer, wrecks, destroys, messes (with|up), plays up
      sets (|her|him|it) off, trigger

      headache, migraine, dizzy, dizziness, vertigo=heights, faint
      (pass|passed|blacked) out, palpitations, heart (race|racing|condition|problem|attack|pound)
      jitters, jittery, the shakes, shaky, wired, insomnia, keeps (her|him) (up|awake), up all night
      hangover, hungover, pain, painful, ache, hurt, sore, injury, injured, sprain
      torn, tore, fracture, broke, broken, (bad|dodgy|weak) (knee|back|hip|ankle|shoulder)
      knee, slipped disc, acl, cavity, braces, teeth, tooth, dentures, kill, deadly
      fatal, toxic, dangerous, danger, unsafe, risk, risky, careful, warning, caution, beware
      watch out, bad for, gluten free=gluten, dairy free=dairy, nut free=nut
      (alcohol|booze) free=alcohol, caffeine free=caffeine, meat free=flesh, shredding, on a cut
      weigh in, ozempic

      doctor, doc, dr, gp, dentist, physio, nurse, dietitian, dietician, nutritionist, midwife
      specialist, derm, surgeon, therapist, therapy, hospital, clinic, ambulance, er, a&e, icu
      urgent care, emergency room, surgery, operation, post op, stitches, chemo, cancer, diagnosed
      diagnosis, condition, disease, disorder, medical, medication, medicine, meds, pill, tablets
      prescription, prescribed, antibiotics, insulin, statins, warfarin
      blood (thinners|pressure|test|work), blood sugar=sugar, bp, hypertension, cholesterol
      diabetes=sugar, diabetic=sugar, prediabetic=sugar, a1c=sugar, gout, thyroid, kidney
      gallbladder, gallstones, pcos, epilepsy, seizure, interacts, interferes, clashes, period, pms
      low (sodium|salt|fat|fodmap), sodium=salt

      pregnant, pregnancy=pregnant, expecting=pregnant, trimester=pregnant, weeks along=pregnant
      the baby=pregnant, baby (comes|due|arrives|on the way)=pregnant, for a baby, breastfeeding
      ivf, ttc, conceive, miscarriage, days off (it|them), (weeks|months|years) off
      off (it|them|the menu|the table|the list), (on|taking) a break, break from, on (hold|pause)
      paused, for now, not right now, cold turkey, weaning
      (days|weeks|months|years|yrs) (free|without|dry), swapped, packed it in
      knocked it on the head, done with, finished with, went right off, gone right off
      lost the taste, last (year|yr), thing of the past, in the past, those days
      days are (over|gone|behind), (month|year|day) chip=alcohol, self excluded, the wagon=alcohol
      in recovery=alcohol, sponsor, (gambling|drinking|drink) problem, alpha gal=red meat
      (left|no) non veg=flesh, pure veg=flesh, off the (grog|booze|drink|sauce)=alcohol
      thats (over|out|done|finished), is out, are out, hung up, ruled out, crossed off, no can do
      the hard way, lesson learned, learned (her|my|our) lesson, long story, dont ask

      diet, keto=carbs, low carb=carbs, paleo, whole 30, detox, cleanse, fasting, calories
      macros, weight, slimming, (cut|cutting) (out|down|back|it|them), cutting, watching (her|his)
      limit, restricted, restriction, off limits, forbidden, ban
      (not|isnt) (allowed|supposed|meant)
      ${CANNOT} (eat|have|drink|do|wear|use|take|go near|be near|be around|tolerate), shouldnt
      mustnt, must not, avoid
      (stay|staying|keep|keeping) (away|off|it away|them away), steer clear
      (is|shes|hes|gone|went|been|sworn|swore|laying|coming) off, abstains
      trying to (stop|cut|eat less|drink less|lose)

      vegan, vegetarian=flesh, is veggie=flesh, (went|gone) veggie=flesh, plant based=vegan
      pescatarian=meat, pescetarian=meat, halal, haram=halal, muslim=halal, islam=halal, kosher
      jewish=kosher, hindu=beef, jain=flesh, buddhist, mormon, religion, religious, faith, belief
      vow, lent, ramadan, guan yin=beef, ethical, ethics, on principle, boycott
      cruel, cruelty, taboo, bad luck, unlucky, superstition, superstitious, raw spot, weepy
      (tears|teared|tearing) up, chokes up, bawls, devastated, still raw, remind
      last (meal|thing|gift|trip|song) (her|his|she|they|with), before (he|she) (went|left|passed)
      (was|were) (her|his) ${RELATIVE}, their (song|place|spot|thing), he who, you know who
      got engaged, first wedding, from him, estranged, fell out, buried, burial, cremated
      the service, deathbed, anniversary of, in memory, bereaved, bereavement, leave the room
      takes (her|him) (straight|right) back, the war, combat, bittersweet
      too (painful|hard|many memories), old wound, not since
      (mum|mom|dad|gran|nan|grandad|grandma|grandpa) (used to|always bought|last)
      (cant|cannot) swim=deep water

      quit, (gave|given|give|giving) (|it|them|that) up, stopped, stopping, ditched
      dropped, kicked, sober=alcohol, sobriety=alcohol, teetotal=alcohol, alcoholic=alcohol
      aa=alcohol, dry (january|jan|july)=alcohol, (quit|stopped|gave up|no|not) drinking=alcohol
      recovery, recovering, rehab, relapse, (days|months|years|yrs) clean, used to, use to
      no longer, no more, anymore, any more, never again, former, formerly
      (old|was her|was his|were her|were his|was a) (fav|fave|favourite|favorite|thing|go to)
      once loved, was (obsessed|into), (grew|grown) out, outgrew, outgrown, moved on, switched
      sold (her|his|it|the), back then, phase, ruined, put (her|him) off, overdid, retired
      their (first dance|wedding)

      fear, afraid, scare, scary, terrified, terrifies
      frightens, petrified, phobia, panic, panicked, panicky, anxiety, dread, nightmare
      (freak|freaked|creep|creeped) (|her|him) out, the creeps, creepy, spooked, claustrophobic
      trauma, ptsd, flashbacks, bitten, bit her, attack, drowned, drowning, accident
      crash, incident, bad (experience|memory|time|night|one), bullied, teased, abuse
      abusive, assault, mugged, stalker, insecure, self conscious, ashamed, touchy
      sore (spot|subject|point), freezes, shakes with, hides, flinches, trembles, shudders

      funeral, wake for, memorial, grave, cemetery, coffin, casket, ashes, cremation, hospice, die
      died, dying, dead, death, passed, passed away, passing, grief, grieving, mourning, widow, rip
      loss, lost, late ${RELATIVE}, put (down|to sleep), was alive, is gone, too raw, too soon
      reminder of, brings (back|it all back|up), bring it up, memories of
      misses (her|his), cry, cried, tear, tears, tearful, teary, sob, weeps, wells up
      (breaks|broke) down, (goes|went|gets) (|very|all) quiet, heartbreak, heartbroken

      ex, exs, exbf, exgf
      (old|last|previous|first) (boyfriend|bf|girlfriend|gf|husband|wife|partner|relationship|marriage|fiance|guy)
      breakup, broke up, divorce, cheated, cheating, dumped, affair, before me

      🤧, 🤒, 😷, 🏥, 🚑, 💊, 💉, ⚠, ☠, 😱, 😨, 😰, 💔, 😢, 🪦, ⚰, 🕊, 🤰=pregnant, innards
      disagree, (shes|hes|theyre) gone, (loved|liked|adored) (it|them) (once|before|back|as a)
      used to (be|love|like), seizes, spasms, steroids, (comes|came) back up, wipes her out
      knocks her (sick|for six), floors her, tinnitus, rosacea, misses (him|them)
      alert, trouble, agony, emergency, (because|cos|only cos) (she|he) (has|needs) to
      forces, since (he|she) (went|left), his things, say no more, ballooned, dots all over, zits
      verboten, (if|whether) (it|they) (contains|contain|has any)
      checks (the label|labels|ingredients), (they|we) split, split up`,
    dislike: `
      hate, hatred, h 8, haets, htaes, dislike, detest, loathe, despise
      abhors, averse, aversion, anti, against, refuse, refused, rejects, objects, enemy, nemesis
      (least|not her|not his|not a) (fav|fave|favourite|favorite), worst, pet peeve, peeve, pet hate
      ick, turn off, dealbreaker, deal breaker, red flag, no go, no no, no way, no thanks
      hard (no|pass), big no, nope, nah, blacklist, thumbs down

      ${DOES_NOT} (like|liked|love|eat|drink|enjoy|want|touch|wear|watch|read|listen|play|buy|get|give|bring|order|mention|suggest|use|do|care for|go near|put on)
      ${CANNOT} (stand|bear|stomach|handle|abide|face|watch|listen|hear|look)
      not (a|a big|a huge|much of a) fan
      (not|isnt) (|really|that|too) (into|keen|fond|big on|for her|her thing|his thing|her style)
      rather (die|starve|not|eat), except, anything but, everything but, apart from, other than

      gross, disgust, revolting, repulsive, vile, nasty, foul, rank
      yuck, yuk, yucky, ew, eww, ugh, bleh, blegh, awful, horrible, horrid, terrible, dreadful, bad
      rubbish, trash, garbage, crap, sucks, stink, stinky, smelly, reeks, slimy, mushy, rubbery
      soggy, soapy, bland, sickly, cloying, texture, (tastes|tasted) (like|of)
      smells like (feet|socks|old), weird, tacky, cheesy and, cringe, cringey, cringy, corny, cliche
      naff, lame, ugly, hideous, childish, stupid, silly, dumb, pointless, useless, waste, wasteful
      overrated, overpriced, rip off, scam, clutter, dust, junk, basic, (too|so|is|are|its|theyre|them|it|bit) old fashioned, uncomfortable
      scratchy, awkward, embarrass, mortified, torture, hell, miserable
      offensive, rude, no bueno, not it, not her cup of tea, miss me with, pass, a crime
      abomination, evil, the devil, satan, cursed, sin, grim, minging, manky, icky
      gives her the ick, skin crawl, recoils, grimaces, wrinkles her nose, groans, sighs, yawns
      snoozefest, zones out, endures, suffers through, grudgingly, humours, humors, under protest
      chore, unimpressed, underwhelmed, letdown, mid, went down badly
      lead balloon, in the drawer, gathering, charity bag, unworn, tags still on, on my plate
      gives me hers, feeds it to, wouldnt be (seen|caught), over (her|my) dead body, grandma ish
      old lady, for (old people|kids|grannies), lazy gift, low effort, cop out, thoughtless
      impersonal, gaudy, try hard, never been (a fan|keen|into|one for|big on|fond|her thing|able)
      (would|shed|hed) (rather|sooner), rather than, cba, (cant|cannot) be (bothered|doing|arsed)
      no time for, no love, no fan, leaves her cold, lost on her, wasted on
      straight (to|in) the (charity|bin|trash), objection, disapproves, frowns, tuts, vulgar
      common as, ghastly, frightful, beastly, nonsense, nuisance, fuss, palaver, is an l, big l
      huge l, flopped, overhyped, npc, cheugy, sus, ass, shit, shite, crappy, off putting
      turn her stomach, root canal, hole in the head, about as much as, loves to hate, devils work
      bleurgh, non starter, punch me, kill me

      too (sweet|spicy|hot|cold|rich|strong|bitter|sour|salty|greasy|oily|heavy|loud|noisy|busy|crowded|much|many|girly|long|slow|violent|sad|fishy|flashy|expensive)
      bore, bored, dull, (tired|sick) of, fed up, had enough, over (it|them|that)
      (so|shes|is|totally) over, burnt out on, lost interest, annoy, irritating, bothers
      bugs (her|him), (drives|winds) (her|him) (mad|crazy|nuts|up|insane), on (her|his) nerves
      complains, moans, (rolls|rolled) (her|his) eyes, eye roll
      (makes|made|pulls|pulled) a face, turns (her|his) nose, winces, (falls|fell) asleep
      walked out
      (pick|picked|picking|scrapes|takes|spits|spat|fishes) (it|them|em|every one|them all) (out|off)
      picks (out|off|around), spits, spat, (leaves|left) (it|them), pushes
      (sends|sent) (it|them) back, untouched, unopened, unused, returned, regifts
      (gave|gives|threw|throws) (it|them) (away|out|to me), binned, the bin, skips
      (turns|switches) it off, changes the (station|channel), pretends, fakes, polite
      yeah right, as if, sarcasm, sarcastic, jk, just kidding, said no one, 0/10, 1/10, 2/10, 3/10
      zero stars

      🤮, 🤢, 👎, ❌, ✖, ✗, 🚫, ⛔, 🛑, 🙅, 😡, 😠, 🤬, 😤, 😖, 😣, 😫, 😒, 🙄, 🙃, 😬, 💩, 😞, ☹, 🙁, 🥲, 😔, 😟, 😕, 😓, 😥, 😵
      🥴, 🤕, 😑, 🥱, 😴, 🗑, ❎, 🆘, 🚨, 🚩, ‼, veto, villain, crimes
      (bottom|last) (of|on) (the|her) (list|pile), last (place|resort|choice)
      last thing (shed|hed), dead last, can (get in|do one|go to|get lost|jog on)
      best (left|forgotten|skipped), shuns, dodges, swerves, declines
      wide berth, barge pole, bargepole, ten foot pole, draws the line
      (waves|waved) (it|them) away, do without, struggles with, barred, outlawed
      unwelcome, unwanted, unoriginal, inedible, unbearable
      naughty list, offends, scowls, gone cold on, cooled on, wore off, worn off
      bins (it|them), dishwater, cardboard, tar, snot, sawdust, toothpaste, to stop
      stop (buying|bringing|getting|giving|sending|making|ordering|cooking|with), to ruin, fewer
      (ease|lay) off, enough (already|now|with), give it a rest, rid of, out of the house
      in my face, good luck getting`,
    negation: `
      no, not, never, nor, neither, non, without (|the), w/o, hold the, minus, zero, not (too|very|so)
      no added, dont, doesnt, doesn, dosent, doesent, dosnt, dnt, didnt, cant, cannot, couldnt, wont
      wouldnt, isnt, arent, wasnt, werent, hasnt, havent, aint, hardly, barely, rarely, seldom, nvr
      (refuses|refused|impossible|unable) to`,
    mood: `
      sad, sadness, upset, stress, stressed, stressful, stressed out, angry, mad, cross, furious
      grumpy, cranky, moody, sulking, sulky, sulks, hangry, annoyed, irritable, anxious, nervous
      worried, worries, overwhelmed, depressed, depressing, unhappy, lonely, homesick, tired
      exhausted, drained, drains, burnt out, frustrated, tense, uneasy, jealous, frazzled
      knackered, shattered, wound up, on edge, spiralling, spiraling, meltdown, glum
      gloomy, moping, mopey, overstimulated, swamped, run down, worn out`,
    contrast: `
      but, though, tho, although, however, yet, unless, until, than, instead, versus, vs, over
      unfortunately, sadly, shame, pity, alas, ever since, since (the|that|then|her|his|last)
      turns out, turned out, only if, only because, supposedly, thought (she|he), problem, issue
      mistake, wrong, disaster, backfired, flop, fail, failed
      (till|til) (she|he|her|the|after|next|further|it)`,
    blank: `
      none, nothing, nil, n/a, na, tbd, tbc, tba, todo, idk, dunno, unknown, unsure
      no (idea|clue|preference|favourite|favorite|fav)
      not (sure|yet|really|known|fussed|bothered|picky|fussy)
      (dont|doesnt|do not) (know|have|care|mind|remember)
      (cant|cannot) (remember|recall|decide|tell)
      (hasnt|havent|didnt|never|wont) (said|say|asked|told|decided), forgot, forgotten, ask
      (need to|to|must|double|will) (check|confirm), find out, figure out, look up, fill in, later
      pending, whatever, anything (really|goes|is fine), eats (anything|everything), depends, varies
      changes, undecided, meh, so so, okay, ok, okish, alright, is fine, its fine, tolerates
      puts up with, indifferent, neutral, take (it|them) or leave, take or leave, lukewarm, test
      testing, asdf, 🤷, 😐, 🤔, who knows, god knows, good question, beats me, mystery to me, clueless
      blank, still (working|figuring|looking|guessing), to be (confirmed|decided), coming soon
      will (update|add|find out), investigate, nothing (yet|specific), anything will do
      not applicable, same as, see (above|below|other), placeholder, hmm, um, umm, shrug, shrugged
      too many to, nowhere, nobody, no one, whichever, wherever, none yet, nada, zilch, not a clue
      no answer, (wouldnt|wont) tell, (wish|if only) i knew, your guess, no one knows, anyones guess
      (id|i would|would|wed) (|also|really) (love|like) to know, (want|wanna|need|dying) to know
      (hope|hoping|want|trying|yet) to (learn it|find it|discover|work it out)
      havent a clue, work in progress, wip, (still a|its a|total|complete|remains a) mystery
      get back to (this|you|it), come back to this, watch this space, top secret, classified
      no comment, jury is (out|still), something (by|or other|with a|beginning)
      something from the (60|70|80|90)s, or something, or other, whatsit, thingy, whats its
      (the|that) one that goes, some (song|band|film|old|random|guy), somewhere or
      (60|70|80|90)s thing, the one from that`,
    fact: `
      size, sizing, measurements, waist, bust, inseam, cm, kg, lbs, eu, blood (type|group), password
      passcode, pin (code|number), wifi, login, account, passport, visa, licence, license, id number
      (phone|mobile|room|seat|plate|member|membership) number, number plate, address, postcode
      door code, gate code, locker, email, middle name, maiden name, name, named, nickname, surname
      star sign, zodiac, mbti, born, left handed, right handed, contact lenses, contacts, eyesight
      shortsighted

      bill, rent, mortgage, loan, debt, tax, insurance, payment, pays, payday, salary, budget, bank
      credit card, direct debit, instalment, installment, owes, due, expires, expiry, renew, renewal
      subscription, mot, car service, parking, parks (on|at|in), bins, bin day, landlord, spare key
      warranty, repair, dorm, halls, platform, pension, batteries, chiropodist, optician
      hairdresser, vet, plumber, electrician, gas meter, bus pass

      meeting, standup call, deadline, shift, rota, overtime, on call, commute, commuting, wfh
      works (at|from|late|in|as|on), leaves (for|the house|at), gets (home|up|in) (at|around|by)
      (starts|finishes) (work|at), work (hours|schedule), office days, schedule, appointment, appt
      checkup, check up, exam, interview, presentation, school run, alarm, snooze, bedtime, bed time
      (goes|go) to (bed|sleep), in bed by, asleep by, sleeps, sleep time, wake, up at, lights out
      vitamins, supplements, lunch break, takes the (bus|train|tube|bts|mrt|subway), mg, dose, jab
      injection, injects, eye drops, (before|after|with) meals, (dog|cat|pet) (food|treats)
      best friend, tyres, deposit, top (drawer|shelf), charger`,
    vice: `
      snore, grinds
      (bites|biting|chews|picks|picking|cracks|cracking|twirls|taps) (|at) (her|his), nail biting
      knuckles, fidgets, sleepwalks, drools, hogs, steals the, forgets, forgetful
      losing, misplaces, (always|runs|running|being|is|usually|mins|minutes) late, procrastinates
      overthinks, overspends, interrupt
      argue, argument, fight, nag, complain about, complaining
      to complain, criticising, correcting, yells, shouts, swears at, slams, silent treatment
      shuts down, being right, last word, leaving, leaves (her|his|the|wet|dirty|dishes|lights|cups)
      wet towels, messy, smokes, cigarettes, vape, gambles, doomscrolls
      speeding, drunk
      loses (her|his) (keys|phone|glasses|temper|things|wallet|purse), loses (things|everything)
      leaves everything, gossip, moaning, worrying, skipping (meals|breakfast|lunch)
      picky, fussy, slowly, road rage, always picks (|at) (her|his), cuticles`,
    like: `
      love, luv, lvoes, lover, in love, adore, enjoy, liked
      really likes, fond of, keen on
      (really|so|very|super|big|is|shes|hes|currently|getting|massively) into, big on, fan, fangirl
      stan, obsession
      (obsesses|obsessing|swoons|drools|gushes|squeals|fawns|coos|melts) over, addicted, addiction
      hooked, (crazy|mad|nuts|wild|feral|gaga|bonkers) (about|for|over), sucker for, soft spot
      weak spot, weak for, weakness, kryptonite, guilty pleasure, pleasure, partial to, crave
      fancies, lives (for|on|off), swears by, raves, treasures, cherishes
      appreciates, prefers, collects, collection, collector, passion, passionate
      devours, inhales, demolishes, wolfs, scoffs, polishes off
      (went|goes) back for, (had|has|asks for|asked for) seconds, licks the, geeks out, nerd, junkie
      fiend, enthusiast, her (jam|thing|happy place|kind of), happy place, love language
      sweet tooth, chocoholic=chocolate, fond, besotted, smitten, infatuated, mad on, all about
      here for, down bad, simp, ate it up, eats (it|that|them) up, hyperfixation, fixation, era
      girlie, girly at heart, queen of, hoards, hoarder, stockpiles, stash, snob, buff, geek
      freak for, fanatic, mania, superfan, devoted, worships, religiously
      her (religion|drug|vice|crack|therapy|whole personality|everything|life|world|baby|pride and joy)
      (free|is|like) therapy, holy grail, top tier, god tier, s tier, elite, the goat, goated, slaps
      banger, hits (different|the spot), bussin, unreal, divine, heavenly, incredible, fantastic
      brilliant, wonderful, gorgeous, adorable, cutest, prettiest, nicest, greatest, tastiest
      funniest, hilarious, magical, romantic
      (so|really|super|theyre|its|are|is|very|was|looked) (good|cute|pretty|beautiful|lovely|fun|tasty|cool|nice|great|perfect)
      too (good|cute), best (thing|day|date|gift|night|ever), its better than, the better
      five stars, 5 stars, 5/5, 9/10, 100/10, (a|is|is a) must
      must (try|do|see|visit|get|buy|order), bees knees, cats pyjamas, since sliced bread
      out of this world, next level, life changing, changed her life, game changer, perfection
      unbeatable, undefeated, unmatched, reigns, ripper, bonzer, froths, rapt, keen as
      too much fun, her vibe, a vibe, so her, her speed
      (her|his) (achilles heel|downfall|catnip|fuel|oxygen|lifeline|sanctuary|escape|zen|sacred)
      catnip, food group, is life, all day (every day|long), any day
      (could|would|can) do (it|this|that) (all|for hours|forever), (can|could|will) (finish|demolish|put away|smash)
      destroys a, hoovers, gobbles, guzzles, chugs, scarfs down, kid (on|at) christmas
      like (its|) christmas morning, blushes (when|whenever|every), weak at the knees
      knees (go|went) weak, butterflies every, skips (with|a beat), jumps (for joy|up and down)
      (laughs|laughed) (till|until|so hard) (she|he|it) (cries|cried|hurts|snorts), dies laughing
      (cries|cried|sobs|sobbed) (happy|with happiness|from joy), good cry
      nearly (cried|fainted|died) (with|of|from) (joy|happiness|excitement), mouth waters, salivates
      (waits|waited) (all|whole|the whole) (year|week), waits for
      (pesters|bugs|nags|badgers) me (for|to|about), pestering, (wants|asks) to go (again|back)
      repeat order, sells her soul, (eats|ate|could eat) her (|own|body) weight
      till (she|he) (bursts|pops), fights me for, hides (it|them) from me, calls dibs, dibs
      (nobody|no one) can (beat|stop), (doesnt|never) (|even) (look at|need|open|read) the menu
      (wont|doesnt|never) (order|eat|drink|wear|use) anything else
      no (talking|advice|phones|fixing|words|lectures|solutions|occasion)
      (dont|doesnt|no need to) (fix|solve|give advice|try to fix)
      the (hotter|spicier|bigger|darker|stronger|cheesier|sweeter|scarier|sillier|weirder|uglier|smellier|stinkier|worse|gorier|creepier|sadder) the better
      tickled pink, replays, relistens, (wouldnt|would not) (mind|say no to)
      (never|no) (|any) leftovers, that good
      (loves|likes|enjoys) (being|getting|a good) (scared|scared silly|spooked|scare|fright)
      (criminal|scary|ridiculous|embarrassing|stupid|unhealthy|dangerous|worrying|insane|silly) (how much|amount)
      unhealthy obsession, (has|had) (a ball|a blast|the time of her life), so much fun, good fun
      great time, asks for more, wants more, worth (the|every) (wait|queue|penny|mess|drive|calorie)

      happy, happier, happiest, happiness, joy, delight, giddy
      over the moon, in heaven, heaven, bliss, smile, grin, beams
      giggle, laugh, (lights|lit) (|her|him) up, melts, swoons, squeals
      purrs, (makes|made) (her|his|their) (|whole) (day|week|night|morning)
      means (a lot|the world|everything), touched
      (cheers|cheered|perks|picks) (her|him|them) (|right) up, cheer up, pick me up
      (calms|relaxes|soothes|settles) (|her|him) (|down), unwind, winds down, destress
      de stress, recharges, helps, works (every time|wonders|a treat|like a charm), always works
      does the trick, fixes (everything|it|anything|any sulk|a sulk|any mood|a bad mood), cure, remedy, instant fix
      mood (booster|boost|lifter|fix|fixer), good mood, stress (relief|reliever|buster|fix)
      feels (better|loved|special), yum, yummy, delicious, amazing, the best, a hit, big hit, winner
      always a (yes|win|hit|good idea), safe bet, 10/10, 11/10, chefs kiss, yes please, instant yes
      retail therapy, heart eyes, eyes (go|went|get) (wide|huge|big), buzzing, ecstatic, chuffed
      stoked, hyped, gassed, glowing, cackles, cracks (her|him) up, in stitches
      claps, wiggle, (little|a) dance, like a (kid|child|little kid), kid in a
      in her element, at peace, zen, puddle, putty, new (woman|person), human again
      sorts her (|right) out, decompress, comforting, perks up, brightens
      lifts her, wins her over, way to her heart, brownie points, forgives, forgiven, peace offering
      secret weapon, cheat code, easy win, instant win, foolproof, sure thing, nailed it, solves
      always up for, always down, down for, up for, game for, would do again, said yes, says yes
      approved, jumps at, highlight, looks forward, counting down, counts down
      (grumpy|sad|bad day|quick|hangry|sulk) (fix|cure), pleased, pleases (her|him), charmed
      captivated, engrossed, glued, moved to tears, kick out of
      idea of (heaven|bliss|fun|a treat|a good|a perfect)
      (goes|went|go) down (well|a storm|a treat|very well), thinks the world, pride and joy
      apple of her eye, (has|taken|took) a (liking|shine|fancy|thing for), fondness, penchant
      taste for, devotee, avid, keen, right up her (street|alley)
      (just|very much|exactly) her (cup of tea|style|thing), does her (good|the world)
      (lifts|raises) (her|his) (spirits|mood), good spirits, spring in her step, serotonin, dopamine
      feral, goes (wild|mad|crazy|nuts|mental|ham|weak), screams (for|with joy|every word)
      (its|said it was) (sick|dope|fire|lit|wicked|insane), goals, manifesting, roman empire
      ultimate, special treat, real treat, treats herself, indulgence, indulges, savours, savors
      relishes, tucks in, tucked in, (second|third) (helping|slice|bowl|plate), clean plate

      (could|would|can|will) (|happily|literally) (eat|drink|live|watch|spend|listen|sit|stay|have|read|play)
      would (kill|die|do anything|sell me|sell her soul|marry|leave me), to die for, dying (to|for)
      dies (for|over), died and gone, die hard, ride or die, to death, to bits
      (cries|cried|crying) (laughing|with laughter|with joy|of joy|happy tears)
      happy (tears|cry|dance), tears of joy, in a good way
      (scary|dangerously|stupidly|disgustingly|sickeningly|insanely|ridiculously) (good|happy|into)
      not a bad
      (sends|sent|tags|tagged|shows|showed) me
      keeps (tagging|buying|ordering|stealing|bringing|pointing|checking|picking|trying|watching|playing|humming|singing|dropping|going back)
      in her (cart|basket), bookmarked, pinned, screenshotted, pointed (at|out), stares at
      stared at, lingers, stops (for|at) every, stops to (pet|look|smell|say), beeline
      drags me, dragged me
      always (wanted to|finishes|sniffs|carries a|has one|has a|makes me|requests|suggests|goes back)
      requests, finishes (the|a) whole, (ate|eats|finished) (the|a|an) (whole|entire)
      (ate|eats|finished|steals|stole|nicks|pinches) (mine|my|all my|all of mine), cleans the plate
      gone in (seconds|minutes|a min|a day), in one sitting
      by the (kilo|bucket|handful|spoonful|jar|bag), (straight from|out of) the jar, on everything
      with everything
      would (give anything|give a kidney|trade me|bathe in|fight|riot|cross town|go every)
      will (fight|travel|queue|drive), (itching|desperate|keen|aching|longing|longs) (to|for)
      before she dies, someday, dances to, knows every, has seen it, seen it (like|about)
      loses track of time, spends hours, whole collection, wears it everywhere, takes it everywhere
      sleeps with it, framed, cries every time and loves, mentions
      (still|always|often|forever) (talks|talking|speaks|on about|asks|asking), speaks of
      tells everyone, shows (it|them) off, showed (it|them) off, boasts, brags
      asks (about|after|when)
      (wud|wld|could|shed|hed|would literally|would actually) (kill|die|murder), kill for
      would (walk|crawl|swim|drive|travel|queue|murder|commit|sell a|give her)
      over (hot coals|broken glass)
      (loses|spends|spent|lost) (a whole|the whole|all) (afternoon|day|morning|evening|weekend)
      loses (herself|hours), gets lost in, (wants|needs) (it|one|them|this) (so bad|badly)
      (set her|has her) heart, heart set, hoping for, hopes to, yearns, hankers, covets
      lusting, drooling, on her list, (christmas|xmas|birthday|bday|gift) list, first in (line|the queue)
      first (on|to) the, last to leave, any excuse, at every opportunity, goes out of her way
      makes a point, rain or shine
      (eats|drinks|has|plays|watches|does) (it|them|one) (most|every) (day|night|morning)
      (has|owns) (dozens|hundreds|every|loads), (fifth|tenth|hundredth|millionth) time
      (hundred|million|dozen|thousand) times
      always (has some|keeps|makes room|saves room|takes|welcome|appreciated|cheers)
      (on repeat|on loop|sings along|belts|blasts|cranks|hums)=song
      (rewatches|rewatched|binges|binged|bingeing)=film, rereads=book

      (usually|often|normally|mostly|tends to) (orders|order|get a|get the|buys|picks|asks for|goes for|go for|chooses|grabs)
      always (orders|gets|buys|picks|asks for|wants|goes for|chooses|stops|has room|says yes|reaches for|grabs|sings|dances|steals|points)
      (orders|buys|gets|eats|drinks|watches|plays|wears|reads|has) (it|them|one|some|this) (every|daily|whenever|constantly|all the time|weekly)
      (asks|asked|asking|begs|begging|begged) (for|me to|to)
      keeps (talking|mentioning|asking|hinting|looking|eyeing|sending|showing|going on|every|all|them all|saying)
      kept (every|all), saves (every|them|all), talks about, goes on about
      been (eyeing|wanting|hinting|after), (shes|hes) after, (nearly|almost) (|run) out, eyeing, eye on, hints, wishlist, wish list
      bucket list, dream, dreamt, always wanted
      (wants|wanted) to (try|go|see|visit|learn|do), would like, saving (|up) for
      knows (every word|all the words), by heart, (queues|queued) for, first thing (she|he) orders
      every chance, ${CANNOT} have (too many|too much|enough), ${DOES_NOT} (say|said) no
      ${DOES_NOT} (get|got|ever get) (tired|sick|bored|old)(| of)
      (never|wouldnt|wont|hasnt|has not|would not|rarely) (miss|missed)
      (wont|never|wouldnt|would never|doesnt) (buy|get|treat) (|it|them|one) (|for) (herself|himself)
      nothing (pleases|delights|cheers|relaxes|calms|excites) (her|him) (|up|down) (more|more than|like|faster)
      nothing (she|he) (likes|enjoys) (more|better) (|than)
      (likes|loves) nothing (more|better) than, nothing (comes close|compares|tops)
      no other (flower|thing|comes), (nobody|no one) (does|makes) it better
      (doesnt|does not|dont) (care|mind) (how|what|where|the queue|the price)
      (cant|cannot) get (the|her) (mic|controller|away) (off|from)
      (cant|cannot) (tear|drag|pull|keep) (her|him|herself) (away|out|off)
      (cant|cannot) keep her (hands|eyes) off, (doesnt|dont|wont) last (long|a day|five|a minute)
      (never|not) (a crumb|any left|leaves any|leaves a)
      (no|zero) (self control|willpower|chill|shame|notes|complaints)
      (doesnt|does not|never) (need|have to be) (asking|asked|persuading)
      (never|has never) (met|had) a, not ashamed, (cant|couldnt|cannot) (believe|get over) how
      (no|not a) (meal|week|day|trip|visit) (is|) complete without
      (isnt|not) (complete|christmas|the same) without, second to none
      cant help (but|buying|smiling|singing|dancing)

      ${CANNOT} wait
      ${CANNOT} (live|function|go|cope|survive|start the day|start her day|go a day|go a week|sleep|do|leave) without
      ${DOES_NOT} (leave|go anywhere|leave home|leave the house|travel|sleep) without
      never (enough|too many|too much|has enough|without|not|lasts|a bad|a wrong)
      never (seen her|been) (so|this|that) (happy|excited), never seen her happier
      nothing (beats|better|better than|she loves more|she loves more than|makes her happier|makes her happier than|like)
      no such thing as too (much|many), more than (anything|life|me|life itself), like nothing else
      like no other, without fail, no matter (what|how), no contest, no question, no regrets
      hands down, (theres|like theres) no tomorrow, over and over, not (just|only)

      ❤, ♥, 🧡, 💛, 💚, 💙, 💜, 🤍, 🩷, 💕, 💖, 💗, 💓, 💞, 💘, 😍, 🥰, 😘, 😋, 🤤, 🤩, 😻, 😊, 😁, 🥹, 👍, 👌, 🙌, 🫶, 💯, 🔥, ⭐
      ✅, <3, (hunts|hunting) for, saved (on|to) (etsy|pinterest|amazon|insta|instagram), on the (hunt|lookout) for, seeks out, switches off (with|by)
      chills (out|with), reset button, resets, misses from home, is the one
      (no|zero) restraint, (cross|crosses) town
      loses her mind, (have|had) to drag her (out|away), (gets|goes|ploughs) through a, thirds
      never (wants|want) (it|them) to (end|stop), never (wants|want) to leave
      (cant|cannot) be left alone with, (cant|cannot) stop once
      not once (has she|) (said no|refused), (dont|do not) expect her to share
      stops (dead|in her tracks), (orders|buys) (a dozen|two|extra|in bulk), gravitates to
      drawn to, dotes on, fawns, gushes, revels in, thrives on, runs on, fuelled by, soft on
      mesmerised, mesmerized, transfixed, enamoured, spellbound, overjoyed, elated, cloud nine
      seventh heaven, eyes sparkle, all smiles, ear to ear, stocks up, bulk buys
      polished off, licked the
      scrapes the (bowl|plate|pan|dish), saves room, makes room, (second|separate|dessert) stomach
      crowd pleaser, sure bet, surefire, guaranteed (win|hit)
      always (lands|delivers|a good shout), cant lose, magic (fix|cure|trick), works like magic
      her (idea of|medicine|reset), counts the days, (first|front) row
      camera roll is, any time of day, three meals a day
      (hard|impossible) to (say no|resist), always in her (bag|fridge|basket|pocket)
      (room|laptop|fridge|flat|house|desk|wall|shelf) is (covered in|full of)
      likes it
      (finishes|finished|empties|emptied|clears|cleared|demolishes) (the|a|her) (bag|box|pack|packet|tub|jar|punnet|tin|plate|bowl|lot|tray|loaf)
      (eats|ate) (the lot|them all|half the), gone (by morning|before|within)
      (have|had|has) to (drag|prise|pry|pull|tear|wrestle) her
      (has|had) to be dragged (out|away|off), (wherever|everywhere) (we go|she goes|we are)
      (if|whenever|when) (its|theyre) on the menu
      (gets|picks|chooses|grabs) (it|them|one) (every|whenever), (grabs|hogs) the mic
      (wont|never|doesnt) (give|gives|hand|hands) (|up|back|over) the (mic|controller)
      (went|goes) back to (look|see|try), (never|doesnt) (leaves|leave) me (any|one|a single)
      (sits|sat|stays|stands|browses|watches|plays|talks) (|there) for hours
      (every|each) (flavour|flavor|colour|color|episode|one she sees)
      (photographs|sniffs|pets|greets|smells|reads|tries|saves) every
      takes (photos|pics|a photo) of (every|them)
      (plans|planned) (her|the|our) (day|week|trips|weekend) around, detour
      knows (her|them) by name, (know|knows) her order, sets an alarm for, pre orders, preorders
      (eats|drinks) (it|them) like, (steals|nicks) (them|it) off, wont let me (have|near)
      never (a leftover|one left), (doesnt|never) (survive|survives|make it home|makes it home)
      (cant|cannot|never|wont) (walk|go|pass) by, her answer to (every|everything)
      (never|doesnt|wont) (comes|come|leaves|leave) (|out|home|back) empty handed, soppy
      (saw|caught) her (looking|eyeing|admiring|browsing), first one (up|on|in)
      (doesnt|dont|never|wont) (last|lasts) (the|a|an|till|until|two)
      (anything|everything) with (one|them|it|him) on, willingly, gladly
      (no|zero) (conversation|questions|chat|plans|screens|rush|agenda)
      (small|little|tiny|big|huge|guaranteed) win, last drop, ask her and she says, same answer
      still (thinks|thinking|dreams|dreaming|going on) about
      (talked|went on|bangs on) about (it|them), lighting up
      (goes|went|going) (all|) (gooey|soft|mushy|starry eyed)
      (asked|asks) (if|when) we (can|could), (wants|wanted|booked|planning) (another|the next)
      went (twice|again)
      (cleared|cleaned|scraped|licks|licked) (her|the) (plate|bowl|spoon|fingers)
      (didnt|doesnt|never) (leave|leaves|left) a (crumb|drop|scrap|bite)
      (didnt|doesnt) want (it to end|to leave|to go home|to stop)
      (wouldnt|wont|didnt) (get out|come out|come home)
      best (shes|she has|she) ever
      top (marks|three|of her list|of the list), full marks, rates (it|them) highly
      sings (its|their) praises
      fell (for|hard for|in love), head over heels, cant get over
      (gasps|gasped|shrieks|shrieked|screamed) with (joy|delight), awww, aww, heart melts
      lives in (it|them|hers), wears (it|them) to bits, pride of place, lock screen, lockscreen
      her wallpaper, tattoo of, shelf (full|of them), drawer full
      season ticket, annual pass, loyalty card, never (complains|gets bored), (zero|no) hesitation
      in a heartbeat, like a shot, dont have to ask twice
      never met one she didnt like, (goes|went|gets) (|all) (squeaky|squealy|giggly|silly)
      squeaks, (queues|goes|went|gets) (right|straight) back
      lasts (|about) (seconds|minutes|a minute|a day|an hour)
      (box|bag|pack|packet|tub|jar) (lasts|is gone|disappears|vanishes)
      (has|have) to stop (the car|and|for|to|at), i never get a (bite|look in)`,
    favourite: `
      favourite, favorite, fav, fave, favorit, favourit, favorate, faveourite, go to, goto, usual
      regular, order, signature, top pick, top, best, number (one|1), no 1, no.1, #1, comfort
      all time, of choice, preferred, ideal, our, must have, staple, death row meal, last meal
      cheat (day|meal), gift idea, treat, reward, wish, desert island, standing order, default
      old faithful, mainstay, (first|her) (choice|pick)
      most (played|watched|ordered|wanted|loved), (present|date|surprise) idea
      to (buy|get|try) (her|for her)`,
    tendency: `likes, (i|we|they|she|he|really|does|to) like, wants, wanted, wanting, needs, into, (usually|often|normally) gets`,
    story: `
      makes, made, gives, gave, given, gets, got, goes, went, was, were, had, did, came, ended
      happened, started, began, became, turns, turned, caused, causes, leaves, left, took, takes
      tried, tries, ate, eaten, drank, felt, finds, found, thinks, thought, says, said, told, tells
      reckons, claims, saw, sees, heard, hears, looked, bought, brought, sent, played, spent, kept
      keeps, puts, because, cos, coz, cuz, bc, since, ago, once, nearly, almost, would, will, should
      could, might, never (been|tried|seen|had|done), (hasnt|havent) (been|tried)
      (calls|called) (it|them), (|but) never got (round|around) to
      but (|has|shes) never (been|tried), (hasnt|never) got one, last time, like
      ${CANNOT} (cope|deal|even), criminal, (terrible|bad|awful|rubbish|useless|hopeless) at
      without (getting|buying|stopping|ordering|grabbing|petting|going in|taking a), 😭, 💀, 🥺, 😳, 😩
      🙈, 😅, loses it, so bad, so badly, used to hate (it|them)`,
    person: `
      (her|his|my|their) ${RELATIVE}
      (her|his|my) (bestie|bff|mate|son|daughter|kids|family|sis|bro), cousin, niece, nephew, boss
      manager, colleague, coworker, co worker, roommate, flatmate, housemate, neighbour, neighbor
      in law, someone else, everyone else, i, im, ive, my, my own, mine, me, myself`,
    when: `
      when, whenever, if, after, before, during, while, every, each time, any time, anytime
      (bad|rough|long|hard|tough|stressful|sad|rainy|sick) (day|week), bad mood, low mood
      feeling (down|low|blue), (shes|hes|is) (down|low), when down
      after (a|her|his|a long|a night|night) shift, after (a|an|we) (fight|argument|argue)
      (shit|crap|crappy|shitty|rubbish|awful|terrible|horrible|busy|bad work) (day|week|shift)
      time of the month
      after (a|the) (meeting|exam|deadline), on payday, me to, mood is (off|low|bad|down)
      (rough|long|bad|hard|double|late) shift, off day, feeling off
      when (she|he|shes|hes) (cries|crying|sick|ill|hungover), hangover (cure|food)
      work (is|gets|was) (awful|bad|horrible|hell|too much), (its|gets|is) all too much
      (deadline|exam|hell) (week|season|day), (hungover|hangover) (day|morning)
      if money (was|were) no object`,
    time: `
      monday, tuesday, wednesday, thursday, friday, saturday, sunday, mon, tue, wed, thu, thur, fri
      sat, weekend, weekday, morning, afternoon, evening, night, midnight, late night, noon, tonight
      today, day, week, month, year, yr, yrs, hour, minute, min, daily, weekly, monthly, nightly, am
      pm, oclock, summer, winter, spring, autumn, in the fall, season, january, february, march, april, june
      july, august, september, october, november, december, birthday, bday, anniversary, Christmas
      xmas, valentines, nite, arvo, wknd, lunchtime, teatime, (day|week|month|year|hour) later`,
    article: `a, an, the, those, these, some, any`,
    filler: `
      she, shes, shed, he, hes, they, theyre, her, him, his, their, them, em, herself, himself, we
      us, you, your, it, its, this, that, there, here, who, what, which, where, how, why, is, are
      be, been, has, have, do, does, can, to, of, for, from, with, w, w/, in, on, at, by, near
      about, around, round, as, and, n, &, +, or, plus, also, too, so, very, really, rly, truly
      just, only, even, still, always, usually, often, sometimes, mostly, mainly, especially, esp
      particularly, preferably, ideally, absolutely, totally, literally, honestly, seriously
      secretly, definitely, def, obviously, apparently, basically, actually, probably, maybe, quite
      super, much, most, a lot, lots, loads, so much, ever, forever, again, now, rn, right now, atm
      lately, currently, recently, these days, at the moment, instantly, immediately, anything
      on it, on them, something, everything, all, both, either, kind of, (any|all|every) (kind|sort|type), etc, eg
      ie, lol, lmao, haha, hahaha, omg, tbh, btw, fyi, ngl, imo, pls, please, yes, yeah, oh, well
      i think, i guess, her words, remember, (dont|do not|never) forget, note to self, for no reason
      no reason, just because, without (asking|being asked|her asking), unprompted, eat, eating
      drinking, buy, buying, get her, getting, bring, bringing, take her, give her, send her
      receiving, going (to|for|on), go (for|on), listening to, listen to, listens, watch, watching
      visiting, visit, see, seeing, wears, wearing, uses, feeling, feels, mum, mom, u, ur, lowkey
      highkey, legit, deffo, defo, prob, kinda, sorta, rlly, v, af, fr, big time, of course
      of all time, by far, for sure, as well, at all, spelling, sp, than ever, every (|single) time
      for hours, one day, dad, father, mother, amma, mama, gran, granny, grandma, nan, bro, sis
      wifey, gf, babe, bae, soon, thoroughly, genuinely, actively, simply, above all, best of all
      most of all, in particular, on top, papa, mummy, mommy, daddy, generally, very much, go, going
      trying, own, through, thru, heaps, exactly, precisely, pretty much, no joke
      not kidding, no lie, no doubt, no surprise, direct quote, constantly, regularly
      easily, clearly, properly, officially, (shed|hed|would) (pick|choose|go for)
      (has|got) to be`,
    quality: `
      red, pink, blue, green, yellow, purple, white, black, brown, grey, gray, beige, navy, teal
      turquoise, maroon, burgundy, emerald, sage, coral, nude, pastel, neon, gold, golden
      rose gold=gold, silver, dark, light, pale, bright, colourful, colorful, sparkly, shiny, matte
      floral, striped, big, large, huge, giant, small, little, tiny, mini, medium, long, short, thin
      thick, tall, double, single, half, extra, less, more, full, whole, plain, simple, classic
      fancy, cute, pretty, nice, good, proper, real, cheap, posh, quirky, funny, cosy, cozy, soft
      fluffy, fuzzy, chunky, dainty, delicate, minimal, minimalist, oversized, vintage, retro
      antique, secondhand, second hand, old, new, handmade, homemade, home made, home cooked
      handwritten, hand written, matching, scented=perfume, fresh, dried, wild, local, live, outdoor
      indoor, spontaneous, slow, lazy, trashy

      hot, warm, cold, iced, ice, frozen, chilled, blended, sweet=sugar, sugary=sugar
      sweetened=sugar, unsweetened, (half|less|semi) sweet, less sugar, sugar free, salty=salt
      salted, savoury, savory, sour, bitter, spicy, spice=spicy, mild, strong, weak, rich
      creamy=dairy, milky=dairy, cheesy=cheese, buttery=butter, nutty=nut, garlicky=garlic, fruity
      crispy, crunchy, chewy, gooey, runny, sticky, smooth, juicy, ripe, dry, raw, rare, well done
      fried, deep fried=fried, greasy=fried, oily=fried, stir fried, grilled, roasted, baked
      steamed, boiled, poached, scrambled, smoked, pickled=fermented, fermented, toasted, glazed
      stuffed, dipped, mixed, loaded, burnt, sparkling, fizzy=soda, skinny, decaf, shot, splash
      scoop, slice, crust, flavour, flavor, flavoured, topping, style, brand, Thai, Japanese, Korean
      Chinese, Indian, Italian, French, Mexican, Vietnamese, Greek, Spanish, Turkish, Lebanese
      English, Belgian, Swiss, Sichuan, Isaan, Asian, Ethiopian, Portuguese, Taiwanese, xtra
      no bake, (non|no) alcoholic
      (glass|cup|mug|bottle|slice|bowl|box|bunch|bag|pint|plate|bar|tub|pot|jar|pair|piece) of
      (drowning|drowned|smothered|swimming|covered) in, nothing (added|in it|else|fancy), corned
      Cornish, Scottish, Irish, Welsh, German, Polish, Swedish, Dutch, Persian
      Moroccan, Malaysian, Filipino, Indonesian, Caribbean, Jamaican, Cajun, Cantonese, Neapolitan
      Sicilian, Basque, Peruvian, Brazilian, Burmese, Nepali, Sri Lankan, American, British
      cryptic, enamel, wooden, knitted, woven, embroidered, pressed, beaded, velvet, cotton, satin
      brass, copper, ivory, indigo, mauve, spiced, seared, braised, charred, caramelised
      caramelized, candied, smashed, pulled, melty, flaky, fudgy, tangy, zesty, smoky, silky
      frothy, filled, buttered, battered, marinated, cone, pocket, wide, round ones
      square, oval, slim, hardcover, dotted, lined, unscented, lightly, trailing, hanging
      splash of, wonky, dangly, cured, dusted, melting, whipped`,
    plain: `
      thing, stuff, note, idea, info, misc, random, general, other, important, fact, tip, list, type
      kind, sort, way, bit, piece, part, level, choice, pick, option, habit, routine, ritual
      tradition, secret, special, current, latest, first, last, next, same, many, few, two, three
      four, five, ten, twice, time, ages, moment, life, mood, health, reason, word, people, person
      someone, anyone, everyone, friend, family, sister, kid, child, childhood, girl, boy, guy, man
      woman, lady, baby, home, house, flat, room, bed, sofa, couch, kitchen, balcony, desk, table
      door, window, floor, wall, shelf, fridge, freezer, cupboard, drawer, car, bus, station, office
      work, job, school, uni, college, town, city, village, street, road, corner, downstairs, nearby
      outside, inside, behind, opposite, across, along, under, between, up, down, out, off, away
      back, front, side, middle, end, together, alone, face, eye, nose, mouth, lip, tongue, ear
      head, hair, neck, shoulder, arm, hand, finger, nail, leg, foot, feet, skin, body, heart, blood
      smell, taste, sound, look, sight, touch, bite, sip, cup, glass, bottle, can of, box, jar, tin
      tube, pack, packet, bowl, plate, pot, bunch, pair, set, stall, stand, van, truck, counter
      come, keep, know, let, play, playing, making, doing, having, being, taking, sitting, looking
      sit, talk, call, text, sleep, sleeping, open, close, early, late, high, low, hard, easy, free
      right, sure, fine, great, perfect, severe, serious, mildly, severely, slightly, strictly
      strict, completely, enough, amount, trace, carries, check, label, water, air, phone, online
      money, price, sweetness, preference, else, anywhere, everywhere, somewhere, including
      contains, made with, made of, sun, activity, care, space, screen, motif, feast, one, share
      beat, miss, cut, world, rest, brother, uncle, aunt, auntie, grandchildren, grandkids, son
      daughter, fuel, vibe, szn, version, edition, volume, page, episode, line, menu, bucks, rainy
      sunny, terrace, porch, yard, talking, biggest, instant, run, actual, total, absolute, major
      massive, different, certain, particular, specific, anyway, straight, quick, quickly, fast
      strongly, highly, extremely, several, each, another, such, then, onto, upon, within, itself
      anybody, result, case, point, story, subject, topic, memory, seems, means, according, known
      knew, seen, done, gone, taken, coming, start, hold, pull, throw, catch, stay, wait, move
      sell, send, touching, smelling, thinking, cooked, young, older, younger, teen, teenager, adult
      wedding, stop`,
  },

  labels: {
    dish: `
      dish, meal, dinner, lunch, breakfast, supper, main, takeaway, takeout, take out, delivery
      recipe, brekky, feed, tiffin`,
    food: `
      food, cuisine, veg=vegetable, veggie=vegetable, vegetable, side dish, condiment, sauce
      starter, appetiser, appetizer, dip, spread, filling`,
    feast: `
      restaurant, resto, eatery, diner, bistro, place to eat, eating out, dinner spot, lunch spot
      brunch spot, joint`,
    dessert: `dessert=sugar, pudding, pud, sweet treat=sugar, bakery, baked goods, bakes`,
    snack: `snack, nibbles, munchies`,
    fruit: `fruit`,
    drink: `drink, beverage, brew, bar order, cafe order, fizz, pour`,
    alcohol: `tipple=alcohol, nightcap=alcohol`,
    flower: `flower, bloom=flower, bouquet=flower`,
    music: `
      wedding dance, song, tune, track, music, album, band, singer, artist, playlist, anthem, karaoke song
      first dance, musician, rapper, composer, bias, singalong, bop, earworm, ringtone
      karaoke (pick|number)
      (shower|hype|gym|car|road trip|kitchen|driving|running|party) (song|anthem|playlist)`,
    screen: `
      film, movie, show, tv, tv show, series, programme, drama, channel, youtuber, Netflix, telly
      soap opera, box set, comfort watch, boxset, flick`,
    book: `book, novel, author, writer, read, poem, poet, book series`,
    gift: `gift, present, accessory, keepsake, souvenir, stocking (filler|stuffer|idea), pressie`,
    motif: `
      colour, color, scent, character, pattern, team, club, aesthetic, actor, actress, celebrity
      idol`,
    animal: `animal, pet, breed`,
    trip: `trip, travel, holiday, vacation, destination, getaway, country, honeymoon`,
    place: `place, spot, shop, store, hangout, date spot`,
    activity: `
      hobby, pastime, sport, exercise, workout, class, workshop, lesson, course, free time
      spare time, day off, downtime, for fun`,
    game: `game`,
  },

  things: {
    dish: `
      pizza, margherita, pasta, spaghetti, linguine, tagliatelle, fettuccine, penne, rigatoni
      macaroni, mac (and|n|&) cheese, lasagne, lasagna=lasagne, ravioli, tortellini, gnocchi
      carbonara, bolognese, spag bol, alfredo, cacio e pepe, vongole, arrabbiata, risotto, paella
      parmigiana, eggplant parmesan, moussaka, ratatouille, a burger, a hamburger=burger
      a cheeseburger, a hot dog=sausage, a sandwich, a toastie, grilled cheese, a panini, a wrap
      a blt, a sub, a banh mi, a burrito, taco, quesadilla, enchilada, fajita, chilli con carne
      a kebab, shawarma, gyro, souvlaki, falafel, shakshuka, tagine, couscous, steak, ribeye
      sirloin, brisket, ribs, a roast, a Sunday roast, a roast dinner, roast chicken, fried chicken
      wings, nuggets, schnitzel, meatballs, meatloaf, stew, casserole, goulash, stroganoff
      wellington, (shepherds|cottage) pie=beef, (chicken|fish|pot) pie, fish (and|n|&) chips
      bangers and mash, toad in the hole=sausage, a fry up, a full english, a omelette
      a omelet=omelette, frittata, quiche, eggs benedict, eggs benny, avocado toast, avo toast
      porridge, oatmeal, granola, cereal, soup, chowder, bisque, broth, minestrone, salad
      caesar salad, coleslaw, a poke bowl, poke, ceviche, tartare, carpaccio, mash, a jacket potato

      curry, green curry, red curry, massaman, panang, korma, tikka, tikka masala, masala, vindaloo
      butter chicken, biryani, dal, dhal=dal, daal=dal, dosa, saag, tandoori, rendang, laksa
      nasi goreng, nasi lemak, satay, noodles, instant noodles, rice noodles=rice
      glass noodles=vermicelli, boat noodles=kuay teow reua, drunken noodles, ramen, tonkotsu, udon
      soba, pho, bun cha, chow mein, lo mein, dan dan, pad thai, pad see ew
      pad (kra pao|krapow|kra pow|kaprao|kee mao), khao soi, khao man gai, tom yum, tom yam=tom yum
      tom yum (goong|kung), tom kha, tom kha gai, som tam, som tum=som tam, somtam=som tam
      papaya salad=som tam, larb, moo ping, crying tiger=beef, fried rice, chicken rice, congee
      stir fry, kung pao, mapo tofu, char siu, peking duck, sushi, sashimi, nigiri, maki
      california roll, onigiri, tempura, katsu, tonkatsu, teriyaki, yakitori, karaage, donburi
      unagi, okonomiyaki, takoyaki, gyoza, dumplings, wonton, bao, xiao long bao, momos, pierogi
      spring rolls, summer rolls, bibimbap, bulgogi, tteokbokki, japchae, kimbap, jjigae, jollof
      jerk chicken, gumbo, jambalaya, empanada, arepa, poutine, scampi, calamari=squid
      a lobster roll, crab cakes=crab, fish cakes=fish, moules=mussel, eggs (royale|florentine)
      a reuben=beef, a croque (monsieur|madame)=toastie, a cubano=pork, a cheesesteak=beef
      a sloppy joe=beef, tamales, chilaquiles, pozole=pork, elote=corn
      huevos rancheros=egg, adobo=meat, sinigang, lumpia=spring rolls, char kway teow=shrimp
      mee goreng=noodles, banh xeo=shrimp, idli, chole=chickpea, thali
      pav bhaji, rogan josh=lamb, kofta=meat, spanakopita=cheese, dolma, borscht=beetroot
      latkes=potato, rosti=potato, coq au vin=chicken, bourguignon=beef, bouillabaisse=seafood
      ragu=beef, amatriciana=pork, aglio e olio=pasta
      (pappardelle|orzo|bucatini)=pasta, kedgeree=fish, bubble and squeak, welsh rarebit=cheese
      pigs in blankets=sausage, mushy peas=pea, stinky tofu=tofu, dirty fries=fries
      (devilled|deviled) eggs=egg, bang bang chicken, omurice=egg, oyakodon=chicken
      jajangmyeon=noodles, mandu=dumplings, khao kha moo=pork, kai jeow=egg
      gai yang=chicken, sai (ua|oua)=pork, nam tok=meat, khanom jeen, rad na, yen ta fo=seafood
      a caesar=caesar salad, a (cobb|nicoise|panzanella|fattoush|tabbouleh)=salad`,
    feast: `
      bbq, barbecue=bbq, kbbq, Korean bbq, hot pot, hotpot=hot pot, shabu, shabu shabu=shabu
      sukiyaki, mookata, moo kata=mookata, yakiniku, omakase, izakaya, dim sum, yum cha, tapas
      mezze, fondue, raclette, a buffet, brunch, afternoon tea, high tea, street food
      a tasting menu, a steakhouse, mala, fast food, junk food, McDonalds, KFC, Nandos, Wagamama
      Chipotle
      the (ramen|sushi|pizza|noodle|taco|burger|curry|dumpling|pho|thai|italian|indian) (place|spot|bar|shop|joint|truck)
      a tapas bar, a carvery=meat, the chippy, a trattoria, a pizzeria=pizza
      teppanyaki, the deli`,
    dessert: `
      cake, chocolate cake, cheesecake, shortcake, cupcake, carrot cake, red velvet, black forest
      sponge, gateau, lemon drizzle, lava cake, devils food=chocolate cake, death by chocolate
      brownie, blondie, cookie, biscuit, shortbread, gingerbread, flapjack, macaron, macaroon
      meringue, pavlova, eton mess, tiramisu, panna cotta, creme brulee, flan, custard, mousse
      souffle, trifle, crumble, cobbler, pie, banoffee, a tart, a egg tart, pastel de nata
      pasteis de nata, pastry, a croissant, a pain au chocolat, a danish, a eclair, profiteroles
      choux, cream puffs, cannoli, canele, madeleine, baklava, strudel, a cinnamon (roll|bun), a bun
      a scone, a muffin, a doughnut, a donut=doughnut, churros, waffle, pancake, crepe, french toast
      banana bread, sticky toffee pudding, (rice|bread|chocolate) pudding, ice cream
      icecream=ice cream, gelato=ice cream, soft serve=ice cream, a sundae, sorbet
      frozen (yogurt|yoghurt), froyo, affogato, bingsu, kakigori, shaved ice, mochi, dorayaki
      taiyaki, mango sticky rice, gulab jamun, mooncake, chocolate, choc=chocolate, choco=chocolate
      choccy=chocolate, chocolat=chocolate, choclate=chocolate, a chocolate bar=chocolate
      (choc|chocolate) chip=chocolate, praline, fudge, toffee, caramel, nougat, marzipan, brittle
      halva, candy, candy floss, cotton candy=candy, gummy, gummy bears=gummy, jelly
      jelly beans=candy, marshmallow, licorice, liquorice=licorice, lollipop, turkish delight
      smores, rocky road, Nutella, Oreo, KitKat, Kit Kat, Snickers, Reeses, Maltesers, Ferrero
      Ferrero Rocher, Kinder Bueno, Haribo, Pocky, Biscoff, Toblerone, Twix, Skittles, Tim Tams
      Magnum, a acai bowl, a McFlurry=ice cream, Sour Patch Kids=candy, pick (n|and) mix=candy
      mini eggs=chocolate, creme eggs=chocolate, jaffa cakes, Percy Pigs=candy, Lindt=chocolate
      Cadbury=chocolate, M&Ms=chocolate, Ben (and|&) Jerrys=ice cream, Krispy Kreme=doughnut
      cookie dough, stroopwafel, kouign amann=pastry, mille feuille=pastry, babka=bread
      panettone=bread, mince pies, knafeh=pastry, a ice lolly, a popsicle, a slushie, lamington=cake
      kulfi=ice cream, falooda=dairy, jalebi, ladoo, rasmalai=dairy, kaju katli=cashew
      snickerdoodle=cookie, spotted dick, a pain (au|aux) raisin=pastry, tarte tatin=pastry
      battenberg=cake, posset=cream, roly poly, knickerbocker glory=ice cream
      baked alaska=ice cream, galette=pastry, beignet=doughnut
      dulce de leche=dairy, kunafa=pastry, barfi=dairy, kheer=dairy
      halo halo=dairy, cendol=coconut, lod chong=coconut, bua loy=coconut, khanom krok=coconut
      hotteok, castella=cake, daifuku=mochi, honeycomb, teacake=bun
      wine gums=candy`,
    snack: `
      crisps, chips, fries, french fries=fries, wedges, hash browns, onion rings=onion, nachos
      popcorn, pretzel, cracker, rice (cakes|crackers)=rice, prawn crackers, seaweed, nori=seaweed
      edamame, jerky, biltong, trail mix, nut, tree nuts=nut, peanut, groundnut=peanut
      peanut butter=peanut, pb=peanut, 🥜=peanut, almond, cashew, walnut, pecan, pistachio, hazelnut
      macadamia, chestnut, pine nut, brazil nut, (sunflower|pumpkin) seeds=seeds, olive, pickle
      gherkin=pickle, hummus, houmous=hummus, guacamole, guac=guacamole, salsa, cheese, 🧀=cheese
      a cheese board, brie, camembert, cheddar, feta, halloumi, mozzarella, burrata, parmesan, gouda
      gruyere, comte, manchego, stilton, gorgonzola, ricotta, mascarpone, paneer, charcuterie, bread
      sourdough, a baguette, focaccia, ciabatta, brioche, a bagel, toast, crumpet, naan, roti, pita
      tortilla, samosa, a sausage roll, a pasty, a scotch egg=egg, Pringles, Doritos, Cheetos, Takis
      shio pan=bread, salt bread=bread, garlic bread, Monster Munch=crisps, arancini, croquettes
      bruschetta, scratchings=pork, pork rinds, cheese straws, fritters, (pakora|pakoda)=fried
      pani puri, chaat, vada pav, a (granola|protein|cereal) bar=granola, patatas bravas=potato
      croquetas=croquettes, padron peppers`,
    fruit: `
      apple, pear, peach, nectarine, plum, apricot, cherry, grape, berry, strawberry
      strawbs=strawberry, raspberry, blueberry, blackberry, cranberry, blackcurrant, banana, mango
      pineapple, papaya, melon, watermelon, cantaloupe=melon, honeydew=melon, kiwi, kiwi fruit=kiwi
      kiwifruit=kiwi, citrus, orange, blood orange=orange, mandarin=orange, tangerine=orange
      clementine=orange, satsuma=orange, grapefruit, pomelo, lemon, lime, yuzu, fig, pomegranate
      persimmon, passion fruit=passionfruit, passionfruit, dragon fruit=dragonfruit, dragonfruit
      guava, lychee, longan, rambutan, mangosteen, durian, jackfruit, coconut, tamarind
      custard apple=sweetsop, avocado, avo=avocado, raisin, sultana=raisin, prune`,
    drink: `
      coffee, cofee=coffee, coffe=coffee, a espresso, a americano, a long black=americano, a latte
      a cappuccino, a capuccino=cappuccino, a flat white=latte, a macchiato, a mocha, a cortado
      a piccolo, a cold brew, a pour over, a frappe, a frappuccino, a (oat|oat milk) latte=coffee
      tea, a cup of tea=tea, a cuppa=tea, green tea, matcha=green tea, a matcha latte=green milk tea
      a chai latte=chai, hojicha, oolong, earl grey, english breakfast, chai, chamomile
      camomile=chamomile, chamomile tea=chamomile, (peppermint|mint) tea=mint, ginger tea=ginger
      rooibos, herbal tea=tisane, milk tea, Thai tea, bubble tea, boba=bubble tea, hot chocolate
      hot choc=hot chocolate, cocoa=chocolate, juice, oj=orange, lemonade, a smoothie, a milkshake
      a shake, a lassi, kombucha, soda, soft drinks=soda, fizzy drinks=soda, cola, Coke=cola
      (Diet Coke|Coke Zero|Pepsi|Pepsi Max|Dr Pepper)=cola, Sprite, Fanta, root beer=soda
      ginger (beer|ale)=ginger, tonic, coconut water=coconut, sparkling water, a mocktail
      a virgin (mojito|colada|mary)=mocktail, a energy drink, Red Bull=energy drink, milk=dairy
      🥛=dairy, oat milk=oat, (soy|soya) milk=soy, almond milk=almond, coconut (milk|cream)=coconut
      Yakult, Milo, Ovaltine, horchata, eggnog, Starbucks, cordial, presse, iced tea=tea
      lady grey=tea, lapsang=tea, genmaicha=green tea`,
    alcohol: `
      alcohol, booze=alcohol, liquor=alcohol, spirits=alcohol, wine, prosecco, champagne, cava
      bubbly, merlot, malbec, pinot, pinot (noir|grigio), rioja, shiraz, cabernet, chardonnay
      riesling, sauvignon, (sauvignon|sauv) blanc, moscato, sangria, port, sherry, beer, lager, ale
      IPA, stout, Guinness, cider, gin, a gin (and|&) tonic, a g&t, vodka, rum, tequila, mezcal
      whisky, whiskey=whisky, bourbon, scotch, brandy, sake, soju, umeshu, Baileys, amaretto
      limoncello, a cocktail, a margarita, a mojito, a martini, a negroni, a spritz, Aperol
      a daiquiri, a mimosa, a bellini, a pina colada, a cosmopolitan, a bloody mary, a highball
      a (whisky|whiskey|amaretto|pisco) sour, a moscow mule, a paloma, a painkiller=cocktail
      a dark (and|n) stormy=cocktail, Pimms, mulled wine, a mai tai=cocktail, a caipirinha=cocktail
      a pint=beer, guiness=Guinness, Jager, a shandy, a hard seltzer, White Claw, Hennessy, advocaat
      ouzo, makgeolli, a hot toddy, a old fashioned=cocktail
      a (corpse reviver|sex on the beach|gimlet|sidecar|french 75|kir royale|white russian|sazerac)=cocktail
      vermouth, mead, a (albarino|chianti|sancerre|chablis|beaujolais)=wine`,
    food: `
      seafood=sealife, sea food=sealife, shellfish, crustacean=shellfish, shrimp, prawn=shrimp
      🦐=shrimp, crab, 🦀=crab, lobster, crayfish, oyster, mussel, clam, scallop, cockle, squid
      octopus, fish, salmon, tuna, cod, haddock, mackerel, sardine, anchovy, sea bass=seabass, trout
      eel, roe, caviar, meat, red meat, beef, wagyu, veal, pork, pork belly, bacon, ham, prosciutto
      pancetta, salami, pepperoni, chorizo, sausage, lard, gelatin, lamb, mutton=lamb, goat, venison
      chicken, duck, turkey, poultry, offal, liver, tripe, pate, foie gras, black pudding=offal, egg
      🥚=egg, yolk=egg, dairy, cream, whipped cream, whip, foam, butter, yogurt, yoghurt=yogurt
      gluten, wheat=gluten, flour=gluten, barley, rye, oat, carbs, carbohydrates=carbs, rice
      sticky rice, quinoa, soy, soya=soy, tofu, tempeh, miso, natto, sesame, tahini, mustard, mayo
      mayonnaise=mayo, aioli, ketchup, vinegar, gravy, pesto, sriracha, hot sauce=spicy, wasabi
      kimchi, sauerkraut, msg, salt, sugar, syrup, honey, jam, marmalade, Marmite, vanilla, cinnamon
      mint, peppermint=mint, basil, coriander, cilantro=coriander, parsley, dill, rosemary, cumin
      fennel, aniseed, ginger, galangal, lemongrass, turmeric, cardamom, pandan, garlic, onion
      shallot=onion, spring onion, scallion=spring onion, leek, chilli=spicy, chili=spicy
      chillies=spicy, jalapeno, pepper, bell pepper, capsicum=bell pepper, tomato, potato
      sweet potato=yam, taro, carrot, beetroot, beet=beetroot, radish, turnip, parsnip, pumpkin
      squash, butternut, courgette, zucchini=courgette, eggplant, aubergine=eggplant, cucumber
      celery, lettuce, spinach, kale, rocket, cabbage, broccoli, cauliflower, sprouts
      bean sprouts=beansprouts, asparagus, artichoke, okra, pea, bean, lentil, chickpea, corn
      sweetcorn=corn, mushroom, shrooms=mushroom, oyster mushroom=mushroom, shiitake, porcini, enoki
      truffle, bitter (melon|gourd)=karela, bamboo shoots, capers, morning glory, rhubarb
      gooseberry, quince, damson, elderflower, sherbet, treacle, butterscotch, maple, malt, nutmeg
      clove, saffron, paprika, oregano, thyme, chives, horseradish, chutney, watercress, marrow
      swede, plantain, cassava, ube, kumquat, plaice, sole, monkfish, whitebait, pheasant
      kidney beans=bean, butter beans=bean, yorkshire pudding, stuffing, polenta, grits, cornbread
      buckwheat, sea salt=salt, nduja=pork, raita=yogurt, croutons=bread`,
    flower: `
      sunflower, rose, tulip, peony, lily, lillies=lily, lily of the valley, daisy, orchid
      hydrangea, lavender, jasmine, lilac, daffodil, carnation, chrysanthemum, dahlia, freesia
      gardenia, gerbera, iris, irises, lotus, magnolia, marigold, poppy, ranunculus, anemone
      camellia, hyacinth, bluebell, snowdrop, snapdragon, sweet pea=sweetpea, violet, pansy
      wisteria, wildflower, babys breath=gypsophila, gypsophila, forget me not, touch me not
      bleeding heart, love in a mist, lisianthus, protea, eucalyptus, frangipani
      plumeria=frangipani, hibiscus, cornflower, buttercup, cosmos, zinnia, delphinium, gladioli
      calla, stargazer, amaryllis, bird of paradise=strelitzia, foxglove, aster, geranium, begonia
      petunia, primrose, crocus, fuchsia, azalea, rhododendron, clematis, honeysuckle, heather
      lupin, hollyhock, cyclamen, poinsettia, bougainvillea, narcissus, alstroemeria, allium
      hellebore, nasturtium, wallflower, sweet william, love lies bleeding
      black eyed susan, red hot poker, larkspur
      verbena, anthurium, tuberose, edelweiss, thistle, gladiolus=gladioli`,
    music: `
      jazz, blues music, soul music, rock, indie, pop, kpop, k pop=kpop, jpop, city pop, hip hop
      rap, r&b, rnb, reggae, techno, edm, disco, metal, death metal=metal, punk, folk, country music
      classical, opera, lofi, lo fi, bossa nova, motown, ballads, showtunes, soundtrack, podcast
      Taylor Swift, Beyonce, Adele, Coldplay, BTS, GOT7, AC/DC, Panic! At The Disco
      Blackpink, ABBA, Beatles, Ed Sheeran
      Harry Styles, Bruno Mars, Billie Eilish, Fleetwood Mac, Lana Del Rey, Arctic Monkeys, Hozier
      SZA, Laufey`,
    screen: `
      anime, kdrama, k drama=kdrama, cdrama, romcom, rom com=romcom, comedy, sitcom, cartoon
      documentary, horror, slasher=horror, gore=horror, zombie, ghost=horror, thriller, true crime
      sci fi, period drama, reality (tv|show), (trash|rubbish) (tv|telly), Ghibli, Studio Ghibli, Pixar, Marvel, Star Wars
      Les Miserables, Despicable Me, Horrible Histories
      Harry Potter, Bake Off, Gilmore Girls, Bridgerton, Breaking Bad, Walking Dead, Killing Eve
      Stranger Things, Love Island, Love Actually, Spirited Away, F 1, Formula 1, videos, vlogs
      bloopers, a musical, a western, crime (drama|show|series|documentary|podcast)`,
    book: `
      poetry, manga, comics, webtoon, fiction, non fiction, nonfiction, fantasy, romance, romantasy
      mystery, murder mystery, whodunnit, memoir, biography, audiobook, cookbook, paperback
      hardback, magazine, Murakami, Jane Austen, Agatha Christie, Pride and Prejudice
      (cosy|cozy) crime, crime (novels|fiction)`,
    gift: `
      Chanel (No|No.) 5=perfume
      a candle, incense, a diffuser, essential oils, perfume, fragrance=perfume, cologne=perfume
      soap, bath bombs, bath salts=bath bombs, (hand|face|body|eye) cream=lotion
      (shea|body|cocoa) butter=lotion, lotion, moisturiser, serum, sunscreen, skincare
      (face|sheet|hair) masks, a eye mask, makeup, make up=makeup, a lipstick
      a lip (balm|gloss|tint|oil), mascara, blush, eyeliner, nail (polish|varnish), jewellery
      jewelry=jewellery, earrings, hoops, studs, a necklace, a pendant, a locket, a bracelet
      a bangle, a anklet, a ring, a brooch, charms, pearls, diamonds, crystals, nickel, latex, wool
      cashmere, silk, linen, leather, fur, feathers, a scarf, scarves=scarf, socks, slippers
      pyjamas, pajamas=pyjamas, pjs=pyjamas, a robe, a hoodie, a jumper, a sweater=jumper
      a cardigan, a dress, a t shirt, clothes, a hat, a cap, a beanie, gloves, shoes, trainers
      sneakers=trainers, boots, heels, sandals, sunglasses, a bag, a handbag, a tote, a purse
      a wallet, a pouch, a umbrella, scrunchies, (hair|claw) clips, hair ties, ribbons, a headband
      a blanket, a weighted blanket, a pillow, a pillowcase, a cushion, (fresh|clean) sheets
      a hot water bottle, a mug, teacups, a teapot, a tumbler, a water bottle, a vase, ceramics
      coasters, fairy lights, a lamp, magnets, a keyring, a keychain=keyring, pins, badges, stickers
      stamps, coins, postcards, a card, a letter
      (love|little|handwritten|sticky|post it|cute|lunchbox) notes, post its, stationery
      stationary=stationery, a notebook, a journal, a planner, a sketchbook, a pen, pencils, markers
      washi tape, bookmarks, watercolours, yarn, prints, posters, photo, picture=photo, polaroids
      a photo (album|book|frame), a camera, a film camera, Instax, vinyl, records, headphones
      earbuds, AirPods, a Kindle, a phone case, gadgets, a plushie, a plush=plushie
      a (soft|cuddly) toy=plushie, a stuffed (animal|toy)=plushie, a teddy=plushie
      a teddy bear=plushie, dolls, toys, figurines, miniatures, a blind box, snow globes=ornaments
      ornaments, seashells, sea glass=seashells, balloons, glitter, Lego, Jellycat, Squishmallow
      Labubu, Sonny Angel, Pop Mart, Smiski, Funko, a plant, a houseplant=plant, a succulent
      a cactus, cacti=cactus, a monstera, a fern, a bonsai, a pothos, a (snake|spider) plant=plant
      a terrarium, herbs, a record player, a turntable, a speaker, tickets
      (photo|photobooth|photo booth) strips, Hypnotic Poison=perfume, Black Opium=perfume
      Jo Malone=perfume, Diptyque=perfume, Aesop, Lush, Pandora, a coffee table book
      a colouring book, a voucher, wax melts, a tea towel, a apron, trinkets, a fountain pen
      a music box, wind chimes, a suncatcher, a bird feeder, a picture frame, a calendar, a radio
      a shawl, a sari, a jersey, a shirt, a jacket, a coat, a skirt, a watch strap, keycaps
      a keyboard, trading cards, model kits, Gunpla, seeds, bulbs, talc, handkerchiefs, a thermos
      a reed diffuser=diffuser, a (room|pillow|body) (spray|mist)=perfume, a yoga mat
      a pasta maker=utensil
      a (coffee grinder|milk frother|moka pot)=utensil, a trinket dish, patches, maps
      fossils, beads, a lantern, a quilt, a dressing gown
      a beret, leggings, ink
      notes (in|on) (her|the) (lunchbox|lunch|bag|mirror|fridge|pillow|pocket)=note
      (Poison by Dior|Dior Poison|Lost Cherry|Gucci Guilty|Chanel No 5|Chanel|Le Labo|Byredo)=perfume
      a air fryer`,
    motif: `
      Sanrio, Hello Kitty, Kuromi, Cinnamoroll, My Melody, Snoopy, Miffy, Moomin, Totoro, Pokemon
      Pikachu, Disney, Pooh, Pusheen, Chiikawa, Doraemon, dinosaurs, unicorns, dragons, astrology
      tarot, polka dots, gingham, sandalwood, cedar, bergamot, musk, oud, patchouli, clowns, needles
      Arsenal, Liverpool, Gudetama, Pompompurin, Rilakkuma
      Kirby, Paddington, Peter Rabbit, Eeyore, Garfield, Sylvanian Families
      Sailor Moon, Care Bears, neroli, vetiver, amber`,
    animal: `
      cat, kitten=cat, kitty=cat, dog, puppy=dog, pup=dog, doggo=dog, corgi, shiba, dachshund
      sausage dog=dachshund, golden retriever, labrador, pug, poodle, husky, beagle, samoyed
      greyhound, rabbit, bunny=rabbit, hamster, guinea pig, capybara, otter, panda, red panda, koala
      sloth, fox, hedgehog, raccoon, squirrel, bear, elephant, giraffe, hippo, monkey, alpaca, llama
      sheep, cow, pig=pork, horse, pony=horse, donkey, deer, bird, owl, parrot, pigeon, penguin
      puffin, flamingo, duckling, dolphin, whale, seal, shark, turtle, jellyfish, axolotl, frog
      snake, lizard, gecko=lizard, spider, insect, bug=insect, butterfly, moth, bee, wasp, cockroach
      rat, mouse, mice=mouse`,
    trip: `
      Japan, Tokyo, Kyoto, Osaka, Hokkaido, Fuji, Korea, Seoul, Jeju, Taiwan, China, Hong Kong
      Singapore, Vietnam, Laos, Bali, Maldives, India, Nepal, Bhutan, Sri Lanka, Thailand, Bangkok
      Chiang Mai, Phuket, Krabi, Hua Hin, Dubai, Istanbul, Cappadocia, Egypt, Morocco, Kenya
      Tanzania, Africa, Europe, Italy, Rome, Venice, Florence, Tuscany, Sicily, Amalfi
      the Amalfi coast, France, Paris, Provence, Spain, Barcelona, Portugal, Lisbon, Greece
      Santorini, Croatia, Switzerland, the Alps, Austria, Vienna, Prague, Germany, Berlin, Amsterdam
      Copenhagen, London, England, Cornwall, Scotland, Edinburgh, Ireland, Iceland, Norway, Finland, Sweden
      Lapland, Canada, Banff, Alaska, New York, NYC=New York, Hawaii, California, Mexico, Cuba
      Costa Rica, Peru, Machu Picchu, Patagonia, Brazil, Australia, New Zealand, Antarctica
      the northern lights, the aurora=northern lights, a safari, a cruise, a road trip, Disneyland
      a hot air balloon, planes=flying, flights=flying, skiing, snowboarding, scuba, diving
      snorkelling, snorkeling=snorkelling, skydiving, bungee, paragliding, islands`,
    place: `
      the beach, the sea=beach, the seaside=beach, the ocean=beach, the coast=beach, the lake
      the river, the waterfall, the mountains, the forest, the woods=forest, the countryside
      the park, the garden, the (botanical|botanic) garden, the zoo, the aquarium, a farm, a museum
      a gallery, a exhibition, the planetarium, the library, a bookshop, a bookstore=bookshop
      a book (shop|store)=bookshop, the market, the (farmers|night|flea|flower|floating) market
      the mall, a (thrift|charity|antique|record|vintage) (shop|store), the garden (centre|center)
      a car boot sale, IKEA, Muji, Daiso, Target, Costco, Sephora, a cafe, a coffee shop=cafe, a bar
      the pub, a rooftop, a rooftop bar, a nightclub, a vineyard, a winery, a brewery, the cinema
      the theatre, the theater=theatre, the ballet, a concert, a gig=concert
      live (music|jazz|bands), a festival, stand up, stand up comedy, a (theme|amusement) park
      a water park, the funfair, roller coasters, rollercoasters=roller coasters, the ferris wheel
      a cable car, the arcade, a escape room, a haunted house, a spa, a sauna, a onsen, hot springs
      the pool, the gym, the temple, church, caves, lifts, elevators=lifts, a photo booth
      a observation deck, the pier, a (steam|heritage) railway, a stately home, a castle
      a lighthouse, a cathedral, the allotment, the harbour, the canal, a orchard, a meadow
      a nature reserve, a tea room, a tearoom, a craft fair, a fair, a fete, a matinee
      the pantomime, a open mic, a comedy (club|night|show), a drive in, the stadium, the races
      the ice rink, the bowling alley, the lido, a food (court|hall), Chinatown, the old town
      a petting zoo, a animal shelter, a photobooth=photo booth, ruins`,
    sight: `
      the sunset, the sunrise, golden hour, the moon, the full moon, stars, the sky, the night sky
      clouds, rainbows, the rain, the (smell|sound) of rain, thunder, thunderstorms=thunder
      storms=thunder, lightning=thunder, snow, fireworks, fireflies, city lights, Christmas lights
      autumn leaves, cherry blossom=sakura, sakura, waves, views, nature, crashing waves=waves`,
    activity: `
      a walk, walking=walk, a stroll=walk, strolling=walk, wandering, browsing, exploring, a hike
      hiking=hike, trekking=hike, camping, glamping=camping, a picnic, running, jogging=running
      parkrun, a marathon, cycling, biking=cycling, a bike ride=cycling, swimming, a swim=swimming
      surfing, kayaking, paddleboarding, paddle boarding, sailing, boat, a boat (trip|ride), a ferry
      fishing, climbing, rock climbing=climbing, bouldering, ziplining, skating
      (ice|roller) skating, horse riding, yoga, pilates, zumba, barre, boxing, meditation, tennis
      badminton, padel, pickleball, golf, (mini|crazy) golf, football, soccer=football, basketball
      volleyball, netball, bowling, dancing, to dance=dancing, singing, to sing=singing, karaoke
      piano, guitar, ukulele, painting, to paint=painting, drawing, to draw=drawing, sketching
      colouring, coloring, watercolour painting, calligraphy, pottery, knitting, to knit=knitting
      crochet, crocheting, sewing, embroidery, cross stitch, crafts, origami, scrapbooking
      journaling, journalling, writing, reading, photography, taking (photos|pictures), baking
      to bake=baking, cooking, to cook=cooking, gardening, flower arranging, shopping
      window shopping, thrifting, antiquing, cafe hopping, people watching, bird watching
      birdwatching, stargazing, star gazing, sunbathing, (strawberry|apple|berry|fruit) picking
      wine tasting, feeding the ducks=bird, a drive=car ride, driving=car ride, a car ride, a ride
      a motorbike, a motorcycle=motorbike, a (movie|film|game|quiz|date|pizza|taco) night
      a movie marathon=movie night, a pub quiz, trivia, a spa day, a day trip, a bonfire, a campfire
      party, clubbing, a manicure, a pedicure, a mani pedi, a facial, a blanket fort, a pillow fort
      a date nite=date night, a sleepover, a staycation, salsa dancing=dancing, line dancing=dancing
      archery, go karting, axe throwing, trampolining, foraging, beachcombing, rock pooling
      geocaching, volunteering, diy, decorating, tie dye, candle making, wild swimming, a dog walk
      dog spotting, rollerblading, skateboarding, spin class, reformer, sightseeing, house hunting
      charity shopping, macrame, quilting, weaving, felting, tufting, linocut
      woodworking, collage, upcycling, doodling, choir, tai chi, rowing, canoeing
      rambling, pottering, tango, swing dancing=dancing, slow dancing=dancing
      sledging, kite flying, unboxing`,
    game: `
      board games, card games, video games, gaming, a jigsaw, a puzzle, a crossword, sudoku, Wordle
      chess, Scrabble, Monopoly, Catan, Uno, mahjong, backgammon, rummy, poker, darts, Mario Kart
      Animal Crossing, Stardew Valley, Stardew, Zelda, Minecraft, Sims, Overcooked, Nintendo
      claw machines, bingo, cribbage, bridge, dominoes, solitaire, draughts, whist, word searches
      air hockey, snooker, billiards, table tennis, ping pong, foosball, pinball, FIFA, Fortnite
      Valorant, Genshin, Roblox, Tetris, RoV, PUBG, DnD, Warhammer, PlayStation, Xbox`,
    care: `
      a hug, hugging=hug, a bear hug=hug, a cuddle=hug, cuddling=hug, snuggles=hug, spooning, a kiss
      a forehead kiss, holding hands, hand holding, a massage
      a (back|foot|head|shoulder|neck|belly) rub=massage, a backrub=massage
      (back|head) (scratches|scritches|pats), tickles
      having (her|his) (hair|back|feet|head|shoulders|nails|photo) (brushed|played with|stroked|braided|washed|dried|rubbed|scratched|massaged|done|painted|taken)
      being (held|hugged|read to|cooked for|picked up|tucked in|listened to|pampered|looked after|told|called|walked home|met)
      compliments, praise, reassurance, encouragement, a pep talk
      a good (morning|night) (text|message), a goodnight (text|call|message), a voice (note|message)
      a (phone|video) call, memes, puns, (dad|bad|silly|stupid|terrible) (jokes|puns), jokes
      (breakfast|coffee|tea) in bed, a bath, a bubble bath, a hot shower, a packed lunch
      a lift home, quality time, company, attention, a chat, a bedtime story, to listen, to vent
      to rant, to talk it (out|through|over), to hold (her|him|her hand|hands)
      to (rub|massage|scratch|stroke|brush|braid|play with) (her|his) (back|feet|hair|head|shoulders|neck)
      to (do|wash) the (dishes|washing up|laundry), doing the (dishes|washing up|laundry|chores)
      to pick (her|him) up from, picking (her|him) up, to run (her|him) a bath, to tidy
      a (clean|tidy) (house|kitchen|flat), surprise, surprised=surprise, to read (aloud|to her)`,
    space: `
      alone time, time alone, me time, quiet time, quiet, peace, peace and quiet, silence
      some space, being (|left) alone, to be (|left) alone, to leave (her|him) alone
      to give (her|him) space, a nap, napping, a lie in, sleeping in, a early night`,
  },

  groups: {
    sealife: `shellfish, fish, squid, octopus`,
    shellfish: `shrimp, crab, lobster, crayfish, mollusc, squid, octopus, bisque`,
    mollusc: `oyster, mussel, clam, scallop, cockle, abalone`,
    shrimp: `
      seafood, scampi, gambas, ebi, goong, kung, har gow, tom yum, pad thai, som tam, tempura
      paella, laksa, gumbo, jambalaya, dim sum, wonton, langoustine`,
    crab: `seafood, california roll, crabcake, crabmeat`,
    clam: `seafood, vongole, chowder`,
    mussel: `seafood, paella`,
    squid: `seafood, paella, octopus`,
    octopus: `takoyaki`,
    fish: `
      seafood, salmon, tuna, cod, haddock, mackerel, sardine, anchovy, seabass, trout, snapper
      halibut, tilapia, catfish, swordfish, herring, kipper, eel, unagi, roe, caviar, sushi, sashimi
      poke, ceviche, fishcake`,
    salmon: `lox, gravlax`,
    anchovy: `caesar salad, puttanesca`,
    sushi: `nigiri, maki, omakase, california roll`,
    raw: `sushi, sashimi, poke, ceviche, tartare, carpaccio, oyster, rare`,
    nut: `
      peanut, almond, cashew, walnut, pecan, pistachio, hazelnut, macadamia, chestnut, pine nut
      nougat, granola, trail mix`,
    peanut: `
      satay, pad thai, som tam, massaman, kung pao, dan dan, gado gado, brittle, trail mix, Snickers
      Reeses, pbj, mixed nuts`,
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
      cannoli, tres leches, korma, tikka masala, chowder, tzatziki`,
    cheese: `
      brie, camembert, cheddar, feta, halloumi, mozzarella, burrata, parmesan, gouda, gruyere, comte
      manchego, stilton, gorgonzola, ricotta, mascarpone, paneer, cheesecake, cheeseburger, pizza
      lasagne, carbonara, alfredo, cacio e pepe, parmigiana, risotto, fondue, raclette, quesadilla
      nachos, toastie, quiche, gratin, poutine, caprese, tiramisu`,
    butter: `croissant, shortbread, brioche, scone, pain au chocolat`,
    egg: `
      omelette, frittata, quiche, shakshuka, carbonara, mayo, aioli, hollandaise, meringue, pavlova
      macaron, custard, flan, creme brulee, souffle, mousse, tiramisu, pastel de nata
      pasteis de nata, french toast, cake, brownie, pancake, waffle, crepe, eggnog, tamago
      tamagoyaki, okonomiyaki`,
    gluten: `
      bread, pasta, pizza, noodles, pastry, cake, cookie, biscuit, brownie, blondie, shortbread
      gingerbread, doughnut, churros, waffle, pancake, crepe, muffin, scone, crumble, tiramisu
      pretzel, cracker, dumplings, tempura, katsu, tonkatsu, schnitzel, fried chicken, couscous
      burrito, wrap, barley, rye, seitan, beer, Oreo, bakery`,
    bread: `
      sourdough, baguette, focaccia, ciabatta, brioche, bagel, toast, toastie, crumpet, naan, roti
      pita, bun, sandwich, panini, banh mi, burger, grilled cheese, flatbread`,
    pastry: `
      croissant, pain au chocolat, danish, eclair, profiteroles, choux, cannoli, baklava, strudel
      pie, tart, quiche, cinnamon roll, sausage roll, pasty, pastel de nata`,
    bakery: `bread, pastry, cake, cookie, brownie, doughnut, muffin, scone`,
    cake: `
      cheesecake, shortcake, cupcake, red velvet, black forest, sponge, gateau, lemon drizzle`,
    pasta: `
      spaghetti, linguine, tagliatelle, fettuccine, penne, rigatoni, macaroni, mac (and|n|&) cheese
      lasagne, ravioli, tortellini, gnocchi, carbonara, bolognese, spag bol, alfredo, cacio e pepe
      vongole, arrabbiata`,
    pizza: `margherita, calzone`,
    burger: `cheeseburger, Big Mac`,
    noodles: `ramen, udon, soba, pho, chow mein, lo mein, khao soi, laksa, yakisoba`,
    dumplings: `gyoza, wonton, bao, xiao long bao, momos, pierogi, dim sum`,
    curry: `
      massaman, panang, korma, tikka masala, vindaloo, butter chicken, rendang, jalfrezi, madras
      khao soi`,
    carbs: `gluten, rice, potato, sugar`,
    rice: `risotto, paella, biryani, congee, sushi, bibimbap, onigiri, donburi`,
    potato: `fries, chips, crisps, mash, wedges, hash browns, gnocchi`,
    soy: `tofu, tempeh, miso, natto, edamame, teriyaki`,
    sesame: `tahini, hummus, halva`,
    chickpea: `hummus, falafel, chana`,
    flesh: `meat, sealife, gelatin`,
    vegan: `flesh, dairy, egg, honey, leather, wool, fur`,
    meat: `
      red meat, poultry, offal, bbq, kbbq, kebab, shawarma, gyro, souvlaki, satay, larb, roast
      katsu, shabu, sukiyaki, khao soi`,
    'red meat': `beef, pork, lamb, goat, venison`,
    beef: `
      steak, steakhouse, ribeye, sirloin, filet mignon, brisket, wagyu, veal, oxtail, pastrami
      burger, meatballs, meatloaf, bolognese, spag bol, lasagne, chilli con carne, stroganoff
      wellington, goulash, bulgogi, yakiniku, kbbq, rendang, pho, gyudon, jerky, biltong, tartare
      carpaccio, birria, carne asada`,
    pork: `
      bacon, ham, gammon, prosciutto, jamon, pancetta, salami, pepperoni, chorizo, sausage
      bratwurst, charcuterie, lard, crackling, ribs, carnitas, al pastor, blt, carbonara, char siu
      tonkatsu, tonkotsu, xiao long bao, gyoza, moo ping, mookata, samgyeopsal, full english, fry up
      bangers and mash, Spam`,
    poultry: `chicken, duck, turkey`,
    chicken: `
      wings, nuggets, karaage, yakitori, tikka, tandoori, khao man gai, tom kha gai, KFC, Nandos`,
    offal: `liver, tripe, pate, foie gras, haggis`,
    halal: `pork, alcohol`,
    kosher: `pork, shellfish`,
    pregnant: `alcohol, raw, brie, camembert, pate, sauna, onsen, roller coasters`,
    gout: `offal, beer, shellfish, red meat, poultry`,
    reflux: `spicy, coffee, soda, sour`,
    cholesterol: `fried, pork belly, bacon, offal`,
    alcohol: `bar, pub, vineyard, winery, brewery, happy hour`,
    wine: `
      prosecco, champagne, cava, bubbly, merlot, malbec, pinot, rioja, shiraz, cabernet, chardonnay
      riesling, sauvignon, sauv blanc, moscato, sangria, mimosa, bellini, spritz, vineyard, winery`,
    beer: `lager, ale, IPA, stout, Guinness, brewery`,
    cocktail: `
      margarita, mojito, martini, negroni, spritz, daiquiri, mimosa, bellini, pina colada
      cosmopolitan, bloody mary, moscow mule, paloma`,
    tequila: `margarita, paloma`,
    gin: `g&t, negroni, martini`,
    rum: `mojito, daiquiri, pina colada`,
    caffeine: `coffee, tea, cola, energy drink`,
    coffee: `
      espresso, americano, latte, cappuccino, macchiato, mocha, cortado, piccolo, cold brew
      pour over, frappuccino, affogato, tiramisu, Starbucks`,
    tea: `green tea, hojicha, oolong, earl grey, english breakfast, chai, darjeeling, assam`,
    'green tea': `green milk tea, sencha`,
    soda: `cola, Sprite, Fanta`,
    sugar: `
      soda, bubble tea, milk tea, Thai tea, milkshake, frappe, frappuccino, lemonade, syrup, honey
      jam`,
    chocolate: `
      brownie, mocha, Nutella, Oreo, KitKat, Kit Kat, Snickers, Reeses, Maltesers, Ferrero
      Kinder Bueno, Toblerone, Twix, Milo, black forest, lava cake, ganache, fudge, smores
      rocky road`,
    spicy: `
      jalapeno, sriracha, wasabi, kimchi, mala, Sichuan, vindaloo, curry, som tam, tom yum, larb
      pad (kra pao|krapow|kra pow|kaprao|kee mao), tteokbokki, buldak, mapo tofu, jerk chicken
      peri peri, buffalo wings, hot wings, Takis`,
    fried: `
      fries, chips, crisps, tempura, katsu, tonkatsu, karaage, nuggets, wings, schnitzel, doughnut
      churros, spring rolls, samosa, onion rings, KFC`,
    fermented: `kimchi, sauerkraut, pickle, natto, kombucha`,
    fruit: `smoothie`,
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
      margherita`,
    mushroom: `shiitake, porcini, enoki, portobello, truffle, funghi`,
    mint: `mojito, spearmint`,
    vegetable: `
      salad, broccoli, cauliflower, spinach, kale, cabbage, sprouts, asparagus, carrot, celery
      courgette, eggplant, okra`,
    flower: `pollen=flower, florist, blossom, sakura`,
    lily: `stargazer, calla`,
    perfume: `candle, incense, diffuser, essential oils`,
    jewellery: `
      earrings, hoops, studs, necklace, pendant, locket, bracelet, bangle, anklet, ring, brooch`,
    wool: `cashmere, merino, mohair, yarn`,
    latex: `balloons`,
    plushie: `Jellycat, Squishmallow`,
    plant: `succulent, cactus, monstera, fern, bonsai, pothos`,
    animal: `zoo, farm, safari`,
    fur: `cat, dog, rabbit, hamster, horse, alpaca, dander=fur`,
    dog: `
      corgi, shiba, dachshund, golden retriever, labrador, pug, poodle, husky, beagle, samoyed
      greyhound`,
    bird: `owl, parrot, pigeon, birdwatching`,
    insect: `butterfly, moth, bee, wasp, cockroach`,
    heights: `
      high places=heights, rooftop, ferris wheel, cable car, roller coasters, hot air balloon
      observation deck, skywalk, skydiving, bungee, paragliding, ziplining, zipline, climbing, cliff
      tower`,
    'deep water': `
      open water=deep water, (of|the) water=deep water, swimming, diving, scuba, snorkelling
      surfing, boat, pool`,
    boat: `cruise, ferry, sailing, kayaking, paddleboarding, yacht`,
    'car ride': `road trip`,
    flying: `helicopter, hot air balloon`,
    crowds: `crowded=crowds, concert, festival, night market, nightclub, clubbing, party`,
    noise: `loud=noise, noisy=noise, bangs=noise, fireworks, concert, nightclub`,
    claustrophobic: `
      (small|tight|enclosed|confined) spaces=claustrophobic, caves, lifts, escape room`,
    corn: `popcorn, polenta, nachos`,
    darkness: `the dark=darkness, caves, haunted house, dim the lights`,
    beach: `snorkelling, scuba, surfing, cruise`,
    horror: `haunted house, zombie, Halloween, Conjuring`,
    stationery: `
      pen, pencils, markers, notebook, journal, planner, sketchbook, washi tape, stickers
      post its`,
    biscuit: `shortbread, gingerbread, Oreo, Biscoff, Tim Tams`,
  },

  traits: {
    extra: `
      sugar, sweet, syrup, honey, ice, milk, cream, whipped cream, whip, foam, topping, pearls, boba
      jelly, cinnamon, spicy, spice, chilli, chili, hot, strong, salt, pepper, msg, onion
      spring onion, garlic, ginger, coriander, cilantro, parsley, mint, celery, cucumber, tomato
      lettuce, pickle, gherkin, olive, capers, anchovy, mushroom, pineapple, raisin, bean
      bean sprouts, sprouts, veg, cheese, butter, mayo, ketchup, mustard, sauce, gravy, wasabi
      jalapeno, lemon, lime, egg, peanut, rice, crust, pulp, bits, dressing, icing, frosting, skin
      sprinkles, sweetener, chocolate, cocoa, caramel, vanilla, drizzle, marshmallow, froth, nutmeg
      water, dill, sesame, vinegar, salad, beetroot, relish`,
    heading: `
      thing, stuff, note, idea, info, misc, random, general, other, tip, type, kind, sort, choice
      pick, option, habit, routine, ritual, tradition, secret, special, current, latest, first
      perfect, great, time, home, house, bed, sofa, couch, kitchen, balcony, desk, shelf, fridge
      freezer, cupboard, car, office, work, town, outside, outdoors, together, childhood, rainy
      sunny, smell, sound, cup, bite, fun, plan, outing, date, activity, adventure, essential
      luxury, indulgent, request, haul, run, fix, fuel, sip, side, listening, viewing, wear
      wardrobe, decor, beauty, craft, interest, gesture, touch, moment, detail, view, bedside
      pantry, elevenses, corner, street, stall, vibe, nostalgia, nostalgic, hometown, seasonal
      festive, everyday, quick, easy, late, early, post, pre, one, celebration, warmer, win, petrol
      station, supermarket, start, bonus, perk, gem, find, discovery, round, nibble`,
    varied: `
      cake, pie, tart, pastry, cookie, biscuit, doughnut, ice cream, candy, chocolate, crisps, bread
      cheese, sandwich, burger, pizza, pasta, noodles, dumplings, sushi, curry, soup, stew, salad, taco
      tea, coffee, juice, cocktail, wine, beer, plant, perfume, lipstick, pen, plushie, board games
      anime, cartoon, podcast, cafe, museum, park, market, tapas, mezze, dim sum, street food
      brunch`,
    occasion: `bedtime, bed time, payday, commute, lunch break, wfh, exam, deadline, shift`,
    intensifier: `too much, no end, no cap, like mad, like hell, something awful`,
    omitter: `skip, skip the, lose the, cut the, drop the`,
    leadIn: `from, near, opposite, behind, brand, style, flavour, flavor, flavoured`,
    prefix: `our`,
    hedge: `
      some, still, gotta, gonna, check, waiting, working, research, doesnt, havent, hasnt
      not, hard`,
    pursuit: `
      eats, buys, bought, ordered, chooses, chose, grabs, grabbed, finishes, finished, keeps
      kept, saves, saved, wears, wore, watches, watched, listens, listens to, visits, visited, follows
      photographs, munches, snacks on, hunts, brings, picks up, packs, cooks`,
    frequency: `
      every, every time, every single time, each time, whenever, always, daily, weekly, nightly, all
      whole, entire, everywhere, constantly, regularly, for hours, dozens, nonstop, non stop`,
    sentenceMark: `
      she, he, hes, him, it, its, they, theyre, is, are, has, tongue, mouth, lips, face, nose
      eyes, ears, finger, neck, apparently, her words`,
    letUp: `
      resist, refuse, refused, get enough, (say|said) no, (turn|turned) (|it|them|one) down, pass up
      (walk|go) past, go wrong, put (it|them) down, have (too many|enough), enough of
      let (|it|them) go, leave (it|them) alone, keep (her|his) hands off, sit still for
      help herself, be trusted, beat, shut up
      (stop|stopped) (eating|talking|going on|watching|playing|buying|listening|smiling|grinning|laughing|singing|humming|reading|wearing|thinking|raving|looking|staring|sniffing|ordering|mentioning|asking|at one)
      share, fail, failed, get old, tire, tired, bored, (tired|sick) of, disappoint, skips
      take (it|them) off, taken (it|them) off, happier, (be|been) happier, drag her (out|away)
      keep her (out|away), get her (out|off)
      (stop|stopped) (telling|showing|using|dancing|giggling|quoting|snacking|drinking|rewatching|scrolling|sending|saying)`,
  },

  lyrics: `
    love, loved, loving, lover, in love, like, want, wanted, need, into, adore, enjoy, crazy for
    crazy about, mad about, addicted, dream, dreams, dreaming, wish, happy, happier, happiness, joy
    heaven, smile, best, the best, top, our, cure, help, treasure, hate, die, dies, died, dying
    dead, death, to die for, die hard, kill, killed, killing, deadly, fatal, toxic, poison
    dangerous, danger, bad, hell, hurt, hurts, pain, sick, bleeding, broken, burn, sting, cry
    crying, tears, heartbreak, lost, fear, scared, afraid, panic, nightmare, attack, crash, grave
    ashes, doctor, dr, hospital, numb, breathe, breathing, careful, faith, vow, sober, no more
    anymore, no way, ugly, stupid, silly, dumb, weird, dust, enemy, nothing, whatever, ok, okay
    alright, later, changes, change, ask, unknown, forgotten, anti, against, give up, giving up
    used to, rush, hide, got, get, was, were, had, did, would, will, could, should, must, said, say
    made, make, take, took, think, tell, told, leave, left, turn, found, find, felt, heard, saw
    came, because, cause, since, once, almost, never been, try, goes, gave, tear, cried, cries
    weeps, hurting, ache, broke, torn, bleed, bruises, burns, choke, dizzy, faint, drowning, sore
    scary, fears, ill, cure, medicine, pills, disease, therapy, trauma, funeral, buried, cemetery
    grief, loss, mourning, widow, evil, the devil, sin, cursed, a crime, criminal, war, the war
    affair, cheating, heartbroken, bittersweet, remind, reminds, insomnia, vertigo, anxiety
    hangover, trash, nasty, rude, junk, miserable, miserables, terrible, horrible, worst, gave up
    kill me, takes, makes, says, goes, gets, keeps, thinks, thought, happened, started, might
    stop, to stop, trouble, villain, agony, emergency`,
};
