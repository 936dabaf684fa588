const {LIGHT_COLORS, getColorVariableName} = require('./src/theme/colors');
const {FONT_FAMILIES} = require('./src/theme/fonts');

const colors = Object.fromEntries(
  Object.keys(LIGHT_COLORS).map(token => {
    const variableName = getColorVariableName(token);
    return [variableName.replace('--color-', ''), `var(${variableName})`];
  }),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is its own font file, so `font-semibold` selects a family.
  corePlugins: {fontWeight: false},
  theme: {
    colors: {...colors, transparent: 'transparent', white: '#FFFFFF'},
    fontSize: {
      xs: ['12px', '16px'],
      sm: ['13px', '18px'],
      base: ['15px', '21px'],
      lg: ['17px', '23px'],
      xl: ['20px', '26px'],
      '2xl': ['24px', '30px'],
      '3xl': ['28px', '34px'],
    },
    extend: {
      // On a phone, NativeWind's preset extends `mono`; only another extension overrides it.
      fontFamily: FONT_FAMILIES,
      borderRadius: {
        badge: '6px',
        control: '12px',
        card: '14px',
        sheet: '20px',
      },
    },
  },
};
