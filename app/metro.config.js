const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// On the web a module runs when it is first used, so a start pays only for the first screen.
config.transformer.getTransformOptions = async (_, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});

// The web build names a font with only the icons in use (scripts/webBundle.ts).
const iconFont = process.env.ICON_FONT;
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    iconFont && name.endsWith('/Ionicons.ttf') ? iconFont : name,
    platform,
  );

module.exports = config;
