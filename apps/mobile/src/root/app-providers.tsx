import { type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';
import { api } from '../api/api';
import { monitorConnection } from '../api/monitor-connection';
import { restorePendingRequests } from '../api/pending-requests';
import { restoreLanguage } from '../features/language/stored-language';
import { restorePrinterSettings } from '../features/printing/printer-settings-slice';
import { restoreSession } from '../features/session/stored-session';
import { i18n } from '../i18n/i18n';
import { type Services, ServicesContext } from '../services/services';
import { IsDarkThemeContext } from '../ui/theme';
import { createAppStore } from './store';

export function AppProviders({ services, children }: { services: Services; children: ReactNode }): ReactNode {
  const [store] = useState(() => createAppStore(services));
  const colorScheme = useColorScheme();

  useEffect(() => {
    void Promise.all([
      store.dispatch(restoreLanguage()),
      store.dispatch(restorePendingRequests()),
      store.dispatch(restorePrinterSettings()),
    ]).then(() => store.dispatch(restoreSession()));
    const stopMonitoring = monitorConnection(store, services.connectivity);
    return () => {
      stopMonitoring();
      store.dispatch(api.util.resetApiState());
    };
  }, [store, services]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <I18nextProvider i18n={i18n}>
          <IsDarkThemeContext value={colorScheme === 'dark'}>
            <KeyboardProvider>{children}</KeyboardProvider>
          </IsDarkThemeContext>
        </I18nextProvider>
      </Provider>
    </ServicesContext>
  );
}
