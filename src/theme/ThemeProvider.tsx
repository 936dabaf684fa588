import {vars} from 'nativewind';
import {
  createContext,
  useContext,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View} from 'react-native';

import {
  DARK_COLORS,
  getColorVariableName,
  LIGHT_COLORS,
  type ThemeColors,
} from './colors';
import {TONE_TOKENS, type Tone} from './tones';

const IsDarkThemeContext = createContext(false);

export function ThemeProvider({
  isDark,
  children,
}: {
  isDark: boolean;
  children: ReactNode;
}): ReactElement {
  const colorVariables = useMemo(() => {
    const colors = Object.entries(isDark ? DARK_COLORS : LIGHT_COLORS);
    return vars(
      Object.fromEntries(
        colors.map(([token, color]) => [getColorVariableName(token), color]),
      ),
    );
  }, [isDark]);

  return (
    <IsDarkThemeContext value={isDark}>
      <View className="flex-1" style={colorVariables}>
        {children}
      </View>
    </IsDarkThemeContext>
  );
}

export function useIsDarkTheme(): boolean {
  return useContext(IsDarkThemeContext);
}

/** Colours for what a class cannot style: icons, Skia and the map. */
export function useThemeColors(): ThemeColors {
  return useIsDarkTheme() ? DARK_COLORS : LIGHT_COLORS;
}

export function useToneColors(tone: Tone): {content: string; tint: string} {
  const colors = useThemeColors();
  const {content, tint} = TONE_TOKENS[tone];
  return {content: colors[content], tint: colors[tint]};
}
