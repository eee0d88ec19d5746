import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createStackNavigator } from "@react-navigation/stack";
import { AccountScreen } from "../screens/main/AccountScreen.js";
import { HomeScreen } from "../screens/main/HomeScreen.js";
import { MessagesScreen } from "../screens/main/MessagesScreen.js";
import { MyBidsScreen } from "../screens/main/MyBidsScreen.js";
import { PastResultsScreen } from "../screens/main/PastResultsScreen.js";
import { ResultsScreen } from "../screens/main/ResultsScreen.js";
import { WatchListScreen } from "../screens/main/WatchListScreen.js";
import { STACK_OPTIONS } from "./stackOptions.js";
import { TabBar } from "./TabBar.js";

const Stack = createStackNavigator();
const Tab = createBottomTabNavigator();

const BrowseStack = () => (
  <Stack.Navigator screenOptions={STACK_OPTIONS}>
    <Stack.Screen name="Home" component={HomeScreen} />
    <Stack.Screen name="Results" getComponent={() => ResultsScreen} />
    <Stack.Screen name="PastResults" getComponent={() => PastResultsScreen} />
  </Stack.Navigator>
);

export const Tabs = () => (
  <Tab.Navigator
    tabBar={(props) => <TabBar {...props} />}
    screenOptions={{ headerShown: false }}
  >
    <Tab.Screen name="Browse" component={BrowseStack} />
    <Tab.Screen name="MyBids" getComponent={() => MyBidsScreen} />
    <Tab.Screen name="WatchList" getComponent={() => WatchListScreen} />
    <Tab.Screen name="Messages" getComponent={() => MessagesScreen} />
    <Tab.Screen name="Account" getComponent={() => AccountScreen} />
  </Tab.Navigator>
);
