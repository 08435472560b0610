import { useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { unwrapResponse } from '../api/api-client';
import { selectLanguage } from '../i18n/language';
import { useIsOnline } from '../query/use-is-online';
import type { Services } from '../services';

/** Applies the chosen language, or else the phone's, to the app and to the account's emails. */
export function useLanguageSync(services: Services): void {
  const { platform, api, preferencesStore, sessionStore, sessionManager } = services;
  const { i18n } = useTranslation();
  const isOnline = useIsOnline();
  const accountLanguage = useStore(sessionStore, (session) => session.account?.user.language);
  const chosenLanguage = useStore(preferencesStore, (preferences) => preferences.language);
  const language = chosenLanguage ?? selectLanguage(platform.getLanguageCodes());

  useLayoutEffect(() => {
    if (i18n.language !== language) {
      void i18n.changeLanguage(language);
    }
  }, [i18n, language]);

  useEffect(() => {
    if (isOnline && accountLanguage && accountLanguage !== language) {
      unwrapResponse(api.PATCH('/me', { body: { language } }))
        .then((user) => sessionManager.storeUser(user))
        .catch(() => {
          // The languages still differ, so the next reconnection or launch sends it again.
        });
    }
  }, [api, sessionManager, isOnline, accountLanguage, language]);
}
