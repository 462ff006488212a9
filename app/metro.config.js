const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// On the web a module runs when it is first used, so a start pays only for the first screen.
config.transformer.getTransformOptions = async (_, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});

// The web build names a font with only the icons in use (scripts/webBundle.ts).
const { ICON_FONT } = process.env;
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    ICON_FONT && name.endsWith('/Ionicons.ttf') ? ICON_FONT : name,
    platform,
  );

module.exports = config;
