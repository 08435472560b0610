import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { IconTile } from '../../../components/icon-tile';
import { Column, Divider, Row } from '../../../components/layout';
import type { Schemas } from '../../../core/api/types';
import { colors, sizes, spacing } from '../../../theme/tokens';
import { CATEGORY_ICONS } from '../domain/categories';
import { estimateReadingMinutes } from '../domain/reading-time';

interface CategoryCardProps {
  readonly category: Schemas['ArticleCategory'];
  readonly articles: readonly Schemas['Article'][];
}

export function CategoryCard({ category, articles }: CategoryCardProps): ReactElement | null {
  const { t } = useTranslation('advice');
  const navigation = useNavigation();
  if (articles.length === 0) {
    return null;
  }
  return (
    <Card flush label={t(`categories.${category}`)}>
      <Row gap="md" style={styles.row}>
        <IconTile icon={CATEGORY_ICONS[category]} />
        <AppText variant="heading" role="heading">
          {t(`categories.${category}`)}
        </AppText>
      </Row>
      {articles.map(({ id, title, bodyMarkdown }) => (
        <Fragment key={id}>
          <Divider />
          <Pressable
            role="button"
            onPress={() => navigation.navigate('Article', { articleId: id })}
            style={({ pressed }) => pressed && styles.pressed}
          >
            <Row style={styles.row}>
              <Column gap="none" fill>
                <AppText variant="bodyStrong">{title}</AppText>
                <AppText variant="secondary">
                  {t('readingTime', { minutes: estimateReadingMinutes(bodyMarkdown) })}
                </AppText>
              </Column>
              <ChevronRight size={sizes.icon} color={colors.textSecondary} />
            </Row>
          </Pressable>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  pressed: { backgroundColor: colors.primaryTint },
});
