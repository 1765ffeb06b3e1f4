module.exports = {
  // Knip finds the production entry, the benchmarks and the scripts through package.json.
  entry: [
    'babel.config.js',
    'dev/{index.ts,app.config.js,metro.config.js}',
    'plugins/*.js',
    'tests/**/*.{test,spec}.{ts,tsx}',
  ],
  project: ['*.{js,ts}', '{bench,dev,plugins,scripts,src,tests}/**/*.{js,ts,tsx}'],
  ignoreBinaries: ['go'],
  // Knip's Expo plugin assumes over-the-air updates, which the app does not use.
  ignoreDependencies: ['expo-updates'],
};
