import Ionicons from "@expo/vector-icons/Ionicons";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider, useSelector } from "react-redux";
import Toasts from "./components/molecules/Toasts/Toasts";
import { useLoadAhead } from "./navigation/deferred";
import Navigation from "./navigation/Navigation";
import StartGuard from "./navigation/StartGuard";
import { selectAppearance } from "./store/account/appearance";
import createHttpClient from "./store/createHttpClient";
import openStore from "./store/openStore";
import ThemeProvider from "./theme/ThemeProvider";
import { ServicesContext } from "./utils/services";

const Shell = () => (
  <ThemeProvider appearance={useSelector(selectAppearance)}>
    <StatusBar style="light" />
    <Navigation onReady={SplashScreen.hide} />
    <Toasts />
  </ThemeProvider>
);

/** Builds the root component around the services it is handed: `{serverUrl, location, push}`. */
const createApp = ({
  serverUrl,
  http = createHttpClient(serverUrl),
  ...others
}) => {
  const services = { serverUrl, http, ...others };
  SplashScreen.preventAutoHideAsync();
  Ionicons.loadFont();

  const OpenApp = () => {
    useLoadAhead();
    const [{ store, error }, setOpened] = useState({});
    useEffect(() => {
      const opening = openStore(services).catch((error) => ({ error }));
      opening.then(setOpened);
      return () => void opening.then((opened) => opened.close?.());
    }, []);

    if (error) throw error;
    if (!store) return null;
    return (
      <ServicesContext value={services}>
        <Provider store={store}>
          <SafeAreaProvider>
            <Shell />
          </SafeAreaProvider>
        </Provider>
      </ServicesContext>
    );
  };
  const App = () => (
    <StartGuard>
      <OpenApp />
    </StartGuard>
  );
  return App;
};

export default createApp;
