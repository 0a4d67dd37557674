import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSettings } from '../contexts/stateHooks';
import type { Routes } from '../features/common/routes';
import { HistoryScreen } from '../features/history/HistoryScreen';
import { MapScreen } from '../features/map/MapScreen';
import { LanguageScreen } from '../features/onboarding/LanguageScreen';
import { LocationPermissionScreen } from '../features/onboarding/LocationPermissionScreen';
import { AboutScreen } from '../features/settings/AboutScreen';
import { LanguageSettingScreen } from '../features/settings/LanguageSettingScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { TourScreen } from '../features/tour/TourScreen';
import { WalkOptionsScreen } from '../features/walk/planning/WalkOptionsScreen';
import { WalkPlanScreen } from '../features/walk/planning/WalkPlanScreen';
import { WalkScreen } from '../features/walk/WalkScreen';
import { DARK_COLORS, useColors } from '../ui/theme';

const Stack = createNativeStackNavigator<Routes>();

export function Navigation(): ReactElement {
  const { t } = useTranslation();
  const { onboarded } = useSettings();
  const theme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();

  return (
    <NavigationContainer theme={theme}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <Stack.Navigator
        screenOptions={{ headerBackTitle: t('common.back'), animation: isMotionReduced ? 'none' : 'default' }}
      >
        {onboarded ? (
          <>
            <Stack.Screen
              name="Map"
              component={MapScreen}
              options={{ title: t('map.title'), headerShown: false }}
            />
            <Stack.Screen name="Tour" component={TourScreen} options={{ title: t('tour.title') }} />
            <Stack.Screen name="History" component={HistoryScreen} options={{ title: t('history.title') }} />
            <Stack.Screen
              name="Settings"
              component={SettingsScreen}
              options={{ title: t('settings.title') }}
            />
            <Stack.Screen
              name="LanguageSetting"
              component={LanguageSettingScreen}
              options={{ title: t('language.title') }}
            />
            <Stack.Screen name="About" component={AboutScreen} options={{ title: t('about.title') }} />
            <Stack.Screen
              name="WalkOptions"
              component={WalkOptionsScreen}
              options={{ title: t('plan.title') }}
            />
            <Stack.Screen name="WalkPlan" component={WalkPlanScreen} options={{ title: t('walk.title') }} />
            <Stack.Screen name="Walk" component={WalkScreen} options={{ title: t('walk.title') }} />
          </>
        ) : (
          <Stack.Group screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Language" component={LanguageScreen} />
            <Stack.Screen name="LocationPermission" component={LocationPermissionScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function useNavigationTheme(): Theme {
  const colors = useColors();
  return {
    dark: colors === DARK_COLORS,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.separator,
      notification: colors.danger,
    },
  };
}
