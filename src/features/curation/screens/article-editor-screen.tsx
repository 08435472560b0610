import { zodResolver } from '@hookform/resolvers/zod';
import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../../components/discard-guard';
import { EmptyState } from '../../../components/empty-state';
import { StackHeader } from '../../../components/header';
import { Screen } from '../../../components/screen';
import { SegmentedControl } from '../../../components/segmented-control';
import { SubmitButton } from '../../../components/submit-button';
import type { Schemas } from '../../../core/api/types';
import { useFormMutation } from '../../../core/forms/use-form-mutation';
import { useLanguage } from '../../../core/i18n/use-language';
import type { ScreenProps } from '../../../core/navigation/routes';
import { useServices } from '../../../core/services';
import { ArticleContent } from '../../advice/components/article-content';
import { ArticleFields } from '../components/article-fields';
import { DeleteArticleButton } from '../components/delete-article-button';
import { useSaveArticle } from '../data/article-queries';
import { articleSchema } from '../domain/article-form';

const MODES = ['write', 'preview'] as const;

const NEW_ARTICLE = {
  category: 'maintain',
  title: '',
  bodyMarkdown: '',
  published: false,
} as const;

function ArticlePreview({ values }: { readonly values: Schemas['ArticleInput'] }): ReactElement {
  const { t } = useTranslation('curation');
  if (values.bodyMarkdown.trim() === '') {
    return (
      <EmptyState
        icon={Eye}
        title={t('editor.emptyPreview.title')}
        message={t('editor.emptyPreview.message')}
      />
    );
  }
  return <ArticleContent article={values} />;
}

export function ArticleEditorScreen({
  navigation,
  route,
}: ScreenProps<'ArticleEditor'>): ReactElement {
  const { article } = route.params;
  const { t } = useTranslation(['curation', 'common']);
  const { platform } = useServices();
  const language = useLanguage();
  const [selectedMode, setSelectedMode] = useState<(typeof MODES)[number]>('write');
  // The id is fixed before the first attempt, so that a retry cannot create the article twice.
  const [articleId] = useState(() => article?.id ?? platform.createUuid());
  const form = useForm<Schemas['ArticleInput']>({
    resolver: zodResolver(articleSchema),
    defaultValues: article ?? { ...NEW_ARTICLE, language },
  });
  const mutation = useFormMutation({
    form,
    mutationFn: useSaveArticle(articleId),
    onSuccess: closeEditor,
  });

  function closeEditor(): void {
    navigation.popTo('CuratorTabs', { screen: 'Articles' });
  }

  function submitArticle(): void {
    // The preview has no field to show an error beside.
    setSelectedMode('write');
    mutation.submit();
  }

  return (
    <Screen
      header={
        <StackHeader
          title={t(article ? 'editor.editTitle' : 'articles.create')}
          action={article && <DeleteArticleButton article={article} onDeleted={closeEditor} />}
        />
      }
      footer={
        <SubmitButton
          label={t('common:actions.save')}
          mutation={{ ...mutation, submit: submitArticle }}
        />
      }
    >
      <SegmentedControl
        label={t('editor.mode')}
        options={MODES.map((value) => ({ value, label: t(`editor.modes.${value}`) }))}
        value={selectedMode}
        onChange={setSelectedMode}
      />
      {selectedMode === 'write' ? (
        <ArticleFields control={form.control} />
      ) : (
        <ArticlePreview values={form.getValues()} />
      )}
      <DiscardGuard isDirty={form.formState.isDirty} />
    </Screen>
  );
}
