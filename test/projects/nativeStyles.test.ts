import postcss from 'postcss';
import tailwindcss from 'tailwindcss';

import {FONT_FAMILIES} from '@/theme/fonts';

// NativeWind's preset differs by platform, and the preview shows only the web one.
process.env.NATIVEWIND_OS = 'ios';
const tailwindConfig = require('../../tailwind.config');

afterAll(() => {
  delete process.env.NATIVEWIND_OS;
});

it.each(Object.entries(FONT_FAMILIES))(
  'compiles font-%s to %s for a phone',
  async (name, family) => {
    const {css} = await postcss(
      tailwindcss({...tailwindConfig, content: [{raw: `font-${name}`}]}),
    ).process('@tailwind utilities;', {from: undefined});

    expect(css).toContain(`font-family: ${family}`);
  },
);
