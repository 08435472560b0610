export const informationEn = {
  ranking: { title: 'How results are ranked' },
  privacy: { title: 'Privacy' },
  credits: { title: 'Data credits' },
  sections: {
    eligibility: {
      title: 'Which shops appear',
      body: 'Only shops that we have approved against our quality charter. They are within 30 km of you, or 60 km if you widen the search, and their services cover your reason, every damage and all your filters.',
    },
    order: {
      title: 'In which order',
      body: 'You choose: closest (the default), cheapest or best rated. We show the first three. A tie goes to the closer shop, and shops without a review come last under best rated.',
    },
    placement: {
      title: 'No paid placement',
      body: 'A shop cannot pay to appear or to rank higher. An offer counts only through the price that it lowers.',
    },
    prices: {
      title: 'Where prices come from',
      body: 'We apply each shop’s own hourly rates and parts markup to the work estimated from your photos, deduct its best current offer, and add 20% tax. The estimate is indicative: the shop confirms the price, within ±30%, before you book.',
    },
    ratings: {
      title: 'Where ratings come from',
      body: 'Only a driver whose repair was booked on Galbe and completed can leave a review. A driver’s latest review of a shop is the one that counts.',
    },
    guests: {
      title: 'Without an account',
      body: 'Your requests are linked to this phone by a random identifier. They expire after 7 days, and their photos are then deleted. You can remove them earlier from the Account tab.',
    },
    photos: {
      title: 'Your photos',
      body: 'Photos stay on your phone until you tap Analyse. Our own server analyses them, and stores them without their metadata, such as the position where they were taken.',
    },
    training: {
      title: 'Training our model',
      body: 'Your photos train our model only if you turn on “Help improve damage recognition” in your account. It is off by default, and always off for guests. We then use the damage photos of your finished repairs, with the type and severity that the shop confirmed, and never your name, contact details or messages. Faces and number plates in a photo are not hidden. Turning it off keeps your photos out of later training; it does not change a model that is already trained.',
    },
    position: {
      title: 'Your position',
      body: 'We use your position or postcode to find shops near you. A shop sees your town and the distance, never your position.',
    },
    sharing: {
      title: 'What a shop receives',
      body: 'Only the shop that you request sees your photos, notes and messages, and the vehicle and deadline if you gave them. It receives your name, mobile number, email and number plate only when you book a slot there.',
    },
    tracking: {
      title: 'No tracking',
      body: 'Galbe has no advertising and no third-party trackers.',
    },
    leaving: {
      title: 'Leaving',
      body: 'Signing out removes your cases, draft and reminders from this phone. Deleting your account erases your contact details, photos and messages. Completed repairs remain in the shops’ statistics, without your name.',
    },
    openWork: {
      title: 'Built on open work',
      body: 'Galbe’s towns, map and damage recognition rely on what these people and projects have shared.',
    },
    postcodes: {
      title: 'Postcodes and towns',
      body: 'Insee, La Poste and DGCL, via Etalab, under the Licence Ouverte. We filtered and joined these data.',
    },
    towns: {
      title: 'Positions of towns',
      body: 'GeoNames (geonames.org) and SimpleMaps (simplemaps.com), under the Creative Commons Attribution 4.0 licence. We averaged their positions by postcode.',
    },
    map: {
      title: 'Map',
      body: 'Coast and border: © OpenStreetMap contributors (openstreetmap.org/copyright), under the Open Database License (opendatacommons.org/licenses/odbl). Roads, rivers, lakes, built-up areas and departments: Natural Earth (naturalearthdata.com), in the public domain. Towns: the sources above. We cropped, simplified and smoothed these data. The map is drawn with Leaflet (leafletjs.com), under the BSD 2-Clause licence.',
    },
    model: {
      title: 'Damage recognition',
      body: 'Our model builds on the MobileNetV2 weights of Google’s MediaPipe Objectron, under the Apache 2.0 licence.',
    },
    trainingPhotos: {
      title: 'Training photos',
      body: 'Humans in the Loop (CC0), COCO and its Flickr photographers, Oxford-IIIT Pet, TACO, Brad Dwyer, heliyahasani, and the Roboflow workspaces akshay-g-n, corrosion-try, dlfinal-b1zeu, inhouse-objects-detection, machine-learning-y5rry, minorproject-f1efr, object-detection, project-kmnth, ritik-ahlawat, seva-at1qy and waste-object-detection, under CC BY or MIT licences or in the public domain.',
    },
    typefaces: {
      title: 'Typefaces',
      body: 'Lexend, © 2019 The Lexend Project Authors, and Source Sans 3, © 2010–2024 Adobe, under the SIL Open Font License 1.1.',
    },
    icons: {
      title: 'Icons',
      body: 'Lucide (lucide.dev), under the ISC licence.',
    },
  },
};
