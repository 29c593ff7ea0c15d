import type { ConditionLists } from '../lists';

export const conditions: ConditionLists = {
  diabetic: `
    diabetes, diabetic, prediabetes, prediabetic, pre diabetic, pre diabetes, type 2, type two
    t 2, a 1 c, hba 1 c, insulin, metformin, glucose, blood sugar, high sugar, sugar levels
    (sugar|sugars) (is|are|was|were|came back) (|too |a bit |way )(high|up), gestational, cavities
    tooth decay, insulin resistance, insulin resistant, type 1, type one, t 1 d, t 2 d, her sugars
    his sugars, borderline sugar, sugar problem, has sugar, glucometer, finger prick, gliclazide
    low sugar, low gi, fillings, endocrinologist`,
  cholesterol: `
    cholesterol, ldl, triglycerides, fatty liver, gallbladder, gall bladder, gallstones
    pancreatitis, heart attack, stent, bypass, low fat, angina, heart disease
    lipids, arteries, blocked artery, heart scare, angioplasty, gall stones`,
  hypertension: `
    blood pressure, bp, hypertension, low sodium, low salt, heart failure, pressure is high
    pressure is up, pressure was, fluid retention, water pills, edema, oedema, menieres
    preeclampsia, high pressure, mini stroke
    (the|her|his) stroke, chf, dash diet`,
  gout: `gout, uric acid, urate, allopurinol`,
  ulcer: `
    ulcer, reflux, acid reflux, gerd, gord, heartburn, gastritis, gastric, hyperacidity, acidity
    hiatus hernia, lpr, barretts, h pylori, omeprazole, gaviscon, antacids, tums, nexium
    oesophagitis, esophagitis, hiatal hernia, stomach acid, stomach lining, silent reflux`,
  pregnant: `
    pregnant, pregnancy, preggo, expecting, trimester, weeks along, weeks gone, baby due
    baby comes, baby arrives, baby on the way, midwife, bub arrives, bub comes, bub is due
    the baby is born, wks pregnant, antenatal, prenatal, morning sickness, til the baby
    till the baby, until the baby, after the baby, up the duff, wks along, shes due, bubs
    baby bump, til baby, until baby, 12 week scan, 20 week scan, obstetrician`,
  coeliac: `
    coeliac, celiac, is gluten free, gone gluten free, glutened, strictly gluten free, is gf
    gone gf`,
  lactose: `lactose, lactaid, is dairy free, gone dairy free, casein, cmpa, milk protein`,
  hayfever: `hay fever, hayfever, pollen count, rhinitis`,
  sober: `
    sober, sobriety, teetotal, alcoholic, aa, in recovery, on the wagon, dry january, dry july
    off the drink, off the booze, off the grog, doesnt drink anymore
    (quit|stopped|gave up|given up|no|not) drinking, ivf, trying for a baby, drink problem
    drinking problem, the pledge, off alcohol, on the dry, one year dry, sober curious, 12 steps
    antabuse, methotrexate, alcohol free now, no drink, dry since, not a drop
    (gave|given) up the drink, with drink, on the drink`,
  denture: `
    dentures, false teeth, braces, new teeth, tmj, wisdom teeth, root canal, veneers, new crown
    cracked tooth, jaw surgery, invisalign, dysphagia, trouble swallowing, cant chew, orthodontist
    aligners, implants, loose teeth, broken tooth, cannot chew, bridgework, soft food only
    soft foods only, soft diet, swallowing, choking, choked`,
  'leg injury': `
    acl, meniscus, achilles, plantar fasciitis, shin splints, hip replacement, knee replacement
    new hip, new knee, bunion, sprained ankle, bad knee, bad hip, runners knee, walking frame
    zimmer, podiatrist, plantar, mcl, cartilage, ligament, kneecap, patella, bone on bone
    walking stick, rollator, heel spur, knee op, hip op`,
  'arm injury': `
    rotator cuff, frozen shoulder, tennis elbow, labrum, impingement, golfers elbow, bursitis`,
  'back injury': `
    bad back, back pain, back injury, back surgery, lower back, slipped disc, herniated disc
    bulging disc, sciatica, back went, did her back, put her back out, back is out, backs gone
    back spasms, back op, spinal, whiplash, l 4, l 5, hernia, c section, scoliosis, pelvic floor
    slip disc, disc bulge, pinched nerve, spondylosis, stenosis, vertebra, vertebrae, lumbar
    discectomy, spinal fusion, lumbago, prolapse, caesarean, cesarean, coccyx, tailbone
    threw her back out, did his back`,
  seasick: `seasick, sea sick, seasickness, sea legs, sick on boats, sea sickness`,
  carsick: `carsick, car sick`,
  'motion sick': `(motion|travel) (sick|sickness)`,
  halal: `halal, haram, muslim, converted to islam, islam, shahada`,
  hindu: `hindu, guan yin, kuan yin`,
  pescatarian: `pescatarian, pescetarian`,
  vegetarian: `
    vegetarian, is veggie, went veggie, gone veggie, pure veg, is veg, turned veggie, turned veg
    meat free now, amrit, amritdhari`,
  vegan: `vegan, plant based`,
  'alpha gal': `alpha gal`,
  keto: `keto, low carb`,
  vertigo: `vertigo, bppv, labyrinthitis, inner ear, vestibular`,
  asthma: `
    asthma, copd, emphysema, asthmatic, bronchitis, ventolin, puffer, nebuliser, on oxygen
    pulmonologist`,
  nonswimmer: `(cant|cannot) swim, (nearly|almost) drowned, near drowning, never learned to swim`,
  claustrophobic: `claustrophobic, claustrophobia`,
  warfarin: `warfarin, blood thinners, coumadin, inr, anticoagulant`,
  kosher: `(keeps|is|eats|strictly|only) kosher, kosher`,
  ibs: `ibs, fodmap`,
  'liver disease': `cirrhosis, hepatitis, liver disease, liver results, liver enzymes, her liver`,
  'kidney disease': `
    kidneys, kidney disease, ckd, dialysis, egfr, renal, kidney numbers, kidney function
    creatinine, kidney failure`,
  'skin cancer': `
    melanoma, skin cancer, lupus, bcc, accutane, roaccutane, basal cell, squamous, mole removed
    sun damage, sle, melasma, photosensitivity`,
  tinnitus: `
    tinnitus, audiologist, hyperacusis, hearing loss, ears ring, ears ringing, ringing in her ears
    noise sensitive`,
  mormon: `mormon, lds`,
  jain: `jain`,
  diverticulitis: `diverticulitis, diverticulosis`,
  favism: `g 6 pd, favism`,
  'kidney stone': `kidney stone`,
  arrhythmia: `
    arrhythmia, afib, a fib, atrial fibrillation, svt, irregular heartbeat, tachycardia
    heart races, racing heart, heart flutter, ectopic beats`,
  immunosuppressed: `
    chemo, chemotherapy, immunocompromised, immunosuppressed, transplant, neutropenic, neutrophils
    white count, immune system`,
  slimming: `
    slimming, slimming world, weight watchers, losing weight, lose weight, ozempic, wegovy
    mounjaro, gastric sleeve, calorie deficit, bariatric`,
  breastfeeding: `breastfeeding`,
  'hand injury': `
    carpal tunnel, rsi, trigger finger, de quervains, broken wrist, broken arm, broken collarbone
    in a sling, tendinitis, scaphoid, arthritic hands`,
  concussion: `concussion, concussed`,
  'eye surgery': `lasik, laser eye, cataract, eye surgery, detached retina`,
  'ear injury': `eardrum, ear drum, ear infection, grommets, surfers ear`,
  'voice injury': `nodules, vocal cords, vocal rest, voice rest, laryngitis`,
  epilepsy: `epilepsy, epileptic, seizure, photosensitive`,
  osteoporosis: `
    osteoporosis, osteopenia, bone density, brittle bones, dexa, fall risk, falls risk
    take a fall, unsteady, had a fall, another fall, balance is (bad|gone|poor), parkinsons`,
  haemochromatosis: `haemochromatosis, hemochromatosis, ferritin`,
  'sensitive teeth': `sensitive teeth, tooth enamel`,
  raynauds: `raynauds, chilblains, sickle cell`,
  histamine: `histamine, mcas`,
  immobile: `
    crutches, moon boot, stress fracture, broken (ankle|foot|leg), non weight bearing
    off her (feet|foot)`,
  'low vision': `macular, glaucoma, partially sighted, eye strain, dry eye, sight is going`,
  'open wound': `(new|fresh) (tattoo|piercing), skin graft`,
  'lung injury': `collapsed lung, pneumothorax`,
  'thyroid disease': `hyperthyroid, overactive thyroid, graves disease, radioiodine`,
  'bowel disease': `stoma, ileostomy, low residue, low fibre, low fiber`,
  fatigue: `long covid, chronic fatigue, cfs, myocarditis, glandular fever`,
};
