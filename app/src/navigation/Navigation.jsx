import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";
import { useSelector } from "react-redux";
import Onboarding from "../screens/public/Onboarding";
import { selectIsOnboarded } from "../store/discovery/place";
import { useTheme } from "../theme/ThemeProvider";
import { useServices } from "../utils/services";
import { linkingFor } from "./linking";
import navigationRef from "./navigationRef";
import { layoutFor } from "./screenLayout";
import { stackScreens } from "./screens";
import Tabs from "./Tabs";

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back, also one meant for a slider, a map or a zoomed receipt.
  fullScreenGestureEnabled: false,
};

const Home = () => (useSelector(selectIsOnboarded) ? <Tabs /> : <Onboarding />);

const navigationTheme = ({ colours, isDark }) => ({
  ...DefaultTheme,
  dark: isDark,
  colors: {
    primary: colours.brand,
    background: colours.page,
    card: colours.card,
    text: colours.ink,
    border: colours.line,
    notification: colours.danger,
  },
});

const Navigation = ({ onReady }) => {
  const theme = useTheme();
  const { serverUrl } = useServices();
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={useMemo(() => linkingFor(serverUrl), [serverUrl])}
      theme={useMemo(() => navigationTheme(theme), [theme])}
      documentTitle={{ enabled: false }}
      onReady={onReady}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Home" component={Home} />
        {stackScreens.map((screen) => (
          <Stack.Screen
            key={screen.name}
            name={screen.name}
            component={screen.component}
            layout={layoutFor(screen)}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default Navigation;
