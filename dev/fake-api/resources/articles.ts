import type { Schemas } from '../../../src/core/api/types';
import type { TableFactory } from '../database';
import type { Handlers } from '../operation';

export const TYRE_ARTICLE: Schemas['Article'] = {
  id: '0a000000-0000-4000-8000-000000000001',
  category: 'maintain',
  language: 'en',
  title: 'Check your tyres',
  bodyMarkdown: '## Pressure\n\nMeasure it once a month, on cold tyres.',
  published: true,
  updatedAt: '2027-01-04T10:00:00Z',
};

const FRENCH_TYRE_ARTICLE: Schemas['Article'] = {
  ...TYRE_ARTICLE,
  id: '0a000000-0000-4000-8000-000000000002',
  language: 'fr',
  title: 'Vérifier ses pneus',
  bodyMarkdown: '## Pression\n\nMesurez-la une fois par mois, à froid.',
};

const createArticleTable: TableFactory<Schemas['Article']> = () =>
  new Map([TYRE_ARTICLE, FRENCH_TYRE_ARTICLE].map((article) => [article.id, article]));

export const handlers: Handlers = {
  'GET /articles': ({ query }, database) => ({
    items: [...database.getTable(createArticleTable).values()].filter(
      ({ language, published }) => published && language === query.get('language'),
    ),
  }),

  'GET /curation/articles': (_call, database) => ({
    items: [...database.getTable(createArticleTable).values()],
  }),

  'PUT /curation/articles/{articleId}': ({ params, body }, database) => {
    const article = { ...body, id: params.articleId, updatedAt: new Date().toISOString() };
    database.getTable(createArticleTable).set(article.id, article);
    return article;
  },

  'DELETE /curation/articles/{articleId}': ({ params }, database) => {
    database.getTable(createArticleTable).delete(params.articleId);
    return undefined;
  },
};
