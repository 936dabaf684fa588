const {readdirSync} = require('node:fs');
const path = require('node:path');

const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

const defaultConfig = getDefaultConfig(__dirname);
const {assetExts, sourceExts} = defaultConfig.resolver;

// An inlined require runs again on every call of an imported function, which is slow in the
// inner loops of src/domain. A domain module itself still loads on its first use.
const domainDirectory = path.join(__dirname, 'src/domain');
const inlineRequires = {
  blockList: Object.fromEntries(
    readdirSync(domainDirectory, {recursive: true}).map(filePath => [
      path.join(domainDirectory, filePath),
      true,
    ]),
  ),
};

const config = mergeConfig(defaultConfig, {
  transformer: {
    babelTransformerPath:
      require.resolve('react-native-svg-transformer/react-native'),
    getTransformOptions: async () => ({transform: {inlineRequires}}),
  },
  resolver: {
    assetExts: assetExts.filter(extension => extension !== 'svg'),
    sourceExts: [...sourceExts, 'svg'],
    blockList: [/\/server\/target\/.*/],
  },
});

module.exports = withNativeWind(config, {input: './global.css', inlineRem: 16});
