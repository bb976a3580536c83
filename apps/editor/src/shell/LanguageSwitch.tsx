import { observer } from 'mobx-react-lite';
import { useLayoutEffect } from 'react';
import { i18n } from '../i18n';
import { setPageLanguage } from '../platform/pageLanguage';
import { settingsStore } from '../stores/settings';
import { useDeviceLanguage } from '../stores/useDeviceLanguage';

/** Keeps the app in the chosen language, or the device's. It lies outside start-up, whose failures need words too. */
export const LanguageSwitch = observer(function LanguageSwitch(): null {
  const device = useDeviceLanguage();
  const chosen = settingsStore.values.language;
  const language = chosen === 'device' ? device : chosen;
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    setPageLanguage(language);
  }, [language]);
  return null;
});
