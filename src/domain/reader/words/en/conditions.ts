import type { ConditionLists } from '../lists';

export const conditions: ConditionLists = {
  diabetic: `
    diabetes, diabetic, prediabetes, prediabetic, pre diabetic, pre diabetes, type 2, type two
    t 2, a 1 c, hba 1 c, insulin, metformin, glucose, blood sugar, high sugar, sugar levels
    (sugar|sugars) (is|are|was|were|came back) (|too |a bit |way )(high|up), gestational, cavities
    tooth decay, insulin resistance, insulin resistant`,
  cholesterol: `
    cholesterol, statins, ldl, triglycerides, fatty liver, gallbladder, gall bladder, gallstones
    pancreatitis, heart attack, stent, bypass, low fat, angina, heart disease`,
  hypertension: `
    blood pressure, bp, hypertension, low sodium, low salt, heart failure, pressure is high
    pressure is up, pressure was, fluid retention, water pills, edema, oedema, menieres
    preeclampsia`,
  gout: `gout, uric acid`,
  ulcer: `
    ulcer, reflux, acid reflux, gerd, gord, heartburn, gastritis, gastric, hyperacidity, acidity
    hiatus hernia, lpr, barretts, h pylori`,
  pregnant: `
    pregnant, pregnancy, preggo, expecting, trimester, weeks along, weeks gone, baby due
    baby comes, baby arrives, baby on the way, midwife, bub arrives, bub comes, bub is due
    the baby is born, wks pregnant, antenatal, prenatal, morning sickness, til the baby
    till the baby, until the baby, after the baby, up the duff, wks along`,
  coeliac: `coeliac, celiac, is gluten free, gone gluten free`,
  lactose: `lactose, lactaid, is dairy free, gone dairy free`,
  hayfever: `hay fever, hayfever`,
  sober: `
    sober, sobriety, teetotal, alcoholic, aa, in recovery, on the wagon, dry january, dry july
    off the drink, off the booze, off the grog, doesnt drink anymore
    (quit|stopped|gave up|given up|no|not) drinking, ivf, trying for a baby, drink problem
    drinking problem, rehab, the pledge`,
  denture: `
    dentures, false teeth, braces, new teeth, tmj, wisdom teeth, root canal, veneers, new crown
    cracked tooth, jaw surgery, invisalign, dysphagia, trouble swallowing, cant chew`,
  'leg injury': `
    acl, meniscus, achilles, plantar fasciitis, shin splints, crutches, moon boot, hip replacement
    knee replacement, new hip, new knee, bunion, sprained ankle, broken ankle, broken foot
    broken leg, bad knee, bad hip, stress fracture, runners knee, walking frame, zimmer
    podiatrist, plantar`,
  'arm injury': `rotator cuff, frozen shoulder, tennis elbow`,
  'back injury': `
    bad back, back pain, back injury, back surgery, lower back, slipped disc, herniated disc
    bulging disc, sciatica, back went, did her back, put her back out, back is out, backs gone
    back spasms, back op, spinal, whiplash, l 4, l 5, hernia, c section, scoliosis, pelvic floor
    slip disc, disc bulge, pinched nerve, spondylosis, stenosis`,
  seasick: `seasick, sea sick, seasickness`,
  carsick: `carsick, car sick`,
  'motion sick': `(motion|travel) (sick|sickness)`,
  halal: `halal, haram, muslim`,
  hindu: `hindu, guan yin`,
  pescatarian: `pescatarian, pescetarian`,
  vegetarian: `vegetarian, is veggie, went veggie, gone veggie, pure veg`,
  vegan: `vegan, plant based`,
  'alpha gal': `alpha gal`,
  keto: `keto, low carb`,
  vertigo: `vertigo`,
  asthma: `asthma, copd, emphysema`,
  nonswimmer: `(cant|cannot) swim`,
  claustrophobic: `claustrophobic, claustrophobia`,
  warfarin: `warfarin, blood thinners, coumadin`,
  kosher: `(keeps|is|eats|strictly|only) kosher, kosher`,
  ibs: `ibs, fodmap`,
  'liver disease': `cirrhosis, hepatitis, liver disease, liver results, liver enzymes, her liver`,
  'kidney disease': `
    kidneys, kidney disease, ckd, dialysis, egfr, nephrologist, renal, kidney numbers
    kidney function`,
  'skin cancer': `melanoma, skin cancer, lupus, bcc, accutane, roaccutane`,
  tinnitus: `tinnitus, audiologist, hyperacusis, hearing loss, ears ring, ears ringing`,
  mormon: `mormon, lds`,
  jain: `jain`,
  diverticulitis: `diverticulitis, diverticulosis`,
  favism: `g 6 pd, favism`,
  'kidney stone': `kidney stone`,
  arrhythmia: `arrhythmia, afib, a fib, atrial fibrillation, svt`,
  immunosuppressed: `
    chemo, chemotherapy, immunocompromised, immunosuppressed, transplant, neutropenic`,
  slimming: `
    slimming, slimming world, weight watchers, losing weight, lose weight, ozempic, wegovy
    mounjaro, gastric sleeve`,
  breastfeeding: `breastfeeding`,
  'hand injury': `
    carpal tunnel, rsi, trigger finger, de quervains, broken wrist, broken arm, broken collarbone
    in a sling`,
  concussion: `concussion, concussed`,
  'eye surgery': `lasik, laser eye, cataract, eye surgery, detached retina`,
  'ear injury': `eardrum, ear drum, ear infection, grommets, surfers ear`,
  'voice injury': `nodules, vocal cords, vocal rest, voice rest, laryngitis`,
  epilepsy: `epilepsy, epileptic, seizure, photosensitive`,
  osteoporosis: `
    osteoporosis, osteopenia, bone density, brittle bones, dexa, fall risk, falls risk
    take a fall, unsteady`,
  haemochromatosis: `haemochromatosis, hemochromatosis, ferritin`,
  'sensitive teeth': `sensitive teeth, tooth enamel`,
};
