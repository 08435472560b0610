import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ChoiceRow } from '../../../components/choice-row';
import { Column } from '../../../components/layout';
import { MenuRow } from '../../../components/menu';
import { Sheet } from '../../../components/sheet';
import { LANGUAGES, type Language } from '../../../core/i18n/language';
import { useServices } from '../../../core/services';

// Each language is named in itself, so that its speakers find it from any other.
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', fr: 'Français' };

export function LanguageRow(): ReactElement {
  const { t } = useTranslation('account');
  const { preferencesStore } = useServices();
  const chosenLanguage = useStore(preferencesStore, (preferences) => preferences.language);
  const [isOpen, setIsOpen] = useState(false);

  function getLabel(language: Language | undefined): string {
    return language ? LANGUAGE_NAMES[language] : t('language.automatic');
  }

  return (
    <>
      <MenuRow
        icon={Languages}
        label={t('language.title')}
        value={getLabel(chosenLanguage)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={t('language.title')} onClose={() => setIsOpen(false)}>
        <Column gap="none" role="radiogroup" aria-label={t('language.title')}>
          {[undefined, ...LANGUAGES].map((language) => (
            <ChoiceRow
              key={language ?? 'automatic'}
              role="radio"
              label={getLabel(language)}
              checked={language === chosenLanguage}
              onPress={() => {
                preferencesStore.setState({ language });
                setIsOpen(false);
              }}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}
