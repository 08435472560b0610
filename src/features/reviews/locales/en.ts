export const reviewsEn = {
  title: 'Reviews',
  seeAll: 'See all reviews',
  count_one: '{{count}} review',
  count_other: '{{count}} reviews',
  anonymous: 'Former customer',
  stars: '{{stars}} out of 5',
  verified: 'Every review comes from a repair booked on Galbe.',
  empty: {
    title: 'No reviews yet',
    message: 'Drivers can review this shop once their repair is finished.',
  },
  own: 'Your review',
  form: {
    title: 'How was the repair?',
    starsLabel: 'Rating',
    starsRequired: 'Choose from 1 to 5 stars.',
    text: 'Your comment (optional)',
    hint: 'Published with your first name and initial.',
    tooLong: 'A comment has at most {{limit}} characters.',
    submit: 'Publish my review',
  },
};
