import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Badge } from '../../../components/badge';
import { Card } from '../../../components/card';
import { IconTile } from '../../../components/icon-tile';
import { Column, Divider, Row } from '../../../components/layout';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { CATEGORY_ICONS } from '../../advice/domain/categories';

interface ArticleCardProps {
  readonly article: Schemas['Article'];
  readonly onPress: () => void;
}

export function ArticleCard({ article, onPress }: ArticleCardProps): ReactElement {
  const { t } = useTranslation(['curation', 'advice']);
  const { formatDayMonthYear } = useFormatter();
  return (
    <Card onPress={onPress}>
      <Row gap="md" align="flex-start">
        <IconTile icon={CATEGORY_ICONS[article.category]} />
        <Column gap="none" fill>
          <AppText variant="bodyStrong">{article.title}</AppText>
          <AppText variant="secondary">{t(`advice:categories.${article.category}`)}</AppText>
        </Column>
      </Row>
      <Divider />
      <Row wrap justify="space-between">
        <Row gap="xs">
          {article.published ? (
            <Badge tone="success" icon={Check} label={t('articles.published')} />
          ) : (
            <Badge tone="warning" icon={EyeOff} label={t('articles.draft')} />
          )}
          <Badge label={t(`editor.languages.${article.language}`)} />
        </Row>
        <AppText variant="secondary">{formatDayMonthYear(article.updatedAt)}</AppText>
      </Row>
    </Card>
  );
}
