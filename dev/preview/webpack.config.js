const path = require('node:path');

const HtmlWebpackPlugin = require('html-webpack-plugin');
const webpack = require('webpack');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

// These ship JSX, or need the worklets or NativeWind transform.
const TRANSPILED_PACKAGES =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler|reorderable-list|css-interop|root-toast|root-siblings)|@gorhom|@shopify\/react-native-skia)\//;

module.exports = {
  mode: 'development',
  context: ROOT_DIRECTORY,
  entry: './dev/preview/index.tsx',
  output: {path: path.join(ROOT_DIRECTORY, 'build/preview'), publicPath: '/'},
  devtool: 'eval',
  stats: 'errors-warnings',
  resolve: {
    alias: {
      'react-native$': 'react-native-web',
      '@': path.join(ROOT_DIRECTORY, 'src'),
    },
    extensions: [
      '.web.tsx',
      '.web.ts',
      '.web.js',
      '.tsx',
      '.ts',
      '.js',
      '.jsx',
    ],
  },
  module: {
    // CanvasKit's loader also has a branch for Node.
    noParse: /canvaskit-wasm\/bin/,
    rules: [
      {test: /\.m?js$/, resolve: {fullySpecified: false}},
      // An unused branch of this file requires React Native's asset registry.
      {
        test: /react-native-skia\/.*\/Platform\.web\.js$/,
        parser: {commonjs: false},
      },
      {
        test: /\.[jt]sx?$/,
        include: filePath =>
          !filePath.includes('node_modules') ||
          TRANSPILED_PACKAGES.test(filePath.split(path.sep).join('/')),
        loader: 'babel-loader',
        options: {
          configFile: false,
          cacheDirectory: true,
          sourceType: 'unambiguous',
          presets: [
            [
              'module:@react-native/babel-preset',
              {disableImportExportTransform: true, enableBabelRuntime: false},
            ],
            'nativewind/babel',
          ],
        },
      },
      {
        test: /\.css$/,
        use: [
          'style-loader',
          'css-loader',
          {
            loader: 'postcss-loader',
            options: {postcssOptions: {plugins: ['tailwindcss']}},
          },
        ],
      },
      {test: /\.svg$/, loader: '@svgr/webpack'},
      {test: /\.(ttf|png|wasm)$/, type: 'asset/resource'},
    ],
  },
  plugins: [
    new HtmlWebpackPlugin({template: './dev/preview/index.html'}),
    new webpack.DefinePlugin({
      __DEV__: true,
      global: 'globalThis',
      'process.env.JEST_WORKER_ID': undefined,
      'process.env.API_URL': JSON.stringify(
        process.env.API_URL ?? 'http://localhost:8080',
      ),
    }),
  ],
  devServer: {
    host: 'localhost',
    port: Number(process.env.PREVIEW_PORT ?? 8090),
    static: false,
    hot: false,
    compress: false,
  },
};
