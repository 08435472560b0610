import type { informationEn } from './information.en';

export const informationFr: typeof informationEn = {
  ranking: { title: 'Classement des résultats' },
  privacy: { title: 'Confidentialité' },
  credits: { title: 'Sources des données' },
  sections: {
    eligibility: {
      title: 'Quels ateliers apparaissent',
      body: 'Uniquement des ateliers que nous avons agréés selon notre charte qualité. Ils sont à moins de 30 km de vous, ou 60 km si vous élargissez la recherche, et leurs services couvrent votre motif, chaque dégât et tous vos filtres.',
    },
    order: {
      title: 'Dans quel ordre',
      body: 'Vous choisissez : le plus proche (par défaut), le moins cher ou le mieux noté. Nous affichons les trois premiers. À égalité, le plus proche passe devant, et les ateliers sans avis viennent en dernier dans le tri par note.',
    },
    placement: {
      title: 'Aucune mise en avant payante',
      body: 'Un atelier ne peut pas payer pour apparaître ni pour être mieux classé. Une offre ne compte que par la baisse de prix qu’elle apporte.',
    },
    prices: {
      title: 'D’où viennent les prix',
      body: 'Nous appliquons les taux horaires et la marge sur pièces de chaque atelier aux travaux estimés d’après vos photos, déduisons sa meilleure offre en cours et ajoutons 20 % de TVA. L’estimation est indicative : l’atelier confirme le prix, à ±30 %, avant votre réservation.',
    },
    ratings: {
      title: 'D’où viennent les notes',
      body: 'Seul un automobiliste dont la réparation a été réservée sur Galbe puis terminée peut laisser un avis. Seul son dernier avis sur un atelier compte dans la note.',
    },
    guests: {
      title: 'Sans compte',
      body: 'Vos demandes sont liées à ce téléphone par un identifiant aléatoire. Elles expirent après 7 jours, et leurs photos sont alors supprimées. Vous pouvez les supprimer plus tôt depuis l’onglet Compte.',
    },
    photos: {
      title: 'Vos photos',
      body: 'Les photos restent sur votre téléphone jusqu’au lancement de l’analyse. Notre propre serveur les analyse et les conserve sans leurs métadonnées, comme le lieu de la prise de vue.',
    },
    training: {
      title: 'Entraînement de notre modèle',
      body: 'Vos photos n’entraînent notre modèle que si vous activez « Améliorer la reconnaissance des dégâts » dans votre compte. Ce réglage est désactivé par défaut, et toujours sans compte. Nous utilisons alors les photos de dégâts de vos réparations terminées, avec le type et la gravité confirmés par l’atelier, jamais vos nom, coordonnées ou messages. Les visages et les plaques visibles sur une photo ne sont pas masqués. Le désactiver exclut vos photos des entraînements suivants, sans modifier un modèle déjà entraîné.',
    },
    position: {
      title: 'Votre position',
      body: 'Votre position ou votre code postal sert à trouver des ateliers près de vous. Un atelier voit votre commune et la distance, jamais votre position.',
    },
    sharing: {
      title: 'Ce que reçoit un atelier',
      body: 'Seul l’atelier que vous sollicitez voit vos photos, vos notes et vos messages, ainsi que le véhicule et l’échéance si vous les avez indiqués. Il ne reçoit vos nom, numéro de mobile, e-mail et immatriculation que si vous y réservez un créneau.',
    },
    tracking: {
      title: 'Aucun pistage',
      body: 'Galbe ne contient ni publicité ni traceur tiers.',
    },
    leaving: {
      title: 'Si vous partez',
      body: 'La déconnexion retire de ce téléphone vos dossiers, votre brouillon et vos rappels. La suppression du compte efface vos coordonnées, vos photos et vos messages. Les réparations terminées restent dans les statistiques des ateliers, sans votre nom.',
    },
    openWork: {
      title: 'Des ressources ouvertes',
      body: 'Les communes, la carte et la reconnaissance des dégâts de Galbe reposent sur ce que ces personnes et ces projets ont partagé.',
    },
    postcodes: {
      title: 'Codes postaux et communes',
      body: 'Insee, La Poste et DGCL, via Etalab, sous Licence Ouverte. Nous avons filtré et croisé ces données.',
    },
    towns: {
      title: 'Position des communes',
      body: 'GeoNames (geonames.org) et SimpleMaps (simplemaps.com), sous licence Creative Commons Attribution 4.0. Nous avons moyenné leurs positions par code postal.',
    },
    map: {
      title: 'Carte',
      body: 'Littoral et frontière : © les contributeurs d’OpenStreetMap (openstreetmap.org/copyright), sous licence Open Database (opendatacommons.org/licenses/odbl). Routes, cours d’eau, lacs, zones urbaines et départements : Natural Earth (naturalearthdata.com), dans le domaine public. Communes : les sources ci-dessus. Nous avons découpé, simplifié et lissé ces données. La carte est dessinée avec Leaflet (leafletjs.com), sous licence BSD à deux clauses.',
    },
    model: {
      title: 'Reconnaissance des dégâts',
      body: 'Notre modèle s’appuie sur les poids MobileNetV2 de MediaPipe Objectron (Google), sous licence Apache 2.0.',
    },
    trainingPhotos: {
      title: 'Photos d’entraînement',
      body: 'Humans in the Loop (CC0), COCO et ses photographes Flickr, Oxford-IIIT Pet, TACO, Brad Dwyer, heliyahasani, et les espaces Roboflow akshay-g-n, corrosion-try, dlfinal-b1zeu, inhouse-objects-detection, machine-learning-y5rry, minorproject-f1efr, object-detection, project-kmnth, ritik-ahlawat, seva-at1qy et waste-object-detection, sous licence CC BY ou MIT ou dans le domaine public.',
    },
    typefaces: {
      title: 'Polices de caractères',
      body: 'Lexend, © 2019 The Lexend Project Authors, et Source Sans 3, © 2010–2024 Adobe, sous licence SIL Open Font License 1.1.',
    },
    icons: {
      title: 'Icônes',
      body: 'Lucide (lucide.dev), sous licence ISC.',
    },
  },
};
