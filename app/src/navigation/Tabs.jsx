import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Icon from "../components/atoms/Icon/Icon";
import { useTheme } from "../theme/ThemeProvider";
import { layoutFor } from "./screenLayout";
import { tabScreens } from "./screens";

const Tab = createBottomTabNavigator();

const optionsFor = ({ name, tabIcon }) => ({
  tabBarAccessibilityLabel: name,
  tabBarIcon: ({ focused }) => (
    <Icon
      name={focused ? tabIcon : `${tabIcon}-outline`}
      tone={focused ? "brand" : "muted"}
      size={23}
    />
  ),
});

const Tabs = () => {
  const { colours } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colours.muted,
        // Five labels have no room to grow. iOS enlarges one on a long press.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: "System",
          fontSize: 12,
          lineHeight: 16,
        },
        tabBarStyle: { height: 56 + bottom },
      }}
    >
      {tabScreens.map((screen) => (
        <Tab.Screen
          key={screen.name}
          name={screen.name}
          component={screen.component}
          layout={layoutFor(screen)}
          options={optionsFor(screen)}
        />
      ))}
    </Tab.Navigator>
  );
};

export default Tabs;
