import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../core/api/types';

/** Returns a function that states a message in one line, such as `2 photos · Is this rust?`. */
export function useMessageSummary(): (message: Schemas['Message']) => string {
  const { t } = useTranslation('messages');
  return ({ text, photos }) =>
    [photos.length > 0 && t('photos', { count: photos.length }), text].filter(Boolean).join(' · ');
}
