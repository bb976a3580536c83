import {
  createNavigationContainerRef,
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TimesScreen } from '../features/batch/TimesScreen';
import { batchQueue } from '../data/batchQueue';
import { DesignerScreen } from '../features/designer/DesignerScreen';
import { ExportScreen } from '../features/export/ExportScreen';
import { ViewerScreen } from '../features/export/ViewerScreen';
import { GifScreen } from '../features/gif/GifScreen';
import { ImageScreen } from '../features/image/ImageScreen';
import { ImportScreen } from '../features/import/ImportScreen';
import { IncomingFiles } from '../features/incoming/IncomingFiles';
import { LicencesScreen } from '../features/settings/licences/LicencesScreen';
import { SlideshowScreen } from '../features/slideshow/SlideshowScreen';
import { TimestampScreen } from '../features/timestamp/TimestampScreen';
import { UpgradeScreen } from '../features/upgrade/UpgradeScreen';
import { VideoScreen } from '../features/video/VideoScreen';
import { WatermarkScreen } from '../features/watermark/WatermarkScreen';
import type { StackParams } from '../navigation';
import { palettes, type Palette } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { linking } from './linking';
import { Tabs } from './Tabs';
import { warmUpEditors } from './warmUp';

const Stack = createNativeStackNavigator<StackParams>();

/** A swipe anywhere would take the drags that are meant for the stamp and the sliders. */
const EDITOR = { fullScreenGestureEnabled: false };

const navigation = createNavigationContainerRef<StackParams>();

/** A batch that a kill cut off goes on when the app is next opened. */
async function resumeBatch(): Promise<void> {
  const projectId = await batchQueue.interrupted();
  if (projectId && navigation.getCurrentRoute()?.name === 'Home') navigation.navigate('Export', { projectId });
}

function navigationTheme(palette: Palette): Theme {
  const base = palette === palettes.dark ? DarkTheme : DefaultTheme;
  const { accentText: primary, ground, text, hairline: border } = palette;
  return { ...base, colors: { ...base.colors, primary, background: ground, card: ground, text, border } };
}

/** With `getComponent`, a screen's code does not run until the screen is first opened. */
export function Navigator(): ReactElement {
  const { t } = useTranslation();
  const theme = navigationTheme(usePalette());
  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => void resumeBatch().catch(console.warn)}
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: () => t('appName') }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {/* The system's picker slides in at once, over this screen. */}
        <Stack.Screen
          name="Import"
          getComponent={() => ImportScreen}
          options={{ animation: 'none' }}
          listeners={{ focus: warmUpEditors }}
        />
        <Stack.Screen name="Timestamp" getComponent={() => TimestampScreen} options={EDITOR} />
        <Stack.Screen name="Watermark" getComponent={() => WatermarkScreen} options={EDITOR} />
        <Stack.Screen name="Gif" getComponent={() => GifScreen} options={EDITOR} />
        <Stack.Screen name="Image" getComponent={() => ImageScreen} options={EDITOR} />
        <Stack.Screen name="Video" getComponent={() => VideoScreen} options={EDITOR} />
        <Stack.Screen name="Slideshow" getComponent={() => SlideshowScreen} options={EDITOR} />
        <Stack.Screen name="Designer" getComponent={() => DesignerScreen} options={EDITOR} />
        <Stack.Screen name="BatchTimes" getComponent={() => TimesScreen} />
        <Stack.Screen name="Export" getComponent={() => ExportScreen} />
        <Stack.Screen name="Viewer" getComponent={() => ViewerScreen} />
        <Stack.Screen name="Upgrade" getComponent={() => UpgradeScreen} />
        <Stack.Screen name="Licences" getComponent={() => LicencesScreen} />
      </Stack.Navigator>
      <IncomingFiles />
    </NavigationContainer>
  );
}
