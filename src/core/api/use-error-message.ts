import { useTranslation } from 'react-i18next';
import { ApiError } from './api-error';

/** Returns a function that states the cause of an error in the user's language. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return (error) => {
    const fallback = t('codes.internal');
    // A newer server can send a code that this version has no text for.
    return error instanceof ApiError ? t(`codes.${error.code}`, fallback) : fallback;
  };
}
