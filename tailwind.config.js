const {
  COLORS_BY_THEME,
  FONT_FAMILIES,
  MIN_TOUCH_SIZE,
  RADII,
  TYPE_SCALE,
} = require('./src/theme/tokens');

function mapValues(object, mapValue) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, mapValue(value, key)]),
  );
}

module.exports = {
  content: { relative: true, files: ['./src/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // React Native's components need no reset.
  corePlugins: { preflight: false },
  // AppText builds these class names from its `variant` and `weight` props.
  safelist: [
    ...Object.keys(TYPE_SCALE).map((variant) => `text-${variant}`),
    ...Object.keys(FONT_FAMILIES).map((weight) => `font-${weight}`),
  ],
  theme: {
    // ThemeScope sets the variables, so a class needs no `dark:` twin.
    colors: {
      transparent: 'transparent',
      ...mapValues(COLORS_BY_THEME.light, (_, name) => `var(--color-${name})`),
    },
    fontFamily: FONT_FAMILIES,
    fontWeight: {},
    fontSize: mapValues(TYPE_SCALE, ({ size, lineHeight, tracking }) => [
      `${size}px`,
      { lineHeight: `${lineHeight}px`, letterSpacing: `${tracking}px` },
    ]),
    extend: {
      borderRadius: mapValues(RADII, (radius) => `${radius}px`),
      spacing: { touch: `${MIN_TOUCH_SIZE}px` },
    },
  },
};
