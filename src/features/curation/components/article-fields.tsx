import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { ChoiceRow } from '../../../components/choice-row';
import { FormTextField } from '../../../components/form-text-field';
import { Column } from '../../../components/layout';
import { SegmentedControl } from '../../../components/segmented-control';
import { SelectField } from '../../../components/select-field';
import type { Schemas } from '../../../core/api/types';
import { LANGUAGES } from '../../../core/i18n/language';
import { CATEGORIES } from '../../advice/domain/categories';

const BODY_HEIGHT = 260;

export function ArticleFields({
  control,
}: {
  readonly control: Control<Schemas['ArticleInput']>;
}): ReactElement {
  const { t } = useTranslation(['curation', 'advice']);
  const { field: category } = useController({ control, name: 'category' });
  const { field: language } = useController({ control, name: 'language' });
  const { field: published } = useController({ control, name: 'published' });
  return (
    <>
      <Card>
        <FormTextField
          control={control}
          name="title"
          label={t('editor.title')}
          multiline
          submitBehavior="blurAndSubmit"
          errorMessages={{ too_long: t('editor.titleTooLong') }}
        />
        <FormTextField
          control={control}
          name="bodyMarkdown"
          label={t('editor.body')}
          hint={t('editor.bodyHint')}
          multiline
          inputHeight={BODY_HEIGHT}
          errorMessages={{ too_long: t('editor.bodyTooLong') }}
        />
      </Card>
      <Card>
        <Column gap="xs">
          <AppText variant="secondaryStrong" aria-hidden>
            {t('editor.category')}
          </AppText>
          <SelectField
            label={t('editor.category')}
            options={CATEGORIES.map((value) => ({ value, label: t(`advice:categories.${value}`) }))}
            value={category.value}
            onChange={category.onChange}
          />
        </Column>
        <Column gap="xs">
          <AppText variant="secondaryStrong" aria-hidden>
            {t('editor.language')}
          </AppText>
          <SegmentedControl
            label={t('editor.language')}
            options={LANGUAGES.map((value) => ({ value, label: t(`editor.languages.${value}`) }))}
            value={language.value}
            onChange={language.onChange}
          />
        </Column>
        <ChoiceRow
          role="checkbox"
          label={t('editor.published')}
          description={t('editor.publishedHint')}
          checked={published.value}
          onPress={() => published.onChange(!published.value)}
        />
      </Card>
    </>
  );
}
