import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../../components/confirmation-sheet';
import { IconButton } from '../../../components/icon-button';
import type { Schemas } from '../../../core/api/types';
import { useIsOnline } from '../../../core/query/use-is-online';
import { useDeleteArticle } from '../data/article-queries';

interface DeleteArticleButtonProps {
  readonly article: Schemas['Article'];
  readonly onDeleted: () => void;
}

export function DeleteArticleButton({
  article,
  onDeleted,
}: DeleteArticleButtonProps): ReactElement {
  const { t } = useTranslation('curation');
  const isOnline = useIsOnline();
  const deleteArticle = useDeleteArticle();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Trash}
        color="danger"
        label={t('editor.delete.open')}
        disabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmationSheet
        visible={isSheetOpen}
        title={t('editor.delete.title')}
        message={t('editor.delete.message', { title: article.title })}
        confirmLabel={t('editor.delete.confirm')}
        mutation={deleteArticle}
        onConfirm={() => deleteArticle.mutate(article.id, { onSuccess: onDeleted })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
