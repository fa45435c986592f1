const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");
const requireServerUrl = require("./tooling/requireServerUrl");

const config = getDefaultConfig(__dirname);

// Paper takes the first icon font that it finds. It finds our SVG icons, and no font is bundled.
const PAPER_ICONS = "@react-native-vector-icons/material-design-icons";

config.resolver.resolveRequest = (context, name, platform) => {
  if (!context.dev) requireServerUrl();
  if (name === PAPER_ICONS) {
    const filePath = path.join(__dirname, "src/components/icons/PaperIcon.tsx");
    return { type: "sourceFile", filePath };
  }
  return context.resolveRequest(context, name, platform);
};

module.exports = withNativeWind(config, {
  input: "./global.css",
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
