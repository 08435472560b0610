import type { insuranceEn } from './en';

export const insuranceFr: typeof insuranceEn = {
  title: 'Payer ou déclarer ?',
  link: 'Comparez avec votre franchise et votre prime.',
  repairPrice: 'Prix estimé',
  fault: 'Qui est responsable ?',
  faults: { driver: 'Moi', shared: 'Les deux', none: 'Pas moi' },
  faultHints: {
    driver: 'Même contre un mur ou un poteau.',
    shared: 'Les torts sont partagés avec un autre conducteur.',
    none: 'Un tiers, ou un bris de glace : pas de malus. Saisissez 0 s’il n’y a pas de franchise.',
  },
  fields: {
    deductible: { label: 'Franchise', rule: 'De 0 à 10 000 €.' },
    premium: { label: 'Prime annuelle', rule: 'De 100 à 20 000 €.' },
    coefficient: { label: 'Coefficient de bonus-malus', rule: 'De 0,50 à 3,50, par exemple 0,80.' },
  },
  coefficientHint: 'Sur votre avis d’échéance : 0,80 pour 20 % de bonus.',
  incomplete: 'Saisissez votre prime et votre coefficient pour voir ce qui coûte le moins.',
  verdicts: {
    pay: 'Payer vous-même coûte {{difference}} de moins que passer par l’assurance.',
    claim: 'Passer par l’assurance coûte {{difference}} de moins que payer vous-même.',
    neither: 'Les deux coûtent autant.',
    declare: 'Déclarez cet accident : le malus peut s’appliquer même si vous payez la réparation.',
  },
  chart: {
    pay: 'Payer vous-même',
    claim: 'Assurance',
    repair: 'Réparation',
    deductible: 'Franchise',
    extraPremium: 'Hausse de prime sur 3 ans',
  },
  coefficients: 'Votre coefficient sur trois ans',
  notesTitle: 'Bon à savoir',
  declaration: 'Déclarez toujours à votre assureur un accident qui implique quelqu’un d’autre.',
  footnote:
    'À condition que votre contrat couvre ce dégât. Après trois ans à 0,50, le premier accident est sans malus. Vos chiffres restent sur ce téléphone.',
};
