const { withPodfile, withSettingsGradle } = require('expo/config-plugins');

function createReplacement(searchText, replacementText) {
  return (modConfig) => {
    const { contents, path } = modConfig.modResults;
    if (contents.includes(replacementText)) return modConfig;
    if (!contents.includes(searchText)) throw new Error(`${path} does not contain "${searchText}"`);
    modConfig.modResults.contents = contents.replace(searchText, replacementText);
    return modConfig;
  };
}

/** Excludes modules/store-billing from autolinking, so that a development build does not compile it. */
module.exports = function withoutStoreBilling(config) {
  const excludeFromPods = createReplacement(
    'use_expo_modules!',
    "use_expo_modules!(exclude: ['store-billing'])",
  );
  const excludeFromGradle = createReplacement(
    'expoAutolinking.useExpoModules()',
    "expoAutolinking.exclude = ['store-billing']\nexpoAutolinking.useExpoModules()",
  );
  return withSettingsGradle(withPodfile(config, excludeFromPods), excludeFromGradle);
};
