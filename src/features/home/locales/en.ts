export const homeEn = {
  hero: {
    title: 'Scratch or dent?\nGet a price from a photo.',
    message: 'Vetted body shops near you.',
    guestMessage: 'Vetted body shops near you.\nNo account needed.',
  },
  howItWorks: 'How it works',
  steps: {
    photograph: { title: 'Photograph the damage', message: 'We recognise it in seconds.' },
    compare: { title: 'Compare real prices', message: 'From each shop’s own hourly rates.' },
    choose: { title: 'Choose a vetted shop', message: 'Each has signed our quality charter.' },
  },
};
