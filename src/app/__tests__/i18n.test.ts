import { createI18n } from '../i18n';

const i18n = createI18n('en');

/** Replaces each text of a resource tree with the sorted names of its placeholders. */
function extractPlaceholders(node) {
  if (typeof node === 'string') {
    return [...new Set(node.match(/\{\{.+?\}\}/g))].sort();
  }
  return Object.fromEntries(
    Object.entries(node).map(([key, child]) => [key, extractPlaceholders(child)]),
  );
}

test('English and French texts have the same keys and placeholders', () => {
  expect(extractPlaceholders(i18n.getDataByLanguage('fr'))).toEqual(
    extractPlaceholders(i18n.getDataByLanguage('en')),
  );
});

test('an inserted value is neither escaped nor expanded', () => {
  const city = 'L’Haÿ <b> & $t(appName)';

  expect(i18n.t('quotes:empty.message', { radiusKm: 30, city })).toContain(city);
});
