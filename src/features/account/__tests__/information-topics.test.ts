import { INFORMATION_TOPICS } from '../components/information-topics';
import { informationEn } from '../locales/information.en';

test('every section of text is on exactly one page', () => {
  const sectionNames = Object.values(INFORMATION_TOPICS).flatMap(({ lead, sections }) => [
    lead,
    ...sections.map(({ name }) => name),
  ]);

  expect(sectionNames.sort()).toEqual(Object.keys(informationEn.sections).sort());
});
