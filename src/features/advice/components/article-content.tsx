import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Badge } from '../../../components/badge';
import { Card } from '../../../components/card';
import { Column, Divider } from '../../../components/layout';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { CATEGORY_ICONS } from '../domain/categories';
import { estimateReadingMinutes } from '../domain/reading-time';
import { MarkdownBody } from './markdown-body';

interface ArticleContentProps {
  readonly article: Pick<Schemas['Article'], 'category' | 'title' | 'bodyMarkdown'>;
  /** Absent in the editor's preview. */
  readonly updatedAt?: string;
}

export function ArticleContent({ article, updatedAt }: ArticleContentProps): ReactElement {
  const { category, title, bodyMarkdown } = article;
  const { t } = useTranslation('advice');
  const { formatDayMonthYear } = useFormatter();
  const details = [
    t('readingTime', { minutes: estimateReadingMinutes(bodyMarkdown) }),
    updatedAt && t('updatedAt', { date: formatDayMonthYear(updatedAt).replaceAll(' ', '\u00A0') }),
  ];
  return (
    <Card>
      <Badge tone="info" icon={CATEGORY_ICONS[category]} label={t(`categories.${category}`)} />
      <Column gap="xs">
        <AppText variant="display" role="heading">
          {title}
        </AppText>
        <AppText variant="secondary">{details.filter(Boolean).join(' · ')}</AppText>
      </Column>
      <Divider />
      <MarkdownBody markdown={bodyMarkdown} />
    </Card>
  );
}
